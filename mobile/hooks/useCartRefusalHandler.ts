import type { OrderInput } from '@freguesia/core/api/order-inputs';
import type { ChangedLine } from '@freguesia/core/api/orders';
import { formatMoney } from '@freguesia/core/money';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { patchCart, updateCart } from '@/lib/cart/cart-store';
import { applyChangedLines, repriceLines } from '@/lib/cart/line-changes';
import { getCouponErrorMessage, lookUpCoupon } from '@/lib/coupons';
import { getApiError } from '@/lib/errors';
import { i18n } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { addressesQuery } from './useAddresses';
import { getBusinessQueryKey } from './useBusiness';
import { fetchCurrentCatalog, getCatalogQueryOptions } from './useCatalog';
import { CONFIG_QUERY_KEY } from './useConfig';

/** The refusals that the customer resolves in Cart. Any other error is shown where the order was sent. */
const CART_REFUSALS = [
  'lines_changed',
  'total_changed',
  'business_closed',
  'mode_unavailable',
  'outside_delivery_area',
  'below_minimum',
  'slot_unavailable',
  'coupon_unavailable',
  'not_found',
] as const;

export function findCartRefusal(error: unknown): (typeof CART_REFUSALS)[number] | undefined {
  return CART_REFUSALS.find((code) => code === getApiError(error)?.code);
}

function invalidateOrderInputs(queryClient: QueryClient, businessId: string): void {
  const queryKeys = [
    getBusinessQueryKey(businessId),
    getCatalogQueryOptions(businessId).queryKey,
    addressesQuery.queryKey,
    CONFIG_QUERY_KEY,
  ];
  for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
}

/** Reloads the two inputs of the total that the cart stores itself: pricing rules and coupon terms. */
async function refreshCartPricing(
  queryClient: QueryClient,
  { businessId, couponCode }: OrderInput,
): Promise<void> {
  const catalog = await fetchCurrentCatalog(queryClient, businessId);
  updateCart((cart) => repriceLines(cart, catalog));
  if (couponCode) patchCart({ coupon: await lookUpCoupon(businessId, couponCode) });
}

/** Returns a handler that brings the cart up to date with a refusal and records the explanation in it. */
export function useCartRefusalHandler(): (error: Error, request: OrderInput) => Promise<void> {
  const queryClient = useQueryClient();
  return async (error, request) => {
    const apiError = getApiError(error);
    if (apiError) invalidateOrderInputs(queryClient, request.businessId);
    const refusal = findCartRefusal(error);
    if (!refusal) return;

    if (refusal === 'lines_changed')
      updateCart((cart) => applyChangedLines(cart, apiError?.changedLines as ChangedLine[]));
    if (refusal === 'total_changed') await refreshCartPricing(queryClient, request).catch(showErrorToast);
    if (refusal === 'coupon_unavailable') patchCart({ coupon: null });
    const message = i18n.t(`cart.refusals.${refusal}`, {
      total: formatMoney(request.totalCents),
      reason: getCouponErrorMessage(error),
    });
    patchCart({ notice: { title: i18n.t('cart.refusals.title'), message } });
  };
}
