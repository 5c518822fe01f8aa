import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { SERVER_DIRECTORY } from './config.js';
import { OperatorError } from './OperatorError.js';

const INSUFFICIENT_PRIVILEGE = '42501';

async function enablePostgis(client) {
  try {
    await client.query('CREATE EXTENSION IF NOT EXISTS postgis');
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      throw new OperatorError(
        `PostGIS is not enabled. As a superuser, run: psql -d ${client.database} -c 'CREATE EXTENSION postgis'`,
      );
    }
    throw new OperatorError(
      `PostGIS is missing (${error.message}). Install PostGIS 3 on the database server and try again.`,
    );
  }
}

/**
 * Enables PostGIS and applies the pending migrations.
 * @param {import('pg').Pool} pool
 * @returns {Promise<string[]>} The names of the migrations applied.
 */
export async function applyMigrations(pool) {
  const client = await pool.connect();
  try {
    await enablePostgis(client);
    const migrations = await runner({
      dbClient: client,
      dir: path.join(SERVER_DIRECTORY, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}
