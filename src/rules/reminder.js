import { subMinutes } from 'date-fns/subMinutes';
import { getParkingDeadline } from './deadline';

export const LEAD_MINUTES_OPTIONS = [5, 10, 15, 30];
export const DEFAULT_LEAD_MINUTES = 15;

/**
 * @typedef {object} ReminderPlan
 * @property {import('./deadline').Deadline | null} ruleDeadline The deadline that the rules set.
 * @property {import('./deadline').Deadline | null} deadline The earlier of that and the driver's own time.
 * @property {Date | null} reminderAt
 * @property {'no_deadline' | 'overdue' | 'due' | 'too_soon' | 'off' | 'on'} state
 *   `due` means that the reminder was scheduled and its time has passed.
 */

function applyOwnDeadline(ruleDeadline, spot) {
  if (!spot.own_deadline_at) {
    return ruleDeadline;
  }
  const deadlineAt = new Date(spot.own_deadline_at);
  const isRuleEarlier = ruleDeadline !== null && ruleDeadline.deadlineAt <= deadlineAt;
  return isRuleEarlier ? ruleDeadline : { deadlineAt, deadlineType: 'own_time' };
}

function getReminderState({ spot, deadlineAt, reminderAt, now, canNotify }) {
  if (deadlineAt <= now) {
    return 'overdue';
  }
  const isEnabled = spot.reminder_enabled && canNotify;
  if (reminderAt <= now) {
    return isEnabled && spot.reminder_at === reminderAt.toISOString() ? 'due' : 'too_soon';
  }
  return isEnabled ? 'on' : 'off';
}

/**
 * Decides when a parked car must move and whether a reminder should be scheduled.
 * @param {import('../services/storedValues').ParkedSpot} spot
 * @param {{ now: Date, canNotify: boolean, permits?: import('./exemptions').Permits }} options
 * @returns {ReminderPlan}
 */
export function planReminder(spot, { now, canNotify, permits }) {
  const ruleDeadline = getParkingDeadline(spot.segment, new Date(spot.parked_at), now, permits);
  const deadline = applyOwnDeadline(ruleDeadline, spot);
  if (!deadline) {
    return { ruleDeadline, deadline, reminderAt: null, state: 'no_deadline' };
  }
  const { deadlineAt } = deadline;
  const reminderAt = subMinutes(deadlineAt, spot.lead_min);
  const state = getReminderState({ spot, deadlineAt, reminderAt, now, canNotify });
  return { ruleDeadline, deadline, reminderAt, state };
}
