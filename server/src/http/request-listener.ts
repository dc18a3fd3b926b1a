import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import type { Context, Hono } from 'hono';
import type { AppContext } from '../context';
import { logRequest, type RequestRecord } from './request-log';
import { setDefaultHeaders } from './response-headers';

/** Hono's context, with the bindings that `createRequestListener` passes. */
export type HonoContext = Context<{ Bindings: HttpBindings & { record: RequestRecord } }>;

/**
 * Serves `app` with default headers and a log line for every request. They are not Hono middleware,
 * because a middleware chain costs time on every request and 3 KB for each waiting long poll.
 */
export function createRequestListener(context: AppContext, app: Hono): RequestListener {
  return getRequestListener(async (request, bindings) => {
    const { incoming, outgoing } = bindings as HttpBindings;
    const record: RequestRecord = {
      requestId: randomUUID(),
      method: request.method,
      route: 'other',
      startedAt: performance.now(),
    };
    const response = await app.fetch(request, { incoming, outgoing, record });
    setDefaultHeaders(outgoing, record.requestId, context.clock.now());
    logRequest(context, record, response.status);
    return response;
  });
}
