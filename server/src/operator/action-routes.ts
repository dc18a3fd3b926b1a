import { bankReferenceInputSchema, reasonInputSchema, refundInputSchema } from '@freguesia/core/api/operator';
import { idempotencyHeadersSchema } from '@freguesia/core/api/order-inputs';
import { problemAnswerSchema } from '@freguesia/core/api/problem-reports';
import type { Route } from '../http/route';
import { defineActionRoute } from './define-action-route';
import { answerProblemReport, cancelOrder, dismissPaymentFlag } from './order-actions';
import {
  cancelManualRefund,
  recordManualRefund,
  refundOrder,
  requestRefundRetry,
  startManualRefund,
} from './refund-actions';
import { hideReviewAsOperator, keepReview } from './review-actions';
import { changeAccountSuspension, changeBusinessSuspension } from './suspension-actions';

export const operatorActionRoutes: Route[] = [
  defineActionRoute({
    path: '/operator/orders/:id/cancel',
    summary: 'Cancel a paid order, which refunds it',
    body: reasonInputSchema,
    apply: cancelOrder,
  }),
  defineActionRoute({
    path: '/operator/orders/:id/refunds',
    summary: 'Refund an order in full or in part; the same Idempotency-Key refunds once',
    body: refundInputSchema,
    headers: idempotencyHeadersSchema,
    apply: refundOrder,
  }),
  defineActionRoute({
    path: '/operator/orders/:id/dismiss-payment-flag',
    summary: "Take an order's flagged payment out of the queue",
    body: reasonInputSchema,
    apply: dismissPaymentFlag,
  }),
  defineActionRoute({
    path: '/operator/refunds/:id/retry',
    summary: 'Retry a pending refund now',
    body: reasonInputSchema,
    apply: requestRefundRetry,
  }),
  defineActionRoute({
    path: '/operator/refunds/:id/take-over',
    summary: "Stop a flagged refund's retries, in order to pay it outside the provider",
    body: reasonInputSchema,
    apply: startManualRefund,
  }),
  defineActionRoute({
    path: '/operator/refunds/:id/hand-back',
    summary: 'Resume the retries of a refund that was taken over',
    body: reasonInputSchema,
    apply: cancelManualRefund,
  }),
  defineActionRoute({
    path: '/operator/refunds/:id/settle',
    summary: 'Record a refund that was taken over and paid outside the provider',
    body: bankReferenceInputSchema,
    apply: recordManualRefund,
  }),
  defineActionRoute({
    path: '/operator/problem-reports/:id/answer',
    summary: 'Answer and close a problem report',
    body: problemAnswerSchema,
    apply: answerProblemReport,
  }),
  defineActionRoute({
    path: '/operator/reviews/:id/hide',
    summary: 'Hide a review and correct the rating',
    body: reasonInputSchema,
    apply: hideReviewAsOperator,
  }),
  defineActionRoute({
    path: '/operator/reviews/:id/keep',
    summary: "Dismiss a review's reports",
    body: reasonInputSchema,
    apply: keepReview,
  }),
  defineActionRoute({
    path: '/operator/businesses/:id/suspend',
    summary: 'Suspend a business',
    body: reasonInputSchema,
    apply: (request) => changeBusinessSuspension('suspend', request),
  }),
  defineActionRoute({
    path: '/operator/businesses/:id/restore',
    summary: 'Restore a suspended business',
    body: reasonInputSchema,
    apply: (request) => changeBusinessSuspension('restore', request),
  }),
  defineActionRoute({
    path: '/operator/accounts/:id/suspend',
    summary: 'Suspend an account and end its sessions',
    body: reasonInputSchema,
    apply: (request) => changeAccountSuspension('suspend', request),
  }),
  defineActionRoute({
    path: '/operator/accounts/:id/restore',
    summary: 'Restore a suspended account',
    body: reasonInputSchema,
    apply: (request) => changeAccountSuspension('restore', request),
  }),
];
