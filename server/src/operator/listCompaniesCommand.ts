import type { Command } from 'commander';
import { SYSTEM_ACTOR } from '../db/Actor';
import { runWithDatabase } from './runWithDatabase';

async function runCommand(): Promise<void> {
  const companies = await runWithDatabase(database =>
    database.readAs(SYSTEM_ACTOR, transaction =>
      transaction.query(
        `SELECT id, name, (subscription_until AT TIME ZONE time_zone)::date AS paid_until
         FROM companies ORDER BY name`,
      ),
    ),
  );
  console.table(companies);
}

export function registerListCompanies(program: Command): void {
  program
    .command('list-companies')
    .description("print each company's id, name and last paid day")
    .action(runCommand);
}
