import { FeedScreen } from '../../screens/portal/FeedScreen';
import { LiveScreen } from '../../screens/portal/LiveScreen';
import { assignTab } from '../assignTab';
import { lazyScreen } from '../lazyScreen';
import type { RoleDefinition } from '../RoleDefinition';
import { ACCOUNT_ROUTES } from '../routes/account';
import { REPORT_ROUTES } from '../routes/report';

const JobsScreen = lazyScreen(
  async () =>
    (await import('../../screens/portal/PortalJobsScreen')).PortalJobsScreen,
);
const IrregularitiesScreen = lazyScreen(
  async () =>
    (await import('../../screens/portal/PortalIrregularitiesScreen'))
      .PortalIrregularitiesScreen,
);
const SitesScreen = lazyScreen(
  async () =>
    (await import('../../screens/portal/PortalSitesScreen')).PortalSitesScreen,
);

export const CUSTOMER_ROLE: RoleDefinition = {
  tabs: [
    {
      name: 'Live',
      path: 'live',
      icon: 'tower-broadcast',
      component: LiveScreen,
    },
    {
      name: 'PortalJobs',
      path: 'jobs',
      icon: 'list-check',
      component: JobsScreen,
    },
    {
      name: 'PortalIrregularities',
      path: 'irregularities',
      icon: 'triangle-exclamation',
      component: IrregularitiesScreen,
    },
    {
      name: 'PortalSites',
      path: 'sites',
      icon: 'building',
      component: SitesScreen,
    },
  ],
  screens: [
    { name: 'Feed', path: 'feed', component: FeedScreen },
    ...assignTab('PortalJobs', REPORT_ROUTES),
    ...ACCOUNT_ROUTES,
  ],
};
