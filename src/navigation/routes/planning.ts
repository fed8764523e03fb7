import type { StackRoute, TabRoute } from '../RoleDefinition';

export const PLANNING_TABS: TabRoute[] = [];

export const PLANNING_ROUTES: StackRoute[] = [];
