import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { DEFERRED_ROUTE_FILES } from '@/constants/deferred-routes';
import { useStore } from '@/hooks/useStore';
import { schedulePreload } from '@/lib/preload';
import { createStore } from '@/lib/store';

type RouteLoader = (filePath: string) => { default: ComponentType };

const routeLoaderStore = createStore<RouteLoader | null>(null);

async function downloadRoutes(): Promise<RouteLoader> {
  const { ctx } = await import('expo-router/_ctx');
  routeLoaderStore.set(ctx);
  return ctx;
}

/** Evaluates the customer's routes ahead of the first tap, each in a task of its own. */
async function preloadRoutes(): Promise<void> {
  const loadRoute = await downloadRoutes();
  for (const filePath of DEFERRED_ROUTE_FILES) {
    if (filePath.startsWith('./(customer)/')) setTimeout(() => loadRoute(filePath));
  }
}

schedulePreload(preloadRoutes);

function RouteDownload(): ReactNode {
  const query = useQuery({ queryKey: ['routes'], queryFn: downloadRoutes, networkMode: 'offlineFirst' });
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}

/** Returns a component that renders the route file at `filePath` once the browser has its script. */
export function createDeferredRoute(filePath: string): ComponentType {
  return function DeferredRoute(): ReactNode {
    const loadRoute = useStore(routeLoaderStore);
    return loadRoute ? createElement(loadRoute(filePath).default) : <RouteDownload />;
  };
}
