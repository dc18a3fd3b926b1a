import { and, desc, eq } from 'drizzle-orm';
import type { OrderListQuery } from '@freguesia/core/api/order-inputs';
import type { Order } from '@freguesia/core/api/orders';
import type { Page } from '@freguesia/core/api/pages';
import { isFinalStatus, ORDER_STATUSES } from '@freguesia/core/order-states';
import { isOneOf } from '../database/columns';
import type { Executor } from '../database/connection';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { loadOrders, presentOrder } from './load-orders';
import { orders } from './tables';

const STATUSES_BY_FILTER = {
  active: ORDER_STATUSES.filter((status) => !isFinalStatus(status)),
  finished: ORDER_STATUSES.filter(isFinalStatus),
};

export async function listCustomerOrders(
  executor: Executor,
  customerId: string,
  { filter, cursor, limit }: OrderListQuery,
): Promise<Page<Order>> {
  const rows = await loadOrders(executor, {
    where: and(
      eq(orders.customerId, customerId),
      filter && isOneOf(orders.status, STATUSES_BY_FILTER[filter]),
      isBeforeTimeCursor(orders, cursor),
    ),
    orderBy: [desc(orders.createdAt), desc(orders.id)],
    limit: limit + 1,
  });
  return createPage(rows, limit, getTimeCursorKey, (order) => presentOrder(order, 'customer'));
}
