import { eq } from 'drizzle-orm';
import type { AppContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { createProviderId } from '../gateways/payment-gateway';
import { calculateUnclaimedCents, readCaptureTotals } from '../payments/capture-totals';
import { insertRefund } from './create-refund';
import { closeRefund, isAttemptInFlight, type LockedRefund } from './lock-refund';
import { type RefundAttemptRow, refundAttempts, type RefundRow, refunds } from './tables';

/** How far the refunds and reversals of the refund's capture exceed it. Positive only after a reversal. */
export async function readExcessCents(tx: Transaction, { orderId, captureId }: RefundRow): Promise<number> {
  const captures = await readCaptureTotals(tx, orderId);
  return -calculateUnclaimedCents(getOnlyRow(captures.filter(({ id }) => id === captureId)));
}

/** If a reversal has returned some of the same money, replaces the refund with one for the rest. */
async function supersedeIfReversed(tx: Transaction, locked: LockedRefund, now: Date): Promise<boolean> {
  const { orderId, captureId, reason } = locked.refund;
  const excessCents = await readExcessCents(tx, locked.refund);
  if (excessCents <= 0) return false;

  const amountCents = locked.refund.amountCents - excessCents;
  if (amountCents > 0) await insertRefund(tx, { orderId, captureId, reason, amountCents }, now);
  await closeRefund(tx, locked, { status: 'superseded' }, now);
  return true;
}

/** Returns the attempt to send or to read once `tx` commits, or null if the provider has nothing to do. */
export async function startAttempt(
  context: AppContext,
  tx: Transaction,
  locked: LockedRefund,
): Promise<RefundAttemptRow | null> {
  const { order, refund, attempt } = locked;
  const now = context.clock.now();
  if (refund.status !== 'pending') return null;
  if (isAttemptInFlight(attempt)) return attempt;
  // The operator may have paid already, so not even a reversal supersedes the refund.
  if (refund.takenOverBy) {
    await tx.update(refunds).set({ dueAt: null }).where(eq(refunds.id, refund.id));
    return null;
  }
  if (await supersedeIfReversed(tx, locked, now)) return null;

  if (refund.amountCents < (context.gateways[order.paymentMethod]?.minimumRefundCents ?? 0)) {
    await tx
      .update(refunds)
      .set({ dueAt: null, flaggedAt: refund.flaggedAt ?? now, flagReason: 'below_minimum' })
      .where(eq(refunds.id, refund.id));
    return null;
  }

  // A refused id is reused, so that a delayed copy of its request cannot become a second refund.
  return getOnlyRow(
    await tx
      .insert(refundAttempts)
      .values({ id: attempt?.id ?? createProviderId(), refundId: refund.id, createdAt: now })
      .onConflictDoUpdate({ target: refundAttempts.id, set: { status: 'requested' } })
      .returning(),
  );
}
