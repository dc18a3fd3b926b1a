import { createHmac, randomUUID } from 'node:crypto';
import { getExpiry, type RefundRecord, type ReversalRecord } from '../books';
import type { Webhook } from '../webhook-sender';
import { CARD_ACCOUNT } from './card-account';
import type { CardChargeRecord } from './card-switch';

const CONNECTOR = 'stand_in';

export function serializePayment(charge: CardChargeRecord): object {
  const [payment] = charge.payments;
  const isFinal = ['succeeded', 'failed', 'cancelled', 'expired'].includes(charge.status);
  return {
    payment_id: charge.id,
    merchant_id: CARD_ACCOUNT.merchantId,
    processor_merchant_id: CARD_ACCOUNT.merchantId,
    profile_id: CARD_ACCOUNT.profileId,
    status: charge.status,
    amount: charge.amountCents,
    net_amount: charge.amountCents,
    amount_capturable: isFinal ? 0 : charge.amountCents,
    amount_received: payment?.amountCents ?? null,
    currency: 'BRL',
    description: charge.description,
    payment_method: 'card',
    attempt_count: 1,
    return_url: charge.returnUrl,
    created: charge.createdAt,
    updated: charge.updatedAt,
    expires_on: getExpiry(charge).toISOString(),
    error_code: charge.declineCode,
    error_message: charge.declineCode && 'The card was declined.',
    payment_link: null,
    refunds: payment?.refunds.map((refund) => serializeRefund(charge, refund)) ?? null,
    disputes: payment?.reversals.map((reversal) => serializeDispute(charge, reversal)) ?? null,
  };
}

export function serializeRefund(charge: CardChargeRecord, refund: RefundRecord): object {
  return {
    refund_id: refund.id,
    payment_id: charge.id,
    amount: refund.amountCents,
    currency: 'BRL',
    status: refund.status,
    connector: CONNECTOR,
    created_at: refund.requestedAt,
    error_message: refund.status === 'failed' ? 'The acquirer refused the refund.' : null,
  };
}

export function serializeDispute(charge: CardChargeRecord, reversal: ReversalRecord): object {
  return {
    dispute_id: reversal.id,
    payment_id: charge.id,
    attempt_id: `${charge.id}_1`,
    amount: String(reversal.amountCents),
    currency: 'BRL',
    dispute_stage: 'dispute',
    dispute_status: 'dispute_lost',
    connector: CONNECTOR,
    connector_status: 'lost',
    connector_dispute_id: reversal.id,
    created_at: reversal.reversedAt,
    is_already_refunded: false,
  };
}

export function buildWebhook(
  charge: CardChargeRecord,
  eventType: string,
  content: object,
  now: Date,
): Webhook {
  const body = JSON.stringify({
    merchant_id: CARD_ACCOUNT.merchantId,
    event_id: `evt_${randomUUID()}`,
    event_type: eventType,
    content,
    timestamp: now.toISOString(),
  });
  const signature = createHmac('sha512', CARD_ACCOUNT.webhookSecret).update(body).digest('hex');
  return { chargeId: charge.id, headers: { 'x-webhook-signature-512': signature }, body };
}

export function createErrorResponse(status: number, code: string, message: string): Response {
  return Response.json({ error: { type: 'invalid_request', message, code } }, { status });
}
