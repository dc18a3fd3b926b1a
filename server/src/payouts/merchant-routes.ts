import { idParamsSchema } from '@freguesia/core/api/fields';
import { createPageSchema, pageQuerySchema } from '@freguesia/core/api/pages';
import {
  balanceSchema,
  payoutKeyInputSchema,
  payoutKeyReplySchema,
  payoutSchema,
  statementEntrySchema,
  statementQuerySchema,
} from '@freguesia/core/api/payouts';
import { requirePermission } from '../businesses/access';
import { defineRoute, type Route } from '../http/route';
import { listStatement } from './list-statement';
import { loadBalance } from './load-balances';
import { listBusinessPayouts } from './load-payouts';
import { changePayoutKey, readPayoutKey } from './payout-key';

export const merchantPayoutRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses/:id/payout-key',
    summary: 'Read the PIX key that receives payouts',
    access: 'user',
    params: idParamsSchema,
    response: payoutKeyReplySchema,
    async handle({ context, user, params }) {
      await requirePermission(context.db, user.id, params.id, 'manage_payouts');
      return readPayoutKey(context.db, params.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/businesses/:id/payout-key',
    summary: "Set the payout PIX key, given the owner's password or code",
    access: 'user',
    params: idParamsSchema,
    body: payoutKeyInputSchema,
    response: payoutKeyReplySchema,
    async handle({ context, user, params, body }) {
      await requirePermission(context.db, user.id, params.id, 'manage_payouts');
      await changePayoutKey(context, user, params.id, body);
      return readPayoutKey(context.db, params.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/balance',
    summary: 'Read what the business is owed, and why any of it is not payable yet',
    access: 'user',
    params: idParamsSchema,
    response: balanceSchema,
    async handle({ context, user, params }) {
      await requirePermission(context.db, user.id, params.id, 'manage_payouts');
      return loadBalance(context, params.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/statement',
    summary: 'List the changes to what the business is owed',
    access: 'user',
    params: idParamsSchema,
    query: statementQuerySchema,
    response: createPageSchema(statementEntrySchema),
    async handle({ context, user, params, query }) {
      await requirePermission(context.db, user.id, params.id, 'manage_payouts');
      return listStatement(context, params.id, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/payouts',
    summary: "List the business's payouts",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(payoutSchema),
    async handle({ context, user, params, query }) {
      await requirePermission(context.db, user.id, params.id, 'manage_payouts');
      return listBusinessPayouts(context.db, params.id, query);
    },
  }),
];
