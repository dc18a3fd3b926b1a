import { idParamsSchema } from '@freguesia/core/api/fields';
import {
  accountRecordSchema,
  businessDetailsSchema,
  businessRecordSchema,
  consoleSearchSchema,
  directorySearchSchema,
  operatorActionSchema,
  orderDetailsSchema,
  orderSummarySchema,
  overviewSchema,
  queueItemSchema,
  queueQuerySchema,
} from '@freguesia/core/api/operator';
import { createPageSchema, pageQuerySchema } from '@freguesia/core/api/pages';
import { reviewSchema } from '@freguesia/core/api/reviews';
import { defineRoute, type Route } from '../http/route';
import { findAccounts } from './find-accounts';
import { findBusinesses, listBusinessReviews, readBusinessDetails } from './find-businesses';
import { findOrders } from './find-orders';
import { listActions } from './list-actions';
import { listQueueItems } from './queue';
import { readOrderDetails } from './read-order-details';
import { readOverview } from './read-overview';

export const consoleRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/operator/overview',
    summary: "Read today's figures and the size of the queue",
    access: 'operator',
    response: overviewSchema,
    handle: ({ context, user }) => readOverview(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/queue',
    summary: 'List what needs an operator',
    access: 'operator',
    query: queueQuerySchema,
    response: createPageSchema(queueItemSchema),
    handle: ({ context, query }) => listQueueItems(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/orders',
    summary: "Find orders by code, or by the customer's phone or e-mail",
    access: 'operator',
    query: consoleSearchSchema,
    response: createPageSchema(orderSummarySchema),
    handle: ({ context, query }) => findOrders(context.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/orders/:id',
    summary: 'Read an order with its payments, ledger, reports and operator actions',
    access: 'operator',
    params: idParamsSchema,
    response: orderDetailsSchema,
    handle: ({ context, params }) => readOrderDetails(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/businesses',
    summary: 'Find businesses by name, phone, CPF or CNPJ',
    access: 'operator',
    query: directorySearchSchema,
    response: createPageSchema(businessRecordSchema),
    handle: ({ context, query }) => findBusinesses(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/businesses/:id',
    summary: 'Read a business with its owner, payout key and balance',
    access: 'operator',
    params: idParamsSchema,
    response: businessDetailsSchema,
    handle: ({ context, params }) => readBusinessDetails(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/businesses/:id/reviews',
    summary: "List a business's visible reviews, even while it is suspended",
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: ({ context, params, query }) => listBusinessReviews(context.db, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/accounts',
    summary: 'Find accounts by phone or e-mail',
    access: 'operator',
    query: directorySearchSchema,
    response: createPageSchema(accountRecordSchema),
    handle: ({ context, query }) => findAccounts(context.db, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/actions',
    summary: 'List what operators did, when and why',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(operatorActionSchema),
    handle: ({ context, query }) => listActions(context.db, query),
  }),
];
