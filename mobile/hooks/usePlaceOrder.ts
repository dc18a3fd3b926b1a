import type { OrderInput } from '@freguesia/core/api/order-inputs';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { submitOrder } from '@/lib/cart/submit-order';
import { cacheOrder, PLACEMENT_MUTATION_KEY } from '@/lib/orders/order-queries';
import { findCartRefusal, useCartRefusalHandler } from './useCartRefusalHandler';
import { useCardPayment } from './useOrder';

export interface OrderPlacement {
  placeOrder: (request: OrderInput) => void;
  isPlacing: boolean;
  /** The request of the latest call to `placeOrder`. */
  request: OrderInput | undefined;
  error: Error | null;
}

/** Places an order and replaces the calling screen with its payment, or returns to Cart if it is refused. */
export function usePlaceOrder(): OrderPlacement {
  const queryClient = useQueryClient();
  const { payByCard } = useCardPayment();
  const { mutate, variables, error } = useMutation({
    mutationKey: PLACEMENT_MUTATION_KEY,
    mutationFn: submitOrder,
    onSuccess: (order) => cacheOrder(queryClient, order),
    onError: useCartRefusalHandler(),
  });

  function placeOrder(request: OrderInput): void {
    // A second tap can arrive before the button renders as disabled.
    if (queryClient.isMutating({ mutationKey: PLACEMENT_MUTATION_KEY })) return;
    // These callbacks are skipped if the customer has left the screen.
    mutate(request, {
      onSuccess: (order) => {
        router.replace(`/order/${order.id}`);
        if (order.status === 'pending_payment' && order.paymentMethod === 'card') payByCard(order.id);
      },
      onError: (placementError) => {
        if (findCartRefusal(placementError)) router.dismissTo('/cart');
      },
    });
  }

  return {
    placeOrder,
    isPlacing: useIsMutating({ mutationKey: PLACEMENT_MUTATION_KEY }) > 0,
    request: variables,
    error,
  };
}
