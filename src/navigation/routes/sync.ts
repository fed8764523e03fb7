import type { StackRoute } from '../RoleDefinition';

export const SYNC_ROUTES: StackRoute[] = [];
