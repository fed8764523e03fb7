import type { User } from '@spruceline/contract';
import type { Transaction } from '../../../db/Transaction';
import { requireFound } from '../../../http/ProblemError';
import { UserEntity } from '../entities';

export async function readUser(
  transaction: Transaction,
  id: string,
): Promise<User> {
  return requireFound(await transaction.manager.findOneBy(UserEntity, { id }));
}
