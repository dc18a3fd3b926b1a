import { randomBytes } from 'node:crypto';

/**
 * - `open`: can still be paid. PIX has no expired status, so an expired charge stays open until closed.
 * - `processing`: a payment is in progress. The charge cannot be closed and may still be paid.
 * - `paid`: `payments` holds the money. A closed or declined charge becomes paid if money arrives late.
 * - `declined`: the card was refused.
 * - `closed`: removed, cancelled or expired at the provider.
 * - `needs_review`: a status or currency that we never request. Flag it for the operator.
 */
export type ChargeStatus = 'open' | 'processing' | 'paid' | 'declined' | 'closed' | 'needs_review';

/** Money in BRL that the provider received. */
export interface ReceivedPayment {
  /** Unique at the provider: the PIX end-to-end id or the card payment id. */
  reference: string;
  /** May differ from the amount charged. */
  amountCents: number;
  paidAt: Date;
}

/** Money taken back without our request: a completed PIX fraud return (MED) or a lost card dispute. */
export interface Reversal {
  /** Unique at the provider. */
  reference: string;
  paymentReference: string;
  amountCents: number;
  /** The provider's term, such as `MED_FRAUDE` or `dispute_lost`. */
  reason: string;
}

export interface Charge {
  id: string;
  status: ChargeStatus;
  /** The provider's own status, for the operator. */
  providerStatus: string;
  /** More than one if a PIX code was paid twice. */
  payments: ReceivedPayment[];
  reversals: Reversal[];
  /** The acquirer's code when `declined`, such as `insufficient_funds`. */
  declineCode: string | null;
}

export interface NewCharge {
  /** From `createProviderId`, committed before the call. */
  id: string;
  amountCents: number;
  expiresAt: Date;
  /** Shown to the payer. */
  description: string;
}

export interface RefundKey {
  /** From `createProviderId`, committed before the call. One id per attempt. */
  id: string;
  paymentReference: string;
}

export interface NewRefund extends RefundKey {
  amountCents: number;
}

/** Only `succeeded` and `failed` are final. `needs_review` may still succeed, so keep reading it. */
export type RefundStatus = 'pending' | 'succeeded' | 'failed' | 'needs_review';

export interface Refund extends NewRefund {
  status: RefundStatus;
  failureReason: string | null;
}

/** Names a charge whose payments, refunds or disputes may have changed. Read the charge to find out. */
export interface WebhookHint {
  chargeId: string;
}

export interface WebhookRequest {
  /** The raw body. */
  body: string;
  headers: Headers;
}

/** What PIX and card have in common. Every method that calls the provider rejects with `GatewayError`. */
export interface PaymentGateway {
  /** `createRefund` refuses less than this. */
  readonly minimumRefundCents: number;
  getCharge(chargeId: string): Promise<Charge>;
  /** Closes the charge if it is open, and returns its state afterwards, which may be `paid` or `processing`. */
  closeCharge(chargeId: string): Promise<Charge>;
  /** Idempotent on `refund.id`: a repeated id returns the existing refund. `refused` means that none exists. */
  createRefund(refund: NewRefund): Promise<Refund>;
  getRefund(key: RefundKey): Promise<Refund>;
  /** Returns null if the body is malformed or its signature is wrong. */
  parseWebhook(request: WebhookRequest): WebhookHint[] | null;
}

/** Returns 30 hexadecimal digits, which both providers accept as a charge id and as a refund id. */
export function createProviderId(): string {
  return randomBytes(15).toString('hex');
}
