import { sumCents } from '@freguesia/core/money';

export type RefundOutcome = 'succeeded' | 'failed' | 'pending';

/** Timestamps in these records are ISO 8601 strings, so that the records are plain JSON. */
export interface RefundRecord {
  id: string;
  amountCents: number;
  status: RefundOutcome;
  requestedAt: string;
}

export interface ReversalRecord {
  id: string;
  amountCents: number;
  reversedAt: string;
}

export interface PaymentRecord {
  reference: string;
  amountCents: number;
  paidAt: string;
  refunds: RefundRecord[];
  reversals: ReversalRecord[];
}

export interface ChargeRecord {
  id: string;
  amountCents: number;
  description: string;
  createdAt: string;
  lifetimeSeconds: number;
  payments: PaymentRecord[];
}

export interface Totals {
  receivedCents: number;
  refundedCents: number;
  pendingRefundCents: number;
  reversedCents: number;
}

export function sumPayments(payments: PaymentRecord[]): Totals {
  const refunds = payments.flatMap((payment) => payment.refunds);
  return {
    receivedCents: sumAmounts(payments),
    refundedCents: sumAmounts(refunds.filter((refund) => refund.status === 'succeeded')),
    pendingRefundCents: sumAmounts(refunds.filter((refund) => refund.status === 'pending')),
    reversedCents: sumAmounts(payments.flatMap((payment) => payment.reversals)),
  };
}

/** What can still be refunded or reversed. A pending refund reserves its amount. */
export function getRemainingCents(payment: PaymentRecord): number {
  const totals = sumPayments([payment]);
  return totals.receivedCents - totals.refundedCents - totals.pendingRefundCents - totals.reversedCents;
}

export function getExpiry(charge: ChargeRecord): Date {
  return new Date(Date.parse(charge.createdAt) + charge.lifetimeSeconds * 1000);
}

function sumAmounts(records: { amountCents: number }[]): number {
  return sumCents(records.map((record) => record.amountCents));
}
