import type { Role } from '@spruceline/contract';
import { memoize } from 'es-toolkit';
import type { Namespace } from '../i18n/catalogues';
import type { RoleDefinition } from './RoleDefinition';

/** The strings of the screens that every role can open. */
export const SHARED_NAMESPACES: Namespace[] = ['report', 'account', 'auth'];

/** The strings that a role's first screen waits for. */
export const ROLE_NAMESPACES: Record<Role, Namespace[]> = {
  customer: ['portal'],
  cleaner: ['cleaner', 'sync', ...SHARED_NAMESPACES],
  admin: [
    'office',
    'records',
    'planning',
    'reports',
    'workers',
    'cleaner',
    'sync',
    ...SHARED_NAMESPACES,
  ],
};

const DEFINITION_LOADERS: Record<Role, () => Promise<RoleDefinition>> = {
  customer: async () => (await import('./roles/customer')).CUSTOMER_ROLE,
  cleaner: async () => (await import('./roles/cleaner')).CLEANER_ROLE,
  admin: async () => (await import('./roles/admin')).ADMIN_ROLE,
};

/** Downloads the code of `role`. Returns one promise a role, as `use` requires. */
export const loadRole = memoize((role: Role) =>
  Promise.all([import('./RoleNavigator'), DEFINITION_LOADERS[role]()]),
);
