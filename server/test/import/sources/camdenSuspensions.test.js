import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRule } from '../../../src/import/parsers/rule.js';
import { mapSuspension } from '../../../src/import/sources/camdenSuspensions.js';

const START = '2027-03-01T00:00:00.000';
const END = '2027-03-05T23:59:00.000';

for (const [title, status, startDate, endDate, expectedValidity] of [
  ['a current suspension', 'Suspended', START, END, { valid_from: '2027-03-01', valid_to: '2027-03-05' }],
  [
    'a future suspension without an end',
    'Available (future suspension)',
    START,
    null,
    { valid_from: '2027-03-01' },
  ],
  ['a suspension without dates', 'Suspended', null, null, {}],
  ['a suspension with reversed dates', 'Suspended', END, START, {}],
]) {
  test(`reserves the space for ${title}`, () => {
    const suspension = mapSuspension({
      space_identifier: '101001',
      suspension_status: status,
      suspension_start_date: startDate,
      suspension_end_date: endDate,
    });

    const expectedRule = createRule({ kind: 'reserved', subtype: 'suspension', ...expectedValidity });
    assert.deepEqual(suspension, { space_id: '101001', rules: [expectedRule] });
  });
}

test('returns null for an available space', () => {
  assert.equal(mapSuspension({ space_identifier: '101001', suspension_status: 'Available' }), null);
});

test('refuses a space without a status', () => {
  assert.throws(() => mapSuspension({ space_identifier: '101001' }), {
    message: 'suspension_status is empty',
  });
});
