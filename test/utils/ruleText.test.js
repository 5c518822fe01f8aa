import {
  describeRuleType,
  formatRuleDates,
  formatRuleHours,
  formatRulePrice,
  formatRuleTerms,
} from '../../src/utils/ruleText';
import { AT_ANY_TIME, createRule } from '../support/segments';

test.each([
  [{ kind: 'paid' }, 'Pay to park', 'red'],
  [{ kind: 'paid', permit_zone: 'CA-N' }, 'Pay or permit', 'red'],
  [{ kind: 'loading' }, 'Restricted – loading bay', 'red'],
  [{ kind: 'reserved', subtype: 'car_club' }, 'Car club bay', 'red'],
  [{ kind: 'reserved', subtype: 'film_crew' }, 'Reserved bay', 'red'],
  [{ kind: 'school_street' }, 'Unknown – check signs', 'grey'],
])('describes %j as %s', (fields, label, colour) => {
  expect(describeRuleType(createRule(fields))).toMatchObject({ label, colour });
});

test.each([
  [{ kind: 'paid', permit_zone: 'CA-N' }, 'Pay, or permit CA-N'],
  [{ kind: 'permit', permit_zone: 'CA-F, CA-N' }, 'Permit only (CA-F, CA-N)'],
  [{ kind: 'permit' }, 'Permit only'],
])('formats the terms of %j as %s', (fields, expectedText) => {
  expect(formatRuleTerms(createRule(fields))).toBe(expectedText);
});

test.each([
  ['Mon–Fri 08:30–18:30', {}],
  ['At any time', AT_ANY_TIME],
  ['Sat, Sun all day', { ...AT_ANY_TIME, days: [6, 7] }],
])('formats hours as %s', (expectedText, fields) => {
  expect(formatRuleHours(createRule(fields))).toBe(expectedText);
});

test.each([
  [null, null, null],
  ['2020-01-01', null, null],
  ['2020-01-01', '2027-01-14', 'until 14 Jan 2027'],
  ['2027-01-13', '2027-01-14', 'from 13 Jan 2027 until 14 Jan 2027'],
  ['2027-01-13', '2027-01-13', 'on 13 Jan 2027'],
])('formats validity from %s to %s on 12 January 2027 as %s', (validFrom, validTo, expectedText) => {
  expect(formatRuleDates({ valid_from: validFrom, valid_to: validTo }, '2027-01-12')).toBe(expectedText);
});

test('does not format an unknown price as zero', () => {
  expect(formatRulePrice(createRule({ kind: 'paid' }))).toBeNull();
});
