import type { StackRoute } from './gallery-state';

/** The stack with `route` on top of the tabs, so that going back works. */
export function createNavigationState(route: StackRoute): { routes: StackRoute[] } {
  return { routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route] };
}
