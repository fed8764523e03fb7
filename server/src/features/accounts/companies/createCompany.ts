import { randomUUID } from 'node:crypto';
import type { Language, User } from '@spruceline/contract';
import type { Transaction } from '../../../db/Transaction';
import { installStarterTemplates } from '../../customers/templates/starterTemplates';
import { CompanyEntity, UserEntity } from '../entities';
import { readUser } from '../users/readUser';
import { assertTimeZone } from './timeZones';

interface NewCompany {
  name: string;
  timeZone: string;
  subscriptionUntil: string | null;
  adminName: string;
  adminEmail: string;
  language: Language;
}

/** Requires the system actor. Resolves to the company's first admin. */
export async function createCompany(
  transaction: Transaction,
  { adminName, adminEmail, language, ...company }: NewCompany,
): Promise<User> {
  await assertTimeZone(transaction, company.timeZone);
  const companyId = randomUUID();
  const adminId = randomUUID();
  await transaction.manager.insert(CompanyEntity, {
    id: companyId,
    ...company,
  });
  await transaction.manager.insert(UserEntity, {
    id: adminId,
    companyId,
    role: 'admin',
    name: adminName,
    email: adminEmail,
    language,
  });
  await installStarterTemplates(transaction, companyId, language);
  return readUser(transaction, adminId);
}
