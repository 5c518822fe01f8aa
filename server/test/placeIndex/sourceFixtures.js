import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

function createBorough(code, name, west, east) {
  const ring = [
    [west, 51.5],
    [east, 51.5],
    [east, 51.6],
    [west, 51.6],
    [west, 51.5],
  ];
  return { code, name, geometry: { type: 'Polygon', coordinates: [ring] } };
}

export const BOROUGHS = [
  createBorough('E09000007', 'Camden', -0.2, -0.12),
  createBorough('E09000019', 'Islington', -0.12, -0.08),
];

export function createPostcodeRow({
  postcode = 'NW1 9BR',
  quality = 10,
  easting = 530000,
  boroughCode = 'E09000007',
} = {}) {
  return [postcode, quality, easting, 180000, 'E92000001', '', '', '', boroughCode, 'E05000000'].join(',');
}

/** Creates a street that runs from west to east, as Overpass returns it. */
export function createWay(tags, westLng, eastLng) {
  const geometry = [westLng, eastLng].map((lon) => ({ lon, lat: 51.55 }));
  return { type: 'way', id: 1, tags: { highway: 'residential', ...tags }, geometry };
}

/** Writes `files`, keyed by relative path, into a directory that is removed after the test. */
export async function createSourceDirectory(testContext, files) {
  const directory = await mkdtemp(path.join(tmpdir(), 'kerblight-places-'));
  testContext.after(() => rm(directory, { recursive: true }));
  for (const [relativePath, text] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, text);
  }
  return directory;
}
