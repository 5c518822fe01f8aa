import { formatReminder } from '../../src/utils/deadlineText';
import { createSegment } from '../support/segments';

test.each([
  ['restriction', 'Move your car by 08:00', 'Restriction starts at 08:00'],
  ['max_stay', 'Move your car by 08:00', 'Max stay ends at 08:00'],
  ['own_time', 'Move your car by 08:00', 'Your own time is up at 08:00'],
  ['unknown', 'Check the signs by 08:00', 'Known hours end at 08:00'],
])('names the street and the London time of a deadline of type %s', (deadlineType, title, event) => {
  const deadline = { deadlineAt: new Date('2027-03-28T07:00Z'), deadlineType };

  expect(formatReminder(createSegment(), deadline)).toEqual({
    title,
    body: `You’re parked on Murray Street. ${event}.`,
  });
});
