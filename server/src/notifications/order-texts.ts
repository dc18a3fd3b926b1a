import type { RefundReason } from '@freguesia/core/api/orders';
import type { MerchantNotificationKind } from '@freguesia/core/notification-kinds';
import type { OrderStatus } from '@freguesia/core/order-states';
import type { OrderRow } from '../orders/tables';
import type { NotificationText } from './insert-notifications';

/** The values in an order's texts. None identifies the customer, since members' records outlive an erasure. */
export interface OrderTextValues extends Pick<OrderRow, 'code' | 'mode' | 'paymentFailure' | 'rejectReason'> {
  businessName: string;
  total: string;
  /** Local to the business, as is `scheduledTime`. */
  estimatedTime: string | null;
  scheduledTime: string | null;
}

export type OrderTextKind =
  | Exclude<OrderStatus, 'pending_payment'>
  | Exclude<MerchantNotificationKind, 'business_paused' | 'order_stuck'>;

/** The other refunds are announced by the notification of the event that caused them. */
export type StandaloneRefundReason = Exclude<RefundReason, 'rejected' | 'cancelled' | 'missing_item'>;

/** Every body includes the order's code, because the backstop sends the body alone. */
export interface OrderTexts extends Record<OrderTextKind, (values: OrderTextValues) => NotificationText> {
  item_removed(values: OrderTextValues, item: string, refund: string | null): NotificationText;
  refund(values: OrderTextValues, reason: StandaloneRefundReason, amount: string): NotificationText;
}
