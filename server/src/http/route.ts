import type { z } from 'zod';
import type { SessionUser } from '../accounts/sessions';
import type { AppContext } from '../context';
import type { HonoContext } from './request-listener';

/** `optional` identifies the caller if a valid token is sent, and serves anonymous callers too. */
export type Access = 'public' | 'optional' | 'user' | 'operator';

interface UserByAccess {
  public: null;
  optional: SessionUser | null;
  user: SessionUser;
  operator: SessionUser;
}

export interface RouteRequest<RouteAccess extends Access, Params, Query, Headers, Body> {
  context: AppContext;
  user: UserByAccess[RouteAccess];
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
  hono: HonoContext;
}

export interface Route<
  RouteAccess extends Access = Access,
  Params = unknown,
  Query = unknown,
  Headers = unknown,
  Body = unknown,
  Reply = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Hono's syntax, such as /orders/:id. */
  path: string;
  summary: string;
  access: RouteAccess;
  /** A path that fails this schema is 404. */
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** Keyed by lower-case header name. */
  headers?: z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  /** Default `json`. */
  bodyFormat?: 'json' | 'multipart' | 'text';
  /** Default `LIMITS.jsonBodyBytes`. */
  maxBodyBytes?: number;
  /** Documents and allow-lists the JSON reply. Without it or `responseMediaType`, the reply is 204. */
  response?: z.ZodType<Reply>;
  /** Documents a reply that is not JSON, for which `handle` returns a `Response`. */
  responseMediaType?: string;
  handle(
    request: RouteRequest<RouteAccess, Params, Query, Headers, Body>,
  ): Promise<NoInfer<Reply> | Response> | NoInfer<Reply> | Response;
}

/** Infers the handler's types from the schemas. One definition drives validation, access and OpenAPI. */
export function defineRoute<RouteAccess extends Access, Params, Query, Headers, Body, Reply>(
  route: Route<RouteAccess, Params, Query, Headers, Body, Reply>,
): Route {
  return route;
}
