import { getBoundsAround } from '../../src/utils/geometry';
import { formatTileBbox, listTileKeys } from '../../src/utils/tiles';

test('finds the zoom-15 tile of central London', () => {
  expect(listTileKeys(getBoundsAround({ lat: 51.5074, lng: -0.1278 }, 0))).toEqual(['16372/10896']);
});

test('lists the tiles on both sides of the Greenwich meridian', () => {
  expect(listTileKeys({ west: -0.001, south: 51.505, east: 0.001, north: 51.51 })).toEqual([
    '16383/10895',
    '16383/10896',
    '16384/10895',
    '16384/10896',
  ]);
});

test('formats the edges of a tile as west, south, east and north', () => {
  expect(formatTileBbox('16372/10896')).toBe('-0.131836,51.501904,-0.120850,51.508742');
});
