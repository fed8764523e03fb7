import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import type { StackRoute } from '../RoleDefinition';

export const SYNC_ROUTES: StackRoute[] = [
  { name: 'SyncStatus', path: 'sync', component: SyncStatusScreen },
];
