import { and, count, desc, eq, inArray } from 'drizzle-orm';
import type { Coupon } from '@freguesia/core/api/coupons';
import type { Page, PageQuery } from '@freguesia/core/api/pages';
import { findCouponPeriodProblem } from '@freguesia/core/coupons';
import { requirePermission } from '../businesses/access';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { holdsReservation } from '../orders/reservations';
import { orders } from '../orders/tables';
import { type CouponRow, coupons } from './tables';

/** Maps coupon ids to use counts. A coupon with no use has no entry. */
export async function countCouponUses(
  executor: Executor,
  couponIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await executor
    .select({ couponId: orders.couponId, useCount: count() })
    .from(orders)
    .where(and(inArray(orders.couponId, couponIds), holdsReservation))
    .groupBy(orders.couponId);
  return new Map(rows.map((row) => [row.couponId, row.useCount]));
}

function getCouponStatus(coupon: CouponRow, useCount: number, now: Date): Coupon['status'] {
  if (!coupon.isActive) return 'disabled';
  if (coupon.maxUses !== null && useCount >= coupon.maxUses) return 'exhausted';
  return findCouponPeriodProblem(coupon, now) ?? 'active';
}

export function presentCoupon(coupon: CouponRow, useCount: number, now: Date): Coupon {
  return {
    ...coupon,
    startsAt: coupon.startsAt?.toISOString() ?? null,
    endsAt: coupon.endsAt?.toISOString() ?? null,
    createdAt: coupon.createdAt.toISOString(),
    status: getCouponStatus(coupon, useCount, now),
    useCount,
  };
}

export async function listCoupons(
  { db, clock }: AppContext,
  userId: string,
  businessId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Coupon>> {
  await requirePermission(db, userId, businessId, 'manage_coupons');
  const rows = await db
    .select()
    .from(coupons)
    .where(and(eq(coupons.businessId, businessId), isBeforeTimeCursor(coupons, cursor)))
    .orderBy(desc(coupons.createdAt), desc(coupons.id))
    .limit(limit + 1);
  const useCounts = await countCouponUses(
    db,
    rows.map((row) => row.id),
  );
  const now = clock.now();
  return createPage(rows, limit, getTimeCursorKey, (row) =>
    presentCoupon(row, useCounts.get(row.id) ?? 0, now),
  );
}
