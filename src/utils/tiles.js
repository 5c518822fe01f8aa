/** @typedef {import('./geometry').Bounds} Bounds */

const TILE_ZOOM = 15;
const TILES_PER_AXIS = 2 ** TILE_ZOOM;

function getTileColumn(lng) {
  return Math.floor(((lng + 180) / 360) * TILES_PER_AXIS);
}

function getTileRow(lat) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return Math.floor(((1 - mercatorY / Math.PI) / 2) * TILES_PER_AXIS);
}

function getWestEdge(column) {
  return (column / TILES_PER_AXIS) * 360 - 180;
}

function getNorthEdge(row) {
  const mercatorY = Math.PI * (1 - (2 * row) / TILES_PER_AXIS);
  return (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI;
}

/**
 * Lists the zoom-15 tiles that cover `bounds`.
 * @param {Bounds} bounds
 * @returns {string[]} Keys of the form `column/row`.
 */
export function listTileKeys({ west, south, east, north }) {
  const keys = [];
  for (let column = getTileColumn(west); column <= getTileColumn(east); column += 1) {
    for (let row = getTileRow(north); row <= getTileRow(south); row += 1) {
      keys.push(`${column}/${row}`);
    }
  }
  return keys;
}

/**
 * @param {string} tileKey
 * @returns {string} The tile's `west,south,east,north`, as the API takes it.
 */
export function formatTileBbox(tileKey) {
  const [column, row] = tileKey.split('/').map(Number);
  const edges = [getWestEdge(column), getNorthEdge(row + 1), getWestEdge(column + 1), getNorthEdge(row)];
  return edges.map((degrees) => degrees.toFixed(6)).join(',');
}
