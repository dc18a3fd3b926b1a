import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import type { AppContext } from '../context';

/**
 * Sets default headers, which a route's own override. They go on Node's response, since
 * touching a Fetch `Headers` object takes the reply off the adapter's fast path.
 */
export function createDefaultHeaders({ clock }: AppContext): MiddlewareHandler<{ Bindings: HttpBindings }> {
  const headers = new Map([
    ['Cache-Control', 'no-store'],
    ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
    ['X-Content-Type-Options', 'nosniff'],
    ['Strict-Transport-Security', 'max-age=31536000'],
  ]);
  return async (hono, next) => {
    hono.env.outgoing.setHeaders(headers);
    await next();
    // The app's countdowns follow this, not the phone's clock.
    hono.env.outgoing.setHeader('X-Server-Time', clock.now().getTime());
  };
}
