import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { ConsoleSearch, OrderSummary } from '@freguesia/core/api/operator';
import type { Page } from '@freguesia/core/api/pages';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import type { Executor } from '../database/connection';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { orders } from '../orders/tables';
import { hasContact } from './find-accounts';

export const orderSummaryColumns = {
  id: orders.id,
  code: orders.code,
  status: orders.status,
  totalCents: orders.totalCents,
  businessName: sql<string>`(select name from ${businesses} where id = ${orders}.business_id)`,
  customerName: sql<string | null>`(select name from ${users} where id = ${orders}.customer_id)`,
  createdAt: orders.createdAt,
};

/** Accepts "Pedido #k7m-2qx" for K7M2QX. */
function normalizeOrderCode(text: string): string {
  return text.replace(/^.*#|^(pedido|order)\b|[^a-z0-9]/gi, '').toUpperCase();
}

async function buildSearchCondition(executor: Executor, text: string): Promise<SQL> {
  const customers = await executor.select({ id: users.id }).from(users).where(hasContact(text));
  const customerIds = customers.map((customer) => customer.id);
  return customerIds.length > 0
    ? inArray(orders.customerId, customerIds)
    : eq(orders.code, normalizeOrderCode(text));
}

/** Finds orders by code, or by the customer's phone or e-mail, newest first. A blank `q` matches all. */
export async function findOrders(
  executor: Executor,
  { q, cursor, limit }: ConsoleSearch,
): Promise<Page<OrderSummary>> {
  const searchCondition = q ? await buildSearchCondition(executor, q) : undefined;
  const rows = await executor
    .select(orderSummaryColumns)
    .from(orders)
    .where(and(searchCondition, isBeforeTimeCursor(orders, cursor)))
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit + 1);
  return createPage(rows, limit, getTimeCursorKey, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
