import type { OrderTexts } from './order-texts';

const PAYMENT_FAILURE_CAUSES = {
  expired: 'was not paid in time',
  declined: 'had its payment declined',
  replaced: 'was replaced by a new one',
  wrong_amount: 'was paid in the wrong amount',
};

const REFUND_CAUSES = {
  late_payment: 'was paid after it had closed',
  duplicate_payment: 'was paid twice',
  wrong_amount: 'was paid with the wrong amount',
  operator: 'was reviewed by our support team',
};

export const englishOrderTexts: OrderTexts = {
  paid: ({ code, businessName }) => ({
    title: 'Payment confirmed',
    body: `Order ${code} was sent to ${businessName}.`,
  }),
  accepted: ({ code, businessName, scheduledTime, estimatedTime }) => ({
    title: 'Order accepted',
    body: scheduledTime
      ? `${businessName} confirmed order ${code} for ${scheduledTime}.`
      : `${businessName} accepted order ${code}.${estimatedTime ? ` Estimated for ${estimatedTime}.` : ''}`,
  }),
  preparing: ({ code, businessName }) => ({
    title: 'Preparing your order',
    body: `${businessName} started preparing order ${code}.`,
  }),
  ready: ({ code, businessName, mode }) =>
    mode === 'pickup'
      ? { title: 'Ready for pickup', body: `Order ${code} is ready for pickup at ${businessName}.` }
      : { title: 'Order ready', body: `Order ${code} is ready and will leave ${businessName} soon.` },
  out_for_delivery: ({ code, businessName }) => ({
    title: 'Out for delivery',
    body: `Order ${code} from ${businessName} is on its way.`,
  }),
  delivered: ({ code, businessName }) => ({
    title: 'Order delivered',
    body: `Order ${code} was delivered. How was ${businessName}?`,
  }),
  picked_up: ({ code, businessName }) => ({
    title: 'Order picked up',
    body: `Order ${code} was picked up. How was ${businessName}?`,
  }),
  payment_failed: ({ code, paymentFailure }) => ({
    title: 'Payment not completed',
    body: `Order ${code} ${PAYMENT_FAILURE_CAUSES[paymentFailure ?? 'expired']}.`,
  }),
  rejected: ({ code, businessName, rejectReason }) => ({
    title: 'Order rejected',
    body: rejectReason
      ? `${businessName} rejected order ${code}. You will get a full refund. Reason: ${rejectReason}`
      : `${businessName} did not accept order ${code} in time. You will get a full refund.`,
  }),
  cancelled: ({ code, businessName, rejectReason }) => ({
    title: 'Order cancelled',
    body: `Order ${code} at ${businessName} was cancelled. You will get a full refund.${rejectReason ? ` Reason: ${rejectReason}` : ''}`,
  }),
  item_removed: ({ code, businessName }, item, refund) => ({
    title: 'An item is missing',
    body: `${businessName} removed ${item} from order ${code}.${refund ? ` You will get ${refund} back.` : ''}`,
  }),
  refund: ({ code }, reason, amount) => ({
    title: 'Refund on its way',
    body: `Order ${code} ${REFUND_CAUSES[reason]}. You will get ${amount} back.`,
  }),

  new_order: ({ code, businessName, total, scheduledTime }) => ({
    title: scheduledTime ? `New order for ${scheduledTime}` : 'New order',
    body: `Order ${code} (${total}) is waiting to be accepted at ${businessName}.`,
  }),
  order_cancelled: ({ code, businessName, rejectReason }) => ({
    title: 'Order cancelled',
    body: `${rejectReason ? 'Support' : 'The customer'} cancelled order ${code} at ${businessName}. Do not prepare it.`,
  }),
  order_timed_out: ({ code, businessName }) => ({
    title: 'Order missed',
    body: `Order ${code} at ${businessName} was not accepted in time. The customer will be refunded.`,
  }),
  preparation_due: ({ code, businessName, scheduledTime }) => ({
    title: 'Time to prepare',
    body: `Order ${code} at ${businessName} is scheduled for ${scheduledTime}.`,
  }),
};
