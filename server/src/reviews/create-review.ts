import { and, eq } from 'drizzle-orm';
import type { CreatedReview, ReviewInput } from '@freguesia/core/api/reviews';
import { COMPLETED_STATUSES } from '@freguesia/core/order-states';
import { findMemberRole } from '../businesses/access';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { ApiError, requireFound } from '../http/errors';
import { orders } from '../orders/tables';
import { adjustRating } from './adjust-rating';
import { presentReview, requireReview } from './load-reviews';
import { reviews } from './tables';

export function createReview(
  { db, clock }: AppContext,
  customerId: string,
  input: ReviewInput,
): Promise<CreatedReview> {
  return runTransaction(db, async (tx) => {
    const [order] = await tx
      .select({ businessId: orders.businessId, status: orders.status })
      .from(orders)
      .where(and(eq(orders.id, input.orderId), eq(orders.customerId, customerId)));
    const { businessId, status } = requireFound(order, 'Order');
    if (!COMPLETED_STATUSES.includes(status))
      throw new ApiError('order_not_completed', `An order in status ${status} cannot be reviewed`);
    if (await findMemberRole(tx, customerId, businessId))
      throw new ApiError('own_business_review', 'The owner and staff cannot review their own business');

    const [review] = await tx
      .insert(reviews)
      .values({ ...input, businessId, customerId, createdAt: clock.now() })
      .onConflictDoNothing({ target: reviews.orderId })
      .returning();
    if (!review) throw new ApiError('already_reviewed', 'This order already has a review');

    await adjustRating(tx, review, 1);
    const publicReview = presentReview(await requireReview(tx, review.id), customerId);
    return { ...publicReview, orderId: review.orderId, customerId };
  });
}
