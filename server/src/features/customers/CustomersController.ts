import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  type CompanyActivity,
  companyActivitySchema,
  type CreateCustomer,
  createCustomerSchema,
  createPageSchema,
  type CsvQuery,
  csvQuerySchema,
  type Customer,
  type CustomerChanges,
  customerChangesSchema,
  type CustomerQuery,
  customerQuerySchema,
  customerSchema,
  type CustomerSummary,
  customerSummarySchema,
  type CustomerView,
  customerViewSchema,
  type HistoryEntry,
  historyEntrySchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  type UpdateCustomer,
  updateCustomerSchema,
} from '@spruceline/contract';
import type { UserActor } from '../../db/Actor';
import { CurrentActor, Roles } from '../../http/access';
import { Responds } from '../../http/Responds';
import { IdParam } from '../../http/validation';
import { ActivityService } from './activity/ActivityService';
import { CustomerChangesService } from './CustomerChangesService';
import { CustomersService } from './CustomersService';
import { ExportService } from './export/ExportService';

@Controller('customers')
export class CustomersController {
  constructor(
    private readonly customers: CustomersService,
    private readonly changes: CustomerChangesService,
    private readonly activity: ActivityService,
    private readonly exports: ExportService,
  ) {}

  @Get()
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, createPageSchema(customerViewSchema))
  listCustomers(
    @CurrentActor() actor: UserActor,
    @Query({ schema: customerQuerySchema }) query: CustomerQuery,
  ): Promise<Page<CustomerView>> {
    return this.customers.listCustomers(actor, query);
  }

  @Get('changes')
  @Roles('admin')
  @Responds(200, customerChangesSchema)
  listChanges(
    @CurrentActor() actor: UserActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<CustomerChanges> {
    return this.changes.listChanges(actor, query);
  }

  @Get('activity')
  @Roles('admin')
  @Responds(200, companyActivitySchema)
  getCompanyActivity(
    @CurrentActor() actor: UserActor,
  ): Promise<CompanyActivity> {
    return this.activity.getCompanyActivity(actor);
  }

  @Get('export.csv')
  @Roles('admin')
  @ApiProduces('text/csv')
  @Responds(200)
  exportCustomers(
    @CurrentActor() actor: UserActor,
    @Query({ schema: csvQuerySchema }) query: CsvQuery,
  ): Promise<StreamableFile> {
    return this.exports.exportCustomers(actor, query.separator);
  }

  @Get(':id')
  @Roles('admin', 'cleaner', 'customer')
  @Responds(200, customerViewSchema)
  getCustomer(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<CustomerView> {
    return this.customers.getCustomer(actor, id);
  }

  @Get(':id/summary')
  @Roles('admin')
  @Responds(200, customerSummarySchema)
  getSummary(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<CustomerSummary> {
    return this.activity.getCustomerSummary(actor, id);
  }

  @Get(':id/history')
  @Roles('admin')
  @Responds(200, createPageSchema(historyEntrySchema))
  listHistory(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<HistoryEntry>> {
    return this.changes.listHistory(actor, id, query);
  }

  @Post()
  @Roles('admin')
  @Responds(201, customerSchema)
  createCustomer(
    @CurrentActor() actor: UserActor,
    @Body({ schema: createCustomerSchema }) body: CreateCustomer,
  ): Promise<Customer> {
    return this.customers.createCustomer(actor, body);
  }

  @Patch(':id')
  @Roles('admin')
  @Responds(200, customerSchema)
  updateCustomer(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
    @Body({ schema: updateCustomerSchema }) body: UpdateCustomer,
  ): Promise<Customer> {
    return this.customers.updateCustomer(actor, id, body);
  }

  @Delete(':id')
  @Roles('admin')
  @Responds(204)
  deleteCustomer(
    @CurrentActor() actor: UserActor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.customers.deleteCustomer(actor, id);
  }
}
