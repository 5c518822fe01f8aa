import { Command } from 'commander';
import { applyMigrations } from '../migrations.js';
import { runCommand, runWithDatabase } from './runCommand.js';

async function migrateDatabase() {
  const names = await runWithDatabase(applyMigrations);
  console.log(names.length === 0 ? 'The database schema is up to date.' : `Applied ${names.join(', ')}.`);
}

await runCommand(
  new Command('migrate').description('Applies pending migrations to DATABASE_URL.').action(migrateDatabase),
);
