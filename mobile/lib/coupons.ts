import type { CouponTerms } from '@freguesia/core/api/coupons';
import type { CouponRefusal } from '@freguesia/core/coupons';
import { formatMoney } from '@freguesia/core/money';
import type { CouponBenefit } from '@freguesia/core/pricing';
import { api } from './api';
import { getApiError, getErrorMessage } from './errors';
import { i18n } from './i18n';

export async function lookUpCoupon(businessId: string, code: string): Promise<CouponTerms> {
  return (await api.post<CouponTerms>(`/businesses/${businessId}/coupons/lookup`, { code })).data;
}

export function getCouponErrorMessage(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError?.code !== 'coupon_unavailable') return getErrorMessage(error);
  return i18n.t([`cart.coupon.refusals.${apiError.reason as CouponRefusal}`, 'errors.coupon_unavailable']);
}

export function describeCouponBenefit({ amountOffCents, percentOff }: CouponBenefit): string {
  if (amountOffCents !== null) return i18n.t('coupons.benefit', { value: formatMoney(amountOffCents) });
  if (percentOff !== null) return i18n.t('coupons.benefit', { value: `${percentOff}%` });
  return i18n.t('coupons.kinds.freeDelivery');
}
