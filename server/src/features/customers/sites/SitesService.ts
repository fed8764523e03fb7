import { Injectable } from '@nestjs/common';
import type {
  CreateSite,
  OrderAreas,
  Page,
  Site,
  SiteQuery,
  SiteView,
  UpdateSite,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { createRecordId } from '../../../db/createRecordId';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { toPage } from '../../../http/pagination';
import { requireFound } from '../../../http/ProblemError';
import { JobEntity } from '../../jobs/entities';
import { createCustomerCondition } from '../createCustomerCondition';
import { decodeNameCursor } from '../sortKeys';
import { SELECT_SITES } from '../store/customerQueries';
import { CustomerStore } from '../store/CustomerStore';
import { redactSites } from './redactSites';

async function readSite(transaction: Transaction, id: string): Promise<Site> {
  const [site] = await transaction.query<Site>(
    `${SELECT_SITES} WHERE id = $1`,
    [id],
  );
  return requireFound(site);
}

@Injectable()
export class SitesService {
  constructor(
    private readonly database: Database,
    private readonly store: CustomerStore,
  ) {}

  listSites(actor: UserActor, query: SiteQuery): Promise<Page<SiteView>> {
    const sortKey = decodeNameCursor(query.cursor);
    return this.database.readAs(actor, async transaction => {
      const sites = await transaction.query<Site>(
        `${SELECT_SITES}
         WHERE company_id = $1 AND ($2::uuid IS NULL OR customer_id = $2) AND (name, id) > ($3, $4)
           AND ${createCustomerCondition('customer_id', actor.role)}
         ORDER BY name, id LIMIT $5`,
        [actor.companyId, query.customerId, ...sortKey, query.limit + 1],
      );
      return toPage(
        await redactSites(transaction, actor, sites),
        query.limit,
        site => [site.name, site.id],
      );
    });
  }

  getSite(actor: UserActor, id: string): Promise<SiteView> {
    return this.database.readAs(actor, async transaction => {
      const [site] = await redactSites(transaction, actor, [
        await readSite(transaction, id),
      ]);
      return requireFound(site);
    });
  }

  createSite(
    actor: UserActor,
    { id = createRecordId(actor), customerId, ...fields }: CreateSite,
  ): Promise<Site> {
    return this.database.writeOnce(actor, {
      apply: transaction =>
        this.store.editCustomer(transaction, actor, customerId, {
          type: 'create_site',
          id,
          fields,
        }),
      respond: transaction => readSite(transaction, id),
    });
  }

  updateSite(actor: UserActor, id: string, fields: UpdateSite): Promise<Site> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { customerId } = await readSite(transaction, id);
        await this.store.editCustomer(transaction, actor, customerId, {
          type: 'update_site',
          id,
          fields,
        });
      },
      respond: transaction => readSite(transaction, id),
    });
  }

  orderAreas(actor: UserActor, id: string, fields: OrderAreas): Promise<Site> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { customerId } = await readSite(transaction, id);
        await this.store.editCustomer(transaction, actor, customerId, {
          type: 'order_areas',
          id,
          fields,
        });
      },
      respond: transaction => readSite(transaction, id),
    });
  }

  /** Archives a site that has jobs. */
  deleteSite(actor: UserActor, id: string): Promise<void> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { customerId } = await readSite(transaction, id);
        const hasJobs = await transaction.manager.existsBy(JobEntity, {
          siteId: id,
        });
        await this.store.editCustomer(
          transaction,
          actor,
          customerId,
          hasJobs
            ? { type: 'update_site', id, fields: { archived: true } }
            : { type: 'delete_site', id },
        );
      },
      respond: async () => undefined,
    });
  }
}
