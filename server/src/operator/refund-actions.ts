import type { OperatorActionType } from '@freguesia/core/api/operator';
import {
  createOperatorRefund,
  handBackRefund,
  type OperatorRefundResult,
  retryRefund,
  settleRefundManually,
  takeOverRefund,
} from '../refunds/operator-refunds';
import type { ActionRequest, ActionResult } from './record-action';

function describeResult(
  { refund, isRepeated }: OperatorRefundResult,
  type: OperatorActionType,
  reason: string,
): ActionResult {
  return isRepeated ? null : { type, reason, orderId: refund.orderId, amountCents: refund.amountCents };
}

export async function refundOrder({
  context,
  tx,
  id,
  body,
  headers,
}: ActionRequest<
  { reason: string; amountCents?: number },
  { 'idempotency-key': string }
>): Promise<ActionResult> {
  const request = { orderId: id, amountCents: body.amountCents, idempotencyKey: headers['idempotency-key'] };
  return describeResult(await createOperatorRefund(context, tx, request), 'refund_order', body.reason);
}

export async function requestRefundRetry({ context, tx, id, body }: ActionRequest): Promise<ActionResult> {
  return describeResult(await retryRefund(context, tx, id), 'retry_refund', body.reason);
}

export async function startManualRefund({ tx, operatorId, id, body }: ActionRequest): Promise<ActionResult> {
  return describeResult(await takeOverRefund(tx, id, operatorId), 'take_over_refund', body.reason);
}

export async function cancelManualRefund({
  context,
  tx,
  operatorId,
  id,
  body,
}: ActionRequest): Promise<ActionResult> {
  return describeResult(await handBackRefund(context, tx, id, operatorId), 'hand_back_refund', body.reason);
}

export async function recordManualRefund({
  context,
  tx,
  id,
  body: { bankReference },
}: ActionRequest<{ bankReference: string }>): Promise<ActionResult> {
  return describeResult(
    await settleRefundManually(context, tx, id, bankReference),
    'settle_refund',
    bankReference,
  );
}
