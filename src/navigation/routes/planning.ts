import { HandOverScreen } from '../../screens/handOver/HandOverScreen';
import { JobEditScreen } from '../../screens/jobEdit/JobEditScreen';
import { RepeatEditScreen } from '../../screens/jobEdit/RepeatEditScreen';
import { JobsScreen } from '../../screens/jobs/JobsScreen';
import { RepeatsScreen } from '../../screens/repeats/RepeatsScreen';
import type { StackRoute, TabRoute } from '../RoleDefinition';

export const PLANNING_TABS: TabRoute[] = [
  { name: 'Jobs', path: 'jobs', icon: 'calendar-days', component: JobsScreen },
];

export const PLANNING_ROUTES: StackRoute[] = [
  { name: 'JobEdit', path: 'jobs/edit', component: JobEditScreen },
  { name: 'HandOver', path: 'jobs/hand-over', component: HandOverScreen },
  { name: 'Repeats', path: 'repeats', component: RepeatsScreen },
  { name: 'RepeatEdit', path: 'repeats/edit', component: RepeatEditScreen },
];
