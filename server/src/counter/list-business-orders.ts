import { and, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { BusinessOrderQuery } from '@freguesia/core/api/counter';
import type { Order } from '@freguesia/core/api/orders';
import type { Page } from '@freguesia/core/api/pages';
import {
  COMPLETED_STATUSES,
  IN_PROGRESS_STATUSES,
  type OrderStatus,
  REFUNDED_STATUSES,
} from '@freguesia/core/order-states';
import { requirePermission } from '../businesses/access';
import { isOneOf } from '../database/columns';
import type { Executor } from '../database/connection';
import { defineOrderList } from '../orders/order-list';
import { orders } from '../orders/tables';

const isInAgenda = and(isOneOf(orders.status, ['accepted']), isNotNull(orders.prepareAt));
const isFinished = isOneOf(orders.status, [...COMPLETED_STATUSES, ...REFUNDED_STATUSES]);

function isOutsideAgenda(statuses: readonly OrderStatus[]): SQL | undefined {
  return and(isOneOf(orders.status, statuses), isNull(orders.prepareAt));
}

const LISTS_BY_FILTER = {
  all: defineOrderList('merchant', 'all', isNotNull(orders.paidAt)),
  new: defineOrderList('merchant', 'new', isOneOf(orders.status, ['paid'])),
  in_progress: defineOrderList('merchant', 'in_progress', isOutsideAgenda(IN_PROGRESS_STATUSES)),
  active: defineOrderList('merchant', 'active', isOutsideAgenda(['paid', ...IN_PROGRESS_STATUSES])),
  scheduled: defineOrderList('merchant', 'scheduled', isInAgenda, 'earliest_slot'),
  finished: defineOrderList('merchant', 'finished', isFinished),
};

/** Never includes an unpaid order. */
export async function listBusinessOrders(
  executor: Executor,
  userId: string,
  businessId: string,
  query: BusinessOrderQuery,
): Promise<Page<Order>> {
  await requirePermission(executor, userId, businessId, 'handle_orders');
  return LISTS_BY_FILTER[query.filter ?? 'all'](executor, businessId, query);
}
