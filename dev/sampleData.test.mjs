import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { ROOT_DIRECTORY } from '../scripts/runScript.mjs';
import { createTemporaryProject } from '../scripts/testSupport/temporaryProject.mjs';
import { createTestDatabase } from '../server/test/support/database.js';

const GENERATED_FILES = [
  'boroughs.geojson',
  'council/wandsworth/zones.geojson',
  'council/westminster/orders.gml',
  'council/westminster/zones.geojson',
  'osm/streets.json',
  'postcodes/sample.csv',
];

let segments;
let rules;

before(async () => {
  const database = await createTestDatabase();
  try {
    execFileSync(process.execPath, ['server/src/cli/import.js', '--data-dir', 'dev/sample-data'], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, DATABASE_URL: database.url, INIT_CWD: ROOT_DIRECTORY },
      stdio: 'pipe',
    });
    segments = (
      await database.pool.query('SELECT segment_type, confidence, source_text, rules FROM segments')
    ).rows;
    rules = segments.flatMap((segment) => segment.rules);
  } finally {
    await database.drop();
  }
});

function listDistinctValues(items, property) {
  return [...new Set(items.map((item) => item[property]))].sort();
}

test('the sample has every rule kind', () => {
  assert.deepEqual(listDistinctValues(rules, 'kind'), [
    'disabled',
    'double_yellow',
    'ev',
    'free',
    'loading',
    'no_stopping',
    'paid',
    'permit',
    'reserved',
    'single_yellow',
    'unknown',
  ]);
});

test('the sample has every reason for unknown', () => {
  const unknownRules = rules.filter((rule) => rule.kind === 'unknown');

  assert.deepEqual(listDistinctValues(unknownRules, 'subtype'), [
    'event_day',
    'hours_conflict',
    'partial_tags',
    'red_route',
    'unstated_hours',
    'zone_only',
  ]);
});

test('the sample has every confidence', () => {
  assert.deepEqual(listDistinctValues(segments, 'confidence'), ['high', 'low', 'medium', 'none']);
});

test('the sample has paid bays with and without a price', () => {
  const paidRules = rules.filter((rule) => rule.kind === 'paid');

  assert.deepEqual(listDistinctValues(paidRules, 'price_per_hour_pence'), [320, 460, null]);
});

test('the importer parses every order except the one intended wording', () => {
  const unparsedOrders = segments.filter(
    (segment) => segment.segment_type !== 'street' && segment.confidence !== 'high',
  );

  assert.deepEqual(listDistinctValues(unparsedOrders, 'source_text'), [
    'Other; Restrictions vary, see signs on site',
  ]);
});

test("the committed files equal the generator's output", async (context) => {
  const project = createTemporaryProject(context);

  const { exitCode, output } = await project.startScript('dev/sample-data/generator/index.mjs').exit;

  assert.equal(exitCode, 0, output);
  for (const filePath of GENERATED_FILES.map((fileName) => `dev/sample-data/${fileName}`)) {
    const committedBytes = readFileSync(path.join(ROOT_DIRECTORY, filePath));
    assert.ok(committedBytes.equals(readFileSync(project.resolvePath(filePath))), `${filePath} is stale`);
  }
});
