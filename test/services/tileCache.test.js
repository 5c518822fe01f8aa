import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, WEEK_MS } from '../../src/rules/londonTime';
import { listKeys } from '../../src/services/storage';
import {
  readCachedTile,
  TILE_CACHE_BUDGET_BYTES,
  touchCachedTile,
  writeCachedTile,
} from '../../src/services/tileCache';
import { createSegment } from '../support/segments';
import { countStoredBytes, limitStorage } from './support/storage';
import { createTileContent } from './support/tiles';

// Three such tiles fit in the budget, and four do not.
const LARGE_TEXT = 'x'.repeat(1_200_000);

function createTile(sourceText = null) {
  return { ...createTileContent([createSegment({ source_text: sourceText })]), fetchedAtMs: Date.now() };
}

async function writeTiles(tileKeys, tile) {
  for (const tileKey of tileKeys) {
    await writeCachedTile(tileKey, tile);
  }
}

async function listStoredTileKeys() {
  return (await listKeys('cache:tile:')).map((key) => key.replace('cache:tile:', '')).sort();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T10:00Z') });
});

test('returns a tile for 7 days', async () => {
  const tile = createTile();
  await writeCachedTile('1/1', tile);

  jest.advanceTimersByTime(WEEK_MS);

  expect(await readCachedTile('1/1')).toEqual(tile);
});

test.each([
  ['after 7 days', WEEK_MS + 1],
  ['after the clock is set back a year', -365 * DAY_MS],
])('does not return a tile %s', async (_name, elapsedMs) => {
  await writeCachedTile('1/1', createTile());

  jest.setSystemTime(Date.now() + elapsedMs);

  expect(await readCachedTile('1/1')).toBeNull();
});

test('removes expired tiles at the next write', async () => {
  await writeCachedTile('1/1', createTile());
  jest.advanceTimersByTime(WEEK_MS + 1);

  await writeCachedTile('1/2', createTile());

  expect(await listStoredTileKeys()).toEqual(['1/2']);
});

test('evicts the least recently used tile', async () => {
  await writeTiles(['1/1', '1/2', '1/3'], createTile(LARGE_TEXT));
  await touchCachedTile('1/1', Date.now());

  await writeCachedTile('1/4', createTile(LARGE_TEXT));

  expect(await listStoredTileKeys()).toEqual(['1/1', '1/3', '1/4']);
});

test('counts the budget in UTF-8 bytes', async () => {
  await writeTiles(['1/1', '1/2', '1/3', '1/4'], createTile('£'.repeat(600_000)));

  expect(await countStoredBytes()).toBeLessThanOrEqual(TILE_CACHE_BUDGET_BYTES);
});

test('keeps every one of several concurrent writes', async () => {
  await Promise.all(['1/1', '1/2', '1/3'].map((tileKey) => writeCachedTile(tileKey, createTile())));

  expect(await listStoredTileKeys()).toEqual(['1/1', '1/2', '1/3']);
});

test.each([
  ['is too large for one row', 'x'.repeat(2_000_000), Infinity],
  ['meets full storage', 'new wording', 0],
])('drops the superseded copy of a tile that %s', async (_name, sourceText, capacityBytes) => {
  await writeCachedTile('1/1', createTile());
  limitStorage(capacityBytes);

  await writeCachedTile('1/1', createTile(sourceText));

  expect(await readCachedTile('1/1')).toBeNull();
});

test.each([
  ['cache:tile:1/1', '{"version":1,"value":{"colu'],
  ['cache:tile:1/1', '{"version":1,"value":{"columns":{},"is_sample":false,"etag":null}}'],
  ['cache:tile-index', '\u0000'],
  ['cache:tile-index', '{"version":1,"value":[null]}'],
])('treats a tile as absent when %s holds %j', async (key, text) => {
  await writeCachedTile('1/1', createTile());
  await AsyncStorage.setItem(key, text);

  expect(await readCachedTile('1/1')).toBeNull();
});

test('reclaims the tiles of a corrupt index at the next write', async () => {
  await writeCachedTile('1/1', createTile());
  await AsyncStorage.setItem('cache:tile-index', '{');

  await writeCachedTile('1/2', createTile());

  expect(await listStoredTileKeys()).toEqual(['1/2']);
});
