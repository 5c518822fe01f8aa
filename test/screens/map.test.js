import { screen } from '@testing-library/react-native';
import { recordPolylineRender } from '../fakes/mapComponents';
import { advanceTime, resumeApp } from '../support/device';
import {
  getMapCentre,
  getTuesdayAt,
  listLineColours,
  panMap,
  pressButton,
  renderApp,
  SHARED_BAY_RULE,
  tapMap,
} from '../support/renderApp';
import { AT_ANY_TIME, BAY_POSITION, createLine, createRule, createSegment } from '../support/segments';

const METRE_OF_LATITUDE = 0.000009;

function getPositionNorth(metres) {
  return { ...BAY_POSITION, lat: BAY_POSITION.lat + metres * METRE_OF_LATITUDE };
}

function createSegmentNorth(metres, fields) {
  return createSegment({ id: `north-${metres}`, geometry: createLine(getPositionNorth(metres)), ...fields });
}

function createSegments(count, fields) {
  return Array.from({ length: count }, (_, index) => createSegmentNorth(index / 10, fields));
}

describe('status colours', () => {
  test('acceptance check 1: centres on a paid bay, draws it red, and gives its price and end time', async () => {
    await renderApp();
    expect(getMapCentre()).toEqual(BAY_POSITION);
    expect(listLineColours()).toEqual(['red']);

    await tapMap();

    expect(screen.getByText('Pay or permit until 18:30')).toBeOnTheScreen();
    expect(screen.getAllByText('£4.83–£11.30')[0]).toBeOnTheScreen();
  });

  test('acceptance check 2: draws a low-confidence free rule grey and labels it unknown', async () => {
    const rules = [createRule({ kind: 'free', ...AT_ANY_TIME })];
    await renderApp({ segments: [createSegment({ confidence: 'low', rules })] });
    expect(listLineColours()).toEqual(['grey']);

    await tapMap();

    expect(screen.getByText('Unknown – check signs')).toBeOnTheScreen();
  });

  test('acceptance check 3: is amber at 07:10 before a restriction at 08:00', async () => {
    await renderApp({ time: getTuesdayAt('07:10'), rules: [createRule({ start_time: '08:00' })] });
    expect(listLineColours()).toEqual(['amber']);

    await tapMap();

    expect(screen.getByText('Changes next at 08:00 to Restricted')).toBeOnTheScreen();
  });

  test('acceptance check 4: draws an active permit rule purple and shows the zone code', async () => {
    await renderApp({ rules: [createRule({ kind: 'permit', permit_zone: 'CA-N' })] });
    expect(listLineColours()).toEqual(['purple']);

    await tapMap();

    expect(screen.getByText('Camden · Zone CA-N')).toBeOnTheScreen();
  });

  test('acceptance check 11: applies a 22:00–06:00 rule at 02:00', async () => {
    await renderApp({
      time: getTuesdayAt('02:00'),
      rules: [createRule({ start_time: '22:00', end_time: '06:00' })],
    });

    expect(listLineColours()).toEqual(['red']);
  });

  test('draws a rule kind from a newer server grey, also outside its hours', async () => {
    await renderApp({ time: getTuesdayAt('20:00'), rules: [createRule({ kind: 'hovercraft' })] });

    await tapMap();

    expect(listLineColours()).toEqual(['grey', 'grey']);
  });
});

describe('re-evaluation', () => {
  test('recolours on the minute', async () => {
    await renderApp({ time: getTuesdayAt('18:29') });

    await advanceTime(60_000);

    expect(listLineColours()).toEqual(['green']);
  });

  test('recolours on return from the background', async () => {
    await renderApp({ time: getTuesdayAt('06:00') });

    await resumeApp(getTuesdayAt('09:00'));

    expect(listLineColours()).toEqual(['red']);
  });

  test('draws only what is in view after a pan', async () => {
    const distantBay = createSegmentNorth(3000, { rules: [createRule({ kind: 'disabled' })] });
    await renderApp({ segments: [createSegment(), distantBay] });

    await panMap(getPositionNorth(3000));

    expect(listLineColours()).toEqual(['blue']);
  });
});

describe('polyline renders', () => {
  const segments = [
    createSegment({ rules: [SHARED_BAY_RULE] }),
    createSegmentNorth(60, { rules: [createRule(AT_ANY_TIME)] }),
  ];

  test.each([
    ['none on a tick with no change', '14:20', 0],
    ['only the line whose colour changes', '18:29', 1],
  ])('%s', async (_name, clockTime, expectedCount) => {
    await renderApp({ segments, time: getTuesdayAt(clockTime) });
    recordPolylineRender.mockClear();

    await advanceTime(60_000);

    expect(recordPolylineRender).toHaveBeenCalledTimes(expectedCount);
  });

  test('only the three lines of the highlight when the sheet opens', async () => {
    await renderApp({ segments });
    recordPolylineRender.mockClear();

    await tapMap();

    expect(recordPolylineRender).toHaveBeenCalledTimes(3);
  });

  test('a new native line for a new colour, since Android can restore the first', async () => {
    await renderApp({ time: getTuesdayAt('08:29') });
    const amberLine = screen.getByTestId('polyline');

    await advanceTime(60_000);

    expect(screen.getByTestId('polyline') === amberLine).toBe(false);
  });
});

describe('overlay budget', () => {
  test('asks to zoom in instead of drawing part of more than 700 lines', async () => {
    await renderApp({ segments: createSegments(701) });

    expect(screen.getByText('Zoom in to see parking rules')).toBeOnTheScreen();
    expect(listLineColours()).toEqual([]);
  });

  test('requests nothing when zoomed far out', async () => {
    await renderApp();
    fetch.mockClear();

    await panMap(BAY_POSITION, 12);

    expect(screen.getByText('Zoom in to see parking rules')).toBeOnTheScreen();
    expect(fetch).not.toHaveBeenCalled();
  });

  test('mounts at most 12 labels', async () => {
    const segments = Array.from({ length: 18 }, (_, index) => {
      const { lat } = getPositionNorth(75 * (Math.floor(index / 3) - 2.5));
      const lng = BAY_POSITION.lng + 0.0012 * ((index % 3) - 1);
      return createSegment({
        id: `bay-${index}`,
        geometry: createLine({ lat, lng }),
        rules: [SHARED_BAY_RULE],
      });
    });

    await renderApp({ segments });

    expect(screen.getAllByText('from £4.83')).toHaveLength(12);
  });
});

describe('taps', () => {
  test('prefers a bay in reach to a nearer street', async () => {
    const street = createSegmentNorth(5, { segment_type: 'street', street_name: 'Camden Mews' });
    await renderApp({ segments: [street, createSegment()] });

    await tapMap(getPositionNorth(5));

    expect(screen.getByRole('heading', { name: 'Murray Street' })).toBeOnTheScreen();
  });

  test('closes the sheet on a tap away from every line', async () => {
    await renderApp();
    await tapMap();

    await tapMap(getPositionNorth(50));

    expect(screen.queryByText('I parked here')).toBeNull();
  });
});

test('labels an EV bay, since it is red like a restriction', async () => {
  await renderApp({ rules: [createRule({ kind: 'ev' })] });

  expect(screen.getByText('EV')).toBeOnTheScreen();
});

test('puts a label on the side away from the opposite kerb', async () => {
  await renderApp({ segments: [createSegment({ rules: [SHARED_BAY_RULE] }), createSegmentNorth(8)] });

  expect(screen.getByTestId('marker').props.anchor.y).toBe(0);
});

test('opens the colour key', async () => {
  await renderApp();

  await pressButton('Colour key');

  expect(screen.getByText('Free, but ending within an hour')).toBeOnTheScreen();
});

test.each([
  ['Always check local signs', {}],
  ['Sample data, not real rules', { isSample: true }],
  ['No parking data here yet – check signs', { segments: [] }],
])('shows "%s"', async (expectedText, options) => {
  await renderApp(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
