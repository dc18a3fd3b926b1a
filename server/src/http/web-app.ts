import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono } from 'hono';

export const WEB_APP_PATH = '/app';

/** Expo puts a content hash in the names of the files under these paths. */
const HASHED_FILE_PATTERN = /^\/app\/(_expo|assets)\//;

function createContentSecurityPolicy(mapTileUrl: string | null): string {
  const tileOrigin = mapTileUrl?.replace('{s}', '*').split('/').slice(0, 3).join('/') ?? '';
  return [
    "default-src 'self'",
    // react-native-web injects its style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: blob: ${tileOrigin}`,
    "connect-src 'self' data: blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the single-page web build in `webRoot` under /app. */
export function mountWebApp(app: Hono, webRoot: string, mapTileUrl: string | null): void {
  const contentSecurityPolicy = createContentSecurityPolicy(mapTileUrl);
  const serveIndex = serveStatic({ root: webRoot, path: 'index.html', precompressed: true });

  app.get('/', (hono) => hono.redirect(`${WEB_APP_PATH}/`));
  app.get(
    `${WEB_APP_PATH}/*`,
    async (hono, next) => {
      await next();
      const isImmutable = hono.res.ok && HASHED_FILE_PATTERN.test(hono.req.path);
      hono.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      hono.header('Content-Security-Policy', contentSecurityPolicy);
    },
    serveStatic({
      root: webRoot,
      precompressed: true,
      rewriteRequestPath: (path) => path.slice(WEB_APP_PATH.length),
    }),
    (hono, next) => (HASHED_FILE_PATTERN.test(hono.req.path) ? next() : serveIndex(hono, next)),
  );
}
