import type { OrderListQuery } from '@freguesia/core/api/order-inputs';
import type { Order } from '@freguesia/core/api/orders';
import type { Page } from '@freguesia/core/api/pages';
import { isFinalStatus, ORDER_STATUSES } from '@freguesia/core/order-states';
import { isOneOf } from '../database/columns';
import type { Executor } from '../database/connection';
import { defineOrderList } from './order-list';
import { orders } from './tables';

const ACTIVE_STATUSES = ORDER_STATUSES.filter((status) => !isFinalStatus(status));
const FINAL_STATUSES = ORDER_STATUSES.filter(isFinalStatus);

const LISTS_BY_FILTER = {
  all: defineOrderList('customer', 'all'),
  active: defineOrderList('customer', 'active', isOneOf(orders.status, ACTIVE_STATUSES)),
  finished: defineOrderList('customer', 'finished', isOneOf(orders.status, FINAL_STATUSES)),
};

export function listCustomerOrders(
  executor: Executor,
  customerId: string,
  query: OrderListQuery,
): Promise<Page<Order>> {
  return LISTS_BY_FILTER[query.filter ?? 'all'](executor, customerId, query);
}
