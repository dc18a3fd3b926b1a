import { and, desc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { Review } from '@freguesia/core/api/reviews';
import { users } from '../accounts/tables';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { type ReviewRow, reviews } from './tables';

export type AuthoredReview = ReviewRow & { authorFullName: string | null };

/** Newest first. Hidden reviews are left out. */
export function loadReviews(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<AuthoredReview[]> {
  return executor
    .select({ ...getTableColumns(reviews), authorFullName: users.name })
    .from(reviews)
    .leftJoin(users, and(eq(users.id, reviews.customerId), isNull(users.deletionRequestedAt)))
    .where(and(condition, isNull(reviews.hiddenAt)))
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(limit);
}

/** Throws 404 for an unknown or hidden review. */
export async function requireReview(executor: Executor, reviewId: string): Promise<AuthoredReview> {
  const [review] = await loadReviews(executor, eq(reviews.id, reviewId), 1);
  return requireFound(review, 'Review');
}

export function getFirstName(fullName: string | null): string | null {
  return fullName?.split(/\s/, 1)[0] ?? null;
}

export function presentReview(review: AuthoredReview, viewerId: string | undefined): Review {
  return {
    ...review,
    authorName: getFirstName(review.authorFullName),
    isOwn: review.customerId === viewerId,
    createdAt: review.createdAt.toISOString(),
  };
}
