import { Controller, Get } from '@nestjs/common';
import * as z from 'zod';
import { Database } from '../db/Database';
import { Public } from './access';
import { Responds } from './Responds';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Responds(200, z.object({ status: z.literal('ok') }))
  async getHealth(): Promise<{ status: 'ok' }> {
    await this.database.queryAnonymously('SELECT 1');
    return { status: 'ok' };
  }
}
