import { eq, sql } from 'drizzle-orm';
import { businesses } from '../businesses/tables';
import type { Transaction } from '../database/connection';
import type { ReviewRow } from './tables';

/** Adds `review` to its business's rating, or takes it out. The update is relative, so concurrent calls add up. */
export async function adjustRating(tx: Transaction, review: ReviewRow, countDelta: 1 | -1): Promise<void> {
  await tx
    .update(businesses)
    .set({
      ratingCount: sql`${businesses.ratingCount} + ${countDelta}`,
      ratingSum: sql`${businesses.ratingSum} + ${countDelta * review.stars}`,
    })
    .where(eq(businesses.id, review.businessId));
}
