import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { cartStore, type UnpaidOrder } from '@/lib/cart/cart-store';
import { getUnresolvedAttempt, recordPaymentOutcome, sendAttempt } from '@/lib/cart/submit-order';
import { cacheOrder, PLACEMENT_MUTATION_KEY } from '@/lib/orders/order-queries';
import { getServerNow } from '@/lib/server-time';
import { showErrorToast } from '@/lib/toast';
import { useOrder } from './useOrder';

export function useUnpaidOrder(): UnpaidOrder | null {
  return useSyncExternalStore(cartStore.subscribe, () => cartStore.get().unpaidOrder);
}

/** Polls the cart's order on every screen, so that the cart empties once it is paid. Mounted once. */
export function usePaymentWatcher(): void {
  const unpaidOrder = useUnpaidOrder();
  const { data: order } = useOrder(unpaidOrder?.hasFailed ? undefined : unpaidOrder?.id);
  useEffect(() => {
    if (order) recordPaymentOutcome(order).catch(showErrorToast);
  }, [order]);
}

/** At start-up, reopens the order that was being paid, first resending one whose reply was lost. Mounted once. */
export function usePaymentResumption(): void {
  const queryClient = useQueryClient();
  const pathname = usePathname();
  const pathnameRef = useRef(pathname);
  const { mutate: resendAttempt } = useMutation({
    mutationKey: PLACEMENT_MUTATION_KEY,
    mutationFn: sendAttempt,
    onSuccess: (order) => cacheOrder(queryClient, order),
  });

  useEffect(() => {
    pathnameRef.current = pathname;
  }, [pathname]);

  useEffect(() => {
    // On any other path, the customer followed a link or has already moved on.
    function openOrder(orderId: string): void {
      if (pathnameRef.current === '/') router.push(`/order/${orderId}`);
      else if (pathnameRef.current === '/checkout') router.replace(`/order/${orderId}`);
    }

    const attempt = getUnresolvedAttempt();
    const { unpaidOrder } = cartStore.get();
    if (attempt) {
      resendAttempt(attempt, { onSuccess: (order) => openOrder(order.id) });
    } else if (
      unpaidOrder &&
      !unpaidOrder.hasFailed &&
      new Date(unpaidOrder.paymentExpiresAt) > getServerNow()
    ) {
      openOrder(unpaidOrder.id);
    }
  }, [resendAttempt]);
}
