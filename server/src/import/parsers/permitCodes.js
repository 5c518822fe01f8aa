const ZONE_PREFIX = /^(?:cpz|zones?)\s+/i;
// Four letters in a row are a word.
const CODE = /^(?:[A-Z]{1,3}-)?(?![A-Z]{4})[A-Z\d]{1,5}$/;
const PREFIXED_CODE = /^(?<prefix>[A-Z]{1,3}-)[A-Z\d]+$/;
// A space separates codes only before a prefixed one, as in "CA-K CA-R". "West Ham" is one name.
const SEPARATOR = / ?[;,/&] ?| (?:AND|OR) | (?=[A-Z]{1,3}-)/;

/**
 * Normalises a list of zone or permit codes to upper case, joined by `, ` without duplicates:
 * `ca_k/R` is `CA-K, CA-R`. Text that is not a list of codes is a zone's name and keeps its spelling.
 * @param {string | null | undefined} text
 * @returns {string | null}
 */
export function normalisePermitCodes(text) {
  const name = text?.replace(/\s+/g, ' ').trim().replace(ZONE_PREFIX, '');
  if (!name) {
    return null;
  }
  const parts = name.toUpperCase().replaceAll('_', '-').split(SEPARATOR);
  const codes = parts.filter(Boolean).map((part) => part.replace(ZONE_PREFIX, ''));
  if (codes.length === 0 || !codes.every((code) => CODE.test(code))) {
    return name;
  }
  const prefix = PREFIXED_CODE.exec(codes[0])?.groups.prefix ?? '';
  const fullCodes = codes.map((code) => (code.length === 1 ? prefix + code : code));
  return [...new Set(fullCodes)].join(', ');
}
