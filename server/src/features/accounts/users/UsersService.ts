import { Injectable } from '@nestjs/common';
import {
  type CreateUserRequest,
  idSchema,
  nameSchema,
  type Page,
  type UpdateUserRequest,
  type User,
  type UserQuery,
} from '@spruceline/contract';
import { In } from 'typeorm';
import * as z from 'zod';
import type { UserActor } from '../../../db/Actor';
import { createRecordId } from '../../../db/createRecordId';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { decodeCursor, toPage } from '../../../http/pagination';
import { ProblemError } from '../../../http/ProblemError';
import { CustomerStore } from '../../customers/store/CustomerStore';
import { JobCascades } from '../../jobs/planning/JobCascades';
import { UserEntity } from '../entities';
import { AccountMails } from '../mails/AccountMails';
import { revokeAccess } from '../revokeAccess';
import { readUser } from './readUser';
import {
  assertActiveAdminExists,
  assertValidIdentity,
  lockCompanyUsers,
} from './userChecks';

const sortKeySchema = z.strictObject({ name: nameSchema, id: idSchema });

/** A change to one of these ends the user's sessions. */
const ACCESS_FIELDS = ['active', 'role', 'customerId', 'email'] as const;

function isActiveWorker({ active, role }: User): boolean {
  return active && role !== 'customer';
}

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly mails: AccountMails,
    private readonly jobCascades: JobCascades,
    private readonly customerStore: CustomerStore,
  ) {}

  async listUsers(
    actor: UserActor,
    { role, customerId, limit, cursor }: UserQuery,
  ): Promise<Page<User>> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    const users = await this.database.readAs(actor, ({ manager }) => {
      const query = manager
        .createQueryBuilder(UserEntity, 'account')
        .where({
          companyId: actor.companyId,
          ...(role && { role: In(role) }),
          ...(customerId && { customerId }),
        })
        .orderBy({ 'account.name': 'ASC', 'account.id': 'ASC' })
        .limit(limit + 1);
      if (sortKey !== undefined) {
        query.andWhere('(account.name, account.id) > (:name, :id)', sortKey);
      }
      return query.getMany();
    });
    return toPage(users, limit, ({ name, id }) => ({ name, id }));
  }

  getUser(actor: UserActor, id: string): Promise<User> {
    return this.database.readAs(actor, transaction =>
      readUser(transaction, id),
    );
  }

  /** Creates the account and mails its invitation. */
  createUser(actor: UserActor, request: CreateUserRequest): Promise<User> {
    const user = {
      ...request,
      id: request.id ?? createRecordId(actor),
      companyId: actor.companyId,
      customerId: request.customerId ?? null,
      language: request.language ?? actor.language,
    };
    const { id, companyId, email } = user;
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        await lockCompanyUsers(transaction, companyId);
        if (await transaction.manager.existsBy(UserEntity, { id, email })) {
          return;
        }
        await assertValidIdentity(transaction, user);
        await this.ensureContact(transaction, actor, user);
        await transaction.manager.insert(UserEntity, user);
        await this.mails.enqueueInvitation(transaction, id);
      },
      respond: transaction => readUser(transaction, id),
    });
  }

  updateUser(
    actor: UserActor,
    id: string,
    changes: UpdateUserRequest,
  ): Promise<User> {
    return this.database.writeOnce(actor, {
      apply: transaction => this.applyChanges(transaction, actor, id, changes),
      respond: transaction => readUser(transaction, id),
    });
  }

  deleteUser(actor: UserActor, id: string): Promise<void> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const user = await readUser(transaction, id);
        if (user.role !== 'customer') {
          throw new ProblemError('conflict', {
            detail: 'A worker cannot be deleted. Set `active` to false.',
          });
        }
        await transaction.manager.delete(UserEntity, id);
      },
      respond: () => Promise.resolve(),
    });
  }

  /** A customer's account belongs to the contact that has its address. */
  private async ensureContact(
    transaction: Transaction,
    actor: UserActor,
    { customerId, name, email }: Pick<User, 'customerId' | 'name' | 'email'>,
  ): Promise<void> {
    if (customerId !== null) {
      await this.customerStore.ensureContact(transaction, actor, customerId, {
        name,
        email,
      });
    }
  }

  private async applyChanges(
    transaction: Transaction,
    actor: UserActor,
    id: string,
    changes: UpdateUserRequest,
  ): Promise<void> {
    await lockCompanyUsers(transaction, actor.companyId);
    const previous = await readUser(transaction, id);
    const {
      role = previous.role,
      customerId = role === 'customer' ? previous.customerId : null,
    } = changes;
    const user = { ...previous, ...changes, customerId };
    await assertValidIdentity(transaction, user);
    await this.ensureContact(transaction, actor, user);
    await transaction.manager.update(UserEntity, id, {
      ...changes,
      customerId,
      // Whoever reads the previous address may have set the password.
      ...(user.email !== previous.email && { passwordHash: null }),
    });
    if (ACCESS_FIELDS.some(field => user[field] !== previous[field])) {
      await assertActiveAdminExists(transaction, actor.companyId);
      await revokeAccess(transaction, id);
    }
    if (isActiveWorker(previous) && !isActiveWorker(user)) {
      await this.jobCascades.removeWorker(transaction, actor, id);
    }
  }
}
