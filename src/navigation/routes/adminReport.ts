import { AdminReportScreen } from '../../screens/report/AdminReportScreen';
import type { StackRoute } from '../RoleDefinition';
import { REPORT_PATH } from './report';

export const ADMIN_REPORT_ROUTES: StackRoute[] = [
  { name: 'Report', path: REPORT_PATH, component: AdminReportScreen },
];
