import { and, eq, type SQL } from 'drizzle-orm';
import { type CouponRefusal, findCouponPeriodProblem, normalizeCouponCode } from '@freguesia/core/coupons';
import type { Executor } from '../database/connection';
import { ApiError } from '../http/errors';
import { orders } from '../orders/tables';
import { type CouponRow, coupons } from './tables';

const MESSAGES_BY_REFUSAL: Record<CouponRefusal, string> = {
  unknown_code: 'The business has no active coupon with this code',
  not_started: "The coupon's startsAt is in the future",
  expired: "The coupon's endsAt has passed",
  exhausted: 'The coupon has reached maxUses',
  already_used: 'The customer has reached maxUsesPerCustomer',
  first_order_only: "The coupon applies only to a customer's first order at this business",
  below_minimum: "The subtotal is below the coupon's minOrderCents",
  delivery_only: 'A freeDelivery coupon requires the delivery mode',
};

interface EligibilityCheck {
  customerId: string;
  /** Selects the orders that count as uses and as earlier orders. */
  isCountedOrder: SQL;
  now: Date;
}

export function createCouponError(reason: CouponRefusal): ApiError {
  return new ApiError('coupon_unavailable', MESSAGES_BY_REFUSAL[reason], { reason });
}

export function matchesCouponCode(businessId: string, code: string): SQL | undefined {
  return and(eq(coupons.businessId, businessId), eq(coupons.code, normalizeCouponCode(code)));
}

/** Throws 409 unless the coupon exists, is in force, and has a use left for the customer. */
export async function requireEligibleCoupon(
  executor: Executor,
  coupon: CouponRow | undefined,
  { customerId, isCountedOrder, now }: EligibilityCheck,
): Promise<CouponRow> {
  if (!coupon?.isActive) throw createCouponError('unknown_code');
  const periodProblem = findCouponPeriodProblem(coupon, now);
  if (periodProblem) throw createCouponError(periodProblem);

  const usesCoupon = eq(orders.couponId, coupon.id);
  const isOwnOrder = eq(orders.customerId, customerId);
  const orderLimits: { refusal: CouponRefusal; maxCount: number | null; conditions: SQL[] }[] = [
    { refusal: 'already_used', maxCount: coupon.maxUsesPerCustomer, conditions: [usesCoupon, isOwnOrder] },
    {
      refusal: 'first_order_only',
      maxCount: coupon.firstOrderOnly ? 1 : null,
      conditions: [isOwnOrder, eq(orders.businessId, coupon.businessId)],
    },
    { refusal: 'exhausted', maxCount: coupon.maxUses, conditions: [usesCoupon] },
  ];
  for (const { refusal, maxCount, conditions } of orderLimits) {
    if (maxCount === null) continue;
    const orderCount = await executor.$count(orders, and(isCountedOrder, ...conditions));
    if (orderCount >= maxCount) throw createCouponError(refusal);
  }
  return coupon;
}
