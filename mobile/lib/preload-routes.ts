import { SECOND_MS } from '@freguesia/core/durations';
import { Platform } from 'react-native';
import { sessionStore } from './session';

/** Leaves the network to the first screen. */
export const PRELOAD_DELAY_MS = 3 * SECOND_MS;

interface RouteContext {
  (filePath: string): unknown;
  keys: () => string[];
}

async function preloadRoutes(routeContext: RouteContext): Promise<void> {
  const isMember = Boolean(sessionStore.get().session?.user.memberships.length);
  const filePaths = routeContext
    .keys()
    .filter((path) => path.startsWith('./(customer)/') || (isMember && path.startsWith('./merchant/')));
  await Promise.allSettled(filePaths.map((path) => routeContext(path)));
}

/** The web build downloads each route on first use. Fetching them ahead keeps navigation working offline. */
export function scheduleRoutePreload(routeContext: RouteContext): void {
  if (Platform.OS === 'web') setTimeout(() => preloadRoutes(routeContext), PRELOAD_DELAY_MS);
}
