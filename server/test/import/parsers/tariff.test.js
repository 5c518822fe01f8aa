import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTariff } from '../../../src/import/parsers/tariff.js';

for (const [text, lowestPence, highestPence] of [
  ['£2.40 per hour', 240, 240],
  ['£2/hr', 200, 200],
  ['60p per 15 minutes', 240, 240],
  ['£1.10 - £4.35 an hour', 110, 435],
  ['2.50 GBP/hour', 250, 250],
  ['EV: £1.00 / 1: £2.00 / 2: £3.00 (AQ surcharge: Petrol: £0.50 / Diesel: £1.25)', 100, 425],
  [': Pay by App: Electric: £1.50 -  hourly: : Diesel 2010 : £5.00 -  hourly', 150, 500],
]) {
  test(`parseTariff reads ${text}`, () => {
    assert.deepEqual(parseTariff(text), {
      price_per_hour_pence: lowestPence,
      price_per_hour_max_pence: highestPence,
    });
  });
}

for (const text of [
  '',
  '£2.40',
  '£8 per day',
  '£6 for 4 hours',
  '£2 per hour plus diesel surcharge',
  '£2 per hour; Diesel surcharge: £1 per hour',
  '£2 per hour; Sundays: £1 per hour',
  'EV: £1.00 per day',
]) {
  test(`parseTariff refuses "${text}"`, () => assert.equal(parseTariff(text), null));
}
