import { z } from 'zod';
import { FileError } from '../FileError.js';
import { readCsvRecords } from './csv.js';
import { normaliseProperties, WGS84_SRID } from './feature.js';
import { geometrySchema } from './geoJson.js';
import { readJsonFile } from './json.js';

// The suspensions' positions agree with this column, not with the EPSG:27700 ones.
const GEOMETRY_FIELD = 'epsg_4326_geojson_geometry';
const NULL_VALUES = ['', 'N/A'];

const suspensionsSchema = z.array(
  z.looseObject({ location_polygon: geometrySchema.nullish(), location_point: geometrySchema.nullish() }),
);

function parseGeometry(filePath, { properties, location }) {
  const text = properties[GEOMETRY_FIELD].trim();
  try {
    return NULL_VALUES.includes(text) ? null : geometrySchema.parse(JSON.parse(text));
  } catch {
    throw new FileError(filePath, `${location}: ${GEOMETRY_FIELD} is not a GeoJSON geometry`);
  }
}

/**
 * Yields each row of Camden's bays CSV, from the API or the portal's export, as a feature.
 * @param {string} filePath
 * @returns {AsyncGenerator<import('./feature.js').Feature>}
 * @throws {FileError}
 */
export async function* readCamdenBayFeatures(filePath) {
  for await (const record of readCsvRecords(filePath, GEOMETRY_FIELD)) {
    yield { ...record, geometry: parseGeometry(filePath, record), srid: WGS84_SRID };
  }
}

/**
 * Yields each space of Camden's suspensions JSON as a feature.
 * @param {string} filePath
 * @returns {AsyncGenerator<import('./feature.js').Feature>}
 * @throws {FileError}
 */
export async function* readCamdenSuspensionFeatures(filePath) {
  const spaces = await readJsonFile(filePath, suspensionsSchema);
  for (const [index, space] of spaces.entries()) {
    yield {
      properties: normaliseProperties(space),
      geometry: space.location_polygon ?? space.location_point ?? null,
      srid: WGS84_SRID,
      location: `record ${index + 1}`,
    };
  }
}
