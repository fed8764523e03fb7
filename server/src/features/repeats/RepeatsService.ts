import { Injectable } from '@nestjs/common';
import {
  addDays,
  type CancelRepeat,
  type CreateRepeat,
  createRepeatPatch,
  findFirstWeekday,
  findNextOccurrence,
  findRecurrenceChangeDate,
  idSchema,
  nameSchema,
  type Page,
  type Repeat,
  REPEAT_HORIZON_DAYS,
  repeatPeriodCheck,
  type RepeatQuery,
  type UpdateRepeat,
} from '@spruceline/contract';
import * as z from 'zod';
import type { UserActor } from '../../db/Actor';
import { createRecordId } from '../../db/createRecordId';
import { Database } from '../../db/Database';
import type { Transaction } from '../../db/Transaction';
import { decodeCursor, toPage } from '../../http/pagination';
import { requireFound } from '../../http/ProblemError';
import { createValidationError, parseInput } from '../../http/validation';
import { getCompanyDates } from '../accounts/companyDates';
import { RepeatEntity } from '../jobs/entities';
import { validatePlan } from '../jobs/planning/planValidation';
import { RepeatGenerator } from './RepeatGenerator';
import { RepeatJobUpdater } from './RepeatJobUpdater';
import { findRepeats, lockRepeat } from './repeatReads';

const repeatPeriodSchema = z
  .custom<Pick<CreateRepeat, 'startDate' | 'endDate'>>()
  .check(repeatPeriodCheck);
const sortKeySchema = z.object({ siteName: nameSchema, id: idSchema });

async function readRepeat(
  transaction: Transaction,
  id: string,
  actor: UserActor,
): Promise<Repeat> {
  const filter = { companyId: actor.companyId, id };
  const [repeat] = await findRepeats(
    transaction,
    getCompanyDates(actor.timeZone).today,
    filter,
  );
  return requireFound(repeat);
}

/** A repeat has one plan, so every occurrence before `from` must exist as a job. */
function validateEditDate(
  repeat: RepeatEntity,
  from: string,
  today: string,
): void {
  const lastValidDate = findNextOccurrence(
    repeat,
    addDays(today, REPEAT_HORIZON_DAYS + 1),
  );
  if (lastValidDate !== null && from > lastValidDate) {
    const detail = `Must not be later than ${lastValidDate}`;
    throw createValidationError([{ field: 'from', code: 'invalid', detail }]);
  }
}

@Injectable()
export class RepeatsService {
  constructor(
    private readonly database: Database,
    private readonly generator: RepeatGenerator,
    private readonly jobUpdater: RepeatJobUpdater,
  ) {}

  listRepeats(
    actor: UserActor,
    { limit, cursor, ...filter }: RepeatQuery,
  ): Promise<Page<Repeat>> {
    const after = decodeCursor(cursor, sortKeySchema);
    return this.database.readAs(actor, async transaction => {
      const repeats = await findRepeats(
        transaction,
        getCompanyDates(actor.timeZone).today,
        {
          ...filter,
          companyId: actor.companyId,
          after,
          limit: limit + 1,
        },
      );
      return toPage(repeats, limit, ({ siteName, id }) => ({ siteName, id }));
    });
  }

  getRepeat(actor: UserActor, id: string): Promise<Repeat> {
    return this.database.readAs(actor, transaction =>
      readRepeat(transaction, id, actor),
    );
  }

  createRepeat(actor: UserActor, request: CreateRepeat): Promise<Repeat> {
    const { id = createRecordId(actor), siteId, startDate, weekdays } = request;
    const { today } = getCompanyDates(actor.timeZone);
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const { manager } = transaction;
        // Makes a concurrent duplicate wait, and then find the first one's row.
        await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [
          id,
        ]);
        if (await manager.existsBy(RepeatEntity, { id, siteId })) {
          return;
        }
        const { companyId, customerId } = await validatePlan(
          transaction,
          actor,
          siteId,
          request,
        );
        await manager.insert(RepeatEntity, {
          ...request,
          id,
          companyId,
          customerId,
          anchorDate: findFirstWeekday(startDate, weekdays),
          generatedUntil: addDays(today, -1),
        });
        const repeat = await lockRepeat(transaction, id);
        await this.generator.generateJobs(transaction, actor, repeat, {
          from: today,
          today,
        });
      },
      respond: transaction => readRepeat(transaction, id, actor),
    });
  }

  updateRepeat(
    actor: UserActor,
    id: string,
    edit: UpdateRepeat,
  ): Promise<Repeat> {
    const { today } = getCompanyDates(actor.timeZone);
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        const previous = await lockRepeat(transaction, id);
        await validatePlan(transaction, actor, previous.siteId, edit);
        validateEditDate(previous, edit.from, today);
        parseInput(repeatPeriodSchema, {
          ...edit,
          startDate: previous.startDate,
        });
        // Jobs that are due but not generated yet get the previous plan first.
        await this.generator.generateJobs(transaction, actor, previous, {
          from: addDays(previous.generatedUntil, 1),
          today,
        });

        const patch = createRepeatPatch(previous, edit);
        await transaction.manager.update(RepeatEntity, { id }, patch);
        const repeat = { ...previous, ...patch };
        const from = findRecurrenceChangeDate(previous, edit, today);
        if (from !== null) {
          await this.jobUpdater.applyRecurrence(
            transaction,
            actor,
            repeat,
            from,
          );
          await this.generator.generateJobs(transaction, actor, repeat, {
            from,
            today,
          });
        }
        await this.jobUpdater.applyEdit(transaction, actor, repeat, edit);
      },
      respond: transaction => readRepeat(transaction, id, actor),
    });
  }

  cancelRepeat(
    actor: UserActor,
    id: string,
    { from }: CancelRepeat,
  ): Promise<Repeat> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        await lockRepeat(transaction, id);
        await transaction.query(
          'UPDATE repeats SET end_date = least(end_date, $2) WHERE id = $1',
          [id, addDays(from, -1)],
        );
        await this.jobUpdater.cancelJobs(transaction, actor, id, from);
      },
      respond: transaction => readRepeat(transaction, id, actor),
    });
  }
}
