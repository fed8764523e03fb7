import {
  applyDecorators,
  Controller,
  Get,
  Post,
  Query,
  Req,
} from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import {
  type ImportColumns,
  importColumnsSchema,
  importFieldSchema,
  type ImportProgress,
  importProgressSchema,
  type ImportQuery,
  importQuerySchema,
  type ImportResult,
  importResultSchema,
} from '@spruceline/contract';
import type { FastifyRequest } from 'fastify';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { ImportService } from './ImportService';
import { readUpload } from './readUpload';

function AcceptsTable(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: {
          file: {
            type: 'string',
            format: 'binary',
            description: 'CSV or XLSX',
          },
          mapping: {
            type: 'string',
            description: `A JSON array with, for each column, null or one of: ${importFieldSchema.options.join(', ')}`,
          },
        },
      },
    }),
  );
}

@Controller('customers/import')
export class ImportController {
  constructor(private readonly imports: ImportService) {}

  @Post()
  @Roles('admin')
  @AcceptsTable()
  @Responds(200, importResultSchema)
  async importCustomers(
    @CurrentActor() actor: UserActor,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<ImportResult> {
    return this.imports.importCustomers(
      actor,
      await readUpload(request),
      query,
    );
  }

  @Post('columns')
  @Roles('admin')
  @AcceptsTable()
  @Responds(200, importColumnsSchema)
  async describeColumns(
    @Req() request: FastifyRequest,
  ): Promise<ImportColumns> {
    return this.imports.describeColumns(await readUpload(request));
  }

  @Get(':id')
  @Roles('admin')
  @Responds(200, importProgressSchema)
  getProgress(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<ImportProgress> {
    return this.imports.getProgress(actor, id);
  }
}
