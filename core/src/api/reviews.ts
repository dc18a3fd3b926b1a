import { z } from 'zod';
import { LIMITS } from '../limits';
import { REVIEW_REPORT_REASONS, STAR_VALUES } from '../reviews';
import { createOptionalTextSchema, createTextSchema, idSchema, instantSchema } from './fields';
import { pageQuerySchema } from './pages';

export const reviewInputSchema = z.object({
  orderId: idSchema,
  stars: z.int().min(1).max(STAR_VALUES.length),
  comment: createOptionalTextSchema(LIMITS.commentLength),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const reviewReplySchema = z.object({ reply: createTextSchema(LIMITS.commentLength).min(1) });

export const reviewReportSchema = z.object({ reason: z.enum(REVIEW_REPORT_REASONS) });

export const reviewListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'unanswered']).default('all'),
});
export type ReviewListQuery = z.output<typeof reviewListQuerySchema>;
export type ReviewFilter = ReviewListQuery['filter'];

/** A review as anyone may read it: it identifies neither the author's account nor the order. */
export const reviewSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  /** The first name only; null once the author has deleted their account. */
  authorName: z.string().nullable(),
  /** True when the caller wrote it. */
  isOwn: z.boolean(),
  stars: z.number(),
  comment: z.string().nullable(),
  reply: z.string().nullable(),
  createdAt: instantSchema,
});
export type Review = z.output<typeof reviewSchema>;

export const createdReviewSchema = reviewSchema.extend({ orderId: z.string(), customerId: z.string() });
export type CreatedReview = z.output<typeof createdReviewSchema>;

/** `id` identifies the block, not the author. */
export const blockedAuthorSchema = z.object({ id: z.string(), authorName: z.string().nullable() });
export type BlockedAuthor = z.output<typeof blockedAuthorSchema>;
