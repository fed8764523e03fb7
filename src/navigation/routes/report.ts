import type { StackScreenProps } from '../../types/routes/params';
import { lazyScreen } from '../lazyScreen';
import type { StackRoute } from '../RoleDefinition';

export const REPORT_PATH = 'jobs/:jobId';

export const REPORT_ROUTES: StackRoute[] = [
  {
    name: 'Report',
    path: REPORT_PATH,
    component: lazyScreen<StackScreenProps<'Report'>>(
      async () =>
        (await import('../../screens/report/ReportScreen')).ReportScreen,
    ),
  },
];
