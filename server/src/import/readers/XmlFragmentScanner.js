const MAX_FRAGMENT_LENGTH = 5_000_000;
const MAX_DEPTH = 50;

const NAME = String.raw`[^\s<>/=!?"']+`;
const ATTRIBUTE = String.raw`\s+${NAME}\s*=\s*(?:"[^"<]*"|'[^'<]*')`;
const TAG = String.raw`<(/?)(${NAME})(?:${ATTRIBUTE})*\s*(/?)>`;
const COMMENT = String.raw`<!--.*?-->`;
const CDATA = String.raw`<!\[CDATA\[.*?\]\]>`;
const PROCESSING_INSTRUCTION = String.raw`<\?.*?\?>`;
const MARKUP_PATTERN = new RegExp([TAG, COMMENT, CDATA, PROCESSING_INSTRUCTION].join('|'), 'sy');

/**
 * Cuts selected elements out of a stream of XML text, because fast-xml-parser takes only whole strings.
 * It also checks that the tags nest, which is how a truncated file is noticed.
 */
export class XmlFragmentScanner {
  #isFragmentRoot;
  #buffer = '';
  #scanIndex = 0;
  #openTagNames = [];
  /** The element being collected: its index in the buffer and its count of ancestors. */
  #fragment = null;

  /** @param {(tagName: string, ancestorNames: string[]) => boolean} isFragmentRoot */
  constructor(isFragmentRoot) {
    this.#isFragmentRoot = isFragmentRoot;
  }

  /**
   * Takes the next chunk of text and yields each selected element that it completes.
   * @param {string} chunk
   * @returns {Generator<string>}
   * @throws {SyntaxError | RangeError}
   */
  *scanChunk(chunk) {
    this.#buffer += chunk;
    for (let markup = this.#readMarkup(); markup; markup = this.#readMarkup()) {
      const [, leadingSlash, tagName, trailingSlash] = markup;
      if (tagName && !leadingSlash) {
        this.#openElement(tagName, markup.index);
      }
      if (leadingSlash || trailingSlash) {
        this.#closeElement(tagName);
      }
      if (this.#fragment?.depth === this.#openTagNames.length) {
        yield this.#buffer.slice(this.#fragment.startIndex, this.#scanIndex);
        this.#fragment = null;
      }
    }
    this.#discardScannedText();
  }

  /** @throws {SyntaxError} If the text ended inside an element or a tag. */
  checkEnd() {
    if (this.#scanIndex < this.#buffer.length) {
      throw new SyntaxError(
        `the XML is truncated or malformed at "${this.#buffer.slice(this.#scanIndex).slice(0, 40)}"`,
      );
    }
    if (this.#openTagNames.length > 0) {
      throw new SyntaxError(`the XML is truncated: <${this.#openTagNames.at(-1)}> is not closed`);
    }
  }

  /** Returns the next tag, comment or other markup, or null if the buffer holds no complete one. */
  #readMarkup() {
    const startIndex = this.#buffer.indexOf('<', this.#scanIndex);
    this.#scanIndex = startIndex === -1 ? this.#buffer.length : startIndex;
    if (this.#buffer.startsWith('<!DOCTYPE', this.#scanIndex)) {
      throw new SyntaxError('a DOCTYPE is not allowed, because it can declare entities');
    }
    MARKUP_PATTERN.lastIndex = this.#scanIndex;
    const markup = MARKUP_PATTERN.exec(this.#buffer);
    this.#scanIndex += markup?.[0].length ?? 0;
    return markup;
  }

  #openElement(tagName, startIndex) {
    if (!this.#fragment && this.#isFragmentRoot(tagName, this.#openTagNames)) {
      this.#fragment = { startIndex, depth: this.#openTagNames.length };
    }
    this.#openTagNames.push(tagName);
    if (this.#openTagNames.length > MAX_DEPTH) {
      throw new RangeError(`the XML nesting exceeds the limit of ${MAX_DEPTH} levels`);
    }
  }

  #closeElement(tagName) {
    const openTagName = this.#openTagNames.pop();
    if (tagName !== openTagName) {
      const expected = openTagName ? `</${openTagName}>` : 'the end of the file';
      throw new SyntaxError(`the XML is malformed: expected ${expected}, found </${tagName}>`);
    }
  }

  #discardScannedText() {
    const keepIndex = this.#fragment?.startIndex ?? this.#scanIndex;
    this.#buffer = this.#buffer.slice(keepIndex);
    this.#scanIndex -= keepIndex;
    if (this.#fragment) {
      this.#fragment.startIndex = 0;
    }
    if (this.#buffer.length > MAX_FRAGMENT_LENGTH) {
      throw new RangeError(
        `an XML element is malformed or exceeds the limit of ${MAX_FRAGMENT_LENGTH} characters`,
      );
    }
  }
}
