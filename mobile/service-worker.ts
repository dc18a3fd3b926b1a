// Starts the web app from the browser's cache. API requests go to the network.
import { precacheAndRoute } from 'workbox-precaching';
import { warmStrategyCache } from 'workbox-recipes';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { StaleWhileRevalidate } from 'workbox-strategies';

/** The build's scripts, style sheets and fonts. server/scripts/bundle-service-worker.ts defines it. */
declare const HASHED_FILE_PATHS: string[];

const PAGE_PATH = 'index.html';
// Not precached, because its Content-Security-Policy follows the server's settings, not only the build.
const pageStrategy = new StaleWhileRevalidate({ cacheName: 'page' });

precacheAndRoute(HASHED_FILE_PATHS.map((url) => ({ url, revision: null })));
warmStrategyCache({ urls: [PAGE_PATH], strategy: pageStrategy });
registerRoute(new NavigationRoute(({ event }) => pageStrategy.handle({ event, request: PAGE_PATH })));
