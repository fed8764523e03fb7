import { type Company, isSubscriptionActive } from '@spruceline/contract';
import type { Transaction } from '../../../db/Transaction';
import { requireFound } from '../../../http/ProblemError';
import { CompanyEntity } from '../entities';
import { getZoneOffsets } from '../zoneOffsets';

export async function readCompany(
  transaction: Transaction,
  id: string,
): Promise<Company> {
  const company = requireFound(
    await transaction.manager.findOneBy(CompanyEntity, { id }),
  );
  return {
    ...company,
    zoneOffsets: getZoneOffsets(company.timeZone),
    subscriptionActive: isSubscriptionActive(
      company.subscriptionUntil,
      Date.now(),
    ),
  };
}
