import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { IrregularityFormScreen } from '../../screens/irregularityForm/IrregularityFormScreen';
import { JobRunScreen } from '../../screens/jobRun/JobRunScreen';
import { SignatureScreen } from '../../screens/signature/SignatureScreen';
import { SyncStatusButton } from '../../screens/sync/SyncStatusButton';
import { TodayScreen } from '../../screens/today/TodayScreen';
import type { RoleDefinition } from '../RoleDefinition';
import { ACCOUNT_ROUTES, ACCOUNT_TAB } from '../routes/account';
import { REPORT_ROUTES } from '../routes/report';
import { SYNC_ROUTES } from '../routes/sync';

function HeaderActions(): ReactNode {
  const navigation = useNavigation();
  return <SyncStatusButton onPress={() => navigation.navigate('SyncStatus')} />;
}

/** No job screen loads lazily, because the connection may drop at any point of a job. */
export const CLEANER_ROLE: RoleDefinition = {
  tabs: [
    { name: 'Today', path: 'today', icon: 'broom', component: TodayScreen },
    {
      name: 'History',
      path: 'history',
      icon: 'clock-rotate-left',
      component: HistoryScreen,
    },
    ACCOUNT_TAB,
  ],
  screens: [
    { name: 'JobRun', path: 'jobs/:jobId/run', component: JobRunScreen },
    {
      name: 'IrregularityForm',
      path: 'jobs/:jobId/irregularity',
      component: IrregularityFormScreen,
    },
    {
      name: 'Signature',
      path: 'jobs/:jobId/signature',
      component: SignatureScreen,
    },
    ...REPORT_ROUTES,
    ...SYNC_ROUTES,
    ...ACCOUNT_ROUTES,
  ],
  HeaderActions,
};
