import type { FulfilmentMode } from './order-states';

/** The `error.reason` of a `coupon_unavailable` reply. */
export type CouponRefusal =
  | 'unknown_code'
  | 'not_started'
  | 'expired'
  | 'exhausted'
  | 'already_used'
  | 'first_order_only'
  | 'below_minimum'
  | 'delivery_only';

/** Codes ignore case, outer spaces and the invisible marks that pasting adds. */
export function normalizeCouponCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim()
    .toUpperCase();
}

/** Checks the conditions that depend on the order itself. The minimum applies to the subtotal. */
export function findCouponMismatch(
  coupon: { minOrderCents: number; freeDelivery: boolean },
  order: { subtotalCents: number; mode: FulfilmentMode },
): 'below_minimum' | 'delivery_only' | null {
  if (order.subtotalCents < coupon.minOrderCents) return 'below_minimum';
  if (coupon.freeDelivery && order.mode === 'pickup') return 'delivery_only';
  return null;
}

export function isValidCouponPeriod(period: {
  startsAt?: Date | string | null;
  endsAt?: Date | string | null;
}): boolean {
  return !period.startsAt || !period.endsAt || new Date(period.startsAt) < new Date(period.endsAt);
}

/** Checks the validity period; `endsAt` is exclusive. */
export function findCouponPeriodProblem(
  coupon: { startsAt: Date | null; endsAt: Date | null },
  now: Date,
): 'not_started' | 'expired' | null {
  if (coupon.startsAt !== null && now < coupon.startsAt) return 'not_started';
  if (coupon.endsAt !== null && now >= coupon.endsAt) return 'expired';
  return null;
}
