import { eq, sql } from 'drizzle-orm';
import type { MoneyEvent, OrderDetails } from '@freguesia/core/api/operator';
import { LIMITS } from '@freguesia/core/limits';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { fillMissingBalances } from '../ledger/order-balances';
import { selectBalances } from '../ledger/read-balances';
import { loadOrder, presentOrder } from '../orders/load-orders';
import { orders } from '../orders/tables';
import { captures, payments, reversals } from '../payments/tables';
import { listProblemReports } from '../problem-reports/list-problem-reports';
import { readRefundableCents } from '../refunds/create-refund';
import { refundAttempts, refunds } from '../refunds/tables';
import { reviews } from '../reviews/tables';
import { listActions } from './list-actions';
import { listQueueItems } from './queue';

/** Every movement of the order's money and every attempt at one, oldest first, with the provider's ids. */
async function listMoneyEvents(executor: Executor, orderId: string): Promise<MoneyEvent[]> {
  const { rows } = await executor.execute<MoneyEvent>(sql`
    select id::text, case outcome when 'applied' then 'capture' else 'surplus_capture' end as kind,
      amount_cents as "amountCents", reference, null as detail, created_at as "createdAt"
    from ${captures} where order_id = ${orderId}
    union all
    select v.id::text, 'reversal', v.amount_cents, v.reference, v.reason, v.created_at
    from ${reversals} v join ${captures} c on c.id = v.capture_id where c.order_id = ${orderId}
    union all
    select a.id, case
        when a.status = 'succeeded' then 'refund_confirmed'
        when a.status in ('refused', 'failed') then 'refund_failed'
        else 'refund_sent'
      end, r.amount_cents, a.id, a.failure_reason, a.created_at
    from ${refundAttempts} a join ${refunds} r on r.id = a.refund_id where r.order_id = ${orderId}
    union all
    select id::text, 'refund_manual', amount_cents, manual_reference, null, completed_at
    from ${refunds} where order_id = ${orderId} and manual_reference is not null
    order by "createdAt"`);
  return rows.map((event) => ({ ...event, createdAt: new Date(event.createdAt).toISOString() }));
}

export async function readOrderDetails(context: AppContext, orderId: string): Promise<OrderDetails> {
  const { db } = context;
  const order = presentOrder(await loadOrder(db, orderId), 'operator');
  const { balances, review, ...facts } = getOnlyRow(
    await db
      .select({
        timeZone: businesses.timeZone,
        providerStatus: payments.providerStatus,
        balances: selectBalances(sql`order_id = ${orderId}`),
        review: reviews,
      })
      .from(orders)
      .innerJoin(businesses, eq(businesses.id, orders.businessId))
      .innerJoin(payments, eq(payments.orderId, orders.id))
      .leftJoin(reviews, eq(reviews.orderId, orders.id))
      .where(eq(orders.id, orderId)),
  );
  const page = { orderId, limit: LIMITS.maxPageSize };
  return {
    ...facts,
    order,
    ledger: fillMissingBalances(balances),
    review: review && { ...review, isHidden: review.hiddenAt !== null },
    refundableCents: await readRefundableCents(db, orderId),
    moneyEvents: await listMoneyEvents(db, orderId),
    problemReports: await listProblemReports(db, orderId),
    queueItems: (await listQueueItems(context, page)).items.filter((item) => item.kind !== 'closed_business'),
    actions: (await listActions(db, page)).items,
  };
}
