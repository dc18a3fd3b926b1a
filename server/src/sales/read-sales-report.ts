import { and, desc, notInArray, sql } from 'drizzle-orm';
import type { SalesReport, SalesTotals } from '@freguesia/core/api/sales';
import { sumCents } from '@freguesia/core/money';
import { PAYMENT_METHODS, REFUNDED_STATUSES } from '@freguesia/core/order-states';
import { listPeriodDates } from '@freguesia/core/periods';
import type { Executor } from '../database/connection';
import { orderAdjustments, orders } from '../orders/tables';
import { mapFigures, orderLedger, SALES_TOTALS, type SalesScope } from './order-figures';

const BEST_SELLER_COUNT = 5;

function sumTotals(groups: SalesTotals[]): SalesTotals {
  return {
    ...mapFigures((figure) => sumCents(groups.map((group) => group[figure]))),
    orderCount: groups.reduce((orderCount, group) => orderCount + group.orderCount, 0),
  };
}

/** By units, leaving out rejected and cancelled orders and missing items. A renamed item has its latest name. */
function listBestSellers(executor: Executor, { condition }: SalesScope): Promise<SalesReport['bestSellers']> {
  const itemId = sql<string>`line ->> 'itemId'`;
  const qty = sql`sum((line ->> 'qty')::int - removed.qty)`.mapWith(Number);
  const salesCents = sql`sum((line ->> 'totalCents')::int - removed.cents)`.mapWith(Number);
  return executor
    .select({
      itemId,
      qty,
      salesCents,
      name: sql<string>`(array_agg(line ->> 'name' order by ${orders.createdAt} desc))[1]`,
    })
    .from(orders)
    .crossJoinLateral(sql`jsonb_array_elements(${orders.lines}) with ordinality placed (line, line_number)`)
    .crossJoinLateral(
      sql`(
        select coalesce(sum(removed_qty), 0) as qty, coalesce(sum(removed_cents), 0) as cents
        from ${orderAdjustments} where order_id = ${orders.id} and line_index = line_number - 1
      ) removed`,
    )
    .where(and(condition, notInArray(orders.status, [...REFUNDED_STATUSES])))
    .groupBy(itemId)
    .having(sql`${qty} > 0`)
    .orderBy(desc(qty), desc(salesCents), itemId)
    .limit(BEST_SELLER_COUNT);
}

export async function readSalesReport(executor: Executor, scope: SalesScope): Promise<SalesReport> {
  const localDate = sql<string>`to_char(${orders.createdAt} at time zone ${scope.timeZone}, 'YYYY-MM-DD')`.as(
    'local_date',
  );
  const groups = await executor
    .select({ ...SALES_TOTALS, date: localDate, method: orders.paymentMethod })
    .from(orders)
    .crossJoinLateral(orderLedger)
    .where(scope.condition)
    .groupBy(localDate, orders.paymentMethod);
  return {
    totals: sumTotals(groups),
    methods: PAYMENT_METHODS.map((method) => ({
      method,
      ...sumTotals(groups.filter((group) => group.method === method)),
    })),
    days: listPeriodDates(scope.period).map((date) => ({
      date,
      ...sumTotals(groups.filter((group) => group.date === date)),
    })),
    bestSellers: await listBestSellers(executor, scope),
  };
}
