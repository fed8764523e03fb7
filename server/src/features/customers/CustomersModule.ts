import { Module } from '@nestjs/common';
import { ActivityService } from './activity/ActivityService';
import { AreasController } from './areas/AreasController';
import { AreasService } from './areas/AreasService';
import { ContactsController } from './contacts/ContactsController';
import { ContactsService } from './contacts/ContactsService';
import { CustomerChangesService } from './CustomerChangesService';
import { CustomersController } from './CustomersController';
import { CustomersService } from './CustomersService';
import { ExportService } from './export/ExportService';
import { ImportController } from './import/ImportController';
import { ImportService } from './import/ImportService';
import { ImportThread } from './import/ImportThread';
import { SitesController } from './sites/SitesController';
import { SitesService } from './sites/SitesService';
import { CustomerStoreModule } from './store/CustomerStoreModule';
import { TaskTemplatesController } from './templates/TaskTemplatesController';
import { TaskTemplatesService } from './templates/TaskTemplatesService';

@Module({
  imports: [CustomerStoreModule],
  controllers: [
    AreasController,
    ContactsController,
    CustomersController,
    ImportController,
    SitesController,
    TaskTemplatesController,
  ],
  providers: [
    ActivityService,
    AreasService,
    ContactsService,
    CustomerChangesService,
    CustomersService,
    ExportService,
    ImportService,
    ImportThread,
    SitesService,
    TaskTemplatesService,
  ],
})
export class CustomersModule {}
