import type { Page, Request, Route } from '@playwright/test';

export type NetworkMode = 'online' | 'stalled' | 'failing' | 'offline';

const SERVER_ERROR = {
  status: 500,
  json: { error: { code: 'internal_error', message: 'Injected failure' } },
};
/** The connection probe and the push channel, which fail only when offline. */
const BACKGROUND_PATH_PATTERN = /^\/(health|devices)/;

function isBackgroundRequest(request: Request) {
  return BACKGROUND_PATH_PATTERN.test(new URL(request.url()).pathname);
}

/** Stalls, fails or drops the page's API requests. The app's own files stay reachable, as on a phone. */
export async function controlNetwork(page: Page) {
  let mode: NetworkMode = 'online';
  const stalledRoutes: Route[] = [];
  const pendingRequests = new Set<Request>();

  function handleRoute(route: Route) {
    if (mode === 'offline') return route.abort('internetdisconnected');
    if (mode === 'online' || isBackgroundRequest(route.request())) return route.continue();
    return mode === 'failing' ? route.fulfill(SERVER_ERROR) : stalledRoutes.push(route);
  }

  await page.route((url) => !url.pathname.startsWith('/app'), handleRoute);
  page.on('request', (request) => isBackgroundRequest(request) || pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return {
    isIdle: () => pendingRequests.size <= stalledRoutes.length,
    async openPage(url: string, initialMode: NetworkMode) {
      mode = initialMode;
      await page.goto(url, { waitUntil: 'commit' });
      // The previous document's requests never finish.
      stalledRoutes.length = 0;
      pendingRequests.clear();
    },
    async setMode(nextMode: NetworkMode) {
      mode = nextMode;
      await Promise.all(stalledRoutes.splice(0).map(handleRoute));
      const eventType = mode === 'offline' ? 'offline' : 'online';
      await page.evaluate((type) => window.dispatchEvent(new Event(type)), eventType);
    },
  };
}
