import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { resolveOperatorPath } from '../config.js';
import { OperatorError } from '../OperatorError.js';
import { findBorough } from '../queries/boroughs.js';
import { listReports, resolveReports } from '../queries/triage.js';
import { formatReportCsv } from '../triage/formatReportCsv.js';
import { formatReportList } from '../triage/formatReportList.js';
import { runCommand, runWithDatabase } from './runCommand.js';

const BOROUGH_OPTION = ['--borough <id>', 'only this borough, such as tower-hamlets'];

function loadReports({ borough, all }) {
  return runWithDatabase(async (pool) => {
    if (borough !== undefined && !(await findBorough(pool, borough))) {
      throw new OperatorError(`No borough has the id "${borough}". Ids have the form tower-hamlets.`);
    }
    return listReports(pool, { boroughId: borough, shouldIncludeResolved: all });
  });
}

async function printReports(options) {
  const reports = await loadReports(options);
  console.log(reports.length === 0 ? 'No open reports.' : formatReportList(reports));
}

async function exportReports(file, options) {
  const outputPath = resolveOperatorPath(file);
  const reports = await loadReports(options);
  const csv = formatReportCsv(reports);
  try {
    // An earlier export may hold the operator's annotations, so it is never overwritten.
    await writeFile(outputPath, csv, { flag: 'wx' });
  } catch (error) {
    throw new OperatorError(`Cannot create the CSV file (${error.message}). Choose another path.`);
  }
  console.log(`Reports written to ${outputPath}: ${reports.length}`);
}

async function markResolved(reportIds) {
  const resolvedCount = await runWithDatabase((pool) => resolveReports(pool, reportIds));
  console.log(`Reports resolved: ${resolvedCount}`);
}

const command = new Command('reports').description("Triages drivers' reports.");

command
  .command('list')
  .description('Lists open reports, grouped by street.')
  .option(...BOROUGH_OPTION)
  .action(printReports);

command
  .command('export')
  .description('Writes open reports to a new CSV file.')
  .argument('<file>')
  .option(...BOROUGH_OPTION)
  .option('--all', 'include resolved reports')
  .action(exportReports);

command
  .command('resolve')
  .description('Marks reports as resolved.')
  .argument('<ids...>')
  .action(markResolved);

await runCommand(command);
