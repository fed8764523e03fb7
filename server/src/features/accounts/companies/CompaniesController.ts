import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import {
  type Company,
  companySchema,
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type UpdateCompanyRequest,
  updateCompanySchema,
} from '@spruceline/contract';
import * as z from 'zod';
import type { UserActor } from '../../../db/Actor';
import { CurrentActor, Roles } from '../../../http/access';
import { Responds } from '../../../http/Responds';
import { IdParam } from '../../../http/validation';
import { CompaniesService } from './CompaniesService';

@Controller()
export class CompaniesController {
  constructor(private readonly companies: CompaniesService) {}

  @Get('companies')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(companySchema))
  listCompanies(
    @CurrentActor() actor: UserActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Company>> {
    return this.companies.listCompanies(actor, query);
  }

  @Get('companies/:id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, companySchema)
  getCompany(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<Company> {
    return this.companies.getCompany(actor, id);
  }

  @Patch('companies/:id')
  @Roles('admin')
  @Responds(200, companySchema)
  updateCompany(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateCompanySchema }) changes: UpdateCompanyRequest,
  ): Promise<Company> {
    return this.companies.updateCompany(actor, id, changes);
  }

  @Get('time-zones')
  @Roles('admin')
  @Responds(200, z.object({ timeZones: z.array(z.string()) }))
  listTimeZones(
    @CurrentActor() actor: UserActor,
  ): Promise<{ timeZones: string[] }> {
    return this.companies.listTimeZones(actor);
  }
}
