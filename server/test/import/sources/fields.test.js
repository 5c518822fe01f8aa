import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDate, readText } from '../../../src/import/sources/fields.js';

for (const text of [
  '2026-03-04',
  '2026-03-04T23:59:00.000',
  '2026/03/04 00:00:00',
  '20260304',
  '04/03/2026 11:00:30 PM',
  '4/3/26',
  '04.03.2026',
  '04-Mar-26',
  '4 March 2026',
  '2026 Mar 04 11:00:30 PM',
]) {
  test(`readDate reads ${text}`, () => assert.equal(readDate({ date_to: text }, 'date_to'), '2026-03-04'));
}

for (const text of ['soon', '03/25/2026', '2026-02-30']) {
  test(`readDate refuses ${text}`, () => {
    assert.throws(() => readDate({ date_to: text }, 'date_to'), {
      name: 'OperatorError',
      message: `date_to "${text}" is not a date. Use YYYY-MM-DD or DD/MM/YYYY`,
    });
  });
}

for (const [value, expectedText] of [
  [' N/A ', null],
  ['(None)', null],
  [undefined, null],
  [42, '42'],
  ['&amp;pound;1 &amp; &#163;2', '£1 & £2'],
  ['Mill\u0000Lane\u001b', 'Mill Lane'],
]) {
  test(`readText reads ${JSON.stringify(value)} as ${expectedText}`, () => {
    assert.equal(readText({ name: value }, 'name'), expectedText);
  });
}

test('readText refuses a value over 10,000 characters', () => {
  assert.throws(() => readText({ name: 'a'.repeat(10_001) }, 'name'), {
    name: 'OperatorError',
    message: 'name exceeds the limit of 10000 characters',
  });
});
