import { eq } from 'drizzle-orm';
import {
  type Coupon,
  type CouponInput,
  type CouponPatch,
  hasBenefitField,
} from '@freguesia/core/api/coupons';
import { isValidCouponPeriod } from '@freguesia/core/coupons';
import { LIMITS } from '@freguesia/core/limits';
import { requirePermission } from '../businesses/access';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { getOnlyRow, isUniqueViolation } from '../database/queries';
import { ApiError, createFieldError, requireFound } from '../http/errors';
import { countCouponUses, presentCoupon } from './list-coupons';
import { type CouponRow, coupons } from './tables';

type Period = Pick<CouponRow, 'startsAt' | 'endsAt'>;

const NO_BENEFIT = { amountOffCents: null, percentOff: null, freeDelivery: false };

function parsePeriod(fields: Partial<Record<keyof Period, Date | string | null>>): Period {
  if (!isValidCouponPeriod(fields)) throw createFieldError('endsAt', 'Must be after startsAt');
  return {
    startsAt: fields.startsAt ? new Date(fields.startsAt) : null,
    endsAt: fields.endsAt ? new Date(fields.endsAt) : null,
  };
}

function rethrowCodeConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'coupons_code')) throw error;
  throw new ApiError('coupon_code_taken', 'The business already has a coupon with this code');
}

export async function createCoupon(
  { db, clock }: AppContext,
  userId: string,
  businessId: string,
  input: CouponInput,
): Promise<Coupon> {
  await requirePermission(db, userId, businessId, 'manage_coupons');
  if ((await db.$count(coupons, eq(coupons.businessId, businessId))) >= LIMITS.couponsPerBusiness)
    throw new ApiError('limit_reached', `A business has at most ${LIMITS.couponsPerBusiness} coupons`);

  const now = clock.now();
  const rows = await db
    .insert(coupons)
    .values({ ...input, ...parsePeriod(input), businessId, createdAt: now })
    .returning()
    .catch(rethrowCodeConflict);
  return presentCoupon(getOnlyRow(rows), 0, now);
}

/** Orders keep their own code and discount, so an edit affects later orders only. */
export function updateCoupon(
  { db, clock }: AppContext,
  userId: string,
  couponId: string,
  patch: CouponPatch,
): Promise<Coupon> {
  return runTransaction(db, async (tx) => {
    const [row] = await tx.select().from(coupons).where(eq(coupons.id, couponId)).for('no key update');
    const coupon = requireFound(row, 'Coupon');
    await requirePermission(tx, userId, coupon.businessId, 'manage_coupons');

    const fields = { ...coupon, ...(hasBenefitField(patch) && NO_BENEFIT), ...patch };
    const rows = await tx
      .update(coupons)
      .set({ ...fields, ...parsePeriod(fields) })
      .where(eq(coupons.id, couponId))
      .returning()
      .catch(rethrowCodeConflict);
    const useCounts = await countCouponUses(tx, [couponId]);
    return presentCoupon(getOnlyRow(rows), useCounts.get(couponId) ?? 0, clock.now());
  });
}
