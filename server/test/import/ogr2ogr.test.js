import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ORDERS_PATH, setUpImporter } from './support/importer.js';

const { importSegments, queryRows } = setUpImporter();

const ORDERS_SQL = `
  SELECT id, street_name, rules -> 0 ->> 'kind' AS kind, ST_AsText(ST_Normalize(geometry), 5) AS line
  FROM segments WHERE segment_type <> 'street' ORDER BY id`;

const EXPECTED_ORDERS = [
  ['islington-order-1', 'Mill & Forge Road', 'double_yellow', 'LINESTRING(-0.14 51.53,-0.139 51.53)'],
  ['islington-order-2', null, 'permit', 'LINESTRING(-0.14 51.53101,-0.139 51.53101)'],
  ['islington-order-3', 'Kiln Street', 'single_yellow', 'LINESTRING(-0.14 51.532,-0.139 51.532)'],
  ['islington-order-3-part-2', 'Kiln Street', 'single_yellow', 'LINESTRING(-0.14 51.533,-0.139 51.533)'],
];

for (const format of ['GML2', 'GML3', 'GML3.2']) {
  for (const srid of [4326, 27700]) {
    test(`imports the ${format} that ogr2ogr writes in EPSG:${srid}`, async () => {
      const gml = readFileSync(new URL(`fixtures/ogr2ogr/${format}-${srid}.gml`, import.meta.url));

      await importSegments({ [ORDERS_PATH]: gml });

      assert.deepEqual((await queryRows(ORDERS_SQL)).map(Object.values), EXPECTED_ORDERS);
    });
  }
}
