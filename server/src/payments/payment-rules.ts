import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { PaymentFailure } from '@freguesia/core/api/orders';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { ReceivedPayment } from '../gateways/payment-gateway';
import type { OrderWithPayment } from '../orders/locks';
import type { OrderRow } from '../orders/tables';
import type { ChargeObservation } from './observe-charge';
import type { CaptureOutcome, PaymentRow, PaymentStatus } from './tables';

/** The extra wait at the payment deadline for a provider that does not answer or is still processing. */
const GRACE_PERIOD_MS = MINUTE_MS;

export function getGraceDeadline(order: OrderRow): Date {
  return addMilliseconds(order.paymentExpiresAt, GRACE_PERIOD_MS);
}

export function isSettledStatus(status: PaymentStatus): boolean {
  return status === 'paid' || status === 'declined' || status === 'closed';
}

/** `not_found` is trusted only for a charge that we never saw created. */
export function isAnswered(payment: PaymentRow, { result }: ChargeObservation): boolean {
  return result === 'found' || (result === 'not_found' && payment.status === 'not_created');
}

export function classifyCapture(order: OrderRow, received: ReceivedPayment): CaptureOutcome {
  if (order.paidAt !== null) return 'duplicate_payment';
  if (received.amountCents !== order.totalCents) return 'wrong_amount';
  // A card's `paidAt` is when processing ended, which the grace period allows for. A PIX is instant.
  const deadline = order.paymentMethod === 'card' ? getGraceDeadline(order) : order.paymentExpiresAt;
  return order.status === 'pending_payment' && received.paidAt <= deadline ? 'applied' : 'late_payment';
}

/** Why a pending order must fail now, or null if it is paid or may still be. */
export function findPaymentFailure(
  { order, payment }: OrderWithPayment,
  observation: ChargeObservation,
): PaymentFailure | null {
  const { charge, requestedAt } = observation;
  if (charge?.status === 'declined') return 'declined';
  if (charge?.status === 'closed') return payment.isVoidRequested ? 'replaced' : 'expired';
  if (charge?.status === 'paid') {
    const outcomes = charge.payments.map((received) => classifyCapture(order, received));
    if (outcomes.includes('applied')) return null;
    return outcomes.includes('wrong_amount') ? 'wrong_amount' : 'expired';
  }
  const wasNeverCreated = !charge && isAnswered(payment, observation);
  return requestedAt >= (wasNeverCreated ? order.paymentExpiresAt : getGraceDeadline(order))
    ? 'expired'
    : null;
}
