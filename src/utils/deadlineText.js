import { formatStreetName } from './formatText';
import { formatClockTime, formatTime } from './formatTime';

/** @typedef {import('../rules/deadline').Deadline} Deadline */

const DEADLINE_EVENTS = {
  restriction: 'Restriction starts at',
  max_stay: 'Max stay ends at',
  unknown: 'Known hours end at',
  own_time: 'Your own time is up at',
};

/**
 * @param {Deadline} deadline
 * @param {Date} reference
 * @returns {string} Such as `Restriction starts at 08:00`.
 */
export function formatDeadlineEvent({ deadlineAt, deadlineType }, reference) {
  return `${DEADLINE_EVENTS[deadlineType]} ${formatTime(deadlineAt, reference)}`;
}

/**
 * Words the reminder. It states the time, not the minutes left, because Android can deliver it late.
 * @param {import('../services/apiTypes').Segment} segment
 * @param {Deadline} deadline
 * @returns {{ title: string, body: string }}
 */
export function formatReminder(segment, deadline) {
  const action = deadline.deadlineType === 'unknown' ? 'Check the signs' : 'Move your car';
  return {
    title: `${action} by ${formatClockTime(deadline.deadlineAt)}`,
    body: `You’re parked on ${formatStreetName(segment)}. ${formatDeadlineEvent(deadline, deadline.deadlineAt)}.`,
  };
}
