import {
  Controller,
  Get,
  Post,
  Req,
  type StreamableFile,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiProduces } from '@nestjs/swagger';
import {
  uploadFieldsSchema,
  type UploadResult,
  uploadResultSchema,
} from '@spruceline/contract';
import type { FastifyRequest } from 'fastify';
import type { UserActor } from '../../db/Actor';
import { AllowLapsed, CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { IdParam } from '../../http/validation';
import { readUpload } from './readUpload';
import { UploadsService } from './UploadsService';

@Controller()
export class UploadsController {
  constructor(private readonly service: UploadsService) {}

  @Post('uploads')
  @Roles('admin', 'cleaner')
  @AllowLapsed()
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['kind', 'targetId', 'file'],
      properties: {
        kind: { type: 'string', enum: uploadFieldsSchema.shape.kind.options },
        targetId: { type: 'string', format: 'uuid' },
        file: { type: 'string', format: 'binary' },
      },
    },
  })
  @Responds(201, uploadResultSchema)
  async saveUpload(
    @CurrentActor() actor: UserActor,
    @Req() request: FastifyRequest,
  ): Promise<UploadResult> {
    return this.service.saveUpload(actor, await readUpload(request));
  }

  @Get('images/:id')
  @Roles('admin', 'cleaner', 'customer')
  @ApiProduces('image/jpeg', 'image/png')
  @Responds(200)
  getImage(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    return this.service.getImage(actor, id);
  }
}
