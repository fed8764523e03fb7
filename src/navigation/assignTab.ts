import type { StackRoute, TabRoute } from './RoleDefinition';

export function assignTab(
  tab: TabRoute['name'],
  routes: StackRoute[],
): StackRoute[] {
  return routes.map(route => ({ ...route, tab }));
}
