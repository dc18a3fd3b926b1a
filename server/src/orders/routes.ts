import { idParamsSchema } from '@freguesia/core/api/fields';
import {
  idempotencyHeadersSchema,
  lineAdjustmentSchema,
  orderInputSchema,
  orderListQuerySchema,
  statusChangeSchema,
} from '@freguesia/core/api/order-inputs';
import { orderSchema } from '@freguesia/core/api/orders';
import { createPageSchema } from '@freguesia/core/api/pages';
import { defineRoute, type Route } from '../http/route';
import { changeOrderStatus } from './change-order-status';
import { listCustomerOrders } from './list-customer-orders';
import { placeOrder } from './place-order';
import { readOrder } from './read-order';
import { removeMissingItem } from './remove-missing-item';

export const orderRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/orders',
    summary: 'Place an order; the same Idempotency-Key and body return the same order',
    access: 'user',
    headers: idempotencyHeadersSchema,
    body: orderInputSchema,
    response: orderSchema,
    handle: ({ context, user, headers, body }) =>
      placeOrder(context, { customerId: user.id, idempotencyKey: headers['idempotency-key'], input: body }),
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    summary: "List the signed-in customer's orders, newest first",
    access: 'user',
    query: orderListQuerySchema,
    response: createPageSchema(orderSchema),
    handle: ({ context, user, query }) => listCustomerOrders(context.db, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    summary: 'Read an order, as its customer or its business',
    access: 'user',
    params: idParamsSchema,
    response: orderSchema,
    handle: ({ context, user, params }) => readOrder(context, user.id, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/orders/:id/status',
    summary: 'Take one step; a 409 carries the current order as error.order',
    access: 'user',
    params: idParamsSchema,
    body: statusChangeSchema,
    response: orderSchema,
    handle: ({ context, user, params, body }) => changeOrderStatus(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/adjustments',
    summary: 'Lower or remove a line whose item is missing, and refund the difference',
    access: 'user',
    params: idParamsSchema,
    body: lineAdjustmentSchema,
    response: orderSchema,
    handle: ({ context, user, params, body }) => removeMissingItem(context, user.id, params.id, body),
  }),
];
