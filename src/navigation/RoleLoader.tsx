import type { Role } from '@spruceline/contract';
import { once } from 'es-toolkit';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Namespace } from '../i18n/catalogues';
import type { RoleDefinition } from './RoleDefinition';
import { RoleNavigator } from './RoleNavigator';

const ROLES: Record<
  Role,
  { load: () => Promise<RoleDefinition>; namespaces: Namespace[] }
> = {
  customer: {
    load: once(async () => (await import('./roles/customer')).CUSTOMER_ROLE),
    namespaces: ['portal'],
  },
  cleaner: {
    load: once(async () => (await import('./roles/cleaner')).CLEANER_ROLE),
    namespaces: ['cleaner', 'sync', 'report', 'account', 'auth'],
  },
  admin: {
    load: once(async () => (await import('./roles/admin')).ADMIN_ROLE),
    namespaces: [
      'office',
      'records',
      'planning',
      'reports',
      'workers',
      'sync',
      'report',
      'account',
      'auth',
    ],
  },
};

/** Downloads the code and the strings of `role` in parallel, and none of another role. */
export function RoleLoader({ role }: { role: Role }): ReactNode {
  const { load, namespaces } = ROLES[role];
  const definition = load();
  useTranslation(namespaces);
  return <RoleNavigator definition={use(definition)} />;
}
