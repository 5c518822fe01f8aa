import { createRule } from '../parsers/rule.js';
import { readDate, readRequiredText } from './fields.js';

const NOT_SUSPENDED_STATUS = 'available';

/**
 * Maps a parking space of Camden's suspensions, or returns null if it has no current or future suspension.
 * The rule covers the whole of its first and last day, and a missing date leaves that end open.
 * @param {import('./fields.js').Properties} properties
 * @returns {{ space_id: string, rules: import('../parsers/rule.js').Rule[] } | null}
 * @throws {import('../../OperatorError.js').OperatorError} If the id or status is empty, or a date is unreadable.
 */
export function mapSuspension(properties) {
  const status = readRequiredText(properties, 'suspension_status');
  const startDate = readDate(properties, 'suspension_start_date');
  const endDate = readDate(properties, 'suspension_end_date');
  if (status.toLowerCase() === NOT_SUSPENDED_STATUS && startDate === null) {
    return null;
  }
  // Reversed dates would make a rule that never applies, on a space that is listed as suspended.
  const isReversed = startDate && endDate && endDate < startDate;
  const validity = isReversed ? {} : { valid_from: startDate, valid_to: endDate };
  return {
    space_id: readRequiredText(properties, 'space_identifier'),
    rules: [createRule({ kind: 'reserved', subtype: 'suspension', ...validity })],
  };
}
