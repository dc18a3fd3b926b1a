import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { requireFound } from '../http/errors';
import { hideReview, resolveReviewReports } from '../reviews/moderate-review';
import { reviewReports, reviews } from '../reviews/tables';
import type { ActionRequest, ActionResult } from './record-action';

async function lockReview(
  tx: Transaction,
  reviewId: string,
): Promise<{ orderId: string; businessId: string }> {
  const [review] = await tx
    .select({ orderId: reviews.orderId, businessId: reviews.businessId })
    .from(reviews)
    .where(eq(reviews.id, reviewId))
    .for('no key update');
  return requireFound(review, 'Review');
}

export async function hideReviewAsOperator({ context, tx, id, body }: ActionRequest): Promise<ActionResult> {
  const review = await lockReview(tx, id);
  const isChanged = await hideReview(tx, id, context.clock.now());
  return isChanged ? { ...review, type: 'hide_review', reason: body.reason } : null;
}

/** Dismisses the review's open reports. */
export async function keepReview({ context, tx, id, body }: ActionRequest): Promise<ActionResult> {
  const review = await lockReview(tx, id);
  const openReportCount = await tx.$count(
    reviewReports,
    and(eq(reviewReports.reviewId, id), isNull(reviewReports.resolvedAt)),
  );
  if (openReportCount === 0) return null;
  await resolveReviewReports(tx, id, context.clock.now());
  return { ...review, type: 'keep_review', reason: body.reason };
}
