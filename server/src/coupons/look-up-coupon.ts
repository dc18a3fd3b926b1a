import type { CouponTerms } from '@freguesia/core/api/coupons';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { holdsReservationAgainst } from '../orders/reservations';
import { matchesCouponCode, requireEligibleCoupon } from './coupon-eligibility';
import { coupons } from './tables';

/** Allows for typos, but not for guessing codes in bulk. */
const LOOKUP_RATE_LIMIT: RateLimit = { name: 'coupon-lookup', maxCount: 30, windowMs: 10 * MINUTE_MS };

/** Returns the terms of a coupon that the customer may use, or throws 409 with the reason. Reserves nothing. */
export async function lookUpCoupon(
  context: AppContext,
  customerId: string,
  businessId: string,
  code: string,
): Promise<CouponTerms> {
  await enforceRateLimit(context, LOOKUP_RATE_LIMIT, customerId);
  const [coupon] = await context.db.select().from(coupons).where(matchesCouponCode(businessId, code));
  return requireEligibleCoupon(context.db, coupon, {
    customerId,
    isCountedOrder: holdsReservationAgainst(customerId),
    now: context.clock.now(),
  });
}
