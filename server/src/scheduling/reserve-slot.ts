import { and, eq } from 'drizzle-orm';
import { isSchedulableSlot, type SchedulingRules } from '@freguesia/core/scheduling';
import { businesses, type BusinessRow } from '../businesses/tables';
import type { Transaction } from '../database/connection';
import { ApiError } from '../http/errors';
import { holdsReservation } from '../orders/reservations';
import { orders } from '../orders/tables';

type SchedulingBusiness = SchedulingRules & Pick<BusinessRow, 'id' | 'acceptsScheduled' | 'slotCapacity'>;

/**
 * Throws 409 `slot_unavailable` unless the slot accepts one more order. The order that the caller inserts
 * in `tx` is the reservation: the business's row lock makes the next buyer wait for it before counting.
 */
export async function reserveSlot(
  tx: Transaction,
  business: SchedulingBusiness,
  scheduledFor: Date,
  now: Date,
): Promise<void> {
  if (!business.acceptsScheduled)
    throw new ApiError('slot_unavailable', 'The business does not accept scheduled orders');
  if (!isSchedulableSlot(business, scheduledFor, now))
    throw new ApiError(
      'slot_unavailable',
      'scheduledFor must be a half hour inside opening hours, between prepMinutes and seven days ahead',
    );
  if (business.slotCapacity === null) return;

  await tx
    .select({ id: businesses.id })
    .from(businesses)
    .where(eq(businesses.id, business.id))
    .for('no key update');
  const orderCount = await tx.$count(
    orders,
    and(eq(orders.businessId, business.id), eq(orders.scheduledFor, scheduledFor), holdsReservation),
  );
  if (orderCount >= business.slotCapacity)
    throw new ApiError('slot_unavailable', `The slot has reached its capacity of ${business.slotCapacity}`);
}
