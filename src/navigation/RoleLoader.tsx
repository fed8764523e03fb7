import type { Role } from '@spruceline/contract';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadRole, ROLE_NAMESPACES, SHARED_NAMESPACES } from './chunks';
import { prefetchScreens } from './lazyScreen';

/** Late enough not to compete with the first screen's data. */
const PREFETCH_DELAY_MS = 3000;

export function RoleLoader({ role }: { role: Role }): ReactNode {
  // Started before useTranslation suspends, so that code and strings load in parallel.
  const rolePromise = loadRole(role);
  const { i18n } = useTranslation(ROLE_NAMESPACES[role]);
  const [{ RoleNavigator }, definition] = use(rolePromise);

  useEffect(() => {
    const timer = setTimeout(() => {
      prefetchScreens();
      void i18n.loadNamespaces(SHARED_NAMESPACES);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [i18n]);

  return <RoleNavigator definition={definition} />;
}
