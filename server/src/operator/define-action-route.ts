import type { z } from 'zod';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { runTransaction } from '../database/connection';
import { defineRoute, type Route } from '../http/route';
import { type ActionRequest, type ActionResult, recordAction } from './record-action';

interface ActionRoute<Body, Headers> {
  path: string;
  summary: string;
  body: z.ZodType<Body>;
  headers?: z.ZodType<Headers>;
  apply: (request: ActionRequest<Body, Headers>) => Promise<ActionResult>;
}

/** An operator-only POST route that applies an action and records it in one transaction. */
export function defineActionRoute<Body, Headers>({ apply, ...route }: ActionRoute<Body, Headers>): Route {
  return defineRoute({
    ...route,
    method: 'post',
    access: 'operator',
    params: idParamsSchema,
    handle: ({ context, user, params, body, headers }) =>
      runTransaction(context.db, async (tx) => {
        const action = await apply({ context, tx, operatorId: user.id, id: params.id, body, headers });
        if (action) await recordAction(tx, user.id, context.clock.now(), action);
      }),
  });
}
