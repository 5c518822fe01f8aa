import { createObservable } from '../utils/observable';
import { readCachedTile, touchCachedTile, writeCachedTile } from './tileCache';

const RETRY_DELAYS_MS = [2000, 4000, 8000];
const RECOVERY_INTERVAL_MS = 20_000;
const REVALIDATION_INTERVAL_MS = 10 * 60_000;
export const MAX_IDLE_TILE_COUNT = 12;

/**
 * @typedef {object} TileState
 * @property {import('./tileCache').Tile | null} tile From the cache until `status` is `loaded`.
 * @property {'loading' | 'loaded' | 'failed'} status The outcome of the latest request.
 */

/**
 * @typedef {object} TileStore
 * @property {(tileKeys: string[]) => () => void} retainTiles Keeps tiles loaded and current until released.
 * @property {() => void} refreshTiles Requests every retained tile again now.
 * @property {(listener: () => void) => () => void} subscribe
 * @property {() => Record<string, TileState>} getSnapshot
 */

/**
 * Creates the in-memory store of tiles, which loads each from the cache and then from the API.
 * @param {import('./apiClient').ApiClient} api
 * @returns {TileStore}
 */
export function createTileStore(api) {
  // In order of last release, so that the first idle loader is the least recently used.
  const loaders = new Map();
  const { subscribe, getSnapshot, publish, hasSubscribers } = createObservable({});

  function publishState(loader, changes) {
    loader.state = { ...loader.state, ...changes };
    publish(Object.fromEntries([...loaders].map(([tileKey, { state }]) => [tileKey, state])));
  }

  async function restoreTile(loader) {
    const tile = await readCachedTile(loader.tileKey);
    if (tile) {
      publishState(loader, { tile });
      touchCachedTile(loader.tileKey, tile.fetchedAtMs);
    }
  }

  async function fetchTile(loader) {
    const previousTile = loader.state.tile;
    const content = await api.fetchTile(loader.tileKey, previousTile?.etag);
    const tile = { ...(content ?? previousTile), fetchedAtMs: Date.now() };
    publishState(loader, { tile, status: 'loaded' });
    // With no subscriber the store has been discarded, and storage may have been cleared since.
    if (!hasSubscribers()) {
      return;
    }
    await (content
      ? writeCachedTile(loader.tileKey, tile)
      : touchCachedTile(loader.tileKey, tile.fetchedAtMs));
  }

  async function loadTile(loader) {
    loader.isLoading = true;
    try {
      if (loader.state.status === 'loading') {
        await restoreTile(loader);
      }
      await fetchTile(loader);
      loader.failureCount = 0;
      loader.nextLoadMs = Date.now() + REVALIDATION_INTERVAL_MS;
    } catch {
      loader.nextLoadMs = Date.now() + (RETRY_DELAYS_MS[loader.failureCount] ?? RECOVERY_INTERVAL_MS);
      loader.failureCount += 1;
      publishState(loader, { status: 'failed' });
    }
    loader.isLoading = false;
    scheduleLoad(loader);
  }

  function scheduleLoad(loader) {
    clearTimeout(loader.timer);
    if (loader.isLoading || loader.retainCount === 0) {
      return;
    }
    const delayMs = loader.nextLoadMs - Date.now();
    if (delayMs > 0) {
      loader.timer = setTimeout(() => loadTile(loader), delayMs);
    } else {
      loadTile(loader);
    }
  }

  function retainTile(tileKey) {
    if (!loaders.has(tileKey)) {
      const state = { tile: null, status: 'loading' };
      loaders.set(tileKey, {
        tileKey,
        state,
        retainCount: 0,
        failureCount: 0,
        nextLoadMs: 0,
        isLoading: false,
      });
    }
    const loader = loaders.get(tileKey);
    loader.retainCount += 1;
    scheduleLoad(loader);
    return loader;
  }

  function releaseTile(loader) {
    loader.retainCount -= 1;
    scheduleLoad(loader);
    loaders.delete(loader.tileKey);
    loaders.set(loader.tileKey, loader);
  }

  function retainTiles(tileKeys) {
    const retainedLoaders = tileKeys.map(retainTile);
    const idleLoaders = [...loaders.values()].filter((loader) => loader.retainCount === 0);
    idleLoaders.slice(0, -MAX_IDLE_TILE_COUNT).forEach((loader) => loaders.delete(loader.tileKey));
    return () => retainedLoaders.forEach(releaseTile);
  }

  function refreshTiles() {
    for (const loader of loaders.values()) {
      loader.nextLoadMs = 0;
      loader.failureCount = 0;
      scheduleLoad(loader);
    }
  }

  return { retainTiles, refreshTiles, subscribe, getSnapshot };
}
