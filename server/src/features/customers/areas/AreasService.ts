import { Injectable } from '@nestjs/common';
import {
  type Area,
  type AreaQuery,
  type CreateArea,
  idSchema,
  type Page,
  type UpdateArea,
} from '@spruceline/contract';
import * as z from 'zod';
import type { UserActor } from '../../../db/Actor';
import { createRecordId } from '../../../db/createRecordId';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { decodeCursor, toPage } from '../../../http/pagination';
import { ProblemError, requireFound } from '../../../http/ProblemError';
import { TaskEntryEntity } from '../../jobs/entities';
import { createCustomerCondition } from '../createCustomerCondition';
import { AreaEntity, SiteEntity } from '../entities';
import { LOWEST_ID } from '../sortKeys';
import { CustomerStore } from '../store/CustomerStore';

const sortKeySchema = z.tuple([idSchema, z.int32(), idSchema]);

function toArea({
  id,
  siteId,
  name,
  type,
  defaultTasks,
  archived,
}: AreaEntity): Area {
  return { id, siteId, name, type, defaultTasks, archived };
}

async function readArea(
  transaction: Transaction,
  id: string,
): Promise<AreaEntity> {
  return requireFound(await transaction.manager.findOneBy(AreaEntity, { id }));
}

@Injectable()
export class AreasService {
  constructor(
    private readonly database: Database,
    private readonly store: CustomerStore,
  ) {}

  /** Grouped by site, in walking order. */
  listAreas(actor: UserActor, query: AreaQuery): Promise<Page<Area>> {
    const sortKey = decodeCursor(query.cursor, sortKeySchema) ?? [
      LOWEST_ID,
      0,
      LOWEST_ID,
    ];
    return this.database.readAs(actor, async transaction => {
      const areas = await transaction.query<AreaEntity>(
        `SELECT * FROM areas
         WHERE company_id = $1 AND ($2::uuid IS NULL OR site_id = $2) AND (site_id, sort_order, id) > ($3, $4, $5)
           AND ${createCustomerCondition('customer_id', actor.role)}
         ORDER BY site_id, sort_order, id LIMIT $6`,
        [actor.companyId, query.siteId, ...sortKey, query.limit + 1],
      );
      const page = toPage(areas, query.limit, area => [
        area.siteId,
        area.sortOrder,
        area.id,
      ]);
      return { ...page, items: page.items.map(toArea) };
    });
  }

  getArea(actor: UserActor, id: string): Promise<Area> {
    return this.database.readAs(actor, transaction =>
      readArea(transaction, id).then(toArea),
    );
  }

  createArea(
    actor: UserActor,
    { id = createRecordId(actor), ...fields }: CreateArea,
  ): Promise<Area> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const site = requireFound(
          await transaction.manager.findOneBy(SiteEntity, {
            id: fields.siteId,
          }),
        );
        const existing = await transaction.manager.findOneBy(AreaEntity, {
          id,
        });
        if (existing && existing.siteId !== site.id) {
          throw new ProblemError('id_conflict');
        }
        await this.store.editCustomer(transaction, actor, site.customerId, {
          type: 'create_area',
          id,
          fields,
        });
      },
      respond: transaction => readArea(transaction, id).then(toArea),
    });
  }

  updateArea(actor: UserActor, id: string, fields: UpdateArea): Promise<Area> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { customerId } = await readArea(transaction, id);
        await this.store.editCustomer(transaction, actor, customerId, {
          type: 'update_area',
          id,
          fields,
        });
      },
      respond: transaction => readArea(transaction, id).then(toArea),
    });
  }

  /** Archives an area that a job has used. */
  deleteArea(actor: UserActor, id: string): Promise<void> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { customerId } = await readArea(transaction, id);
        const hasTasks = await transaction.manager.existsBy(TaskEntryEntity, {
          areaId: id,
        });
        await this.store.editCustomer(
          transaction,
          actor,
          customerId,
          hasTasks
            ? { type: 'update_area', id, fields: { archived: true } }
            : { type: 'delete_area', id },
        );
      },
      respond: async () => undefined,
    });
  }
}
