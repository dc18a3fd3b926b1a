import { idParamsSchema } from '@freguesia/core/api/fields';
import { createPageSchema, pageQuerySchema } from '@freguesia/core/api/pages';
import {
  blockedAuthorSchema,
  createdReviewSchema,
  reviewInputSchema,
  reviewListQuerySchema,
  reviewReplySchema,
  reviewReportSchema,
  reviewSchema,
} from '@freguesia/core/api/reviews';
import { defineRoute, type Route } from '../http/route';
import { blockAuthor, listBlockedAuthors, unblockAuthor } from './author-blocks';
import { createReview } from './create-review';
import { listReviews } from './list-reviews';
import { reportReview } from './moderate-review';
import { replyToReview } from './reply-to-review';

export const reviewRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/reviews',
    summary: 'Review a delivered or picked-up order',
    access: 'user',
    body: reviewInputSchema,
    response: createdReviewSchema,
    handle: ({ context, user, body }) => createReview(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/reviews',
    summary: "List a business's reviews, newest first",
    access: 'optional',
    params: idParamsSchema,
    query: reviewListQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: ({ context, user, params, query }) => listReviews(context.db, user?.id, params.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/reviews/:id/reply',
    summary: "Write or replace the business's reply to a review",
    access: 'user',
    params: idParamsSchema,
    body: reviewReplySchema,
    response: reviewSchema,
    handle: ({ context, user, params, body }) => replyToReview(context.db, user.id, params.id, body.reply),
  }),
  defineRoute({
    method: 'post',
    path: '/reviews/:id/reports',
    summary: 'Report a review to the operator',
    access: 'user',
    params: idParamsSchema,
    body: reviewReportSchema,
    handle: ({ context, user, params, body }) => reportReview(context, user.id, params.id, body.reason),
  }),
  defineRoute({
    method: 'put',
    path: '/reviews/:id/author-block',
    summary: "Stop seeing reviews by this review's author",
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => blockAuthor(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/author-blocks',
    summary: 'List the review authors whom the user blocked',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(blockedAuthorSchema),
    handle: ({ context, user, query }) => listBlockedAuthors(context, user.id, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/author-blocks/:id',
    summary: 'Unblock a review author',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => unblockAuthor(context, user.id, params.id),
  }),
];
