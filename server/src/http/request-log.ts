import { randomUUID } from 'node:crypto';
import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import type { AppContext } from '../context';
import { getMetrics } from '../system/metrics';

declare module 'hono' {
  interface ContextVariableMap {
    requestId: string;
    routePath: string | undefined;
  }
}

/** Logs the route's pattern and never the URL, whose query may hold coordinates or a street. */
export function createRequestLogger(context: AppContext): MiddlewareHandler<{ Bindings: HttpBindings }> {
  const { requestDuration } = getMetrics(context);
  return async (hono, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    hono.set('requestId', requestId);
    hono.env.outgoing.setHeader('X-Request-Id', requestId);
    await next();

    const durationMs = performance.now() - startedAt;
    const labels = {
      method: hono.req.method,
      route: hono.get('routePath') ?? 'other',
      status: hono.res.status,
    };
    requestDuration.observe(labels, durationMs / 1000);
    context.logger.info({ requestId, ...labels, durationMs: Math.round(durationMs) }, 'Request');
  };
}
