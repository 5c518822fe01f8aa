import { findSegment, PERMIT_BAY, SHARED_BAY } from '../support/database.mjs';
import { test } from '../support/fixtures.mjs';
import { ALWAYS_FREE, captureState, changePaidRules, changeSegments } from './captureState.mjs';

const UNKNOWN = 'Unknown – check signs';
const SUNDAY_NIGHT = '2027-01-17T23:00:00Z';
const ZONE_STREET = { confidence: 'medium', rules: [{ subtype: 'zone' }] };

function createBayPattern(rule) {
  return { segment_type: 'bay', rules: [rule] };
}

const STATES = [
  ['paid', 'Pay or permit until 18:30', SHARED_BAY],
  ['free', 'Free until Wed 08:30', PERMIT_BAY, '19:05'],
  ['free-soon', 'Free until 08:30', PERMIT_BAY, '07:50'],
  ['permit', 'Permit only until 18:30', PERMIT_BAY],
  ['disabled', 'Blue Badge holders only', createBayPattern({ kind: 'disabled', end_time: '24:00' })],
  ['ev', 'EV charging only', createBayPattern({ kind: 'ev', subtype: null, end_time: '24:00' })],
  ['loading', /^Restricted – loading bay/, createBayPattern({ kind: 'loading' })],
  ['reserved', 'Car club bay', createBayPattern({ subtype: 'car_club' })],
  ['confidence-medium', /^Controlled zone/, ZONE_STREET, '10:30'],
  ['confidence-low', UNKNOWN, { confidence: 'low' }],
  ['confidence-none', UNKNOWN, { confidence: 'none' }],
  ['unknown-zone-only', UNKNOWN, ZONE_STREET, '19:05'],
  ['unknown-event-day', UNKNOWN, { rules: [{ subtype: 'event_day' }] }, SUNDAY_NIGHT],
  [
    'unknown-hours-conflict',
    UNKNOWN,
    { rules: [{ subtype: 'hours_conflict' }, { kind: 'paid' }] },
    SUNDAY_NIGHT,
  ],
  [
    'unknown-unstated-hours',
    UNKNOWN,
    { rules: [{ subtype: 'unstated_hours' }, { end_time: '19:00' }] },
    SUNDAY_NIGHT,
  ],
  ['unknown-red-route', UNKNOWN, { rules: [{ subtype: 'red_route' }] }],
  ['unknown-partial-tags', UNKNOWN, { rules: [{ subtype: 'partial_tags' }] }, SUNDAY_NIGHT],
];

for (const [name, expectedText, pattern, time] of STATES) {
  captureState(`sheet-${name}`, expectedText, async (app) => {
    test.skip(!(await findSegment(app.pool, pattern)), 'The imported data has no such segment.');
    await app.openSheet(pattern, { time });
  });
}

captureState('sheet-expanded', 'The week at a glance', async (app) => {
  await app.openSheet(SHARED_BAY);
  await app.pressButton('Show more');
});

captureState('sheet-wording', 'How sure we are', async (app, page) => {
  await app.openSheet(SHARED_BAY, { time: '2027-03-23T14:20:00Z' });
  await app.pressButton('Show more');
  await page.getByRole('button', { name: 'Show less' }).waitFor();
  await app.pressButton('The council’s wording');
  await page.mouse.wheel(0, 2000);
});

captureState('sheet-bank-holiday', /bank holiday/, (app) =>
  app.openSheet(SHARED_BAY, { time: '2027-03-26T11:00:00Z' }),
);

captureState('sheet-long-name', /^St Bartholomew/, async (app, page) => {
  const longName = 'St Bartholomew the Less Almshouses Approach';
  await changeSegments(page, (segment) =>
    segment.segment_type === 'bay' ? { ...segment, street_name: longName } : segment,
  );
  await app.openSheet(SHARED_BAY);
});

captureState('sheet-no-price', 'See the sign', async (app, page) => {
  await changePaidRules(page, { price_per_hour_pence: null, price_per_hour_max_pence: null });
  await app.openSheet(SHARED_BAY);
});

captureState('sheet-no-change', 'No change this week', async (app, page) => {
  await changePaidRules(page, ALWAYS_FREE);
  await app.openSheet(SHARED_BAY);
});

captureState('sheet-suspension', /^Parking is suspended/, async (app, page) => {
  const suspension = {
    ...ALWAYS_FREE,
    kind: 'reserved',
    subtype: 'suspension',
    valid_from: '2027-01-14',
    valid_to: '2027-01-15',
  };
  await changeSegments(page, (segment) => ({
    ...segment,
    rules: segment.rules.flatMap((rule) =>
      rule.kind === 'paid' ? [rule, { ...rule, ...suspension }] : rule,
    ),
  }));
  await app.openSheet(SHARED_BAY);
});
