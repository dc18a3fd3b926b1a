import { DEFERRED_ROUTE_FILES } from '@/constants/deferred-routes';
import { createDeferredRoute } from './DeferredRoute';

/** The routes from Home to Checkout, which need neither zod nor Formik. Metro takes only a literal pattern. */
const initialRoutes = require.context(
  '../../app',
  true,
  /^\.\/(_layout|\(customer\)\/(_layout|checkout|\(tabs\)\/(?!profile).+))\.tsx$/,
);

function getRouteModule(filePath: string): unknown {
  return DEFERRED_ROUTE_FILES.includes(filePath)
    ? { default: createDeferredRoute(filePath) }
    : initialRoutes(filePath);
}

/**
 * Splits the routes between two scripts. The router's `asyncRoutes` would put whatever two routes share
 * before Home, and suspend on each nested layout and each first visit, which React delays by 300 ms.
 */
export const routeContext = Object.assign(getRouteModule, initialRoutes, {
  keys: () => [...initialRoutes.keys(), ...DEFERRED_ROUTE_FILES].sort(),
});
