import { z } from 'zod';
import type { Charge, ChargeStatus, Refund, RefundStatus } from '../payment-gateway';

const disputeSchema = z.object({
  dispute_id: z.string(),
  dispute_stage: z.string().nullish(),
  dispute_status: z.string(),
  amount: z.string().regex(/^\d+$/).transform(Number),
});

export const paymentResponseSchema = z.object({
  payment_id: z.string(),
  merchant_id: z.string(),
  status: z.string(),
  amount: z.int(),
  amount_received: z.int().nullish(),
  currency: z.string(),
  updated: z.iso.datetime({ offset: true }).nullish(),
  error_code: z.string().nullish(),
  payment_link: z.object({ link: z.url() }).nullish(),
  disputes: z.array(disputeSchema).nullish(),
});

export type PaymentResponse = z.output<typeof paymentResponseSchema>;

export const refundResponseSchema = z.object({
  refund_id: z.string(),
  payment_id: z.string(),
  amount: z.int(),
  status: z.string(),
  error_code: z.string().nullish(),
  error_message: z.string().nullish(),
});

/** The server nests an error under `error`; its OpenAPI definition shows it flat. */
export const errorCodeSchema = z.union([
  z.object({ error: z.object({ code: z.string() }) }).transform(({ error }) => error.code),
  z.object({ code: z.string() }).transform(({ code }) => code),
]);

/** Payment, refund and dispute events name their payment. Mandate and payout events do not. */
export const webhookSchema = z.object({
  content: z.object({ object: z.object({ payment_id: z.string().nullish() }) }),
});

const CHARGE_STATUSES: Record<string, ChargeStatus> = {
  requires_payment_method: 'open',
  requires_confirmation: 'open',
  requires_customer_action: 'open',
  processing: 'processing',
  succeeded: 'paid',
  failed: 'declined',
  cancelled: 'closed',
  expired: 'closed',
};

const REFUND_STATUSES: Record<string, RefundStatus> = {
  pending: 'pending',
  succeeded: 'succeeded',
  failed: 'failed',
};

/** Accepting a dispute concedes the money, as losing it does. */
const LOST_DISPUTE_STATUSES = new Set(['dispute_lost', 'dispute_accepted']);

/** A chargeback that expires uncontested is lost too. A `pre_dispute` is an inquiry, which moves no money. */
function isDisputeLost(dispute: z.output<typeof disputeSchema>): boolean {
  if (dispute.dispute_status === 'dispute_expired') return dispute.dispute_stage !== 'pre_dispute';
  return LOST_DISPUTE_STATUSES.has(dispute.dispute_status);
}

/** `now` is the payment time if the response has none. */
export function toCharge(response: PaymentResponse, now: Date): Charge {
  const { payment_id: id, currency } = response;
  const status = (currency === 'BRL' && CHARGE_STATUSES[response.status]) || 'needs_review';
  const payment = {
    reference: id,
    amountCents: response.amount_received ?? response.amount,
    paidAt: response.updated ? new Date(response.updated) : now,
  };
  return {
    id,
    status,
    providerStatus: currency === 'BRL' ? response.status : `${response.status} in ${currency}`,
    payments: status === 'paid' ? [payment] : [],
    reversals: (response.disputes ?? []).filter(isDisputeLost).map((dispute) => ({
      reference: dispute.dispute_id,
      paymentReference: id,
      amountCents: dispute.amount,
      reason: dispute.dispute_status,
    })),
    declineCode: status === 'declined' ? (response.error_code ?? null) : null,
  };
}

export function toRefund(response: z.output<typeof refundResponseSchema>): Refund {
  const status = REFUND_STATUSES[response.status] ?? 'needs_review';
  return {
    id: response.refund_id,
    paymentReference: response.payment_id,
    amountCents: response.amount,
    status,
    failureReason: status === 'failed' ? (response.error_message ?? response.error_code ?? 'failed') : null,
  };
}
