/**
 * Returns the number that each import transaction increments.
 * @param {import('pg').Pool} pool
 * @returns {Promise<number>}
 */
export async function getDatasetVersion(pool) {
  const { rows } = await pool.query('SELECT version FROM dataset');
  return rows[0].version;
}
