import { eq, sql } from 'drizzle-orm';
import { businesses } from '../businesses/tables';
import type { Transaction } from '../database/connection';

/**
 * Call before writing to a business's sections, items, options or stock. It invalidates cached
 * catalogs, and its lock on the business row serialises those writes, so they cannot deadlock.
 */
export async function beginCatalogChange(tx: Transaction, businessId: string): Promise<void> {
  await tx
    .update(businesses)
    .set({ catalogVersion: sql`${businesses.catalogVersion} + 1` })
    .where(eq(businesses.id, businessId));
}
