// Run with DATA_DIR set: node --test test/realData/import.check.js
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { getDataDirectory } from '../../src/config.js';
import { importDataDirectory } from '../../src/import/importDataDirectory.js';
import { isAllWeek } from '../../src/import/parsers/week.js';
import { readCsvRecords } from '../../src/import/readers/csv.js';
import { collectItems, writeDirectory } from '../import/support/files.js';
import { BAYS_PATH, listRuleKinds } from '../import/support/importer.js';
import { createTestDatabase } from '../support/database.js';

const CAMDEN_BAY_COUNT = 8787;
const SEGMENTS_SQL =
  'SELECT api_json::json AS segment, ST_Length(geometry::geography) AS length_metres FROM segments';

const dataDirectory = getDataDirectory();
const samplesDirectory = path.join(dataDirectory, '../samples');

/** Imports into a temporary database. Returns the result with the segments as the API serves them. */
async function importDirectory(options) {
  const { pool, drop } = await createTestDatabase();
  try {
    const result = await importDataDirectory(pool, options);
    const { rows } = await pool.query(SEGMENTS_SQL);
    const segments = rows.map((row) => ({ ...row.segment, lengthMetres: row.length_metres }));
    const bays = segments.filter((segment) => segment.id.startsWith('camden-bay-'));
    return { ...result, segments, bays, baysById: new Map(bays.map((bay) => [bay.id, bay])) };
  } finally {
    await drop();
  }
}

function importSamples() {
  const readData = (relativePath) => readFileSync(path.join(dataDirectory, relativePath));
  const readSample = (relativePath) => readFileSync(path.join(samplesDirectory, relativePath));
  return importDirectory({
    dataDirectory: writeDirectory({
      'boroughs.geojson': readData('boroughs.geojson'),
      'council/camden/zones.geojson': readData('council/camden/zones.geojson'),
      'council/camden/suspensions.json': readSample('camden/suspensions-fitzrovia-2026-11.json'),
      [BAYS_PATH]: readSample('camden/bays-portal-export-2025-06.csv'),
      'osm/camden.osm.pbf': readSample('osm/camden-2021-07.osm.pbf'),
      'osm/city.json': readSample('osm/overpass-city-2025-07.json'),
    }),
  });
}

function canBeGreen({ confidence, rules }) {
  const permanentRestrictions = rules.filter(
    (rule) => rule.kind !== 'free' && !rule.valid_from && !rule.valid_to,
  );
  return ['high', 'medium'].includes(confidence) && !isAllWeek(permanentRestrictions);
}

function assertBetween(value, minimum, maximum) {
  assert.ok(value >= minimum && value <= maximum, `${value} is not between ${minimum} and ${maximum}`);
}

const london = await importDirectory({ dataDirectory });
const samples = existsSync(samplesDirectory) ? await importSamples() : null;

describe('DATA_DIR', () => {
  const { segments, bays, baysById, tallies } = london;
  const zoneTallies = tallies.filter((tally) => tally.relativePath.includes('/zones.'));

  test('all 33 boroughs import, twelve of them with zones', () => {
    assert.deepEqual([london.failures, london.importedBoroughIds.length, zoneTallies.length], [[], 33, 12]);
  });

  test('only the few ambiguous zones are unparsed', () => {
    assertBetween(
      zoneTallies.reduce((sum, tally) => sum + tally.unparsedCount, 0),
      1,
      17,
    );
  });

  test('every Camden bay is served, at least 99% with high confidence', () => {
    assert.equal(bays.length, CAMDEN_BAY_COUNT);
    assertBetween(bays.filter((bay) => bay.confidence === 'high').length / CAMDEN_BAY_COUNT, 0.99, 1);
  });

  test('at least 95% of bay lines are within 2 m or 20% of their stated length', async (testContext) => {
    const records = await collectItems(
      readCsvRecords(path.join(dataDirectory, BAYS_PATH), 'unique_identifier'),
    );

    const matchingRecords = records.filter(({ properties }) => {
      const statedMetres = Number(properties.parking_bay_length_metres);
      const { lengthMetres } = baysById.get(`camden-bay-${properties.unique_identifier}`);
      return Math.abs(lengthMetres - statedMetres) <= Math.max(2, 0.2 * statedMetres);
    });

    testContext.diagnostic(`${matchingRecords.length} of ${records.length}`);
    assertBetween(matchingRecords.length / records.length, 0.95, 1);
  });

  test('Murray Street bay 46137164 is pay or permit on Tuesday until 18:30, then free', () => {
    const bay = baysById.get('camden-bay-46137164');
    const expectedFields = {
      kind: 'paid',
      start_time: '08:30',
      end_time: '18:30',
      permit_zone: 'CA-N',
      price_per_hour_pence: 483,
      price_per_hour_max_pence: 1130,
      max_stay_min: 120,
    };

    const tuesdayRules = bay.rules.filter((rule) => rule.days.includes(2));

    assert.deepEqual([bay.street_name, bay.payment_code, bay.confidence], ['Murray Street', '14165', 'high']);
    assert.deepEqual(tuesdayRules, [{ ...tuesdayRules[0], ...expectedFields }]);
  });

  test("Queen's Crescent bay 46126752 is unknown on Thursday", () => {
    const rules = baysById.get('camden-bay-46126752').rules.filter((rule) => rule.days.includes(4));

    assert.deepEqual(listRuleKinds({ rules }), ['unknown:hours_conflict']);
  });

  test('hours conflicts are found, but not among bays that merely touch', () => {
    assertBetween(
      bays.filter((bay) => listRuleKinds(bay).includes('unknown:hours_conflict')).length,
      120,
      200,
    );
  });

  for (const [name, selectedSegments] of Object.entries({
    'car club, motorcycle, taxi, bus or cycle bay': bays.filter((bay) =>
      /car club|cycle|taxi|\bbus(es)?\b/i.test(bay.source_text),
    ),
    'street known only by its zone': segments.filter(
      (segment) => segment.segment_type === 'street' && segment.sources.includes('council_order'),
    ),
    'segment that mentions an event day': segments.filter((segment) =>
      /event|match ?day|occasion/i.test(segment.source_text),
    ),
  })) {
    test(`no ${name} is ever green`, () => {
      assert.notEqual(selectedSegments.length, 0);
      assert.deepEqual(
        selectedSegments.filter(canBeGreen).map((segment) => segment.id),
        [],
      );
    });
  }
});

describe('the samples beside DATA_DIR', { skip: !samples }, () => {
  test("Camden's portal export parses fully, except for one bay that has no type", () => {
    const unparsedBays = samples.bays.filter((bay) => bay.confidence !== 'high');

    assert.deepEqual([samples.failures, samples.bays.length], [[], 8650]);
    assert.deepEqual(
      unparsedBays.map((bay) => bay.source_text),
      ['other; at any time'],
    );
  });

  test('bays in both files keep their ids', () => {
    assert.equal(samples.bays.filter((bay) => london.baysById.has(bay.id)).length, 8226);
  });

  test('all 35 suspended spaces match a bay', () => {
    assert.equal(
      samples.tallies.find((tally) => tally.relativePath.endsWith('suspensions.json')).importedCount,
      35,
    );
  });

  for (const boroughId of ['camden', 'city-of-london']) {
    test(`an unedited OSM extract gives ${boroughId} its streets`, () => {
      assertBetween(
        samples.segments.filter(({ id }) => id.startsWith(`${boroughId}-street-`)).length,
        1000,
        10_000,
      );
    });
  }
});
