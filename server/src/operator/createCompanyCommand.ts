import {
  dateSchema,
  emailSchema,
  type Language,
  languageSchema,
  nameSchema,
} from '@spruceline/contract';
import { type Command, Option } from 'commander';
import { SYSTEM_ACTOR } from '../db/Actor';
import { createCompany } from '../features/accounts/companies/createCompany';
import { issueSignInCode } from '../features/accounts/signInCodes';
import { createOptionParser } from './createOptionParser';
import { runWithDatabase } from './runWithDatabase';
import { setPaidUntil } from './setPaidUntil';

interface Options {
  name: string;
  adminName: string;
  adminEmail: string;
  timeZone: string;
  paidUntil: string;
  language: Language;
}

async function runCommand({ paidUntil, ...company }: Options): Promise<void> {
  const { companyId, code } = await runWithDatabase(database =>
    database.runAs(SYSTEM_ACTOR, async transaction => {
      const admin = await createCompany(transaction, {
        ...company,
        subscriptionUntil: null,
      });
      await setPaidUntil(transaction, admin.companyId, paidUntil);
      return { ...admin, ...(await issueSignInCode(transaction, admin)) };
    }),
  );
  console.log(`Company: ${companyId}\nSign-in code: ${code}`);
}

export function registerCreateCompany(program: Command): void {
  const parseName = createOptionParser(nameSchema);
  program
    .command('create-company')
    .description(
      'create a company and its first admin, and print a sign-in code',
    )
    .requiredOption('--name <name>', "the company's name", parseName)
    .requiredOption('--admin-name <name>', "the admin's name", parseName)
    .requiredOption(
      '--admin-email <email>',
      "the admin's e-mail address",
      createOptionParser(emailSchema),
    )
    .requiredOption('--time-zone <zone>', 'an IANA name such as Europe/Berlin')
    .requiredOption(
      '--paid-until <date>',
      'the last day of the subscription, YYYY-MM-DD',
      createOptionParser(dateSchema),
    )
    .addOption(
      new Option('--language <code>', 'of the starter task templates')
        .choices(languageSchema.options)
        .default('en'),
    )
    .action(runCommand);
}
