import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/rules/londonTime';
import { readCachedTile, writeCachedTile } from '../../src/services/tileCache';
import { createTileStore } from '../../src/services/tileStore';
import { SHARED_BAY } from '../rules/support/fixtures';
import { limitStorage } from './support/storage';
import { createTileContent } from './support/tiles';

const START_MS = Date.parse('2027-01-12T10:00Z');
const TILE_KEY = '16372/10896';
const CONTENT = createTileContent();
const NEW_CONTENT = createTileContent([SHARED_BAY], '"2"');
const NETWORK_ERROR = new Error('Network request failed');

let fetchTile;
let store;
let unsubscribe;

async function retainTile(tileKey = TILE_KEY) {
  const releaseTile = store.retainTiles([tileKey]);
  await jest.advanceTimersByTimeAsync(0);
  return releaseTile;
}

async function cacheTile(ageMs) {
  const tile = { ...CONTENT, fetchedAtMs: START_MS };
  await writeCachedTile(TILE_KEY, tile);
  jest.advanceTimersByTime(ageMs);
  return tile;
}

function getTileState() {
  return store.getSnapshot()[TILE_KEY];
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  fetchTile = jest.fn().mockResolvedValue(CONTENT);
  store = createTileStore({ fetchTile });
  unsubscribe = store.subscribe(() => {});
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('with the API available', () => {
  test('publishes and caches a fetched tile', async () => {
    await retainTile();

    const expectedTile = { ...CONTENT, fetchedAtMs: START_MS };
    expect(getTileState()).toEqual({ tile: expectedTile, status: 'loaded' });
    expect(await readCachedTile(TILE_KEY)).toEqual(expectedTile);
  });

  test('sends one request for a tile that is retained twice', async () => {
    store.retainTiles([TILE_KEY]);
    await retainTile();

    expect(fetchTile).toHaveBeenCalledTimes(1);
  });

  test('sends no request on returning to a tile that was just loaded', async () => {
    const releaseTile = await retainTile();
    releaseTile();
    await retainTile();

    expect(fetchTile).toHaveBeenCalledTimes(1);
  });

  test('publishes a cached tile before the API answers', async () => {
    const tile = await cacheTile(DAY_MS);
    fetchTile.mockReturnValue(new Promise(() => {}));

    await retainTile();

    expect(getTileState()).toEqual({ tile, status: 'loading' });
  });

  test('renews a cached tile whose ETag is current', async () => {
    await cacheTile(6 * DAY_MS);
    fetchTile.mockResolvedValue(null);

    await retainTile();

    expect(fetchTile).toHaveBeenCalledWith(TILE_KEY, '"1"');
    expect(await readCachedTile(TILE_KEY)).toEqual({ ...CONTENT, fetchedAtMs: START_MS + 6 * DAY_MS });
  });

  test('fetches changed rules within 10 minutes', async () => {
    await retainTile();
    fetchTile.mockResolvedValue(NEW_CONTENT);

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(getTileState().tile).toMatchObject(NEW_CONTENT);
  });

  test('refreshes the retained tiles and no others', async () => {
    const releaseOtherTile = await retainTile('1/1');
    releaseOtherTile();
    await retainTile();
    fetchTile.mockClear();

    store.refreshTiles();
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchTile.mock.calls).toEqual([[TILE_KEY, '"1"']]);
  });

  test('loads a tile when storage is full', async () => {
    limitStorage(0);

    await retainTile();

    expect(getTileState()).toMatchObject({ tile: CONTENT, status: 'loaded' });
  });

  test('stores nothing once the store is discarded', async () => {
    store.retainTiles([TILE_KEY]);
    unsubscribe();
    await jest.advanceTimersByTimeAsync(0);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('with the API unreachable', () => {
  let failureTimesMs;

  function failRequests() {
    const startMs = Date.now();
    failureTimesMs = [];
    fetchTile.mockImplementation(async () => {
      failureTimesMs.push(Date.now() - startMs);
      throw NETWORK_ERROR;
    });
  }

  beforeEach(failRequests);

  test('retries after 2, 4 and 8 s, then every 20 s', async () => {
    await retainTile();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(failureTimesMs).toEqual([0, 2000, 6000, 14_000, 34_000, 54_000]);
  });

  test('recovers by itself when the API does', async () => {
    await retainTile();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    fetchTile.mockResolvedValue(CONTENT);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getTileState()).toMatchObject({ tile: CONTENT, status: 'loaded' });
  });

  test('restarts the backoff after a success', async () => {
    await retainTile();
    fetchTile.mockResolvedValue(CONTENT);
    await jest.advanceTimersByTimeAsync(2000);

    failRequests();
    await jest.advanceTimersByTimeAsync(606_000);

    expect(failureTimesMs).toEqual([600_000, 602_000, 606_000]);
  });

  test('stops retrying a released tile', async () => {
    const releaseTile = await retainTile();
    releaseTile();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(failureTimesMs).toEqual([0]);
  });

  test('publishes the cached tile with its original date', async () => {
    const tile = await cacheTile(6 * DAY_MS);

    await retainTile();

    expect(getTileState()).toEqual({ tile, status: 'failed' });
  });

  test('does not postpone the expiry of a tile by reading it', async () => {
    await cacheTile(6 * DAY_MS);

    await retainTile();

    expect((await readCachedTile(TILE_KEY)).fetchedAtMs).toBe(START_MS);
  });

  test('does not publish an expired tile', async () => {
    await cacheTile(8 * DAY_MS);

    await retainTile();

    expect(getTileState()).toEqual({ tile: null, status: 'failed' });
  });
});
