import { listTileKeys } from '../../../src/utils/tiles';

export const CAMDEN_TILE_KEYS = listTileKeys({ west: -0.22, south: 51.51, east: -0.1, north: 51.58 });

/** Lists each segment once, although one that crosses a tile edge is in several tiles. */
export function listDistinctSegments(tiles) {
  const segments = tiles.flatMap((tile) => tile.segments);
  return [...new Map(segments.map((segment) => [segment.id, segment])).values()];
}
