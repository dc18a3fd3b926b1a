import type { NotificationRecord } from '@freguesia/core/api/notifications';
import { isMerchantNotification } from '@freguesia/core/notification-kinds';
import { router } from 'expo-router';
import { openIncomingOrders, openMerchantOrder } from '../counter/counter-navigation';

/** False for a notification that has no screen of its own. */
export function hasNotificationTarget({ kind, orderId }: NotificationRecord): boolean {
  return orderId !== null || isMerchantNotification(kind);
}

/** Opens the notification's order, in the role that it was sent to. */
export function openNotification({ kind, orderId, businessId }: NotificationRecord): void {
  if (!isMerchantNotification(kind)) router.navigate(orderId ? `/order/${orderId}` : '/notifications');
  else if (orderId) openMerchantOrder(businessId, orderId);
  else openIncomingOrders(businessId);
}
