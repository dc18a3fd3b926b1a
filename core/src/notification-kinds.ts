import { ORDER_STATUSES } from './order-states';

/** Sent to a business's owner and staff. These open the merchant's screens. */
export const MERCHANT_NOTIFICATION_KINDS = [
  'new_order',
  'order_cancelled',
  'order_timed_out',
  'preparation_due',
  'order_stuck',
  'business_paused',
] as const;
export type MerchantNotificationKind = (typeof MERCHANT_NOTIFICATION_KINDS)[number];

/** A customer's notification of a status change has that status as its kind. */
export const NOTIFICATION_KINDS = [
  ...ORDER_STATUSES,
  ...MERCHANT_NOTIFICATION_KINDS,
  'item_removed',
  'refund',
  'general',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export function isMerchantNotification(kind: NotificationKind): kind is MerchantNotificationKind {
  return MERCHANT_NOTIFICATION_KINDS.some((merchantKind) => merchantKind === kind);
}
