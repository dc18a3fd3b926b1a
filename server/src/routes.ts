import { accountRoutes } from './accounts/routes';
import type { Route } from './http/route';
import { systemRoutes } from './system/routes';

export const routes: Route[] = [
  // Of two routes that match one URL, the earlier wins.
  ...systemRoutes,
  ...accountRoutes,
];
