import type { ServerResponse } from 'node:http';

const DEFAULT_HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ['X-Content-Type-Options', 'nosniff'],
  ['Strict-Transport-Security', 'max-age=31536000'],
]);

/**
 * Sets default headers, which a route's own override. They go on Node's response, since
 * touching a Fetch `Headers` object takes the reply off the adapter's fast path.
 */
export function setDefaultHeaders(outgoing: ServerResponse, requestId: string, now: Date): void {
  outgoing.setHeaders(DEFAULT_HEADERS);
  outgoing.setHeader('X-Request-Id', requestId);
  // The app's countdowns follow this, not the phone's clock.
  outgoing.setHeader('X-Server-Time', now.getTime());
}
