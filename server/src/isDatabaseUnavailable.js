import pg from 'pg';

export const READ_ONLY_SQLSTATE = '25006';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // Connection exception
  '28', // Invalid authorization, as during a password rotation
  '3D', // The database does not exist, as during a restore
  '40', // Deadlock, or a conflict with recovery on a replica
  '53', // Insufficient resources, such as too many connections
  '57', // Shutdown, start-up or statement timeout
  READ_ONLY_SQLSTATE, // A write on a replica, as during a failover
];

// The errors that pg raises itself have no code.
const UNAVAILABLE_MESSAGE_PREFIXES = [
  'Connection terminated',
  'Client has encountered a connection error',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/**
 * Returns true if a query failed for a reason that a later attempt can overcome.
 * @param {Error} error
 * @returns {boolean}
 */
export function isDatabaseUnavailable(error) {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => error.code.startsWith(prefix));
  }
  // A host name with several addresses fails with one error for each.
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseUnavailable);
  }
  const isSocketError = 'syscall' in error;
  return isSocketError || UNAVAILABLE_MESSAGE_PREFIXES.some((prefix) => error.message.startsWith(prefix));
}
