import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  createPageSchema,
  type CreateTaskTemplate,
  createTaskTemplateSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type TaskTemplate,
  taskTemplateSchema,
  type UpdateTaskTemplate,
  updateTaskTemplateSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { TaskTemplatesService } from './TaskTemplatesService';

@Controller('task-templates')
export class TaskTemplatesController {
  constructor(private readonly templates: TaskTemplatesService) {}

  @Get()
  @Roles('admin')
  @Responds(200, createPageSchema(taskTemplateSchema))
  listTemplates(
    @CurrentActor() actor: UserActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<TaskTemplate>> {
    return this.templates.listTemplates(actor, query);
  }

  @Post()
  @Roles('admin')
  @Responds(201, taskTemplateSchema)
  createTemplate(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createTaskTemplateSchema }) body: CreateTaskTemplate,
  ): Promise<TaskTemplate> {
    return this.templates.createTemplate(actor, body);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, taskTemplateSchema)
  updateTemplate(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateTaskTemplateSchema }) body: UpdateTaskTemplate,
  ): Promise<TaskTemplate> {
    return this.templates.updateTemplate(actor, id, body);
  }

  @Delete(':id')
  @Roles('admin')
  @Responds(204)
  deleteTemplate(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.templates.deleteTemplate(actor, id);
  }
}
