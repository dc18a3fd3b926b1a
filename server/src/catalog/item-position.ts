import { and, eq, max } from 'drizzle-orm';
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
