// Everything that can move a terminal's cursor, start an escape sequence or reorder text, except a line feed.
const CONTROL_CHARACTER_PATTERN =
  /(?!\n)[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}]/gu;

function formatEscape(character) {
  return `\\u${character.codePointAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * Normalises line breaks to line feeds and replaces each other control character with its `\uXXXX` escape.
 * @param {string} text
 * @returns {string}
 */
export function escapeControlCharacters(text) {
  return text.replaceAll('\r\n', '\n').replace(CONTROL_CHARACTER_PATTERN, formatEscape);
}
