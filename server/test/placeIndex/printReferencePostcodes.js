// Prints the London postcodes of DATA_DIR as JSON, projected by PostGIS, for the app's real-data check.
import { getDataDirectory } from '../../src/config.js';
import { readCsvRows } from '../../src/import/readers/csv.js';
import { listSourceFiles } from '../../src/placeIndex/sourceFiles.js';
import { createTestDatabase } from '../support/database.js';

const TRANSFORM_SQL = `
  SELECT postcode, ST_Y(point) AS lat, ST_X(point) AS lng
  FROM json_to_recordset($1) AS source (postcode text, easting float8, northing float8),
    ST_Transform(ST_SetSRID(ST_MakePoint(easting, northing), 27700), 4326) AS point`;

const { postcodePaths } = await listSourceFiles(getDataDirectory());
const records = [];
for (const filePath of postcodePaths) {
  for await (const [postcode, , easting, northing, ...areaCodes] of readCsvRows(filePath)) {
    if (areaCodes.some((code) => code.startsWith('E09'))) {
      records.push({ postcode, easting, northing });
    }
  }
}

const database = await createTestDatabase();
try {
  const { rows } = await database.pool.query(TRANSFORM_SQL, [JSON.stringify(records)]);
  console.log(JSON.stringify(rows));
} finally {
  await database.drop();
}
