import { ContactEditScreen } from '../../screens/contacts/ContactEditScreen';
import { CustomerImportScreen } from '../../screens/customerImport/CustomerImportScreen';
import { CustomerEditScreen } from '../../screens/customers/CustomerEditScreen';
import { CustomerScreen } from '../../screens/customers/CustomerScreen';
import { CustomersScreen } from '../../screens/customers/CustomersScreen';
import { SiteEditScreen } from '../../screens/sites/SiteEditScreen';
import { SiteScreen } from '../../screens/sites/SiteScreen';
import { TaskTemplateEditScreen } from '../../screens/taskTemplates/TaskTemplateEditScreen';
import { TaskTemplatesScreen } from '../../screens/taskTemplates/TaskTemplatesScreen';
import type { StackRoute, TabRoute } from '../RoleDefinition';

export const RECORD_TABS: TabRoute[] = [
  {
    name: 'Customers',
    path: 'customers',
    icon: 'address-book',
    component: CustomersScreen,
  },
];

export const RECORD_ROUTES: StackRoute[] = [
  {
    name: 'CustomerEdit',
    path: 'customers/edit',
    component: CustomerEditScreen,
  },
  {
    name: 'CustomerImport',
    path: 'customers/import',
    component: CustomerImportScreen,
  },
  {
    name: 'Customer',
    path: 'customers/:customerId',
    component: CustomerScreen,
  },
  {
    name: 'ContactEdit',
    path: 'customers/:customerId/contacts/edit',
    component: ContactEditScreen,
  },
  {
    name: 'SiteEdit',
    path: 'customers/:customerId/sites/edit',
    component: SiteEditScreen,
  },
  {
    name: 'Site',
    path: 'customers/:customerId/sites/:siteId',
    component: SiteScreen,
  },
  {
    name: 'TaskTemplates',
    path: 'task-templates',
    component: TaskTemplatesScreen,
  },
  {
    name: 'TaskTemplateEdit',
    path: 'task-templates/edit',
    component: TaskTemplateEditScreen,
  },
];
