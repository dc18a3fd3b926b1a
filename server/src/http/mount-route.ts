import type { Context, Hono } from 'hono';
import type { z } from 'zod';
import { findSessionUser, type SessionUser } from '../accounts/sessions';
import type { AppContext } from '../context';
import { ApiError, requireFound } from './errors';
import { readBody } from './request-body';
import type { HonoContext } from './request-listener';
import type { Access, Route } from './route';

const MAX_REPORTED_ISSUES = 10;

export async function authenticateRequest(
  context: AppContext,
  hono: Context,
  access: Access,
): Promise<SessionUser | null> {
  if (access === 'public') return null;
  const token = /^Bearer +(\S+)$/i.exec(hono.req.header('authorization') ?? '')?.[1];
  const user = token ? await findSessionUser(context, token) : null;
  if (access === 'optional') return user;
  if (!user) throw new ApiError('unauthenticated', 'The bearer token is missing, expired or revoked');
  if (access === 'operator' && !user.isOperator)
    throw new ApiError('forbidden', 'Requires the operator role');
  return user;
}

function validateInput(schema: z.ZodType, input: unknown, source: string): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => ({ path: issue.path.join('.') || source, message: issue.message }));
  const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
  throw new ApiError('invalid_input', message, { issues });
}

/** Access is checked before the body is read, so anonymous callers cannot make the server buffer uploads. */
export function mountRoute(app: Hono, context: AppContext, route: Route): void {
  app.on(route.method, route.path, async (hono: HonoContext) => {
    hono.env.record.route = route.path;
    const user = await authenticateRequest(context, hono, route.access);
    const params = route.params && requireFound(route.params.safeParse(hono.req.param()).data, 'Resource');
    const query = route.query && validateInput(route.query, hono.req.query(), 'query');
    const headers = route.headers && validateInput(route.headers, hono.req.header(), 'headers');
    const body = route.body && validateInput(route.body, await readBody(hono, route), 'body');

    const reply = await route.handle({ context, user, params, query, headers, body, hono });
    if (reply instanceof Response) return reply;
    return route.response ? hono.json(route.response.parse(reply)) : hono.body(null, 204);
  });
}
