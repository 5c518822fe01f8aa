import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { SERVER_DIRECTORY } from './config.js';
import { OperatorError } from './OperatorError.js';

const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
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

async function assertCanCreateTables(client) {
  const { rows } = await client.query("SELECT has_schema_privilege('public', 'CREATE') AS has_privilege");
  if (!rows[0].has_privilege) {
    throw new OperatorError(
      `User ${client.user} cannot create tables. ` +
        `As a superuser, run: psql -d ${client.database} -c 'GRANT CREATE ON SCHEMA public TO "${client.user}"'`,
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
    await assertCanCreateTables(client);
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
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

/**
 * Checks that every migration is applied. It only reads, so it also works on a replica.
 * @param {import('pg').Pool} pool
 * @returns {Promise<void>}
 * @throws {OperatorError} If a migration is pending.
 */
export async function assertMigrationsApplied(pool) {
  const { rows } = await pool.query('SELECT name FROM migrations');
  const appliedNames = rows.map((row) => row.name);
  const names = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'));

  const pendingName = names.find((name) => !appliedNames.includes(name));
  if (pendingName) {
    throw new OperatorError(describeOutdatedSchema(`migration ${pendingName} is pending`));
  }
}

/**
 * Returns the line that tells the operator to migrate.
 * @param {string} cause
 * @returns {string}
 */
export function describeOutdatedSchema(cause) {
  return `The database schema is out of date (${cause}). Run: npm --prefix server run migrate`;
}
