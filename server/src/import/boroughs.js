import path from 'node:path';
import { FileError } from './FileError.js';
import { listPositions, normaliseFieldName } from './readers/feature.js';
import { readGeoJsonFeatures } from './readers/geoJson.js';

export const BOROUGHS_FILE = 'boroughs.geojson';

/**
 * @typedef {object} Borough
 * @property {string} id A slug, such as `tower-hamlets`.
 * @property {string} code The ONS code, such as `E09000030`.
 * @property {string} name
 * @property {import('geojson').Polygon | import('geojson').MultiPolygon} geometry In WGS84.
 */

function isWgs84Polygon(geometry) {
  const positions = geometry?.type.endsWith('Polygon') ? listPositions(geometry) : [];
  return (
    positions.length > 0 &&
    positions.every(([longitude, latitude]) => Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90)
  );
}

function createBorough(filePath, { properties, geometry, location }) {
  // The ONS service calls the fields LAD24CD and LAD24NM.
  const code = properties.code ?? properties.lad24cd;
  const name = properties.name ?? properties.lad24nm;
  if (typeof name !== 'string' || name.trim() === '') {
    throw new FileError(filePath, `${location} has no name`);
  }
  if (!isWgs84Polygon(geometry)) {
    throw new FileError(filePath, `${location} (${name}) is not a polygon in EPSG:4326`);
  }
  return { id: normaliseFieldName(name).replaceAll('_', '-'), code, name: name.trim(), geometry };
}

/**
 * Reads the boroughs of a data directory.
 * @param {string} dataDirectory
 * @returns {Promise<Borough[]>}
 * @throws {FileError}
 */
export async function readBoroughs(dataDirectory) {
  const filePath = path.join(dataDirectory, BOROUGHS_FILE);
  const boroughs = new Map();
  for await (const feature of readGeoJsonFeatures(filePath)) {
    const borough = createBorough(filePath, feature);
    if (boroughs.has(borough.id)) {
      throw new FileError(filePath, `${feature.location} repeats the borough ${borough.name}`);
    }
    boroughs.set(borough.id, borough);
  }
  if (boroughs.size === 0) {
    throw new FileError(filePath, 'the file has no records');
  }
  return [...boroughs.values()];
}
