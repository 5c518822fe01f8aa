/**
 * Replaces line breaks, escape and direction characters with a space, so that a file's text prints as one inert line.
 * @param {string} text
 * @returns {string}
 */
export function removeControlCharacters(text) {
  return text.replace(/[\p{Control}\p{Bidi_Control}]+/gu, ' ');
}
