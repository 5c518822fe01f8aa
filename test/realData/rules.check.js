import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createEvaluator } from '../../src/rules/evaluator';
import { NO_PERMITS } from '../../src/rules/exemptions';
import { buildTimeline } from '../../src/rules/timeline';
import { createApiClient } from '../../src/services/apiClient';
import { readCachedTile, writeCachedTile } from '../../src/services/tileCache';
import { findBoroughAt } from '../../src/utils/london';
import { formatRulePrice } from '../../src/utils/ruleText';
import { summariseSegment } from '../../src/utils/stayText';
import { listBankHolidayDates } from '../rules/support/bankHolidayDates';
import { CA_N_PERMIT, createStay, EVERY_PERMIT, TUESDAY_AT_10 } from '../rules/support/fixtures';
import { BAY_POSITION } from '../support/segments';
import { CAMDEN_TILE_KEYS, listDistinctSegments } from './support/camdenTiles';

const IMPORT_TIMEOUT_MS = 300_000;
const WHOLE_WEEK = createStay('2027-01-11T00:00Z', '2027-01-18T00:00Z');

let serverProcess;
let serverExit;
let api;
let tiles;
let segments;

function summarise(segmentId, query) {
  const segment = segments.find(({ id }) => id === segmentId);
  return { segment, ...summariseSegment(segment, { now: TUESDAY_AT_10, stay: null, ...query }) };
}

beforeAll(async () => {
  serverProcess = fork(path.join(__dirname, 'support/serveCamden.mjs'));
  serverExit = once(serverProcess, 'exit');
  const failure = serverExit.then(([exitCode]) => {
    throw new Error(`serveCamden.mjs exited with code ${exitCode}`);
  });
  const [apiUrl] = await Promise.race([once(serverProcess, 'message'), failure]);

  api = createApiClient(apiUrl);
  tiles = [];
  for (const tileKey of CAMDEN_TILE_KEYS) {
    tiles.push(await api.fetchTile(tileKey));
  }
  segments = listDistinctSegments(tiles);
}, IMPORT_TIMEOUT_MS);

afterAll(async () => {
  if (serverProcess.connected) {
    serverProcess.disconnect();
  }
  await serverExit;
});

describe('the bays of Camden', () => {
  const listBays = () => segments.filter((segment) => segment.segment_type === 'bay');

  test('are all served', () => {
    expect(listBays()).toHaveLength(8787);
  });

  test('have high confidence in at least 99% of cases', () => {
    expect(listBays().filter((bay) => bay.confidence === 'high').length / 8787).toBeGreaterThanOrEqual(0.99);
  });

  test('are mostly green at 03:00 on a Sunday', () => {
    const evaluateSegment = createEvaluator({
      now: new Date('2027-01-17T03:00Z'),
      stay: null,
      permits: NO_PERMITS,
    });

    expect(listBays().filter((bay) => evaluateSegment(bay).colour === 'green').length).toBeGreaterThan(
      8787 / 2,
    );
  });
});

describe('Murray Street bay 46137164', () => {
  const BAY_ID = 'camden-bay-46137164';

  test('is pay or permit on a Tuesday at 14:20', () => {
    const summary = summarise(BAY_ID, { now: new Date('2027-01-12T14:20Z') });

    expect(summary).toMatchObject({
      colour: 'red',
      label: 'Pay or permit',
      detail: 'Changes next at 18:30 to Free',
      period: { maxStayMinutes: 120 },
      segment: { street_name: 'Murray Street', payment_code: '14165' },
    });
    expect(formatRulePrice(summary.period.rule)).toBe('£4.83–£11.30');
  });

  test.each([
    ['2027-01-12T17:30Z', '2027-01-12T20:30Z', { status: 'paid', costText: 'About £4.83–£11.30' }],
    ['2027-01-12T10:00Z', '2027-01-12T13:00Z', { status: 'restricted', exceededMaxStayMinutes: 120 }],
    ['2027-01-15T19:00Z', '2027-01-18T08:00Z', { colour: 'green' }],
    ['2027-01-15T19:00Z', '2027-01-18T09:00Z', { colour: 'red' }],
  ])('from %s to %s is %j', (start, end, expectedSummary) => {
    expect(summarise(BAY_ID, { stay: createStay(start, end) })).toMatchObject(expectedSummary);
  });

  test('is green all week with a Camden CA-N permit', () => {
    expect(summarise(BAY_ID, { stay: WHOLE_WEEK, permits: CA_N_PERMIT })).toMatchObject({
      colour: 'green',
      headline: 'Your CA-N permit is valid here',
    });
  });

  test('is unchanged by a CA-N permit from another borough', () => {
    const permits = { ...NO_PERMITS, resident_permits: [{ borough_id: 'islington', zone_code: 'CA-N' }] };

    expect(summarise(BAY_ID, { stay: WHOLE_WEEK, permits })).toEqual(summarise(BAY_ID, { stay: WHOLE_WEEK }));
  });
});

test('Queen’s Crescent bay 46126752 is grey on a Thursday at 10:00', () => {
  expect(summarise('camden-bay-46126752', { now: new Date('2027-01-14T10:00Z') })).toMatchObject({
    colour: 'grey',
    period: { rule: { subtype: 'hours_conflict' } },
  });
});

// Bays are selected by the council's wording, so that a misclassified bay fails the check.
const matchWording = (pattern) => (segment) =>
  segment.segment_type === 'bay' && pattern.test(segment.source_text);

test.each([
  ['car club bay', matchWording(/car club/)],
  ['motorcycle bay', matchWording(/motorcycle/)],
  ['taxi rank', matchWording(/taxi/)],
  ['bus bay', matchWording(/buses/)],
  ['cycle bay', matchWording(/cycle hire|bicycle|bike/)],
  ['dedicated disabled bay', matchWording(/dedicated|green permit/)],
  ['reserved bay', (segment) => segment.rules.some((rule) => rule.kind === 'reserved' && !rule.valid_to)],
  ['zone-only street', (segment) => segment.rules.some((rule) => rule.subtype === 'zone')],
])(
  'no %s is free at any time of the week, with no permit or with every permit',
  async (_name, isSelected) => {
    const { permit_zones: zoneCodes } = await api.fetchBorough('camden');
    const residentPermits = zoneCodes.map((zoneCode) => ({ borough_id: 'camden', zone_code: zoneCode }));
    const selectedSegments = segments.filter(isSelected);

    const freeSegments = selectedSegments.filter((segment) =>
      [NO_PERMITS, { ...EVERY_PERMIT, resident_permits: residentPermits }]
        .flatMap((permits) => buildTimeline(segment, WHOLE_WEEK, { permits }))
        .some((period) => period.status === 'free'),
    );

    expect(selectedSegments.length).toBeGreaterThan(20);
    expect(freeSegments.map(({ id }) => id)).toEqual([]);
  },
);

test('the API confirms a tile by its ETag', async () => {
  const tileIndex = tiles.findIndex((tile) => tile.segments.length > 100);

  expect(await api.fetchTile(CAMDEN_TILE_KEYS[tileIndex], tiles[tileIndex].etag)).toBeNull();
});

test('the tile cache holds the whole borough unchanged', async () => {
  for (const [index, tileKey] of CAMDEN_TILE_KEYS.entries()) {
    await writeCachedTile(tileKey, { ...tiles[index], fetchedAtMs: Date.now() });
  }

  const cachedTiles = await Promise.all(CAMDEN_TILE_KEYS.map(readCachedTile));

  expect(listDistinctSegments(cachedTiles)).toEqual(segments);
});

test('the borough outlines place Murray Street in Camden', async () => {
  const { boroughs } = await api.fetchBoroughs();

  expect(findBoroughAt(boroughs, BAY_POSITION).id).toBe('camden');
});

test('the street list of Camden has Murray Street', async () => {
  const { streets } = await api.fetchStreets('camden');

  expect(streets.map((street) => street.street_name)).toContain('Murray Street');
});

test('bank holidays equal the list of GOV.UK from 2024 on', () => {
  const listPath = path.resolve(process.env.DATA_DIR, '../samples/bank-holidays.json');
  const { events } = JSON.parse(readFileSync(listPath, 'utf8'))['england-and-wales'];
  const expectedDates = events.map(({ date }) => date).filter((date) => date >= '2024');
  const years = new Set(expectedDates.map((date) => Number(date.slice(0, 4))));

  expect(years).toContain(2027);
  expect([...years].flatMap(listBankHolidayDates)).toEqual(expectedDates);
});
