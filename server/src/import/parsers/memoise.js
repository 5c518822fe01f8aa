import { LRUCache } from 'lru-cache';

const MAX_CACHED_CHARACTERS = 200_000;

/**
 * Caches a parser's results, because thousands of records share a few dozen texts.
 * Callers must not modify a result.
 * @template T
 * @param {(text: string) => T} parseText
 * @returns {(text: string) => T}
 */
export function memoiseParser(parseText) {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (entry, text) => text.length + 1,
    // The cache does not accept null, which is the result for unparsed text.
    memoMethod: (text) => ({ result: parseText(text) }),
  });
  return (text) => cache.memo(text).result;
}
