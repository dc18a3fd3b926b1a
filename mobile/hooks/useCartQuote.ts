import type { Business } from '@freguesia/core/api/businesses';
import { MINUTE_MS } from '@freguesia/core/durations';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { quoteCart, type CartQuote } from '@/lib/cart/quote';
import { useDeliveryAddress } from './useAddresses';
import { useBusiness } from './useBusiness';
import { useCart } from './useCart';
import { useIsOnline } from './useIsOnline';
import { useServerNow } from './useServerNow';

/** `quote` is undefined while the cart is empty, or its business or the addresses are loading. */
export function useCartQuote(): { quote: CartQuote | undefined; businessQuery: UseQueryResult<Business> } {
  const cart = useCart();
  const businessId = cart?.businessId;
  const businessQuery = useBusiness(businessId, { refetchInterval: useIsFocused() ? MINUTE_MS : undefined });
  const { data: business, refetch } = businessQuery;
  const { address, isPending } = useDeliveryAddress();
  const isOnline = useIsOnline();
  const isAddressLoading = isOnline && isPending;
  const now = useServerNow(MINUTE_MS);

  // The Cart tab stays mounted, and the business may have closed or changed its fees since the last visit.
  useFocusEffect(
    useCallback(() => {
      if (businessId) void refetch({ cancelRefetch: false });
    }, [businessId, refetch]),
  );

  const quote = useMemo(
    () =>
      cart && business && !isAddressLoading
        ? quoteCart({ cart, business, address, now, isOnline })
        : undefined,
    [cart, business, isAddressLoading, address, now, isOnline],
  );
  return { quote, businessQuery };
}
