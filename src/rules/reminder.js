import { subMinutes } from 'date-fns/subMinutes';
import { getParkingDeadline } from './deadline';
import { FREE_SOON_THRESHOLD_MS, getSegmentStatus } from './status';

export const LEAD_MINUTES_OPTIONS = [5, 10, 15, 30];
export const DEFAULT_LEAD_MINUTES = 15;

/** @typedef {import('./deadline').Deadline} Deadline */
/** @typedef {import('../services/storedValues').ParkedSpot} ParkedSpot */

/**
 * @typedef {object} ReminderPlan
 * @property {Deadline | null} ruleDeadline The deadline that the rules set.
 * @property {Deadline | null} deadline The earlier of that and the driver's own time.
 * @property {Deadline | null} reminderDeadline `deadline`, or `ruleDeadline` once the own time has passed.
 * @property {Date | null} reminderAt
 * @property {boolean} canPayToStay Whether `ruleDeadline` is the start of paid hours, under way or near.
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

function isPayableDeadline(segment, ruleDeadline, { now, permits }) {
  if (
    ruleDeadline?.deadlineType !== 'restriction' ||
    ruleDeadline.deadlineAt - now > FREE_SOON_THRESHOLD_MS
  ) {
    return false;
  }
  const result = getSegmentStatus(segment, ruleDeadline.deadlineAt, { permits });
  return result.status === 'paid' && (result.next_change_at === null || result.next_change_at > now);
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
 * @param {ParkedSpot} spot
 * @param {{ now: Date, canNotify: boolean, permits?: import('./exemptions').Permits }} options
 * @returns {ReminderPlan}
 */
export function planReminder(spot, { now, canNotify, permits }) {
  const ruleDeadline = getParkingDeadline(
    spot.segment,
    new Date(spot.paid_from ?? spot.parked_at),
    now,
    permits,
  );
  const deadline = applyOwnDeadline(ruleDeadline, spot);
  const reminderDeadline = deadline?.deadlineAt > now ? deadline : (ruleDeadline ?? deadline);
  const canPayToStay = isPayableDeadline(spot.segment, ruleDeadline, { now, permits });
  const plan = { ruleDeadline, deadline, reminderDeadline, canPayToStay };
  if (!reminderDeadline) {
    return { ...plan, reminderAt: null, state: 'no_deadline' };
  }

  const { deadlineAt } = reminderDeadline;
  const reminderAt = subMinutes(deadlineAt, spot.lead_min);
  return { ...plan, reminderAt, state: getReminderState({ spot, deadlineAt, reminderAt, now, canNotify }) };
}
