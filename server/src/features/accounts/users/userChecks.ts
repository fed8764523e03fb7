import type { User } from '@spruceline/contract';
import { Not } from 'typeorm';
import type { Transaction } from '../../../db/Transaction';
import { ProblemError, requireFound } from '../../../http/ProblemError';
import { createValidationError } from '../../../http/validation';
import { CustomerEntity } from '../../customers/entities';
import { JobWorkerEntity } from '../../jobs/entities';
import { UserEntity } from '../entities';

type UserIdentity = Pick<
  User,
  'id' | 'companyId' | 'role' | 'customerId' | 'email'
>;

/** Serialises a company's user changes, so that the checks below hold until commit. */
export async function lockCompanyUsers(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  await transaction.query(
    'SELECT FROM companies WHERE id = $1 FOR NO KEY UPDATE',
    [companyId],
  );
}

export async function assertValidIdentity(
  { manager }: Transaction,
  { id, companyId, role, customerId, email }: UserIdentity,
): Promise<void> {
  if ((role === 'customer') !== (customerId !== null)) {
    throw createValidationError([
      {
        field: 'customerId',
        code: customerId === null ? 'required' : 'invalid',
        detail: 'Must be set for the role `customer`, and for no other',
      },
    ]);
  }
  if (customerId !== null) {
    requireFound(await manager.findOneBy(CustomerEntity, { id: customerId }));
    // A contact's account is deleted with the contact, and a worker's history must stay.
    if (await manager.existsBy(JobWorkerEntity, { userId: id })) {
      throw new ProblemError('conflict', {
        detail: 'A worker with jobs cannot become a customer contact.',
      });
    }
  }
  if (await manager.existsBy(UserEntity, { companyId, email, id: Not(id) })) {
    throw new ProblemError('email_taken');
  }
}

export async function assertActiveAdminExists(
  { manager }: Transaction,
  companyId: string,
): Promise<void> {
  const activeAdmin = { companyId, role: 'admin', active: true } as const;
  if (!(await manager.existsBy(UserEntity, activeAdmin))) {
    throw new ProblemError('last_admin');
  }
}
