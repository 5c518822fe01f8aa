import { getDatabaseUrl } from '../config.js';
import { connectDatabase } from '../database.js';
import { OperatorError } from '../OperatorError.js';

const OUTDATED_SCHEMA_CODES = ['42P01', '42703'];

function describeError(error) {
  if (error instanceof OperatorError) {
    return error.message;
  }
  if (OUTDATED_SCHEMA_CODES.includes(error.code)) {
    return `The database schema is out of date (${error.message}). Run: npm --prefix server run migrate`;
  }
  return error.stack;
}

/**
 * Parses the process's arguments and runs the command. On failure, prints the cause and sets exit code 1.
 * @param {import('commander').Command} command
 * @returns {Promise<void>}
 */
export async function runCommand(command) {
  try {
    await command.parseAsync();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

/**
 * Runs `callback` with a pool on DATABASE_URL, and closes the pool afterwards.
 * @template T
 * @param {(pool: import('pg').Pool) => Promise<T>} callback
 * @returns {Promise<T>}
 */
export async function runWithDatabase(callback) {
  const pool = await connectDatabase(getDatabaseUrl());
  try {
    return await callback(pool);
  } finally {
    await pool.end();
  }
}
