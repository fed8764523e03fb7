import type { StackRoute } from '../RoleDefinition';

export const REPORT_ROUTES: StackRoute[] = [];
