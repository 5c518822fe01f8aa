import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseOsmParkingTags } from '../../../src/import/parsers/osmTags.js';
import { formatRules } from './formatRules.js';

const PARTIAL = 'unknown/partial_tags';
const DAYTIME = '(Mo-Fr 08:00-18:00)';

function prefixKeys(prefix, tags) {
  return Object.fromEntries(Object.entries(tags).map(([key, value]) => [`${prefix}:${key}`, value]));
}

const createTags = (tags) => ({ 'parking:both': 'lane', ...prefixKeys('parking:both', tags) });
const createFreeTags = (tags) => createTags({ fee: 'no', access: 'yes', ...tags });
const createOldTags = (condition, tags = {}) => ({
  'parking:lane:both': 'parallel',
  'parking:condition:both': condition,
  ...prefixKeys('parking:condition:both', tags),
});

function testRules(title, tags, expectedRules) {
  test(title, () => assert.equal(formatRules(parseOsmParkingTags(tags).rules), expectedRules));
}

describe('the current scheme', () => {
  testRules(
    'is free with no fee and public access',
    createFreeTags({ orientation: 'parallel' }),
    'free all week',
  );
  testRules(
    'is paid in the hours of a conditional fee',
    createTags({ fee: 'no', 'fee:conditional': 'yes @ (Mo-Fr 08:00-18:00; Sa 08:00-15:00)' }),
    'paid 12345 08:00-18:00 + paid 6 08:00-15:00',
  );
  testRules(
    'is paid outside the hours in which the fee is lifted',
    createTags({ fee: 'yes', 'fee:conditional': 'no @ (20:00-08:00); no @ Su', charge: '2 GBP/hour' }),
    'paid 123456 08:00-20:00 price=200-200',
  );
  testRules('reserves private access', createFreeTags({ access: 'private' }), 'reserved/private all week');
  testRules(
    'reads private access with a zone as permit',
    createTags({ access: 'private', zone: 'b' }),
    'permit all week permit=B',
  );
  testRules('reads maxstay=no as no limit', createTags({ fee: 'no', maxstay: 'no' }), 'free all week');
  testRules(
    'limits a free stay in the hours of the condition',
    createFreeTags({ 'maxstay:conditional': `2 hours @ ${DAYTIME}` }),
    'free 12345 08:00-18:00 stay=120',
  );
  testRules(
    'keeps the fee inside and outside a conditional maximum stay',
    createTags({ fee: 'yes', 'maxstay:conditional': '2 hours @ (Mo-Fr)' }),
    `paid 12345 00:00-24:00 stay=120 + paid 67 00:00-24:00 + ${PARTIAL}`,
  );
  testRules(
    'keeps no_parking outside conditional loading',
    createFreeTags({ restriction: 'no_parking', 'restriction:conditional': 'loading_only @ (Mo-Sa)' }),
    'loading 123456 00:00-24:00 + single_yellow 7 00:00-24:00',
  );
  testRules(
    'reads a designated user',
    createTags({ access: 'no', disabled: 'designated' }),
    'disabled all week',
  );
  testRules(
    'applies every :both sub-key to sides that are tagged separately',
    {
      'parking:left': 'lane',
      'parking:right': 'street_side',
      ...prefixKeys('parking:both', { fee: 'no', 'access:conditional': `permit @ ${DAYTIME}`, zone: 'Q' }),
    },
    'permit 12345 08:00-18:00 permit=Q',
  );
});

describe('the old scheme', () => {
  const intervalTags = { time_interval: 'Mo-Fr 08:00-18:00', default: 'free' };

  testRules('reads free', createOldTags('free'), 'free all week');
  testRules(
    'reads a prohibition in the lane tag',
    { 'parking:lane:both': 'no_stopping' },
    'no_stopping all week',
  );
  testRules(
    'reads residents with hours',
    createOldTags('residents', { ...intervalTags, residents: 'q' }),
    'permit 12345 08:00-18:00 permit=Q',
  );
  testRules(
    'applies the interval to the fee and the maximum stay',
    createOldTags('ticket', { ...intervalTags, maxstay: '90 minutes' }),
    'paid 12345 08:00-18:00 stay=90',
  );
  testRules(
    'reads a conditional with two values',
    createOldTags('free', { conditional: `ticket;residents @ ${DAYTIME}`, residents: 'Q' }),
    'paid 12345 08:00-18:00 permit=Q',
  );
});

describe('tags that do not prove free parking', () => {
  for (const [title, tags] of Object.entries({
    'an unstated fee': createTags({ access: 'yes' }),
    'fee=no alone': createTags({ fee: 'no' }),
    'a zone without hours': createFreeTags({ zone: 'Q' }),
    'a disc without a maximum stay': createFreeTags({ 'authentication:disc': 'yes' }),
    'separately mapped parking': { ...createFreeTags(), 'parking:both': 'separate' },
    'access=residents without hours': createFreeTags({ access: 'residents' }),
    'the residents condition without hours': createOldTags('residents', { default: 'free' }),
    'the disc condition without a maximum stay': createOldTags('disc'),
  })) {
    test(`state no rule: ${title}`, () => {
      const { confidence, rules } = parseOsmParkingTags(tags);

      assert.deepEqual([confidence, formatRules(rules)], ['low', PARTIAL]);
    });
  }

  for (const [title, tags] of Object.entries({
    'one tagged side': {
      'parking:left': 'lane',
      ...prefixKeys('parking:left', { fee: 'no', access: 'yes' }),
    },
    'sides that differ': { ...createFreeTags(), 'parking:left:fee:conditional': `yes @ ${DAYTIME}` },
    'one prohibited side': { ...createFreeTags(), 'parking:left:restriction': 'no_parking' },
    'schemes that differ': { ...createFreeTags(), ...createOldTags('residents') },
    'an interval without a default': createOldTags('ticket', { time_interval: 'Mo-Fr 08:00-18:00' }),
    'part-time no stopping': createFreeTags({ 'restriction:conditional': `no_stopping @ ${DAYTIME}` }),
    'a private way': { ...createFreeTags(), access: 'private' },
    'a fee on the way': { ...createFreeTags(), fee: 'yes' },
  })) {
    test(`add partial_tags to their rules: ${title}`, () => {
      const { confidence, rules } = parseOsmParkingTags(tags);

      assert.deepEqual([confidence, rules.at(-1).subtype], ['medium', 'partial_tags']);
    });
  }
});

for (const [key, value] of [
  ['hgv', 'designated'],
  ['access', 'constructor'],
  ['maxstay', 'short'],
  ['charge', 'ask inside'],
  ['fee:conditional', 'yes @ (May-Sep)'],
  ['fee:conditional', 'yes @ (stay > 2 hours)'],
  ['fee:conditional', 'yes @ (Mo-Fr 08:00-10:00; We 14:00-16:00)'],
]) {
  test(`reports ${key}=${value} as unparsed`, () => {
    const result = parseOsmParkingTags(createFreeTags({ [key]: value }));

    assert.equal(result.confidence, 'low');
    assert.ok(result.unparsed_text.includes(`parking:both:${key}=${value}`));
  });
}

test('returns null for a way without parking tags', () => {
  assert.equal(parseOsmParkingTags({ highway: 'residential', name: 'Mill Lane' }), null);
});
