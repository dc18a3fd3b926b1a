import { eq } from 'drizzle-orm';
import type { Review } from '@freguesia/core/api/reviews';
import { requirePermission } from '../businesses/access';
import type { Executor } from '../database/connection';
import { presentReview, requireReview } from './load-reviews';
import { reviews } from './tables';

/** Replaces the earlier reply, if any. */
export async function replyToReview(
  executor: Executor,
  userId: string,
  reviewId: string,
  reply: string,
): Promise<Review> {
  const review = await requireReview(executor, reviewId);
  await requirePermission(executor, userId, review.businessId, 'reply_to_reviews');
  await executor.update(reviews).set({ reply }).where(eq(reviews.id, reviewId));
  return presentReview({ ...review, reply }, userId);
}
