import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalisePermitCodes } from '../../../src/import/parsers/permitCodes.js';

for (const [text, expectedCodes] of [
  ['ca-z', 'CA-Z'],
  ['CA_Z', 'CA-Z'],
  ['CA-Y;CA-Z;CA-Y', 'CA-Y, CA-Z'],
  ['CA-Y CA-Z', 'CA-Y, CA-Z'],
  ['CA-Y/Z', 'CA-Y, CA-Z'],
  ['Zone b2', 'B2'],
  ['Zones A and B', 'A, B'],
  ['PARK AND RIDE', 'PARK AND RIDE'],
  [' Mill  End ', 'Mill End'],
  ['', null],
  [null, null],
]) {
  test(`normalises ${JSON.stringify(text)} to ${expectedCodes}`, () => {
    assert.equal(normalisePermitCodes(text), expectedCodes);
  });
}
