import { emailSchema, idSchema } from '@spruceline/contract';
import type { Command } from 'commander';
import { SYSTEM_ACTOR } from '../db/Actor';
import { type Account, listAccounts } from '../features/accounts/listAccounts';
import { issueSignInCode } from '../features/accounts/signInCodes';
import { ConfigurationError } from '../settings';
import { createOptionParser } from './createOptionParser';
import { runWithDatabase } from './runWithDatabase';

interface Options {
  email: string;
  company?: string;
}

function selectAccount(
  accounts: Account[],
  { email, company }: Options,
): Account {
  const matches = accounts.filter(
    ({ active, companyId }) =>
      active && (company === undefined || companyId === company),
  );
  const [account] = matches;
  if (account === undefined) {
    throw new ConfigurationError(`No active account matches ${email}.`);
  }
  if (matches.length > 1) {
    const choices = matches.map(
      ({ companyId, companyName }) =>
        `  --company ${companyId}  (${companyName})`,
    );
    throw new ConfigurationError(
      [`${email} has several accounts. Add one of:`, ...choices].join('\n'),
    );
  }
  return account;
}

async function runCommand(options: Options): Promise<void> {
  const { code } = await runWithDatabase(database =>
    database.runAs(SYSTEM_ACTOR, async transaction => {
      const accounts = await listAccounts(transaction, options.email);
      return issueSignInCode(transaction, selectAccount(accounts, options));
    }),
  );
  console.log(`Sign-in code: ${code}`);
}

export function registerSignInCode(program: Command): void {
  program
    .command('sign-in-code')
    .description('print a one-time sign-in code for an account')
    .requiredOption(
      '--email <email>',
      "the account's e-mail address",
      createOptionParser(emailSchema),
    )
    .option(
      '--company <id>',
      'required if the address has accounts in several companies',
      createOptionParser(idSchema),
    )
    .action(runCommand);
}
