import { router } from 'expo-router';
import { savePreferences } from '../preferences';
import { sessionStore } from '../session';
import { createStore } from '../store';

/** Incremented to return Incoming orders to its first tab and to the top of its list. */
export const boardResetStore = createStore(0);

/** Switches to the merchant role in `businessId`. Returns false if the user is no longer a member. */
function selectBusiness(businessId: string | null): boolean {
  const user = sessionStore.get().session?.user;
  const membership = user?.memberships.find((candidate) => candidate.businessId === businessId);
  if (!user || !membership) return false;
  void savePreferences(user.id, { role: 'merchant', businessId: membership.businessId });
  return true;
}

export function openIncomingOrders(businessId: string | null, currentPathname?: string): void {
  if (!selectBusiness(businessId)) return;
  boardResetStore.set(boardResetStore.get() + 1);
  // From an order's screen, `navigate` would stack a second drawer on the first at every alarm.
  if (currentPathname?.startsWith('/merchant/order/')) router.dismissTo('/merchant/orders');
  else router.navigate('/merchant/orders');
}

export function openMerchantOrder(businessId: string | null, orderId: string): void {
  if (selectBusiness(businessId)) router.navigate(`/merchant/order/${orderId}`);
}
