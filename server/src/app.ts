import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';
import type { AppContext } from './context';
import { mountAppLinkFiles } from './http/app-links';
import { createErrorResponse } from './http/error-response';
import { ApiError } from './http/errors';
import { mountRoute } from './http/mount-route';
import { createOpenApiDocument } from './http/openapi';
import { mountWebApp } from './http/web-app';
import { memoizeByObject } from './memoize';
import { routes } from './routes';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

const getOpenApiDocument = memoizeByObject(createOpenApiDocument);

export function createApp(context: AppContext): Hono {
  const { settings, logger } = context;
  const app = new Hono();
  if (settings.corsOrigins.length > 0) {
    app.use(
      cors({
        origin: settings.corsOrigins.includes('*') ? '*' : settings.corsOrigins,
        exposeHeaders: ['X-Server-Time', 'X-Request-Id', 'Retry-After', 'ETag', 'Content-Disposition'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    );
  }

  for (const route of routes) mountRoute(app, context, route);
  app.get('/openapi.json', async (hono) => hono.json(await getOpenApiDocument(routes)));
  if (settings.webRoot) mountWebApp(app, settings.webRoot, settings.mapTileUrl);
  if (settings.wellKnownDirectory) mountAppLinkFiles(app, settings.wellKnownDirectory);

  app.notFound((hono: Context) =>
    createErrorResponse(new ApiError('not_found', 'Route not found'), hono, logger),
  );
  app.onError((error, hono: Context) => createErrorResponse(error, hono, logger));
  return app;
}
