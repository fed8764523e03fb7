import type { StackRoute } from '../RoleDefinition';

export const WORKER_ROUTES: StackRoute[] = [];
