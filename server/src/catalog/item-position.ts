import { and, eq, gte, max, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { requireSectionOfBusiness } from './catalog-access';
import { items } from './tables';

/** The position after the section's last item. Throws 404 for a section of another business. */
export async function findEndPosition(
  tx: Transaction,
  businessId: string,
  sectionId: string,
): Promise<number> {
  await requireSectionOfBusiness(tx, businessId, sectionId);
  const { lastPosition } = getOnlyRow(
    await tx
      .select({ lastPosition: max(items.position) })
      .from(items)
      .where(and(eq(items.businessId, businessId), eq(items.sectionId, sectionId))),
  );
  return (lastPosition ?? -1) + 1;
}

/** If an item holds `position`, moves it and the items after it down by one. Returns `position`. */
export async function vacatePosition(
  tx: Transaction,
  businessId: string,
  sectionId: string,
  position: number,
): Promise<number> {
  await requireSectionOfBusiness(tx, businessId, sectionId);
  const isInSection = and(eq(items.businessId, businessId), eq(items.sectionId, sectionId));
  if ((await tx.$count(items, and(isInSection, eq(items.position, position)))) > 0) {
    await tx
      .update(items)
      .set({ position: sql`${items.position} + 1` })
      .where(and(isInSection, gte(items.position, position)));
  }
  return position;
}
