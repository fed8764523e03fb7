import 'reflect-metadata';
import { Command } from 'commander';
import { ProblemError } from '../http/ProblemError';
import { ConfigurationError } from '../settings';
import { registerCreateCompany } from './createCompanyCommand';
import { registerImportAddresses } from './importAddressesCommand';
import { registerListCompanies } from './listCompaniesCommand';
import { registerSetSubscription } from './setSubscriptionCommand';
import { registerSignInCode } from './signInCodeCommand';

const program = new Command('operator').description(
  'Manages the Spruceline database that DATABASE_URL names.',
);
registerCreateCompany(program);
registerImportAddresses(program);
registerListCompanies(program);
registerSetSubscription(program);
registerSignInCode(program);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof ConfigurationError || error instanceof ProblemError) {
    program.error(`error: ${error.message}`);
  }
  throw error;
}
