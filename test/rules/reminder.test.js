import { planReminder } from '../../src/rules/reminder';
import { CA_N_PERMIT, createBay, SHARED_BAY, ZONE_ONLY_STREET } from './support/fixtures';

function createPlan(spotFields, options) {
  const spot = {
    segment: SHARED_BAY,
    parked_at: '2027-01-12T10:00:00.000Z',
    own_deadline_at: null,
    reminder_enabled: true,
    lead_min: 15,
    reminder_at: null,
    ...spotFields,
  };
  return planReminder(spot, { now: new Date(spot.parked_at), canNotify: true, ...options });
}

test.each([
  [5, '11:55'],
  [10, '11:50'],
  [15, '11:45'],
  [30, '11:30'],
])('reminds %i minutes before a 2-hour stay from 10:00 ends, at %s', (leadMinutes, expectedTime) => {
  expect(createPlan({ lead_min: leadMinutes })).toMatchObject({
    state: 'on',
    reminderAt: new Date(`2027-01-12T${expectedTime}Z`),
  });
});

test('reminds at 18:15 before a restriction at 18:30', () => {
  const segment = createBay({ start_time: '18:30', end_time: '23:00' });

  expect(createPlan({ segment })).toMatchObject({ state: 'on', reminderAt: new Date('2027-01-12T18:15Z') });
});

test('reminds before the zone hours resume on a zone-only street', () => {
  const plan = createPlan({ segment: ZONE_ONLY_STREET, parked_at: '2027-01-12T20:00:00.000Z' });

  expect(plan).toMatchObject({ state: 'on', reminderAt: new Date('2027-01-13T08:15Z') });
});

test('keeps the 08:00 deadline of a car parked at 07:50, too soon for a reminder', () => {
  const plan = createPlan({
    segment: createBay({ start_time: '08:00' }),
    parked_at: '2027-01-12T07:50:00.000Z',
  });

  expect(plan).toMatchObject({ state: 'too_soon', deadline: { deadlineAt: new Date('2027-01-12T08:00Z') } });
});

test.each([
  ['the driver turned it off', { reminder_enabled: false }, {}],
  ['notifications are denied', {}, { canNotify: false }],
])('is off when %s', (_name, spotFields, options) => {
  expect(createPlan(spotFields, options).state).toBe('off');
});

test.each([
  ['11:44', 'on'],
  ['11:45', 'due'],
  ['11:59', 'due'],
  ['12:00', 'overdue'],
])('at %s, a reminder scheduled for 11:45 is %s', (time, expectedState) => {
  const plan = createPlan(
    { reminder_at: '2027-01-12T11:45:00.000Z' },
    { now: new Date(`2027-01-12T${time}Z`) },
  );

  expect(plan.state).toBe(expectedState);
});

test('has no deadline for a permit holder', () => {
  expect(createPlan({}, { permits: CA_N_PERMIT })).toEqual({
    canPayToStay: false,
    reminderDeadline: null,
    ruleDeadline: null,
    deadline: null,
    reminderAt: null,
    state: 'no_deadline',
  });
});

describe('the own time of the driver', () => {
  test.each([
    ['replaces a later deadline', SHARED_BAY, '11:00', '10:45', 'own_time'],
    ['never postpones a deadline', SHARED_BAY, '13:00', '11:45', 'max_stay'],
    ['sets a deadline on a grey segment', { ...SHARED_BAY, confidence: 'low' }, '13:00', '12:45', 'own_time'],
  ])('%s', (_name, segment, ownTime, expectedTime, deadlineType) => {
    const plan = createPlan({ segment, own_deadline_at: `2027-01-12T${ownTime}:00.000Z` });

    expect(plan).toMatchObject({
      reminderAt: new Date(`2027-01-12T${expectedTime}Z`),
      deadline: { deadlineType },
    });
  });
});
