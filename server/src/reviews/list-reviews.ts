import { and, eq, isNull, notExists, type SQL } from 'drizzle-orm';
import type { Page } from '@freguesia/core/api/pages';
import type { Review, ReviewListQuery } from '@freguesia/core/api/reviews';
import { findMemberRole, requireListedBusiness } from '../businesses/access';
import type { Executor } from '../database/connection';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { loadReviews, presentReview } from './load-reviews';
import { authorBlocks, reviews } from './tables';

function isAuthorUnblocked(executor: Executor, viewerId: string): SQL {
  return notExists(
    executor
      .select()
      .from(authorBlocks)
      .where(and(eq(authorBlocks.userId, viewerId), eq(authorBlocks.authorId, reviews.customerId))),
  );
}

/** The owner and staff see every review of their business, whomever they blocked and even while it is suspended. */
export async function listReviews(
  executor: Executor,
  viewerId: string | undefined,
  businessId: string,
  { filter, cursor, limit }: ReviewListQuery,
): Promise<Page<Review>> {
  const memberRole = viewerId && (await findMemberRole(executor, viewerId, businessId));
  if (!memberRole) await requireListedBusiness(executor, businessId);

  const condition = and(
    eq(reviews.businessId, businessId),
    filter === 'unanswered' ? isNull(reviews.reply) : undefined,
    viewerId && !memberRole ? isAuthorUnblocked(executor, viewerId) : undefined,
    isBeforeTimeCursor(reviews, cursor),
  );
  const rows = await loadReviews(executor, condition, limit + 1);
  return createPage(rows, limit, getTimeCursorKey, (review) => presentReview(review, viewerId));
}
