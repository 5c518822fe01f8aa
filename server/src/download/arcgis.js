import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { WGS84_SRID } from '../import/readers/feature.js';
import { DownloadError } from './DownloadError.js';
import { buildUrl, fetchJson, isPermanentStatus } from './http.js';
import { checkRecordCount, fetchAllPages } from './paging.js';

const errorSchema = z.object({ error: z.object({ code: z.number(), message: z.string().default('') }) });
const countSchema = z.object({ count: z.number() });
const collectionSchema = z.object({ features: z.array(z.looseObject({})) });

async function queryLayer({ url, where = '1=1' }, parameters, schema, options) {
  const queryUrl = buildUrl(`${url}/query`, { where, ...parameters });
  // ArcGIS reports an error in the body of a response with status 200.
  const { error, ...result } = await fetchJson(queryUrl, errorSchema.or(schema), options);
  if (error) {
    throw new DownloadError(`ArcGIS error ${error.code}: ${error.message}`, {
      isPermanent: isPermanentStatus(error.code),
    });
  }
  return result;
}

function renameFields(feature, renamedFields = {}) {
  const entries = Object.entries(feature.properties ?? {});
  const properties = Object.fromEntries(entries.map(([name, value]) => [renamedFields[name] ?? name, value]));
  return { ...feature, properties };
}

/**
 * Writes every feature of an ArcGIS map or feature layer to `filePath` as GeoJSON.
 * @param {import('../import/sources/registry.js').Download} source
 * @param {string} filePath
 * @param {import('./http.js').RequestOptions} options
 * @returns {Promise<void>}
 */
export async function downloadArcgisLayer(source, filePath, options) {
  async function fetchFeatures(pagingParameters) {
    const parameters = { f: 'geojson', outFields: '*', outSR: WGS84_SRID, ...pagingParameters };
    const collection = await queryLayer(source, parameters, collectionSchema, options);
    return collection.features;
  }

  const { count } = await queryLayer(source, { f: 'json', returnCountOnly: true }, countSchema, options);
  // A layer without pagination support refuses the paging parameters, so they are sent only when needed.
  let features = await fetchFeatures();
  if (features.length > 0 && features.length < count) {
    // Only paged queries are ordered, so paging starts again from the first record.
    const resultRecordCount = features.length;
    const fetchPage = (resultOffset) => fetchFeatures({ resultOffset, resultRecordCount });
    features = await fetchAllPages(fetchPage, options.reportProgress);
  }
  checkRecordCount(features.length, count);

  const renamedFeatures = features.map((feature) => renameFields(feature, source.renamedFields));
  await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', features: renamedFeatures }));
}
