// Starts the web app from the browser's cache. API requests go to the network.
import { precacheAndRoute } from 'workbox-precaching';
import { warmStrategyCache } from 'workbox-recipes';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { StaleWhileRevalidate } from 'workbox-strategies';

/** The build's scripts, style sheets and fonts. server/scripts/bundle-service-worker.ts defines it. */
declare const HASHED_FILE_PATHS: string[];

declare function skipWaiting(): Promise<void>;

const PAGE_PATH = 'index.html';
/** Every script's name changes with the build. */
const SCRIPT_PATHS = HASHED_FILE_PATHS.filter((path) => path.endsWith('.js'));

/** Another build's page would need scripts that this worker has not cached. */
async function acceptOwnPage({ response }: { response: Response }): Promise<Response | null> {
  const html = await response.clone().text();
  return SCRIPT_PATHS.some((path) => html.includes(path)) ? response : null;
}

// Not precached, because its Content-Security-Policy follows the server's settings, not only the build.
const pageStrategy = new StaleWhileRevalidate({
  cacheName: `page of ${SCRIPT_PATHS[0]}`,
  plugins: [{ cacheWillUpdate: acceptOwnPage }],
});

// A counter's tab is reloaded but never closed, so a waiting worker would never take over.
void skipWaiting();
precacheAndRoute(HASHED_FILE_PATHS.map((url) => ({ url, revision: null })));
warmStrategyCache({ urls: [PAGE_PATH], strategy: pageStrategy });
registerRoute(new NavigationRoute(({ event }) => pageStrategy.handle({ event, request: PAGE_PATH })));
