import { z } from 'zod';
import { FileError } from '../FileError.js';
import { normaliseProperties, parseSrsName, WGS84_SRID } from './feature.js';
import { readJsonFile } from './json.js';

const position = z.array(z.number()).min(2);
const positions = z.array(position);

const simpleGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal(['MultiPoint', 'LineString']), coordinates: positions }),
  z.object({ type: z.literal(['MultiLineString', 'Polygon']), coordinates: z.array(positions) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(positions)) }),
]);

export const geometrySchema = z.discriminatedUnion('type', [
  simpleGeometrySchema,
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(simpleGeometrySchema) }),
]);

// ArcGIS sets this flag at the top level or in `properties`, by version.
const exceededTransferLimit = z
  .literal(false, 'the file holds only the first page of an ArcGIS query')
  .optional();

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  exceededTransferLimit,
  properties: z.object({ exceededTransferLimit }).nullish(),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: geometrySchema.nullish(),
    }),
  ),
});

function getSrid(filePath, { crs }) {
  try {
    return crs ? parseSrsName(crs.properties.name) : WGS84_SRID;
  } catch (error) {
    throw new FileError(filePath, error.message);
  }
}

/**
 * Yields the features of a GeoJSON FeatureCollection.
 * @param {string} filePath
 * @returns {AsyncGenerator<import('./feature.js').Feature>}
 * @throws {FileError}
 */
export async function* readGeoJsonFeatures(filePath) {
  const collection = await readJsonFile(filePath, collectionSchema);
  const srid = getSrid(filePath, collection);

  for (const [index, feature] of collection.features.entries()) {
    yield {
      properties: normaliseProperties(feature.properties ?? {}),
      geometry: feature.geometry ?? null,
      srid,
      location: `feature ${index + 1}`,
    };
  }
}
