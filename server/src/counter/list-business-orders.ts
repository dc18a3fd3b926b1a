import { and, asc, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { BusinessOrderFilter, BusinessOrderQuery } from '@freguesia/core/api/counter';
import type { Order } from '@freguesia/core/api/orders';
import type { Page } from '@freguesia/core/api/pages';
import { COMPLETED_STATUSES, IN_PROGRESS_STATUSES, REFUNDED_STATUSES } from '@freguesia/core/order-states';
import { requirePermission } from '../businesses/access';
import { isOneOf } from '../database/columns';
import type { Executor } from '../database/connection';
import {
  createPage,
  decodeCursor,
  getTimeCursorKey,
  isBeforeTimeCursor,
  timeCursorSchema,
} from '../http/pagination';
import { loadOrders, presentOrder } from '../orders/load-orders';
import { type OrderRow, orders } from '../orders/tables';

const CONDITIONS_BY_FILTER: Record<BusinessOrderFilter, SQL | undefined> = {
  new: isOneOf(orders.status, ['paid']),
  in_progress: and(isOneOf(orders.status, IN_PROGRESS_STATUSES), isNull(orders.prepareAt)),
  active: and(isOneOf(orders.status, ['paid', ...IN_PROGRESS_STATUSES]), isNull(orders.prepareAt)),
  scheduled: and(isOneOf(orders.status, ['accepted']), isNotNull(orders.prepareAt)),
  finished: isOneOf(orders.status, [...COMPLETED_STATUSES, ...REFUNDED_STATUSES]),
};

interface Ordering {
  orderBy: SQL[];
  getCursorKey: (order: OrderRow) => unknown;
  isAfterCursor: (cursor: string) => SQL | undefined;
}

const NEWEST_FIRST: Ordering = {
  orderBy: [desc(orders.createdAt), desc(orders.id)],
  getCursorKey: getTimeCursorKey,
  isAfterCursor: (cursor) => isBeforeTimeCursor(orders, cursor),
};

const EARLIEST_SLOT_FIRST: Ordering = {
  orderBy: [asc(orders.scheduledFor), asc(orders.id)],
  getCursorKey: (order) => [order.scheduledFor, order.id],
  isAfterCursor: (cursor) => {
    const [scheduledFor, id] = decodeCursor(cursor, timeCursorSchema);
    return sql`(${orders.scheduledFor}, ${orders.id}) > (${new Date(scheduledFor)}, ${id})`;
  },
};

/** Never includes an unpaid order. */
export async function listBusinessOrders(
  executor: Executor,
  userId: string,
  businessId: string,
  { filter, cursor, limit }: BusinessOrderQuery,
): Promise<Page<Order>> {
  await requirePermission(executor, userId, businessId, 'handle_orders');
  const ordering = filter === 'scheduled' ? EARLIEST_SLOT_FIRST : NEWEST_FIRST;
  const rows = await loadOrders(executor, {
    where: and(
      eq(orders.businessId, businessId),
      filter ? CONDITIONS_BY_FILTER[filter] : isNotNull(orders.paidAt),
      cursor ? ordering.isAfterCursor(cursor) : undefined,
    ),
    orderBy: ordering.orderBy,
    limit: limit + 1,
  });
  return createPage(rows, limit, ordering.getCursorKey, (order) => presentOrder(order, 'merchant'));
}
