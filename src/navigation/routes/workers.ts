import { CompanyEditScreen } from '../../screens/account/CompanyEditScreen';
import { LoginLogScreen } from '../../screens/loginLog/LoginLogScreen';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { WorkerEditScreen } from '../../screens/workers/WorkerEditScreen';
import { WorkerScreen } from '../../screens/workers/WorkerScreen';
import { WorkersScreen } from '../../screens/workers/WorkersScreen';
import type { StackRoute } from '../RoleDefinition';

/** The admin's routes for the company and its workers. */
export const WORKER_ROUTES: StackRoute[] = [
  { name: 'Workers', path: 'workers', component: WorkersScreen },
  { name: 'WorkerEdit', path: 'workers/edit', component: WorkerEditScreen },
  { name: 'Worker', path: 'workers/:workerId', component: WorkerScreen },
  { name: 'LoginLog', path: 'login-log', component: LoginLogScreen },
  { name: 'CompanyEdit', path: 'company', component: CompanyEditScreen },
  { name: 'Subscription', path: 'subscription', component: SubscriptionScreen },
];
