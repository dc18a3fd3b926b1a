import type { Coupon, CouponPatch } from '@freguesia/core/api/coupons';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { api } from '@/lib/api';
import { getBusinessQueryKey } from './useBusiness';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useCoupons(businessId: string): PagedQuery<Coupon> {
  return usePagedQuery<Coupon>({
    queryKey: ['coupons', businessId],
    path: `/businesses/${businessId}/coupons`,
    enabled: useIsFocused(),
  });
}

/** Creates a coupon, or patches the one with `couponId`. */
export function useSaveCoupon(
  businessId: string,
  couponId: string | undefined,
): UseMutationResult<unknown, Error, CouponPatch> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fields) =>
      couponId
        ? api.patch(`/coupons/${couponId}`, fields)
        : api.post(`/businesses/${businessId}/coupons`, fields),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: getBusinessQueryKey(businessId) });
      return queryClient.invalidateQueries({ queryKey: ['coupons', businessId] });
    },
  });
}
