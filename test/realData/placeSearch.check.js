import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPlaceSearch } from '../../src/services/placeSearch/createPlaceSearch';
import { getDistanceMetres } from '../../src/utils/geometry';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const TIMEOUT_MS = 300_000;

let outputDirectory;
let indexPath;
const searchPlaces = createPlaceSearch(() => JSON.parse(readFileSync(indexPath, 'utf8')));

function runServerScript(scriptPath, ...scriptArguments) {
  return execFileSync(process.execPath, [path.join(SERVER_DIRECTORY, scriptPath), ...scriptArguments], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'kerblight-place-index-'));
  indexPath = path.join(outputDirectory, 'placeIndex.json');
  runServerScript('src/cli/placeIndex.js', '--output', indexPath);
}, TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('keeps the index within 5 MB', () => {
  expect(statSync(indexPath).size).toBeLessThanOrEqual(5_000_000);
});

test(
  'resolves all 180,792 London postcodes to within 10 m of the position that PostGIS computes',
  () => {
    const references = JSON.parse(runServerScript('test/placeIndex/printReferencePostcodes.js'));

    const failures = references.filter((reference) => {
      const results = searchPlaces(reference.postcode);
      return results.length !== 1 || getDistanceMetres(results[0], reference) > 10;
    });

    expect(references).toHaveLength(180_792);
    expect(failures).toEqual([]);
  },
  TIMEOUT_MS,
);

test.each([
  ['kings cross', "King's Cross", { lat: 51.531, lng: -0.122 }],
  ['camdem town', 'Camden Town', { lat: 51.539, lng: -0.143 }],
  ['st johns wood', "St John's Wood", { lat: 51.534, lng: -0.174 }],
  ['abbey rd', 'Abbey Road', { lat: 51.537, lng: -0.184 }],
  ['brick lane', 'Brick Lane', { lat: 51.522, lng: -0.072 }],
  ['high st wimbledon', 'High Street', { lat: 51.425, lng: -0.219 }],
  ['10 Downing Street, London', 'Downing Street', { lat: 51.503, lng: -0.127 }],
  ['sw1', 'SW1', { lat: 51.496, lng: -0.141 }],
])(
  'lists the expected place among the first three results for %j',
  (query, expectedName, expectedPosition) => {
    const nearbyResults = searchPlaces(query)
      .slice(0, 3)
      .filter((result) => getDistanceMetres(result, expectedPosition) < 1000);

    expect(nearbyResults.map(({ name }) => name)).toContain(expectedName);
  },
);

test.each(['WD17 1AA', 'M1 1AE', 'milton keynes', 'high street watford'])('finds nothing for %j', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

test.each(['Manchester', 'Watford', 'Brighton', 'Slough'])('finds only streets named after %s', (town) => {
  expect(searchPlaces(town).filter(({ name, type }) => type !== 'street' || !name.includes(town))).toEqual(
    [],
  );
});
