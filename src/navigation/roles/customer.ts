import type { RoleDefinition } from '../RoleDefinition';
import { ACCOUNT_ROUTES } from '../routes/account';
import { REPORT_ROUTES } from '../routes/report';

export const CUSTOMER_ROLE: RoleDefinition = {
  tabs: [],
  screens: [...REPORT_ROUTES, ...ACCOUNT_ROUTES],
};
