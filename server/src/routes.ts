import { authRoutes } from './accounts/auth-routes';
import { accountRoutes } from './accounts/routes';
import { addressRoutes } from './addresses/routes';
import { couponRoutes } from './coupons/routes';
import { businessRoutes } from './businesses/routes';
import { catalogRoutes } from './catalog/routes';
import { discoveryRoutes } from './discovery/routes';
import { favoriteRoutes } from './favorites/routes';
import { catalogImportRoutes } from './catalog-import/routes';
import { counterRoutes } from './counter/routes';
import type { Route } from './http/route';
import { operatorActionRoutes } from './operator/action-routes';
import { consoleRoutes } from './operator/console-routes';
import { merchantPayoutRoutes } from './payouts/merchant-routes';
import { operatorPayoutRoutes } from './payouts/operator-routes';
import { problemReportRoutes } from './problem-reports/routes';
import { salesRoutes } from './sales/routes';
import { orderRoutes } from './orders/routes';
import { paymentRoutes } from './payments/routes';
import { schedulingRoutes } from './scheduling/routes';
import { privacyRoutes } from './privacy/routes';
import { staffRoutes } from './staff/routes';
import { streetRoutes } from './streets/routes';
import { metricsRoutes } from './system/metrics-routes';
import { photoRoutes } from './photos/routes';
import { notificationRoutes } from './notifications/routes';
import { reviewRoutes } from './reviews/routes';
import { systemRoutes } from './system/routes';

export const routes: Route[] = [
  // Of two routes that match one URL, the earlier wins.
  ...systemRoutes,
  ...metricsRoutes,
  ...catalogImportRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...addressRoutes,
  ...orderRoutes,
  ...paymentRoutes,
  ...problemReportRoutes,
  ...salesRoutes,
  ...merchantPayoutRoutes,
  ...operatorPayoutRoutes,
  ...consoleRoutes,
  ...operatorActionRoutes,
  ...streetRoutes,
  ...privacyRoutes,
  ...staffRoutes,
  ...couponRoutes,
  ...schedulingRoutes,
  ...businessRoutes,
  ...catalogRoutes,
  ...photoRoutes,
  ...notificationRoutes,
  ...counterRoutes,
  ...discoveryRoutes,
  ...favoriteRoutes,
  ...reviewRoutes,
];
