import type { RoleDefinition } from '../RoleDefinition';
import { ACCOUNT_ROUTES } from '../routes/account';
import { PLANNING_ROUTES, PLANNING_TABS } from '../routes/planning';
import { RECORD_ROUTES, RECORD_TABS } from '../routes/records';
import { ADMIN_REPORT_ROUTES } from '../routes/adminReport';
import { SYNC_ROUTES } from '../routes/sync';
import { WORKER_ROUTES } from '../routes/workers';

export const ADMIN_ROLE: RoleDefinition = {
  tabs: [...RECORD_TABS, ...PLANNING_TABS],
  screens: [
    ...RECORD_ROUTES,
    ...PLANNING_ROUTES,
    ...ADMIN_REPORT_ROUTES,
    ...WORKER_ROUTES,
    ...SYNC_ROUTES,
    ...ACCOUNT_ROUTES,
  ],
};
