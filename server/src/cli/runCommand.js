import { getDatabaseUrl } from '../config.js';
import { connectDatabase } from '../database.js';
import { describeOutdatedSchema } from '../migrations.js';
import { OperatorError } from '../OperatorError.js';

const OUTDATED_SCHEMA_CODES = ['42P01', '42703'];

function describeError(error) {
  if (error instanceof OperatorError) {
    return error.message;
  }
  if (OUTDATED_SCHEMA_CODES.includes(error.code)) {
    return describeOutdatedSchema(error.message);
  }
  return error.stack;
}

/**
 * Parses the process's arguments and runs the command. On failure, prints the cause and exits with code 1.
 * @param {import('commander').Command} command
 * @returns {Promise<void>}
 */
export async function runCommand(command) {
  try {
    await command.parseAsync();
  } catch (error) {
    // pg leaves its socket open if DATABASE_URL lacks a required password, which would keep the process alive.
    process.stderr.write(`${describeError(error)}\n`, () => process.exit(1));
  }
}

/**
 * Runs `callback` with a pool on DATABASE_URL, and closes the pool afterwards.
 * @template T
 * @param {(pool: import('pg').Pool) => Promise<T>} callback
 * @param {import('pg').PoolConfig} [poolOptions]
 * @returns {Promise<T>}
 */
export async function runWithDatabase(callback, poolOptions) {
  const pool = await connectDatabase(getDatabaseUrl(), poolOptions);
  try {
    return await callback(pool);
  } finally {
    await pool.end();
  }
}
