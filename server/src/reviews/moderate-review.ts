import { and, eq, isNull } from 'drizzle-orm';
import { HOUR_MS } from '@freguesia/core/durations';
import type { ReviewReportReason } from '@freguesia/core/reviews';
import type { AppContext } from '../context';
import type { Transaction } from '../database/connection';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { adjustRating } from './adjust-rating';
import { requireReview } from './load-reviews';
import { reviewReports, reviews } from './tables';

const REPORT_RATE_LIMIT: RateLimit = { name: 'review-report', maxCount: 60, windowMs: HOUR_MS };

/** Queues the review for the operator. A second report by the same user changes nothing. */
export async function reportReview(
  context: AppContext,
  reporterId: string,
  reviewId: string,
  reason: ReviewReportReason,
): Promise<void> {
  await requireReview(context.db, reviewId);
  await enforceRateLimit(context, REPORT_RATE_LIMIT, reporterId);
  await context.db
    .insert(reviewReports)
    .values({ reviewId, reporterId, reason, createdAt: context.clock.now() })
    .onConflictDoNothing();
}

/** Takes the review's open reports out of the operator's queue. */
export async function resolveReviewReports(tx: Transaction, reviewId: string, now: Date): Promise<void> {
  await tx
    .update(reviewReports)
    .set({ resolvedAt: now })
    .where(and(eq(reviewReports.reviewId, reviewId), isNull(reviewReports.resolvedAt)));
}

/** Hides the review, corrects the rating and resolves its reports. Returns false if it is unknown or already hidden. */
export async function hideReview(tx: Transaction, reviewId: string, now: Date): Promise<boolean> {
  const [review] = await tx
    .update(reviews)
    .set({ hiddenAt: now })
    .where(and(eq(reviews.id, reviewId), isNull(reviews.hiddenAt)))
    .returning();
  if (!review) return false;

  await adjustRating(tx, review, -1);
  await resolveReviewReports(tx, reviewId, now);
  return true;
}
