import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Order } from '@freguesia/core/api/orders';
import type { Page, PageQuery } from '@freguesia/core/api/pages';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { createPage, decodeCursor, timeCursorSchema } from '../http/pagination';
import { loadedOrderColumns, presentOrder } from './load-orders';
import { orders } from './tables';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const OWNER_COLUMNS = { customer: orders.customerId, merchant: orders.businessId };

/** `startTime` is the cursor of the first page, so that one statement serves every page. */
const SORTS = {
  newest: { field: 'createdAt', direction: desc, comparison: sql`<`, startTime: 'infinity' },
  earliest_slot: { field: 'scheduledFor', direction: asc, comparison: sql`>`, startTime: '-infinity' },
} as const;

/** `ownerId` is the customer's or the business's id. */
type OrderList = (executor: Executor, ownerId: string, query: PageQuery) => Promise<Page<Order>>;

/** Declares a paged list of one customer's or one business's orders. Lists are polled, so each is prepared. */
export function defineOrderList(
  audience: keyof typeof OWNER_COLUMNS,
  name: string,
  condition?: SQL,
  sort: keyof typeof SORTS = 'newest',
): OrderList {
  const { field, direction, comparison, startTime } = SORTS[sort];
  const cursorKey = sql`(${sql.placeholder('lastTime')}, ${sql.placeholder('lastId')})`;
  const isAfterCursor = sql`(${orders[field]}, ${orders.id}) ${comparison} ${cursorKey}`;
  const pageQuery = prepareQuery((executor) =>
    executor
      .select(loadedOrderColumns)
      .from(orders)
      .where(and(eq(OWNER_COLUMNS[audience], sql.placeholder('ownerId')), condition, isAfterCursor))
      .orderBy(direction(orders[field]), direction(orders.id))
      .limit(sql.placeholder('limit'))
      .prepare(`list_${name}_${audience}_orders`),
  );

  return async (executor, ownerId, { cursor, limit }) => {
    const [cursorTime, lastId = NIL_UUID] = cursor ? decodeCursor(cursor, timeCursorSchema) : [];
    const lastTime = cursorTime ? new Date(cursorTime) : startTime;
    const rows = await pageQuery(executor).execute({ ownerId, lastTime, lastId, limit: limit + 1 });
    return createPage(
      rows,
      limit,
      (order) => [order[field], order.id],
      (order) => presentOrder(order, audience),
    );
  };
}
