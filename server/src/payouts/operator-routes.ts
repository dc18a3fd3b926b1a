import { idParamsSchema } from '@freguesia/core/api/fields';
import {
  bankReferenceInputSchema,
  consoleSearchSchema,
  reasonInputSchema,
} from '@freguesia/core/api/operator';
import { createPageSchema, pageQuerySchema } from '@freguesia/core/api/pages';
import {
  balanceSchema,
  balanceTotalsSchema,
  payoutBatchInputSchema,
  payoutBatchSchema,
  payoutSchema,
} from '@freguesia/core/api/payouts';
import { defineRoute, type Route } from '../http/route';
import { defineActionRoute } from '../operator/define-action-route';
import { CSV_MEDIA_TYPE } from '../spreadsheets/write-csv';
import { cancelPayout, markPayoutPaid } from './close-payout';
import { createBatch } from './create-batch';
import { exportBatch } from './export-batch';
import { listBalances, readBalanceTotals } from './list-balances';
import { listBatches, readBatch } from './load-batches';
import { listBatchPayouts } from './load-payouts';

export const operatorPayoutRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/operator/balances',
    summary: 'List what each business is owed',
    access: 'operator',
    query: consoleSearchSchema,
    response: createPageSchema(balanceSchema),
    handle: ({ context, query }) => listBalances(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/balance-totals',
    summary: 'Read what all businesses are owed, and what a batch would pay now',
    access: 'operator',
    response: balanceTotalsSchema,
    handle: ({ context }) => readBalanceTotals(context),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/payout-batches',
    summary: 'Freeze the key and amount of every payable business',
    access: 'operator',
    body: payoutBatchInputSchema,
    response: payoutBatchSchema,
    handle: ({ context, user, body }) => createBatch(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-batches',
    summary: 'List payout batches',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(payoutBatchSchema),
    handle: ({ context, query }) => listBatches(context.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-batches/:id',
    summary: "Read a batch's totals",
    access: 'operator',
    params: idParamsSchema,
    response: payoutBatchSchema,
    handle: ({ context, params }) => readBatch(context.db, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-batches/:id/payouts',
    summary: "List a batch's payouts",
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(payoutSchema),
    handle: ({ context, params, query }) => listBatchPayouts(context.db, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/payout-batches/:id/export',
    summary: "Download a batch's pending payouts",
    access: 'operator',
    params: idParamsSchema,
    responseMediaType: CSV_MEDIA_TYPE,
    handle: ({ context, user, params }) => exportBatch(context.db, params.id, user.language),
  }),
  defineActionRoute({
    path: '/operator/payouts/:id/mark-paid',
    summary: 'Record that the bank paid a payout',
    body: bankReferenceInputSchema,
    apply: markPayoutPaid,
  }),
  defineActionRoute({
    path: '/operator/payouts/:id/cancel',
    summary: 'Cancel a pending payout',
    body: reasonInputSchema,
    apply: cancelPayout,
  }),
];
