import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { requireFound } from '../http/errors';
import { postOrderEntries } from '../ledger/post-order-entries';
import { lockOrder } from '../orders/locks';
import type { OrderRow } from '../orders/tables';
import { captures } from '../payments/tables';
import { type RefundAttemptRow, refundAttempts, type RefundRow, refunds } from './tables';

export interface LockedRefund {
  order: OrderRow;
  refund: RefundRow;
  paymentReference: string;
  /** The one attempt that has not failed, if any. */
  attempt: RefundAttemptRow | null;
}

/** Locks the refund's order, then reads the refund as it is under that lock. */
export async function lockRefund(tx: Transaction, refundId: string): Promise<LockedRefund> {
  const isThisRefund = eq(refunds.id, refundId);
  const [reference] = await tx.select({ orderId: refunds.orderId }).from(refunds).where(isThisRefund);
  const order = await lockOrder(tx, requireFound(reference, 'Refund').orderId);
  const rows = await tx
    .select({ refund: refunds, paymentReference: captures.reference, attempt: refundAttempts })
    .from(refunds)
    .innerJoin(captures, eq(captures.id, refunds.captureId))
    .leftJoin(
      refundAttempts,
      and(eq(refundAttempts.refundId, refunds.id), ne(refundAttempts.status, 'failed')),
    )
    .where(isThisRefund);
  return { ...getOnlyRow(rows), order };
}

/** True while the provider may still carry the attempt out. */
export function isAttemptInFlight(attempt: RefundAttemptRow | null): boolean {
  return attempt?.status === 'requested' || attempt?.status === 'pending';
}

/** Takes the refund off the queue and posts its ledger entries. */
export async function closeRefund(
  tx: Transaction,
  { order, refund }: LockedRefund,
  closure: { status: 'done' | 'superseded'; manualReference?: string },
  now: Date,
): Promise<void> {
  await tx
    .update(refunds)
    .set({ ...closure, completedAt: now, dueAt: null, flaggedAt: null, flagReason: null })
    .where(eq(refunds.id, refund.id));
  await postOrderEntries(tx, order, now);
}
