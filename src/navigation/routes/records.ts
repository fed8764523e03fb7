import type { StackRoute, TabRoute } from '../RoleDefinition';

export const RECORD_TABS: TabRoute[] = [];

export const RECORD_ROUTES: StackRoute[] = [];
