import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Favorite } from '@freguesia/core/api/favorites';
import type { Order } from '@freguesia/core/api/orders';
import type { Page, PageQuery } from '@freguesia/core/api/pages';
import { isBusinessListed } from '../businesses/access';
import { presentBusinessSummary } from '../businesses/present-business';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { loadOrders, presentOrder } from '../orders/load-orders';
import { orders } from '../orders/tables';
import { favorites } from './tables';

async function loadLastOrders(
  executor: Executor,
  customerId: string,
  businessIds: string[],
): Promise<Map<string, Order>> {
  const lastOrderIds = executor
    .selectDistinctOn([orders.businessId], { id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.customerId, customerId),
        inArray(orders.businessId, businessIds),
        isNotNull(orders.paidAt),
      ),
    )
    .orderBy(orders.businessId, desc(orders.createdAt));
  const rows = await loadOrders(executor, {
    where: inArray(orders.id, lastOrderIds),
    orderBy: [],
    limit: businessIds.length,
  });
  return new Map(rows.map((row) => presentOrder(row, 'customer')).map((order) => [order.businessId, order]));
}

/** Most recently saved first. A suspended business is left out until it is listed again. */
export async function listFavorites(
  { db, clock }: AppContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Favorite>> {
  const cursorColumns = { id: favorites.businessId, createdAt: favorites.createdAt };
  const rows = await db
    .select({ ...cursorColumns, business: businesses })
    .from(favorites)
    .innerJoin(businesses, eq(businesses.id, favorites.businessId))
    .where(and(eq(favorites.userId, userId), isBusinessListed, isBeforeTimeCursor(cursorColumns, cursor)))
    .orderBy(desc(favorites.createdAt), desc(favorites.businessId))
    .limit(limit + 1);
  const businessIds = rows.map((row) => row.id);
  const lastOrdersByBusiness = await loadLastOrders(db, userId, businessIds);

  return createPage(rows, limit, getTimeCursorKey, ({ business, createdAt }) => ({
    ...presentBusinessSummary(business, clock.now()),
    businessId: business.id,
    createdAt: createdAt.toISOString(),
    lastOrder: lastOrdersByBusiness.get(business.id) ?? null,
  }));
}
