import { Injectable } from '@nestjs/common';
import type {
  Company,
  Page,
  PageQuery,
  UpdateCompanyRequest,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import { ProblemError } from '../../../http/ProblemError';
import { CompanyEntity } from '../entities';
import { readCompany } from './readCompany';
import { assertTimeZone, listTimeZones } from './timeZones';

@Injectable()
export class CompaniesService {
  constructor(private readonly database: Database) {}

  /** A user sees one company, so the list has one page and no cursor is valid. */
  async listCompanies(
    actor: UserActor,
    { cursor }: PageQuery,
  ): Promise<Page<Company>> {
    if (cursor !== undefined) {
      throw new ProblemError('invalid_cursor');
    }
    const company = await this.getCompany(actor, actor.companyId);
    return { items: [company], nextCursor: null };
  }

  getCompany(actor: UserActor, id: string): Promise<Company> {
    return this.database.readAs(actor, transaction =>
      readCompany(transaction, id),
    );
  }

  updateCompany(
    actor: UserActor,
    id: string,
    changes: UpdateCompanyRequest,
  ): Promise<Company> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        if (changes.timeZone !== undefined) {
          await assertTimeZone(transaction, changes.timeZone);
        }
        await transaction.manager.update(CompanyEntity, id, { id, ...changes });
      },
      respond: transaction => readCompany(transaction, id),
    });
  }

  async listTimeZones(actor: UserActor): Promise<{ timeZones: string[] }> {
    return { timeZones: await this.database.readAs(actor, listTimeZones) };
  }
}
