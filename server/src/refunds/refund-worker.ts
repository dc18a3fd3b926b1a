import { SECOND_MS } from '@freguesia/core/durations';
import { defineSweep } from '../audit/sweep-clock';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { isGatewayError } from '../gateways/gateway-error';
import { processDueRows } from '../jobs/due-rows';
import { type LockedRefund, lockRefund } from './lock-refund';
import { type AttemptResult, recordAttemptResult } from './record-attempt';
import { startAttempt } from './start-attempt';
import { type RefundAttemptRow, refunds } from './tables';

const LEASE_MS = 30 * SECOND_MS;

async function sendAttempt(
  context: AppContext,
  locked: LockedRefund,
  attempt: RefundAttemptRow,
): Promise<AttemptResult> {
  const { order, refund, paymentReference } = locked;
  const gateway = context.gateways[order.paymentMethod];
  if (!gateway) return { status: null, failureReason: `The ${order.paymentMethod} gateway has no settings` };

  const request = { id: attempt.id, paymentReference, amountCents: refund.amountCents };
  const isAcknowledged = attempt.status === 'pending';
  try {
    const { status, failureReason } = await (isAcknowledged
      ? gateway.getRefund(request)
      : gateway.createRefund(request));
    return status === 'needs_review'
      ? { status: 'pending', failureReason, needsReview: true }
      : { status, failureReason };
  } catch (err) {
    if (!isGatewayError(err)) throw err;
    context.logger.warn({ err, refundId: refund.id }, 'Refund request failed');
    const isRefused = !isAcknowledged && (err.kind === 'refused' || err.kind === 'not_found');
    return {
      status: isRefused ? 'refused' : null,
      failureReason: err.message,
      retryAfterMs: err.retryAfterMs,
    };
  }
}

/** Commits the attempt's id, calls the provider with no transaction open, then records what it said. */
async function processRefund(context: AppContext, refundId: string): Promise<void> {
  const { locked, attempt } = await runTransaction(context.db, async (tx) => {
    const lockedRefund = await lockRefund(tx, refundId);
    return { locked: lockedRefund, attempt: await startAttempt(context, tx, lockedRefund) };
  });
  if (!attempt) return;
  const result = await sendAttempt(context, locked, attempt);
  await runTransaction(context.db, (tx) => recordAttemptResult(tx, attempt, result, context.clock.now()));
}

export const refundWorker = defineSweep('refunds', (context) =>
  processDueRows(context, { table: refunds, dueAt: refunds.dueAt, leaseMs: LEASE_MS, handle: processRefund }),
);
