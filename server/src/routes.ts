import { accountRoutes } from './accounts/routes';
import { couponRoutes } from './coupons/routes';
import type { Route } from './http/route';
import { schedulingRoutes } from './scheduling/routes';
import { metricsRoutes } from './system/metrics-routes';
import { systemRoutes } from './system/routes';

export const routes: Route[] = [
  // Of two routes that match one URL, the earlier wins.
  ...systemRoutes,
  ...metricsRoutes,
  ...accountRoutes,
  ...couponRoutes,
  ...schedulingRoutes,
];
