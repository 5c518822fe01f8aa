import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCsvRecords } from '../../../src/import/readers/csv.js';
import { collectItems, writeTemporaryFile } from '../support/files.js';

const CSV = 'bay_id,tariff\n1,"£2, or £3"\n';

async function readProperties(contents) {
  const records = await collectItems(readCsvRecords(writeTemporaryFile('bays.csv', contents), 'bay_id'));
  return records.map((record) => record.properties);
}

for (const [name, contents] of Object.entries({
  'a byte order mark': `\uFEFF${CSV}`,
  'a UTF-16 byte order mark': Buffer.from(`\uFEFF${CSV}`, 'utf16le'),
  'CRLF line ends': CSV.replaceAll('\n', '\r\n'),
  'mixed line ends': CSV.replace('\n', '\r\n'),
  'no final line end': CSV.trimEnd(),
  'title-case headers': CSV.replace('bay_id,tariff', 'Bay ID, Tariff '),
  'blank rows': `\n${CSV.replaceAll('\n', '\n\n,\n')}`,
  semicolons: 'bay_id;tariff\n1;£2, or £3\n',
  tabs: 'bay_id\ttariff\n1\t£2, or £3\n',
  'a title row': `Parking bays\n\n${CSV}`,
})) {
  test(`reads a CSV file with ${name}`, async () => {
    assert.deepEqual(await readProperties(contents), [{ bay_id: '1', tariff: '£2, or £3' }]);
  });
}

for (const [name, contents, expectedMessage] of [
  ['a short row', `${CSV}\n2`, /bays\.csv: row 4 has 1 fields, but the header has 2/],
  ['a cut inside quotes', CSV.slice(0, -4), /Quote Not Closed/],
  ['no header', '1,£2\n', /no header row has the column bay_id/],
  ['a repeated column', 'bay_id,tariff,Tariff\n1,£2,£3\n', /the header repeats the column tariff/],
  ['text that is not UTF-8', Buffer.from(CSV, 'latin1'), /row 2 is not UTF-8/],
  ['an oversized row', `${CSV}2,${'9'.repeat(1_100_000)}`, /Max Record Size/],
]) {
  test(`refuses a CSV file with ${name}`, async () => {
    await assert.rejects(readProperties(contents), { name: 'FileError', message: expectedMessage });
  });
}
