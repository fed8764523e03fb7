import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  idSchema,
  instantSchema,
  type LoginEvent,
  type LoginEventQuery,
  type LoginRequest,
  type Page,
  toCoordinates,
  type User,
} from '@spruceline/contract';
import * as z from 'zod';
import type { UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { decodeCursor, toPage } from '../../../http/pagination';
import { LoginEventEntity } from '../entities';

const sortKeySchema = z.strictObject({ at: instantSchema, id: idSchema });

@Injectable()
export class LoginEventsService {
  constructor(private readonly database: Database) {}

  async recordLogin(
    transaction: Transaction,
    user: User,
    request: LoginRequest,
  ): Promise<void> {
    await transaction.manager.insert(LoginEventEntity, {
      id: randomUUID(),
      companyId: user.companyId,
      userId: user.id,
      userName: user.name,
      role: user.role,
      method: request.code === undefined ? 'password' : 'code',
      deviceId: request.deviceId,
      deviceName: request.deviceName,
      ...toCoordinates(request.lat, request.lng),
    });
  }

  async listLoginEvents(
    actor: UserActor,
    { userId, limit, cursor }: LoginEventQuery,
  ): Promise<Page<LoginEvent>> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    const events = await this.database.readAs(actor, ({ manager }) => {
      const query = manager
        .createQueryBuilder(LoginEventEntity, 'event')
        .where({ companyId: actor.companyId, ...(userId && { userId }) })
        .orderBy({ 'event.at': 'DESC', 'event.id': 'DESC' })
        .limit(limit + 1);
      if (sortKey !== undefined) {
        query.andWhere('(event.at, event.id) < (:at, :id)', sortKey);
      }
      return query.getMany();
    });
    return toPage(events, limit, ({ at, id }) => ({ at, id }));
  }
}
