import { waitUntil } from './waitUntil.js';

/** Locks a table, which holds every query on it in progress until `release` is called. */
export async function lockTable(pool, tableName) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);

  async function findBlockedPid() {
    const { rows } = await pool.query(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
    );
    return rows[0]?.pid;
  }

  async function release() {
    await client.query('ROLLBACK');
    client.release();
  }

  return { waitForBlockedPid: () => waitUntil(findBlockedPid), release };
}
