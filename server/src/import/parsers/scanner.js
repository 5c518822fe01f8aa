/**
 * @typedef {object} TokenDefinition
 * @property {RegExp} pattern
 * @property {(match: RegExpExecArray) => object} createToken
 */

/** Longer text is unparsed, which bounds the cost of regular expression backtracking. */
export const MAX_TEXT_LENGTH = 1000;

const UNKNOWN_TEXT = /[\p{L}\p{N}]+|./suy;

/**
 * Defines a token. `pattern` matches in any case, and never ends between two letters.
 * @param {RegExp | string} pattern
 * @param {object | ((match: RegExpExecArray) => object)} token The token, or a function that creates it.
 * @returns {TokenDefinition}
 */
export function defineToken(pattern, token) {
  const { source } = new RegExp(pattern);
  return {
    pattern: new RegExp(`(?:${source})(?!(?<=[a-z])[a-z])`, 'iy'),
    createToken: typeof token === 'function' ? token : () => token,
  };
}

function readToken(text, index, definitions) {
  for (const { pattern, createToken } of definitions) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) {
      return { text: match[0], ...createToken(match) };
    }
  }
  UNKNOWN_TEXT.lastIndex = index;
  return { text: UNKNOWN_TEXT.exec(text)[0], type: 'unknown' };
}

/**
 * Splits the whole of `text` into tokens. The first matching definition wins. A word or character that
 * none matches becomes a token of type `unknown`.
 * @param {string} text
 * @param {TokenDefinition[]} definitions
 * @returns {({ type: string, text: string } & Record<string, any>)[]}
 */
export function scanTokens(text, definitions) {
  if (text.length > MAX_TEXT_LENGTH) {
    return [{ text, type: 'unknown' }];
  }
  const normalisedText = text.replace(/\s+/g, ' ');
  const tokens = [];
  let index = 0;
  while (index < normalisedText.length) {
    const token = readToken(normalisedText, index, definitions);
    tokens.push(token);
    index += token.text.length;
  }
  return tokens;
}
