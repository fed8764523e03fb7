import { Injectable } from '@nestjs/common';
import type {
  CreateTaskTemplate,
  Page,
  PageQuery,
  TaskTemplate,
  UpdateTaskTemplate,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { createRecordId } from '../../../db/createRecordId';
import { Database } from '../../../db/Database';
import type { Transaction } from '../../../db/Transaction';
import { toPage } from '../../../http/pagination';
import { requireFound } from '../../../http/ProblemError';
import { TaskTemplateEntity } from '../entities';
import { decodeNameCursor } from '../sortKeys';

const SELECT_TEMPLATES =
  'SELECT id, name, area_type, tasks FROM task_templates';

async function readTemplate(
  transaction: Transaction,
  id: string,
): Promise<TaskTemplate> {
  const [template] = await transaction.query<TaskTemplate>(
    `${SELECT_TEMPLATES} WHERE id = $1`,
    [id],
  );
  return requireFound(template);
}

@Injectable()
export class TaskTemplatesService {
  constructor(private readonly database: Database) {}

  listTemplates(
    actor: UserActor,
    query: PageQuery,
  ): Promise<Page<TaskTemplate>> {
    const sortKey = decodeNameCursor(query.cursor);
    return this.database.readAs(actor, async transaction => {
      const templates = await transaction.query<TaskTemplate>(
        `${SELECT_TEMPLATES} WHERE company_id = $1 AND (name, id) > ($2, $3) ORDER BY name, id LIMIT $4`,
        [actor.companyId, ...sortKey, query.limit + 1],
      );
      return toPage(templates, query.limit, template => [
        template.name,
        template.id,
      ]);
    });
  }

  createTemplate(
    actor: UserActor,
    { id = createRecordId(actor), ...fields }: CreateTaskTemplate,
  ): Promise<TaskTemplate> {
    return this.database.writeOnce(actor, {
      apply: async ({ manager }) => {
        if (!(await manager.existsBy(TaskTemplateEntity, { id }))) {
          await manager.insert(TaskTemplateEntity, {
            id,
            companyId: actor.companyId,
            ...fields,
          });
        }
      },
      respond: transaction => readTemplate(transaction, id),
    });
  }

  updateTemplate(
    actor: UserActor,
    id: string,
    fields: UpdateTaskTemplate,
  ): Promise<TaskTemplate> {
    return this.database.writeOnce(actor, {
      // `id` keeps the SET list from being empty.
      apply: ({ manager }) =>
        manager.update(TaskTemplateEntity, { id }, { id, ...fields }),
      respond: transaction => readTemplate(transaction, id),
    });
  }

  deleteTemplate(actor: UserActor, id: string): Promise<void> {
    return this.database.writeOnce(actor, {
      apply: async transaction => {
        await readTemplate(transaction, id);
        await transaction.manager.delete(TaskTemplateEntity, { id });
      },
      respond: async () => undefined,
    });
  }
}
