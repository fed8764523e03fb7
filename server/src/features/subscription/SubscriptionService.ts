import { Injectable } from '@nestjs/common';
import type { Company } from '@spruceline/contract';
import { Adapters, type VerifiedReceipt } from '../../adapters/Adapters';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { ProblemError } from '../../http/ProblemError';
import { readCompany } from '../accounts/companies/readCompany';

/** Resolves to false when the actor's company has already redeemed the receipt. */
async function claimReceipt(
  transaction: Transaction,
  companyId: string,
  { transactionId, paidUntil }: VerifiedReceipt,
): Promise<boolean> {
  const insertedRows = await transaction.query(
    `INSERT INTO receipts (transaction_id, company_id, paid_until) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING transaction_id`,
    [transactionId, companyId, paidUntil],
  );
  if (insertedRows.length > 0) {
    return true;
  }
  const ownRows = await transaction.query(
    'SELECT FROM receipts WHERE transaction_id = $1 AND company_id = $2',
    [transactionId, companyId],
  );
  if (ownRows.length === 0) {
    throw new ProblemError('receipt_used');
  }
  return false;
}

@Injectable()
export class SubscriptionService {
  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
  ) {}

  /** A receipt never shortens a subscription, and a repeat has no effect. */
  async redeemReceipt(actor: UserActor, receipt: string): Promise<Company> {
    const verifiedReceipt = await this.verifyReceipt(receipt);
    return this.database.runAs(actor, async transaction => {
      if (await claimReceipt(transaction, actor.companyId, verifiedReceipt)) {
        await transaction.query(
          'UPDATE companies SET subscription_until = greatest(subscription_until, $2) WHERE id = $1',
          [actor.companyId, verifiedReceipt.paidUntil],
        );
      }
      return readCompany(transaction, actor.companyId);
    });
  }

  private async verifyReceipt(receipt: string): Promise<VerifiedReceipt> {
    const verifiedReceipt = await this.adapters.receiptVerifier
      ?.verifyReceipt(receipt)
      .catch((cause: unknown) => {
        throw new ProblemError('unavailable', { cause });
      });
    if (!verifiedReceipt) {
      throw new ProblemError('invalid_receipt');
    }
    return verifiedReceipt;
  }
}
