import { randomBytes } from 'node:crypto';
import { runWithDatabase } from '../../src/cli/runCommand.js';
import { getDatabaseUrl } from '../../src/config.js';
import { connectDatabase } from '../../src/database.js';
import { applyMigrations } from '../../src/migrations.js';

// Only a superuser can enable PostGIS, so other users inherit it from template_postgis.
async function findTemplateName(pool) {
  const { rowCount } = await pool.query("SELECT 1 FROM pg_database WHERE datname = 'template_postgis'");
  return rowCount > 0 ? 'template_postgis' : 'template1';
}

/** Creates a migrated temporary database on DATABASE_URL's server. Returns `{ pool, url, drop }`. */
export async function createTestDatabase() {
  const name = `kerblight_test_${randomBytes(6).toString('hex')}`;
  await runWithDatabase(async (adminPool) => {
    await adminPool.query(`CREATE DATABASE ${name} TEMPLATE ${await findTemplateName(adminPool)}`);
  });

  const url = new URL(getDatabaseUrl());
  url.pathname = name;
  const pool = await connectDatabase(url.href);

  async function drop() {
    await pool.end();
    await runWithDatabase((adminPool) => adminPool.query(`DROP DATABASE ${name}`));
  }

  try {
    await applyMigrations(pool);
  } catch (error) {
    await drop();
    throw error;
  }
  return { pool, url: url.href, drop };
}
