import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { advanceTime } from '../support/device';
import { getTuesdayAt, pressButton, renderApp, SHARED_BAY_RULE, tapMap } from '../support/renderApp';
import { AT_ANY_TIME, createRule, createSegment } from '../support/segments';

function createUnknownRule(subtype) {
  return createRule({ kind: 'unknown', subtype, ...AT_ANY_TIME });
}

const ZONE_STREET = {
  segment_type: 'street',
  confidence: 'medium',
  rules: [createRule({ kind: 'permit', subtype: 'zone' }), createUnknownRule('zone_only')],
};

async function openSheet(segmentFields, time) {
  await renderApp({ time, segments: [createSegment({ rules: [SHARED_BAY_RULE], ...segmentFields })] });
  await tapMap();
}

test('shows every field of a bay', async () => {
  await openSheet({ space_count: 3, payment_code: '14165', last_verified: '2026-09-03' });

  const expectedTexts = [
    'Murray Street',
    'Camden · Zone CA-N · 3 spaces',
    'Changes next at 18:30 to Free',
    'Mon–Fri 08:30–18:30',
    'Pay, or permit CA-N',
    '2 hours',
    '14165',
    'High',
    'The council’s record of this bay',
    'Camden Council · verified 3 Sep 2026',
  ];
  expect(expectedTexts.filter((text) => screen.queryAllByText(text).length === 0)).toEqual([]);
});

test('keeps the status and advises checking signs at medium confidence', async () => {
  await openSheet(ZONE_STREET);

  expect(screen.getByText('Controlled zone CA-N until 18:30')).toBeOnTheScreen();
  expect(screen.getByText(/so check signs/)).toBeOnTheScreen();
});

test('explains why a street known only by its zone is unknown in the evening', async () => {
  await openSheet(ZONE_STREET, getTuesdayAt('19:05'));

  expect(screen.getByText('Zone controls resume Wed 08:30')).toBeOnTheScreen();
  expect(screen.getByText(/not where the double yellows/)).toBeOnTheScreen();
});

test.each([
  [
    'event days beside the zone',
    { ...ZONE_STREET, rules: [...ZONE_STREET.rules, createUnknownRule('event_day')] },
    /on event days/,
  ],
  [
    'a red route, though its confidence is low',
    { confidence: 'low', rules: [createUnknownRule('red_route')] },
    /red route/,
  ],
])('gives %s as a reason for unknown', async (_name, segmentFields, expectedText) => {
  await openSheet(segmentFields, getTuesdayAt('19:05'));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says when nothing changes this week', async () => {
  await openSheet({ rules: [createRule({ kind: 'double_yellow', ...AT_ANY_TIME })] });

  expect(screen.getByText('No change this week')).toBeOnTheScreen();
});

test('never shows an unknown price as £0', async () => {
  await openSheet({ rules: [createRule({ kind: 'paid' })] });

  expect(screen.getAllByText('See the sign')[0]).toBeOnTheScreen();
  expect(screen.queryByText(/£/)).toBeNull();
});

test('warns of a coming suspension', async () => {
  const dates = { valid_from: '2027-01-14', valid_to: '2027-01-15' };
  await openSheet({
    rules: [SHARED_BAY_RULE, createRule({ kind: 'reserved', subtype: 'suspension', ...dates })],
  });

  expect(screen.getByText(/^Parking is suspended .* from 14 Jan 2027 until 15 Jan 2027/)).toBeOnTheScreen();
});

test('describes each of the seven day bars to a screen reader', async () => {
  await openSheet();

  expect(screen.getByLabelText('Mon: Free from 00:00, Paid from 08:30, Free from 18:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sun: Free from 00:00')).toBeOnTheScreen();
});

test('says that rules may differ on a bank holiday', async () => {
  await openSheet({}, new Date('2027-03-26T12:00:00Z'));

  expect(screen.getByText(/bank holiday, so the rules may differ/)).toBeOnTheScreen();
});

test('reveals the council’s wording', async () => {
  await openSheet({ source_text: 'paid-for mon-fri 08:30-18:30' });

  await pressButton('The council’s wording');

  expect(screen.getByText('paid-for mon-fri 08:30-18:30')).toBeOnTheScreen();
});

test('copies the pay by phone code', async () => {
  await openSheet({ payment_code: '14165' });
  Clipboard.setStringAsync.mockResolvedValue(true);

  await pressButton('Copy pay by phone code 14165');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('14165');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Code 14165 copied');
});

test('opens driving directions to the bay', async () => {
  await openSheet();

  await pressButton('Directions');

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/51\.543600,-0\.132600&(dirflg=d|travelmode=driving)$/),
  );
});

test('announces a change of status', async () => {
  await openSheet({}, getTuesdayAt('18:29'));

  await advanceTime(60_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Murray Street. Free until Wed 08:30',
  );
});

test('gives the tab bar back when it closes', async () => {
  await openSheet();
  expect(screen.queryByLabelText('Settings')).toBeNull();

  await pressButton('Close');

  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('closes on the back button', async () => {
    await openSheet();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('I parked here')).toBeNull();
  });
}
