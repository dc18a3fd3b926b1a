import { z } from 'zod';
import { ORDER_STATUSES } from '../order-states';
import { REVIEW_REPORT_REASONS } from '../reviews';
import { centsSchema, instantSchema, reasonSchema, searchQuerySchema } from './fields';
import { orderSchema } from './orders';
import { pageQuerySchema } from './pages';
import { balanceSchema, payoutKeyReplySchema } from './payouts';
import { PROBLEM_CATEGORIES, problemReportSchema } from './problem-reports';
import { salesTotalsSchema } from './sales';

export const reasonInputSchema = z.object({ reason: reasonSchema });
export const bankReferenceInputSchema = z.object({ bankReference: reasonSchema });
/** Without `amountCents`, refunds all that remains. */
export const refundInputSchema = reasonInputSchema.extend({ amountCents: centsSchema.min(1).optional() });

export const consoleSearchSchema = pageQuerySchema.extend({ q: searchQuerySchema.default('') });
export type ConsoleSearch = z.output<typeof consoleSearchSchema>;
export const directorySearchSchema = consoleSearchSchema.extend({
  suspendedOnly: z.stringbool().default(false),
});
export type DirectorySearch = z.output<typeof directorySearchSchema>;

export const OPERATOR_ACTION_TYPES = [
  'grant_operator',
  'revoke_operator',
  'cancel_order',
  'refund_order',
  'retry_refund',
  'take_over_refund',
  'hand_back_refund',
  'settle_refund',
  'dismiss_payment_flag',
  'answer_problem_report',
  'hide_review',
  'keep_review',
  'suspend_business',
  'restore_business',
  'suspend_account',
  'restore_account',
  'create_payout_batch',
  'mark_payout_paid',
  'cancel_payout',
] as const;
export type OperatorActionType = (typeof OPERATOR_ACTION_TYPES)[number];

export const operatorActionSchema = z.object({
  id: z.string(),
  type: z.enum(OPERATOR_ACTION_TYPES),
  /** Null for an action taken on the command line. */
  operator: z.object({ name: z.string(), email: z.string().nullable() }).nullable(),
  /** The operating-system user who ran the command. */
  systemUserName: z.string().nullable(),
  reason: z.string(),
  amountCents: z.number().nullable(),
  orderId: z.string().nullable(),
  orderCode: z.string().nullable(),
  businessName: z.string().nullable(),
  accountName: z.string().nullable(),
  createdAt: instantSchema,
});
export type OperatorAction = z.output<typeof operatorActionSchema>;

export const orderSummarySchema = z.object({
  id: z.string(),
  code: z.string(),
  status: z.enum(ORDER_STATUSES),
  totalCents: z.number(),
  businessName: z.string(),
  customerName: z.string().nullable(),
  createdAt: instantSchema,
});
export type OrderSummary = z.output<typeof orderSummarySchema>;

const ORDER_QUEUE_KINDS = ['refund', 'payment', 'stuck_order', 'problem_report', 'review'] as const;
export const QUEUE_KINDS = [...ORDER_QUEUE_KINDS, 'closed_business'] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];
const FLAG_REASONS = [
  'below_minimum',
  'failing',
  'needs_review',
  'unconfirmed',
  'reversed',
  'unresolved',
  'overdue',
] as const;

export const queueQuerySchema = pageQuerySchema.extend({ kind: z.enum(QUEUE_KINDS).optional() });
export type QueueQuery = z.output<typeof queueQuerySchema>;

const orderQueueItemSchema = z.object({
  /** The id of the refund, problem report or review. For the other kinds it is the order's. */
  id: z.string(),
  kind: z.enum(ORDER_QUEUE_KINDS),
  reason: z.enum([...FLAG_REASONS, ...PROBLEM_CATEGORIES, ...REVIEW_REPORT_REASONS]),
  /** The provider's last answer, the customer's message or the review's comment. */
  detail: z.string().nullable(),
  /** The refund's amount, else the order's total. */
  amountCents: z.number(),
  /** The name of the operator who took the refund over. */
  takenOverBy: z.string().nullable(),
  order: orderSummarySchema,
  waitingSince: instantSchema,
});
export type OrderQueueItem = z.output<typeof orderQueueItemSchema>;

/** A business that is owed money, whose deleted owner's data is not erased yet. */
const closedBusinessQueueItemSchema = z.object({
  id: z.string(),
  kind: z.literal('closed_business'),
  businessName: z.string(),
  amountCents: z.number(),
  erasureAt: instantSchema,
  waitingSince: instantSchema,
});
export type ClosedBusinessQueueItem = z.output<typeof closedBusinessQueueItemSchema>;

export const queueItemSchema = z.discriminatedUnion('kind', [
  orderQueueItemSchema,
  closedBusinessQueueItemSchema,
]);
export type QueueItem = z.output<typeof queueItemSchema>;

export const overviewSchema = z.object({
  /** Today in the operator's city. */
  date: z.string(),
  today: salesTotalsSchema,
  activeOrderCount: z.number(),
  queueCounts: z.partialRecord(z.enum(QUEUE_KINDS), z.number()),
});
export type Overview = z.output<typeof overviewSchema>;

const moneyEventSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'capture',
    'surplus_capture',
    'reversal',
    'refund_sent',
    'refund_failed',
    'refund_confirmed',
    'refund_manual',
  ]),
  amountCents: z.number(),
  /** The provider's or the bank's id. */
  reference: z.string(),
  /** The provider's own reason. */
  detail: z.string().nullable(),
  createdAt: instantSchema,
});
export type MoneyEvent = z.output<typeof moneyEventSchema>;

export const orderDetailsSchema = z.object({
  order: orderSchema,
  timeZone: z.string(),
  providerStatus: z.string().nullable(),
  refundableCents: z.number(),
  /** Where the order's money is, by ledger account. */
  ledger: z.object({
    in_progress: z.number(),
    merchant_owed: z.number(),
    commission: z.number(),
    refund_owed: z.number(),
    refunded: z.number(),
    reversed: z.number(),
  }),
  moneyEvents: z.array(moneyEventSchema),
  queueItems: z.array(orderQueueItemSchema),
  problemReports: z.array(problemReportSchema),
  review: z
    .object({
      id: z.string(),
      stars: z.number(),
      comment: z.string().nullable(),
      reply: z.string().nullable(),
      isHidden: z.boolean(),
    })
    .nullable(),
  actions: z.array(operatorActionSchema),
});
export type OrderDetails = z.output<typeof orderDetailsSchema>;

export const accountRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  isPhoneVerified: z.boolean(),
  email: z.string().nullable(),
  isEmailVerified: z.boolean(),
  isOperator: z.boolean(),
  isSuspended: z.boolean(),
  createdAt: instantSchema,
});
export type AccountRecord = z.output<typeof accountRecordSchema>;

export const businessRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  phone: z.string(),
  ownerName: z.string(),
  isSuspended: z.boolean(),
  /** True once the owner has deleted their account. */
  isClosed: z.boolean(),
});
export type BusinessRecord = z.output<typeof businessRecordSchema>;

export const businessDetailsSchema = businessRecordSchema.extend({
  ownerPhone: z.string(),
  legalName: z.string().nullable(),
  taxId: z.string().nullable(),
  contactEmail: z.string().nullable(),
  balance: balanceSchema,
  key: payoutKeyReplySchema.shape.key,
});
export type BusinessDetails = z.output<typeof businessDetailsSchema>;
