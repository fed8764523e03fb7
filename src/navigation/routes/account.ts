import type { StackRoute } from '../RoleDefinition';

/** Routes of every role. They load lazily, to keep a customer's first visit small. */
export const ACCOUNT_ROUTES: StackRoute[] = [];
