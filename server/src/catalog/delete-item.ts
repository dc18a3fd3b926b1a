import { eq } from 'drizzle-orm';
import { type Database, runTransaction } from '../database/connection';
import { lockItem } from './catalog-access';
import { items } from './tables';

/** Orders keep their own copies of names and prices, so nothing else refers to the row. */
export function deleteItem(db: Database, userId: string, itemId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockItem(tx, userId, itemId, 'edit_catalog');
    await tx.delete(items).where(eq(items.id, itemId));
  });
}
