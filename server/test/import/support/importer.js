import assert from 'node:assert/strict';
import { after, before, beforeEach } from 'node:test';
import { importDataDirectory } from '../../../src/import/importDataDirectory.js';
import { createTestDatabase } from '../../support/database.js';
import { writeDirectory } from './files.js';
import { formatAreas, formatStreets } from './inputs.js';

export const STREETS_PATH = 'osm/streets.json';
export const ZONES_PATH = 'council/islington/zones.geojson';
export const ORDERS_PATH = 'council/islington/orders.gml';
export const BAYS_PATH = 'council/camden/bays.csv';

export const ISLINGTON = { code: 'E09000019', name: 'Islington', bounds: [-1000, -1000, 1000, 1000] };
const CAMDEN = { code: 'E09000007', name: 'Camden', bounds: [1000, -1000, 3000, 1000] };

/** Writes a data directory that has two boroughs, one street in Islington, and `contentsByPath`. */
export function writeDataDirectory(contentsByPath) {
  return writeDirectory({
    'boroughs.geojson': formatAreas([ISLINGTON, CAMDEN]),
    [STREETS_PATH]: formatStreets([{}]),
    ...contentsByPath,
  });
}

/** Returns each rule of a segment as `kind` or `kind:subtype`. */
export function listRuleKinds(segment) {
  return segment.rules.map(({ kind, subtype }) => (subtype ? `${kind}:${subtype}` : kind));
}

/** Gives the file a temporary database that is empty before each test, and functions that use it. */
export function setUpImporter() {
  const database = {};
  before(async () => Object.assign(database, await createTestDatabase()));
  beforeEach(() =>
    database.pool.query('DELETE FROM boroughs; UPDATE dataset SET is_sample = false, fingerprint = NULL'),
  );
  after(() => database.drop());

  const queryRows = async (sql) => (await database.pool.query(sql)).rows;
  const runImport = (contentsByPath, options) =>
    importDataDirectory(database.pool, { dataDirectory: writeDataDirectory(contentsByPath), ...options });

  async function getSegmentsById() {
    const rows = await queryRows(
      'SELECT *, last_verified::text, round(ST_Length(geometry::geography)) AS length_metres FROM segments ORDER BY id COLLATE "C"',
    );
    return Object.fromEntries(rows.map((row) => [row.id, row]));
  }

  async function importSegments(contentsByPath, options) {
    assert.deepEqual((await runImport(contentsByPath, options)).failures, []);
    return getSegmentsById();
  }

  return { database, queryRows, runImport, getSegmentsById, importSegments };
}
