import { and, eq } from 'drizzle-orm';
import { getUser } from '../accounts/find-user';
import type { AppContext } from '../context';
import type { Transaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { postOrderEntries } from '../ledger/post-order-entries';
import { createOrderNotifications } from '../notifications/order-notifications';
import { lockOrder } from '../orders/locks';
import { readRefundableCents, refundAppliedCapture } from './create-refund';
import { closeRefund, isAttemptInFlight, type LockedRefund, lockRefund } from './lock-refund';
import { readExcessCents } from './start-attempt';
import { type RefundRow, refunds } from './tables';

export interface OperatorRefundRequest {
  orderId: string;
  /** Omitted for all that remains. */
  amountCents?: number;
  /** Unique per order. */
  idempotencyKey: string;
}

export interface OperatorRefundResult {
  refund: RefundRow;
  /** True if an earlier request had the same effect, and this one changed nothing. */
  isRepeated: boolean;
}

/**
 * Refunds part or all of a paid order in any status, and leaves the status alone. After completion it
 * lowers what the merchant is owed, below zero if that was paid out, so the next payout carries it.
 */
export async function createOperatorRefund(
  context: AppContext,
  tx: Transaction,
  request: OperatorRefundRequest,
): Promise<OperatorRefundResult> {
  const { orderId, idempotencyKey } = request;
  const order = await lockOrder(tx, orderId);
  const [earlierRefund] = await tx
    .select()
    .from(refunds)
    .where(and(eq(refunds.orderId, orderId), eq(refunds.idempotencyKey, idempotencyKey)));
  if (earlierRefund) {
    if (request.amountCents !== undefined && request.amountCents !== earlierRefund.amountCents)
      throw new ApiError(
        'idempotency_key_reused',
        'This Idempotency-Key was used with a different amountCents',
      );
    return { refund: earlierRefund, isRepeated: true };
  }

  const now = context.clock.now();
  const refundableCents = await readRefundableCents(tx, orderId);
  const { amountCents = refundableCents } = request;
  const refund =
    refundableCents > 0 && amountCents <= refundableCents
      ? await refundAppliedCapture(
          tx,
          order,
          { reason: 'operator', maxAmountCents: amountCents, idempotencyKey },
          now,
        )
      : null;
  if (!refund)
    throw new ApiError('refund_exceeds_balance', `Only ${refundableCents} centavos can still be refunded`, {
      refundableCents,
    });
  await postOrderEntries(tx, order, now);
  await createOrderNotifications(context, tx, order, { type: 'refund', reason: 'operator', amountCents });
  return { refund, isRepeated: false };
}

/** Makes a pending refund due now, instead of after its backoff. */
export async function retryRefund(
  context: AppContext,
  tx: Transaction,
  refundId: string,
): Promise<OperatorRefundResult> {
  const { refund } = await lockRefund(tx, refundId);
  if (refund.status !== 'pending') return { refund, isRepeated: true };
  if (refund.takenOverBy) throw createTakenOverError();
  await tx.update(refunds).set({ dueAt: context.clock.now() }).where(eq(refunds.id, refundId));
  return { refund, isRepeated: false };
}

function createTakenOverError(): ApiError {
  return new ApiError('refund_taken_over', 'An operator has taken the refund over');
}

function requireIdleRefund({ refund, attempt }: LockedRefund): void {
  if (refund.status !== 'pending')
    throw new ApiError('already_resolved', `The refund is already ${refund.status}`);
  if (isAttemptInFlight(attempt) || !refund.flaggedAt)
    throw new ApiError('refund_in_flight', 'The provider may still carry this refund out');
}

/** Stops the retries of a flagged refund, so that `operatorId` alone pays it by other means. */
export async function takeOverRefund(
  tx: Transaction,
  refundId: string,
  operatorId: string,
): Promise<OperatorRefundResult> {
  const locked = await lockRefund(tx, refundId);
  const { refund } = locked;
  requireIdleRefund(locked);
  if (refund.takenOverBy === operatorId) return { refund, isRepeated: true };
  if (refund.takenOverBy) throw createTakenOverError();
  if ((await readExcessCents(tx, refund)) > 0)
    throw new ApiError('already_resolved', 'A reversal has returned some of this money');
  await tx.update(refunds).set({ takenOverBy: operatorId, dueAt: null }).where(eq(refunds.id, refundId));
  return { refund, isRepeated: false };
}

/**
 * Resumes the retries of a refund that was taken over and not paid. Only its holder knows that,
 * so another operator may do it only after the holder has lost the role.
 */
export async function handBackRefund(
  context: AppContext,
  tx: Transaction,
  refundId: string,
  operatorId: string,
): Promise<OperatorRefundResult> {
  const { refund } = await lockRefund(tx, refundId);
  if (!refund.takenOverBy) return { refund, isRepeated: true };
  if (refund.status !== 'pending')
    throw new ApiError('already_resolved', `The refund is already ${refund.status}`);
  if (refund.takenOverBy !== operatorId && (await getUser(tx, refund.takenOverBy)).isOperator)
    throw createTakenOverError();
  await tx
    .update(refunds)
    .set({ takenOverBy: null, dueAt: context.clock.now() })
    .where(eq(refunds.id, refundId));
  return { refund, isRepeated: false };
}

/** Records that the operator paid a refund that was taken over. */
export async function settleRefundManually(
  context: AppContext,
  tx: Transaction,
  refundId: string,
  manualReference: string,
): Promise<OperatorRefundResult> {
  const locked = await lockRefund(tx, refundId);
  const { refund } = locked;
  if (refund.manualReference === manualReference) return { refund, isRepeated: true };
  requireIdleRefund(locked);
  if (!refund.takenOverBy)
    throw new ApiError('refund_not_taken_over', 'Take the refund over before paying it');
  await closeRefund(tx, locked, { status: 'done', manualReference }, context.clock.now());
  return { refund, isRepeated: false };
}
