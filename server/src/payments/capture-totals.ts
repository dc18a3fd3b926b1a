import { eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { getOnlyRow, prepareQuery } from '../database/queries';
import { orders } from '../orders/tables';
import { refunds } from '../refunds/tables';
import { type CaptureOutcome, captures, reversals } from './tables';

/** A capture and what has been returned of it. */
export interface CaptureTotals {
  id: string;
  outcome: CaptureOutcome;
  amountCents: number;
  refundedCents: number;
  pendingRefundCents: number;
  reversedCents: number;
}

/** A subquery for a statement that selects from `orders`. */
export const captureTotalsOfOrder: SQL<CaptureTotals[]> = sql`(
  select coalesce(json_agg(json_build_object(
    'id', c.id, 'outcome', c.outcome, 'amountCents', c.amount_cents,
    'refundedCents', coalesce(r.done_cents, 0), 'pendingRefundCents', coalesce(r.pending_cents, 0),
    'reversedCents', (select coalesce(sum(amount_cents), 0) from ${reversals} where capture_id = c.id)
  )), '[]')
  from ${captures} c, lateral (
    select sum(amount_cents) filter (where status = 'done') as done_cents,
      sum(amount_cents) filter (where status = 'pending') as pending_cents
    from ${refunds} where capture_id = c.id
  ) r
  where c.order_id = ${orders}.id
)`;

const captureTotalsQuery = prepareQuery((executor) =>
  executor
    .select({ captures: captureTotalsOfOrder })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('read_capture_totals'),
);

export async function readCaptureTotals(executor: Executor, orderId: string): Promise<CaptureTotals[]> {
  return getOnlyRow(await captureTotalsQuery(executor).execute({ orderId })).captures;
}

/** Negative when a reversal has taken money that a refund also claims. */
export function calculateUnclaimedCents(capture: CaptureTotals): number {
  return capture.amountCents - capture.refundedCents - capture.pendingRefundCents - capture.reversedCents;
}
