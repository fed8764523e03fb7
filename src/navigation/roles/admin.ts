import { AdminCompanion } from '../../screens/attention/AdminCompanion';
import { AdminHeaderActions } from '../../screens/attention/AdminHeaderActions';
import { AttentionScreen } from '../../screens/attention/AttentionScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { IrregularitiesScreen } from '../../screens/irregularities/IrregularitiesScreen';
import { IrregularityScreen } from '../../screens/irregularities/IrregularityScreen';
import { MinutesJobsScreen } from '../../screens/minutes/MinutesJobsScreen';
import { MinutesScreen } from '../../screens/minutes/MinutesScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { assignTab } from '../assignTab';
import type { RoleDefinition } from '../RoleDefinition';
import { ACCOUNT_ROUTES } from '../routes/account';
import { ADMIN_REPORT_ROUTES } from '../routes/adminReport';
import { PLANNING_ROUTES, PLANNING_TABS } from '../routes/planning';
import { RECORD_ROUTES, RECORD_TABS } from '../routes/records';
import { SYNC_ROUTES } from '../routes/sync';
import { WORKER_ROUTES } from '../routes/workers';

export const ADMIN_ROLE: RoleDefinition = {
  tabs: [
    { name: 'Home', path: 'home', icon: 'house', component: HomeScreen },
    ...RECORD_TABS,
    ...PLANNING_TABS,
    {
      name: 'Reports',
      path: 'reports',
      icon: 'chart-column',
      component: MinutesScreen,
    },
    { name: 'More', path: 'more', icon: 'ellipsis', component: MoreScreen },
  ],
  screens: [
    { name: 'Attention', path: 'attention', component: AttentionScreen },
    {
      name: 'Irregularities',
      path: 'irregularities',
      component: IrregularitiesScreen,
    },
    {
      name: 'Irregularity',
      path: 'irregularities/:irregularityId',
      component: IrregularityScreen,
    },
    ...assignTab('Reports', [
      {
        name: 'MinutesJobs',
        path: 'reports/jobs',
        component: MinutesJobsScreen,
      },
    ]),
    ...assignTab('Customers', RECORD_ROUTES),
    ...assignTab('Jobs', [...PLANNING_ROUTES, ...ADMIN_REPORT_ROUTES]),
    ...assignTab('More', [...WORKER_ROUTES, ...SYNC_ROUTES, ...ACCOUNT_ROUTES]),
  ],
  HeaderActions: AdminHeaderActions,
  Companion: AdminCompanion,
};
