import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  type Coordinates,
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
import { SYSTEM_ACTOR, type UserActor } from '../../../db/Actor';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { WorkQueue } from '../../../db/WorkQueue';
import { decodeCursor, toPage } from '../../../http/pagination';
import { GeocodeService } from '../../addresses/GeocodeService';
import { toAccuratePosition } from '../../addresses/siteLocation';
import { LoginEventEntity } from '../entities';

const ADDRESS_QUEUE = 'login-address';

interface AddressLookup {
  id: string;
  companyId: string;
  position: Coordinates;
}

const sortKeySchema = z.strictObject({ at: instantSchema, id: idSchema });

@Injectable()
export class LoginEventsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly workQueue: WorkQueue,
    private readonly geocodeService: GeocodeService,
  ) {}

  onModuleInit(): Promise<void> {
    return this.workQueue.registerHandler<AddressLookup>(
      ADDRESS_QUEUE,
      lookup => this.fillAddress(lookup),
    );
  }

  async recordLogin(
    transaction: Transaction,
    user: User,
    request: LoginRequest,
  ): Promise<void> {
    const id = randomUUID();
    const { companyId } = user;
    await transaction.manager.insert(LoginEventEntity, {
      id,
      companyId,
      userId: user.id,
      userName: user.name,
      role: user.role,
      method: request.code === undefined ? 'password' : 'code',
      deviceId: request.deviceId,
      deviceName: request.deviceName,
      ...toCoordinates(request.lat, request.lng),
    });
    const position = toAccuratePosition(request);
    if (position !== null) {
      await this.workQueue.enqueue(transaction, ADDRESS_QUEUE, {
        id,
        companyId,
        position,
      });
    }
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

  private async fillAddress({
    id,
    companyId,
    position,
  }: AddressLookup): Promise<void> {
    const address = await this.geocodeService.findCompanyAddress(
      SYSTEM_ACTOR,
      companyId,
      position,
    );
    await this.database.runAs(SYSTEM_ACTOR, ({ manager }) =>
      manager.update(LoginEventEntity, id, { address }),
    );
  }
}
