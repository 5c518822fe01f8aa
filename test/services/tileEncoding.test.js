import { segmentSchema } from '../../src/services/apiSchemas';
import {
  columnsSchema,
  decodeSegments,
  encodeSegments,
  segmentListSchema,
} from '../../src/services/tileEncoding';
import { createBay, SHARED_BAY, SHARED_USE, ZONE_ONLY_STREET } from '../rules/support/fixtures';
import { createSegment } from '../support/segments';

const SEGMENTS = [
  SHARED_BAY,
  { ...ZONE_ONLY_STREET, id: 'osm-1', street_name: null, sources: ['council_order', 'osm'] },
  { ...createBay({ ...SHARED_USE, segment_id: 'camden-bay-2' }), id: 'camden-bay-2', space_count: 3 },
];
const VALIDATED_SEGMENTS = SEGMENTS.map((segment) => segmentSchema.parse(segment));

function parseSegments(segments) {
  return segmentListSchema.safeParse({ segments, is_sample: false });
}

test('parses a reply to the same JSON as a stored copy of each segment', () => {
  expect(JSON.stringify(parseSegments(SEGMENTS).data.segments)).toBe(JSON.stringify(VALIDATED_SEGMENTS));
});

test('shares one array between equal rule sets', () => {
  const { segments } = parseSegments(SEGMENTS).data;

  expect(segments[2].rules).toBe(segments[0].rules);
});

test.each([
  ['a null segment', null],
  ['missing rules', createSegment({ rules: undefined })],
  ['a null rule', createSegment({ rules: [null] })],
  ['a malformed time', createBay({ start_time: '8am' })],
  ['a rule without days', createBay({ days: [] })],
  ['weekday 0', createBay({ days: [0] })],
  ['a missing verification date', createSegment({ last_verified: undefined })],
  ['a line of one position', createSegment({ geometry: { coordinates: [[0, 51]] } })],
  [
    'a null coordinate',
    createSegment({
      geometry: {
        coordinates: [
          [0, 51],
          [0, null],
        ],
      },
    }),
  ],
])('refuses a reply with %s', (_name, segment) => {
  expect(parseSegments([SHARED_BAY, segment]).success).toBe(false);
});

test.each([[[]], [VALIDATED_SEGMENTS]])('restores encoded segments from JSON, case %#', (segments) => {
  const json = JSON.stringify(encodeSegments(segments));

  expect(decodeSegments(columnsSchema.parse(JSON.parse(json)))).toEqual(segments);
});

test.each([[[0, 1]], [[0, 1, 2]], [[0, 1, null]]])(
  'refuses the rule indexes %j for 3 segments with 2 rule sets',
  (indexes) => {
    const columns = encodeSegments(VALIDATED_SEGMENTS);

    expect(columnsSchema.safeParse({ ...columns, rules: { ...columns.rules, indexes } }).success).toBe(false);
  },
);
