import { snapTime } from '../../src/utils/snapTime';

const LIMITS = { earliest: new Date('2027-01-12T10:03Z'), latest: new Date('2027-01-12T12:03Z') };

test.each([
  ['10:22', '10:15'],
  ['10:23', '10:30'],
  ['10:05', '10:03'],
  ['13:00', '12:03'],
])('snaps %s to %s, between 10:03 and 12:03', (time, expectedTime) => {
  expect(snapTime(new Date(`2027-01-12T${time}Z`), 15, LIMITS)).toEqual(
    new Date(`2027-01-12T${expectedTime}Z`),
  );
});
