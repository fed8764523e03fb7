import { dateSchema, idSchema } from '@spruceline/contract';
import type { Command } from 'commander';
import { SYSTEM_ACTOR } from '../db/Actor';
import { createOptionParser } from './createOptionParser';
import { runWithDatabase } from './runWithDatabase';
import { setPaidUntil } from './setPaidUntil';

interface Options {
  company: string;
  paidUntil: string;
}

async function runCommand({ company, paidUntil }: Options): Promise<void> {
  const { name, timeZone } = await runWithDatabase(database =>
    database.runAs(SYSTEM_ACTOR, transaction =>
      setPaidUntil(transaction, company, paidUntil),
    ),
  );
  console.log(`${name} is paid until the end of ${paidUntil} (${timeZone}).`);
}

export function registerSetSubscription(program: Command): void {
  program
    .command('set-subscription')
    .description("set the last day of a company's subscription")
    .requiredOption(
      '--company <id>',
      "the company's id",
      createOptionParser(idSchema),
    )
    .requiredOption(
      '--paid-until <date>',
      'YYYY-MM-DD; a past day ends the subscription',
      createOptionParser(dateSchema),
    )
    .action(runCommand);
}
