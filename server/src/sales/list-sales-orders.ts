import { and, desc, eq, notInArray, type SQL, sql } from 'drizzle-orm';
import type { Page } from '@freguesia/core/api/pages';
import type { SalesOrder, SalesOrdersQuery } from '@freguesia/core/api/sales';
import { REFUNDED_STATUSES } from '@freguesia/core/order-states';
import type { Executor } from '../database/connection';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { orders } from '../orders/tables';
import { ORDER_FIGURES, orderLedger, type SalesScope } from './order-figures';

function hasSoldItem(itemId: string): SQL | undefined {
  return and(
    sql`${orders.lines} @> ${JSON.stringify([{ itemId }])}`,
    notInArray(orders.status, [...REFUNDED_STATUSES]),
  );
}

/** The orders behind one figure of the sales report, newest first. */
export async function listSalesOrders(
  executor: Executor,
  scope: SalesScope,
  { figure, method, itemId, cursor, limit }: Omit<SalesOrdersQuery, 'from' | 'to'>,
): Promise<Page<SalesOrder>> {
  const condition = and(
    scope.condition,
    sql`${ORDER_FIGURES[figure]} <> 0`,
    method && eq(orders.paymentMethod, method),
    itemId ? hasSoldItem(itemId) : undefined,
    isBeforeTimeCursor(orders, cursor),
  );
  const { id, code, status, paymentMethod, couponCode, createdAt } = orders;
  const rows = await executor
    .select({ ...ORDER_FIGURES, id, code, status, paymentMethod, couponCode, createdAt })
    .from(orders)
    .crossJoinLateral(orderLedger)
    .where(condition)
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  return createPage(rows, limit, getTimeCursorKey, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
