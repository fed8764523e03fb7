import type { RoleDefinition } from '../RoleDefinition';
import { ACCOUNT_ROUTES } from '../routes/account';
import { REPORT_ROUTES } from '../routes/report';
import { SYNC_ROUTES } from '../routes/sync';

export const CLEANER_ROLE: RoleDefinition = {
  tabs: [],
  screens: [...REPORT_ROUTES, ...SYNC_ROUTES, ...ACCOUNT_ROUTES],
};
