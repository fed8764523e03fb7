import { lazyScreen } from '../lazyScreen';
import type { StackRoute } from '../RoleDefinition';

export const REPORT_PATH = 'jobs/:jobId';

export const REPORT_ROUTES: StackRoute[] = [
  {
    name: 'Report',
    path: REPORT_PATH,
    component: lazyScreen(
      async () =>
        (await import('../../screens/report/ReportScreen')).ReportScreen,
    ),
  },
];
