import type { Role } from '@spruceline/contract';
import { once } from 'es-toolkit';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Namespace } from '../i18n/catalogues';
import { prefetchScreens } from './lazyScreen';
import type { RoleDefinition } from './RoleDefinition';
import { RoleNavigator } from './RoleNavigator';

/** Late enough not to compete with the first screen's data. */
const PREFETCH_DELAY_MS = 3000;

/** The strings of the screens that every role can open. */
const SHARED_NAMESPACES: Namespace[] = ['report', 'account', 'auth'];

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
    namespaces: ['cleaner', 'sync', ...SHARED_NAMESPACES],
  },
  admin: {
    load: once(async () => (await import('./roles/admin')).ADMIN_ROLE),
    namespaces: [
      'office',
      'records',
      'planning',
      'reports',
      'workers',
      'cleaner',
      'sync',
      ...SHARED_NAMESPACES,
    ],
  },
};

/** Downloads the code and the strings of `role` in parallel, and none of another role. */
export function RoleLoader({ role }: { role: Role }): ReactNode {
  const { load, namespaces } = ROLES[role];
  const definition = load();
  const { i18n } = useTranslation(namespaces);

  useEffect(() => {
    const timer = setTimeout(() => {
      prefetchScreens();
      void i18n.loadNamespaces(SHARED_NAMESPACES);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [i18n]);

  return <RoleNavigator definition={use(definition)} />;
}
