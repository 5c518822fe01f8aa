import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseHours } from '../../../src/import/parsers/hours.js';
import { formatHours } from './formatRules.js';

const ACCEPTED_TEXTS = {
  'order of days and times': [
    ['Tuesday to Thursday: 9.15am to 5.45pm', '234 09:15-17:45'],
    ['9am - 4pm Tue - Sat', '23456 09:00-16:00'],
    ['7am to 3pm - Mon to Thu', '1234 07:00-15:00'],
    ['8am-5pm (Mon-Fri) 9am-1pm (Sat)', '12345 08:00-17:00, 6 09:00-13:00'],
    ['Mon-Fri 8am-6pm; 9am-1pm Sat', '12345 08:00-18:00, 6 09:00-13:00'],
    ['9pm-7am', '1234567 21:00-07:00'],
  ],
  days: [
    ['mon, tues, weds & fri 9am-5pm', '1235 09:00-17:00'],
    ['Sat-Mon 9am-5pm', '167 09:00-17:00'],
    ['Weekdays 8am-6pm, Sat/Sun 10am-4pm', '12345 08:00-18:00, 67 10:00-16:00'],
    ['9am-5pm daily', '1234567 09:00-17:00'],
    ['Mon-Fri 8am-6pm; Sat & Sun: No restrictions', '12345 08:00-18:00'],
  ],
  clocks: [
    ['Mon 07:45-19:15', '1 07:45-19:15'],
    ['Mon 9:00-17:00', '1 09:00-17:00'],
    ['Mon 10:00-11:00', '1 10:00-11:00'],
    ['Mon 0830-1830 hrs', '1 08:30-18:30'],
    ['Mon 8.00-9.30 and 14.30-16.30', '1 08:00-09:30, 1 14:30-16:30'],
    ['Mon 9am-12pm', '1 09:00-12:00'],
    ['Mon 9am-12noon', '1 09:00-12:00'],
    ['Mon midday-12.30pm', '1 12:00-12:30'],
    ['Mon 7pm-midnight', '1 19:00-24:00'],
    ['Mon midnight-6am', '1 00:00-06:00'],
    ['Mon 21:00-00:00', '1 21:00-24:00'],
    ['Fri 8.30am-2am', '5 08:30-02:00'],
  ],
  'one am or pm for a range': [
    ['Mon 3-5pm', '1 15:00-17:00'],
    ['Mon 9-11am', '1 09:00-11:00'],
    ['Mon 11-1pm', '1 11:00-13:00'],
    ['Mon 12-2pm', '1 12:00-14:00'],
    ['Mon 8.30-6.30pm', '1 08:30-18:30'],
    ['Mon 2pm-4', '1 14:00-16:00'],
  ],
  'all day': [
    ['At all times', 'all week'],
    ['24 hours a day, 7 days a week', 'all week'],
    ['Sun 00:00-23:59', '7 00:00-24:00'],
    ['Sun 00:00-00:00', '7 00:00-24:00'],
    ['Mon 9am-5pm & Sun at any time', '1 09:00-17:00, 7 00:00-24:00'],
  ],
  'case and punctuation': [
    ['MON–FRI 8AM—6PM.', '12345 08:00-18:00'],
    ['Mon. - Fri.\n8 a.m. until 6 p.m.', '12345 08:00-18:00'],
    ['between 8am and 6pm on Mondays to Fridays inclusive', '12345 08:00-18:00'],
    ['Mon 8am-6pm<br/>Sat 8am-1pm', '1 08:00-18:00, 6 08:00-13:00'],
  ],
  'holidays within the weekday hours': [
    ['Mon-Fri 8am-6pm (except Christmas Day and Bank Holidays)', '12345 08:00-18:00'],
    ['Mon-Sat 8am-6pm including public holidays', '123456 08:00-18:00'],
    ['Mon-Sat 8am-9pm; Sun & Bank Holidays 1pm-5pm', '123456 08:00-21:00, 7 13:00-17:00'],
  ],
};

const REFUSED_TEXTS = {
  'ambiguous times': [
    'Mon 9-5',
    'Mon 8.30-6.30',
    'Mon 9:00-11:00',
    'Mon 8.30-10pm',
    'Mon 10am-11',
    'Mon 08:30-18:30, Sat 2-4',
    'Mon 8am-9am and 02:30-04:30',
  ],
  'probable mistypes': ['Mon 9am-5am', 'Mon 08:30-06:30', 'Mon 9am-9am'],
  'invalid times': ['Mon 08:00-25:00', 'Mon 08:60-18:00', 'Mon 13am-2pm', 'Mon 08:00-24:30'],
  'ambiguous days': ['Mon Fri 9am-5pm', 'Mon/Fri 9am-5pm', 'Mon-Wed-Fri 9am-5pm', 'Mon-Mon 9am-5pm'],
  'ambiguous pairing': [
    '9am-10am & Sun 1pm-2pm Mon-Fri',
    '8am-6pm Mon-Fri, Sat 8am-1pm',
    'Mon 8-9am, 2-3pm Sat, Sun 1-2pm',
    'Mon-Fri 8am-9am; 4pm-6pm',
  ],
  contradictions: ['Mon-Fri 9am-5pm & Mon-Fri 1pm-2pm', 'Mon-Sun 9am-5pm; Sun no restrictions'],
  'holidays beyond the weekday hours': [
    'Mon-Fri 10am-noon, Sun and Bank Holidays 10am-4pm',
    'Sat-Sun 10am-4pm including bank holidays',
  ],
  'incomplete text': ['', 'Mon-Fri', 'Mon-Fri 8am', 'Mon 8am-6pm, Sat', 'Mon 8am-6pm and', 'no restrictions'],
  'further conditions': ['Mon-Fri 8am-6pm term time', 'May-Sep 9am-6pm', 'Daily except Sun 8am-6pm'],
};

for (const [topic, cases] of Object.entries(ACCEPTED_TEXTS)) {
  describe(`parseHours reads ${topic}`, () => {
    for (const [text, expectedHours] of cases) {
      test(JSON.stringify(text), () => assert.equal(formatHours(parseHours(text)), expectedHours));
    }
  });
}

for (const [topic, texts] of Object.entries(REFUSED_TEXTS)) {
  describe(`parseHours refuses ${topic}`, () => {
    for (const text of texts) {
      test(JSON.stringify(text), () => assert.equal(parseHours(text), null));
    }
  });
}

test('parseHours refuses text over 1,000 characters', () => {
  assert.notEqual(parseHours('Mon 9am-5pm'.padEnd(1000)), null);
  assert.equal(parseHours('Mon 9am-5pm'.padEnd(1001)), null);
});
