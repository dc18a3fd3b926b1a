import { and, count, eq, gte } from 'drizzle-orm';
import type { Page } from '@freguesia/core/api/pages';
import type { Slot } from '@freguesia/core/api/slots';
import { describeSlot, listSchedulableSlots } from '@freguesia/core/scheduling';
import { isBusinessListed } from '../businesses/access';
import { businesses, type BusinessRow } from '../businesses/tables';
import type { AppContext } from '../context';
import { requireFound } from '../http/errors';
import { holdsReservation, holdsReservationAgainst } from '../orders/reservations';
import { orders } from '../orders/tables';

/** Returns the start of each full slot, in epoch milliseconds. */
async function findFullSlots(
  { db, clock }: AppContext,
  business: BusinessRow,
  customerId: string | undefined,
): Promise<Set<number | undefined>> {
  if (business.slotCapacity === null) return new Set();
  const rows = await db
    .select({ scheduledFor: orders.scheduledFor })
    .from(orders)
    .where(
      and(
        eq(orders.businessId, business.id),
        gte(orders.scheduledFor, clock.now()),
        customerId ? holdsReservationAgainst(customerId) : holdsReservation,
      ),
    )
    .groupBy(orders.scheduledFor)
    .having(gte(count(), business.slotCapacity));
  return new Set(rows.map((row) => row.scheduledFor?.getTime()));
}

/** Seven days have at most 337 slots, so the list is a single page. */
export async function listFreeSlots(
  context: AppContext,
  businessId: string,
  customerId: string | undefined,
): Promise<Page<Slot>> {
  const [row] = await context.db
    .select()
    .from(businesses)
    .where(and(eq(businesses.id, businessId), isBusinessListed));
  const business = requireFound(row, 'Business');
  if (!business.acceptsScheduled) return { items: [], nextCursor: null };

  const fullSlots = await findFullSlots(context, business, customerId);
  const now = context.clock.now();
  const items = listSchedulableSlots(business, now)
    .filter((start) => !fullSlots.has(start.getTime()))
    .map((start) => describeSlot(start, business.timeZone, now));
  return { items, nextCursor: null };
}
