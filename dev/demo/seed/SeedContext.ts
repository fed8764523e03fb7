import type { INestApplicationContext } from '@nestjs/common';
import {
  getCompanyDate,
  type User,
  type ZoneOffset,
} from '@spruceline/contract';
import type { UserActor } from '../../../server/src/db/Actor';
import type { Transaction } from '../../../server/src/db/Transaction';
import { CompanyEntity } from '../../../server/src/features/accounts/entities';
import { getZoneOffsets } from '../../../server/src/features/accounts/zoneOffsets';

export const HISTORY_DAYS = 56;

export interface SeedContext {
  app: INestApplicationContext;
  /** Runs as the system actor. */
  transaction: Transaction;
  admin: UserActor;
  companyId: string;
  zoneOffsets: ZoneOffset[];
  now: number;
  today: string;
}

export async function createSeedContext(
  app: INestApplicationContext,
  transaction: Transaction,
  { id, name, companyId }: Pick<User, 'id' | 'name' | 'companyId'>,
  now: number,
): Promise<SeedContext> {
  const { timeZone, subscriptionUntil } =
    await transaction.manager.findOneByOrFail(CompanyEntity, { id: companyId });
  const zoneOffsets = getZoneOffsets(timeZone);
  const admin: UserActor = {
    role: 'admin',
    userId: id,
    name,
    language: 'en',
    companyId,
    customerId: null,
    sessionId: '',
    timeZone,
    subscriptionUntil,
  };
  const today = getCompanyDate(now, zoneOffsets);
  return { app, transaction, admin, companyId, zoneOffsets, now, today };
}
