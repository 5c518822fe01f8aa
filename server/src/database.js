import pg from 'pg';
import { OperatorError } from './OperatorError.js';

const CONNECTION_TIMEOUT_MS = 5000;

/**
 * Creates a pool and checks that the database answers.
 * @param {string} databaseUrl
 * @param {import('pg').PoolConfig} [poolOptions]
 * @returns {Promise<import('pg').Pool>}
 * @throws {OperatorError} If the connection fails.
 */
export async function connectDatabase(databaseUrl, poolOptions) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
  });
  // The pool discards an idle client that loses its connection. Without a listener the event ends the process.
  pool.on('error', () => {});

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    throw new OperatorError(
      `Cannot connect to ${host}${pathname} (${error.message || error.code}). ` +
        'Start PostgreSQL and check the host, port, user, password and database in DATABASE_URL.',
    );
  }
  return pool;
}

/**
 * Runs `callback` in a transaction on one client, and rolls back if it throws.
 * @template T
 * @param {import('pg').Pool} pool
 * @param {(client: import('pg').PoolClient) => Promise<T>} callback
 * @returns {Promise<T>}
 */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  // A lost connection rejects the pending query and also emits this event, which would end the process.
  const ignoreError = () => {};
  client.on('error', ignoreError);
  let rollbackError;

  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    client.off('error', ignoreError);
    // With an error, the pool destroys the client, whose transaction may still be open.
    client.release(rollbackError);
  }
}
