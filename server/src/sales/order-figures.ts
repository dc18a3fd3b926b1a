import { and, count, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { SALES_FIGURES, type SalesFigure } from '@freguesia/core/api/sales';
import type { Period } from '@freguesia/core/periods';
import { requirePermission } from '../businesses/access';
import { businesses } from '../businesses/tables';
import type { Executor } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { sumAccountBalance } from '../ledger/read-balances';
import { ledgerEntries } from '../ledger/tables';
import { orders } from '../orders/tables';

/** The orders that a merchant's report covers. */
export interface SalesScope {
  period: Period;
  timeZone: string;
  condition: SQL | undefined;
}

/**
 * An order's ledger balances, to join laterally to `orders`. A negative commission is the operator's own loss,
 * and so is no part of a sale.
 */
export const orderLedger: SQL = sql`(
  select ${sumAccountBalance('discount')}::int as discount,
    ${sumAccountBalance('reversed')}::int as reversed,
    greatest(${sumAccountBalance('commission')}::int, 0) as commission,
    ${sumAccountBalance('in_progress')}::int as in_progress,
    ${sumAccountBalance('merchant_owed')}::int as net
  from ${ledgerEntries} where ${ledgerEntries.orderId} = ${orders.id}
) ledger`;

/** Derived from the total, because the refund accounts also hold duplicate payments, which were never sales. */
const returnedCents = sql`(${orders.totalCents} - ledger.commission - ledger.in_progress - ledger.net)`;

/** Expressions over `orders` and `orderLedger`. */
export const ORDER_FIGURES: Record<SalesFigure, SQL<number>> = {
  salesCents: sql`${orders.totalCents} + ledger.discount`,
  discountCents: sql`ledger.discount`,
  refundCents: sql`greatest(${returnedCents} - ledger.reversed, 0)`,
  reversalCents: sql`least(${returnedCents}, ledger.reversed)`,
  commissionCents: sql`ledger.commission`,
  inProgressCents: sql`ledger.in_progress`,
  netCents: sql`ledger.net`,
};

export function mapFigures<Value>(getValue: (figure: SalesFigure) => Value): Record<SalesFigure, Value> {
  return Object.fromEntries(SALES_FIGURES.map((figure) => [figure, getValue(figure)])) as Record<
    SalesFigure,
    Value
  >;
}

export const SALES_TOTALS = {
  ...mapFigures((figure) => sql`coalesce(sum(${ORDER_FIGURES[figure]}), 0)`.mapWith(Number)),
  orderCount: count(),
};

/** A paid order belongs to the day on which it was placed, whenever it is refunded. */
export function isSaleInPeriod({ from, to }: Period, timeZone: string): SQL | undefined {
  return and(
    isNotNull(orders.paidAt),
    sql`${orders.createdAt} >= ${from}::date::timestamp at time zone ${timeZone}`,
    sql`${orders.createdAt} < (${to}::date + 1)::timestamp at time zone ${timeZone}`,
  );
}

/** Throws unless the user may see the business's payouts. */
export async function requireSalesScope(
  executor: Executor,
  userId: string,
  businessId: string,
  period: Period,
): Promise<SalesScope> {
  await requirePermission(executor, userId, businessId, 'manage_payouts');
  const { timeZone } = getOnlyRow(
    await executor
      .select({ timeZone: businesses.timeZone })
      .from(businesses)
      .where(eq(businesses.id, businessId)),
  );
  return {
    period,
    timeZone,
    condition: and(eq(orders.businessId, businessId), isSaleInPeriod(period, timeZone)),
  };
}
