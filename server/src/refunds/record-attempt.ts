import { addMilliseconds } from 'date-fns/addMilliseconds';
import { eq } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@freguesia/core/durations';
import type { Transaction } from '../database/connection';
import { calculateBackoffMs } from '../jobs/due-rows';
import { payments } from '../payments/tables';
import { closeRefund, lockRefund } from './lock-refund';
import {
  type RefundAttemptRow,
  refundAttempts,
  type RefundFlagReason,
  type RefundRow,
  refunds,
} from './tables';

const MAX_DELAY_MS = HOUR_MS;
const FAILURES_BEFORE_FLAG = 3;
const UNCONFIRMED_FLAG_AGE_MS = 3 * DAY_MS;

/** What one call to the provider showed. */
export interface AttemptResult {
  /** Null if the call failed and the attempt's status is unknown. */
  status: RefundAttemptRow['status'] | null;
  /** Set if the refund or the call failed. */
  failureReason: string | null;
  needsReview?: boolean;
  retryAfterMs?: number | null;
}

function buildFlag(refund: RefundRow, flagReason: RefundFlagReason, now: Date): Partial<RefundRow> {
  return { flagReason, flaggedAt: refund.flaggedAt ?? now };
}

function scheduleRetry(refund: RefundRow, result: AttemptResult, now: Date): Partial<RefundRow> {
  const failureCount = refund.failureCount + 1;
  const delayMs = Math.max(calculateBackoffMs(failureCount, MAX_DELAY_MS), result.retryAfterMs ?? 0);
  return {
    failureCount,
    lastFailure: result.failureReason,
    dueAt: addMilliseconds(now, Math.min(delayMs, MAX_DELAY_MS)),
    ...(failureCount >= FAILURES_BEFORE_FLAG && buildFlag(refund, 'failing', now)),
  };
}

/** PIX refunds settle in seconds and card refunds in days, so the interval grows with the attempt's age. */
function schedulePoll(
  refund: RefundRow,
  attempt: RefundAttemptRow,
  result: AttemptResult,
  now: Date,
): Partial<RefundRow> {
  const ageMs = now.getTime() - attempt.createdAt.getTime();
  return {
    dueAt: addMilliseconds(now, Math.min(Math.max(ageMs, SECOND_MS) / 2, MAX_DELAY_MS)),
    ...(ageMs >= UNCONFIRMED_FLAG_AGE_MS && buildFlag(refund, 'unconfirmed', now)),
    ...(result.needsReview && buildFlag(refund, 'needs_review', now)),
  };
}

/** Ignores a result that another process has superseded. */
export async function recordAttemptResult(
  tx: Transaction,
  attempt: RefundAttemptRow,
  result: AttemptResult,
  now: Date,
): Promise<void> {
  const locked = await lockRefund(tx, attempt.refundId);
  const { refund } = locked;
  if (refund.status !== 'pending' || locked.attempt?.id !== attempt.id) return;

  const { status, failureReason } = result;
  const isStaleRefusal = status === 'refused' && locked.attempt.status === 'pending';
  if (status && !isStaleRefusal)
    await tx.update(refundAttempts).set({ status, failureReason }).where(eq(refundAttempts.id, attempt.id));
  if (status === 'succeeded') return closeRefund(tx, locked, { status: 'done' }, now);
  // The cause may be a reversal whose webhook was lost, so read the charge again.
  if (status === 'refused')
    await tx.update(payments).set({ reconcileAt: now }).where(eq(payments.orderId, refund.orderId));
  await tx
    .update(refunds)
    .set(
      status === 'pending' ? schedulePoll(refund, attempt, result, now) : scheduleRetry(refund, result, now),
    )
    .where(eq(refunds.id, refund.id));
}
