import { z } from 'zod';
import { normalizePixKey, PIX_KEY_TYPES } from '../pix-key';
import { identityProofSchema } from './accounts';
import { describeRule, idSchema, instantSchema, reasonSchema } from './fields';
import { pageQuerySchema } from './pages';

const pixKeySchema = z.object({ type: z.enum(PIX_KEY_TYPES), value: z.string().max(200) });

export const payoutKeyInputSchema = identityProofSchema
  .extend(pixKeySchema.shape)
  .refine(
    (key) => normalizePixKey(key) !== null,
    describeRule('pixKey', 'Expected a valid PIX key of the given type', ['value']),
  )
  .overwrite((input) => ({ ...input, value: normalizePixKey(input) ?? input.value }));
export type PayoutKeyInput = z.output<typeof payoutKeyInputSchema>;

export const payoutKeyReplySchema = z.object({
  key: pixKeySchema.extend({ updatedAt: instantSchema }).nullable(),
});
export type PayoutKeyReply = z.output<typeof payoutKeyReplySchema>;

/** Why a batch leaves a business out, whatever it has available. */
export const PAYOUT_BLOCKERS = [
  'missing_legal_details',
  'missing_key',
  'suspended',
  'payout_pending',
] as const;
export type PayoutBlocker = (typeof PAYOUT_BLOCKERS)[number];

/** `owedCents` is the sum of the other four. */
const balanceAmountsSchema = z.object({
  owedCents: z.number(),
  /** Earned by orders that are still inside the hold. */
  heldCents: z.number(),
  /** Earned by orders that have an open problem report. */
  disputedCents: z.number(),
  /** Frozen in a payout that is not marked paid yet. */
  pendingCents: z.number(),
  /** Negative when a refund or reversal followed a payout. Later sales make up for it. */
  availableCents: z.number(),
});
export type BalanceAmounts = z.output<typeof balanceAmountsSchema>;

export const balanceSchema = balanceAmountsSchema.extend({
  businessId: z.string(),
  businessName: z.string(),
  paidOutCents: z.number(),
  holdDays: z.number(),
  /** True once the owner has deleted their account. */
  isClosed: z.boolean(),
  blockers: z.array(z.enum(PAYOUT_BLOCKERS)),
});
export type Balance = z.output<typeof balanceSchema>;

/** A longer hold leaves under a week to pay a closed business before its payout key is erased. */
const MAX_CLOSED_HOLD_DAYS = 21;

/** Whether a batch for all businesses would pay this one. */
export function isPayable({ availableCents, blockers }: Balance): boolean {
  return availableCents > 0 && blockers.length === 0;
}

/**
 * What a batch that names the business pays. It ignores a suspension and, because no one is left to
 * provide them, a closed business's missing details.
 */
export function calculateNamedPayoutCents(balance: Balance): number {
  const { blockers, isClosed, availableCents, heldCents, holdDays } = balance;
  const isBlocked = isClosed
    ? blockers.includes('payout_pending')
    : blockers.some((blocker) => blocker !== 'suspended');
  if (isBlocked) return 0;
  const isHoldWaived = isClosed && holdDays > MAX_CLOSED_HOLD_DAYS;
  return Math.max(0, availableCents + (isHoldWaived ? heldCents : 0));
}

export const balanceTotalsSchema = balanceAmountsSchema.extend({
  /** What a batch created now would hold. */
  payableCents: z.number(),
  payableCount: z.number(),
});
export type BalanceTotals = z.output<typeof balanceTotalsSchema>;

export const STATEMENT_FILTERS = ['all', 'held', 'disputed'] as const;
export const statementQuerySchema = pageQuerySchema.extend({
  filter: z.enum(STATEMENT_FILTERS).default('all'),
});
export type StatementQuery = z.output<typeof statementQuerySchema>;

/** One change to what the merchant is owed. */
export const statementEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(['sale', 'refund', 'reversal', 'payout']),
  /** Negative for all but a sale. */
  amountCents: z.number(),
  orderId: z.string().nullable(),
  orderCode: z.string().nullable(),
  /** When a sale's hold ends; null once it has. */
  heldUntil: instantSchema.nullable(),
  isDisputed: z.boolean(),
  createdAt: instantSchema,
});
export type StatementEntry = z.output<typeof statementEntrySchema>;

const payeeSchema = z.object({ key: pixKeySchema, legalName: z.string(), taxId: z.string() });
export type Payee = z.output<typeof payeeSchema>;

export const PAYOUT_STATUSES = ['pending', 'paid', 'cancelled'] as const;

export const payoutSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  businessName: z.string(),
  amountCents: z.number(),
  /** As frozen by the batch. Null if a closed business had none, and once the owner's data is erased. */
  payee: payeeSchema.nullable(),
  /** True if the payout is pending and the owner has since set another key. */
  isKeyOutdated: z.boolean(),
  status: z.enum(PAYOUT_STATUSES),
  bankReference: z.string().nullable(),
  closedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Payout = z.output<typeof payoutSchema>;

export const payoutBatchInputSchema = z.object({
  reason: reasonSchema,
  /** Pays this business alone, even if it is suspended, or closed with no payee. */
  businessId: idSchema.optional(),
});
export type PayoutBatchInput = z.output<typeof payoutBatchInputSchema>;

export const payoutBatchSchema = z.object({
  id: z.string(),
  number: z.number(),
  payoutCount: z.number(),
  pendingCount: z.number(),
  pendingCents: z.number(),
  paidCents: z.number(),
  createdAt: instantSchema,
});
export type PayoutBatch = z.output<typeof payoutBatchSchema>;
