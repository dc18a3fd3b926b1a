import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { LIMITS } from '@freguesia/core/limits';
import { ApiError } from './errors';
import type { Route } from './route';

async function enforceBodyLimit(hono: Context, maxBodyBytes: number): Promise<void> {
  function refuseBody(): never {
    throw new ApiError('payload_too_large', `The request body exceeds ${maxBodyBytes} bytes`, {
      maxBodyBytes,
    });
  }
  // Hono's middleware opens the body as a web stream, which is slow and stops the adapter from
  // draining a refused upload, so it only handles chunked bodies.
  const contentLength = hono.req.header('content-length');
  if (contentLength === undefined)
    await bodyLimit({ maxSize: maxBodyBytes, onError: refuseBody })(hono, () => Promise.resolve());
  else if (Number(contentLength) > maxBodyBytes) refuseBody();
}

export async function readBody(hono: Context, route: Route): Promise<unknown> {
  const { bodyFormat = 'json', maxBodyBytes = LIMITS.jsonBodyBytes } = route;
  try {
    await enforceBodyLimit(hono, maxBodyBytes);
    if (bodyFormat === 'multipart') return await hono.req.parseBody();
    return await (bodyFormat === 'text' ? hono.req.text() : hono.req.json());
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_input', `The request body is not valid ${bodyFormat}`);
  }
}
