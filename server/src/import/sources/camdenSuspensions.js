import { createRule } from '../parsers/rule.js';
import { readRequiredText, readValidity } from './fields.js';

const NOT_SUSPENDED_STATUS = 'available';

/**
 * Maps a parking space of Camden's suspensions, or returns null if it has no current or future suspension.
 * The rule covers the whole of its first and last day, and a missing date leaves that end open.
 * @param {import('./fields.js').Properties} properties
 * @returns {{ space_id: string, rules: import('../parsers/rule.js').Rule[] } | null}
 * @throws {import('../../OperatorError.js').OperatorError} If the id or status is empty, or a date is invalid.
 */
export function mapSuspension(properties) {
  const status = readRequiredText(properties, 'suspension_status');
  const validity = readValidity(properties, 'suspension_start_date', 'suspension_end_date');
  if (status.toLowerCase() === NOT_SUSPENDED_STATUS && validity.valid_from === null) {
    return null;
  }
  return {
    space_id: readRequiredText(properties, 'space_identifier'),
    rules: [createRule({ kind: 'reserved', subtype: 'suspension', ...validity })],
  };
}
