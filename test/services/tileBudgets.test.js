import { MAX_POLYLINE_COUNT, selectVisibleSegments } from '../../src/components/map/visibleSegments';
import { TILE_CACHE_BUDGET_BYTES } from '../../src/services/tileCache';
import { createTileStore, MAX_IDLE_TILE_COUNT } from '../../src/services/tileStore';
import { formatTileBbox, listTileKeys } from '../../src/utils/tiles';
import { getVisibleBounds } from '../../src/utils/viewport';
import { createLine, createRule, createSegment } from '../support/segments';
import { countStoredBytes } from './support/storage';

const TILE_COUNT = 200;
const GRID_COLUMN_COUNT = 40;
const GRID_ROW_COUNT = 30;
const SEGMENTS_PER_TILE = GRID_COLUMN_COUNT * GRID_ROW_COUNT;
const SCREEN_SIZE = { width: 390, height: 844 };
const RULE_SETS = Array.from({ length: 50 }, (_, index) => [
  createRule({ kind: 'paid', price_per_hour_pence: index }),
]);

function getPositionInTile(tileKey, eastFraction, northFraction) {
  const [west, south, east, north] = formatTileBbox(tileKey).split(',').map(Number);
  return { lng: west + (east - west) * eastFraction, lat: south + (north - south) * northFraction };
}

async function fetchTile(tileKey) {
  const southWest = getPositionInTile(tileKey, 0, 0);
  const northEast = getPositionInTile(tileKey, 1, 1);
  const segments = Array.from({ length: SEGMENTS_PER_TILE }, (_, index) => {
    const lng =
      southWest.lng + ((northEast.lng - southWest.lng) * (index % GRID_COLUMN_COUNT)) / GRID_COLUMN_COUNT;
    const lat = southWest.lat + ((northEast.lat - southWest.lat) * index) / SEGMENTS_PER_TILE;
    return createSegment({
      id: `${tileKey}-${index}`,
      geometry: createLine({ lat, lng }),
      rules: RULE_SETS[index % RULE_SETS.length],
    });
  });
  return { segments, is_sample: false, etag: null };
}

// Shows the centre of a tile at zoom 17, and counts what is in memory, in storage and on the map.
async function measureView(store, tileKey) {
  const bounds = getVisibleBounds({ centre: getPositionInTile(tileKey, 0.5, 0.5), zoom: 17 }, SCREEN_SIZE);
  const releaseTiles = store.retainTiles(listTileKeys(bounds));
  await jest.advanceTimersByTimeAsync(0);
  const states = store.getSnapshot();
  releaseTiles();
  return {
    tileCount: Object.keys(states).length,
    storedByteCount: await countStoredBytes(),
    polylineCount: selectVisibleSegments(states[tileKey].tile.segments, bounds).length,
  };
}

describe('panning across 200 tiles of 1,200 segments', () => {
  const measurements = [];

  beforeAll(async () => {
    jest.useFakeTimers();
    const store = createTileStore({ fetchTile });
    store.subscribe(() => {});
    for (let index = 0; index < TILE_COUNT; index += 1) {
      measurements.push(
        await measureView(store, `${16360 + (index % 20)}/${10890 + Math.floor(index / 20)}`),
      );
    }
  });

  test.each([
    ['tileCount', MAX_IDLE_TILE_COUNT + 1],
    ['storedByteCount', TILE_CACHE_BUDGET_BYTES],
    ['polylineCount', MAX_POLYLINE_COUNT],
  ])('peaks at a %s between half of and all of its budget of %i', (name, budget) => {
    const peak = Math.max(...measurements.map((measurement) => measurement[name]));

    expect(peak).toBeGreaterThan(budget / 2);
    expect(peak).toBeLessThanOrEqual(budget);
  });
});

describe('a view of 1,200 segments', () => {
  const bounds = { west: -1, south: 51, east: 1, north: 52 };

  test('draws none rather than a part', async () => {
    const { segments } = await fetchTile('16372/10896');

    expect(selectVisibleSegments(segments, bounds)).toBeNull();
  });

  test('leaves out the streets whose kerbs are drawn, if the rest then fit', async () => {
    const { segments } = await fetchTile('16372/10896');
    const kerbs = segments.slice(0, 600);
    const streets = segments.slice(600).map((segment) => ({ ...segment, has_kerb_data: true }));

    expect(selectVisibleSegments([...streets, ...kerbs], bounds)).toEqual(kerbs);
  });
});
