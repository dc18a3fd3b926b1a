import { alarmStateSchema, businessOrderQuerySchema } from '@freguesia/core/api/counter';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { orderSchema } from '@freguesia/core/api/orders';
import { createPageSchema } from '@freguesia/core/api/pages';
import { defineRoute, type Route } from '../http/route';
import { listBusinessOrders } from './list-business-orders';
import { readAlarmState } from './read-alarm-state';

export const counterRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/businesses/:id/orders',
    summary: "List a business's paid orders, newest first, or its scheduled ones by slot",
    access: 'user',
    params: idParamsSchema,
    query: businessOrderQuerySchema,
    response: createPageSchema(orderSchema),
    handle: ({ context, user, params, query }) => listBusinessOrders(context.db, user.id, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/alarm',
    summary: "Read what needs attention in all of the user's businesses",
    access: 'user',
    response: alarmStateSchema,
    handle: ({ context, user }) => readAlarmState(context, user.id),
  }),
];
