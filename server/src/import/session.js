import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDatabaseUnavailable } from '../isDatabaseUnavailable.js';
import { OperatorError } from '../OperatorError.js';

// Any number that no other user of the database locks.
const IMPORT_LOCK_KEY = 27_700;

// Compiling the merge queries takes longer than running them.
const SESSION_SETTINGS_SQL = "SET jit = off; SET work_mem = '64MB'; SET temp_buffers = '256MB'";

/**
 * Runs a file of the `sql` directory.
 * @param {import('pg').PoolClient} client
 * @param {string} name The file name without its extension.
 * @param {unknown[]} [values]
 * @returns {Promise<import('pg').QueryResult>}
 */
export async function runSqlFile(client, name, values) {
  return client.query(await readFile(path.join(import.meta.dirname, 'sql', `${name}.sql`), 'utf8'), values);
}

/**
 * Runs `callback` on one connection that holds the import lock. The lock, the staging tables and any open
 * transaction all end with that connection, so a killed import leaves nothing to clean up.
 * @template T
 * @param {import('pg').Pool} pool
 * @param {(client: import('pg').PoolClient) => Promise<T>} callback
 * @returns {Promise<T>}
 * @throws {OperatorError} If another import holds the lock, or the connection is lost.
 */
export async function runImportSession(pool, callback) {
  const client = await pool.connect();
  // A lost connection rejects the pending query and also emits this event, which would end the process.
  client.on('error', () => {});

  try {
    const { rows } = await client.query('SELECT pg_try_advisory_lock($1) AS is_acquired', [IMPORT_LOCK_KEY]);
    if (!rows[0].is_acquired) {
      throw new OperatorError('Another import is running on this database. Try again when it has finished.');
    }
    await client.query(SESSION_SETTINGS_SQL);
    return await callback(client);
  } catch (error) {
    if (isDatabaseUnavailable(error)) {
      throw new OperatorError(
        `The database became unavailable (${error.message}). Unfinished boroughs keep their previous data.`,
      );
    }
    throw error;
  } finally {
    await client.end();
    client.release(true);
  }
}

/**
 * Runs `callback` in a transaction that increments dataset.version, and rolls back if it throws.
 * @template T
 * @param {import('pg').PoolClient} client
 * @param {() => Promise<T>} callback
 * @returns {Promise<T>}
 */
export async function commitDatasetVersion(client, callback) {
  await client.query('BEGIN; UPDATE dataset SET version = version + 1, fingerprint = NULL');
  try {
    const result = await callback();
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a lost connection, which `error` describes better.
    await client.query('ROLLBACK').catch(() => {});
    throw error;
  }
}
