import { findCouponMismatch } from '@freguesia/core/coupons';
import type { FulfilmentMode } from '@freguesia/core/order-states';
import type { Transaction } from '../database/connection';
import { holdsReservation } from '../orders/reservations';
import { createCouponError, matchesCouponCode, requireEligibleCoupon } from './coupon-eligibility';
import { type CouponRow, coupons } from './tables';

export interface CouponReservation {
  businessId: string;
  customerId: string;
  code: string;
  subtotalCents: number;
  mode: FulfilmentMode;
  now: Date;
}

/**
 * Returns the coupon, or throws 409 `coupon_unavailable`. The order that the caller inserts in `tx` with
 * this `couponId` is the reservation: the row lock makes the next buyer wait for it before counting uses.
 */
export async function reserveCoupon(tx: Transaction, reservation: CouponReservation): Promise<CouponRow> {
  const { businessId, customerId, code, now } = reservation;
  const [row] = await tx
    .select()
    .from(coupons)
    .where(matchesCouponCode(businessId, code))
    .for('no key update');
  const coupon = await requireEligibleCoupon(tx, row, { customerId, isCountedOrder: holdsReservation, now });
  const mismatch = findCouponMismatch(coupon, reservation);
  if (mismatch) throw createCouponError(mismatch);
  return coupon;
}
