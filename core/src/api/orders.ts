import { z } from 'zod';
import { FULFILMENT_MODES, ORDER_ACTORS, ORDER_STATUSES, PAYMENT_METHODS } from '../order-states';
import { addressFieldsSchema } from './addresses';
import { instantSchema } from './fields';

export const PAYMENT_FAILURES = ['expired', 'declined', 'replaced', 'wrong_amount'] as const;
export type PaymentFailure = (typeof PAYMENT_FAILURES)[number];
export const REFUND_REASONS = [
  'rejected',
  'cancelled',
  'late_payment',
  'duplicate_payment',
  'wrong_amount',
  'missing_item',
  'operator',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

/** A line as it was placed. It never changes, whatever happens to the catalog. */
const placedLineSchema = z.object({
  itemId: z.string(),
  name: z.string(),
  unitCents: z.number(),
  qty: z.number(),
  choices: z.array(
    z.object({ id: z.string(), groupName: z.string(), name: z.string(), extraCents: z.number() }),
  ),
  note: z.string().nullable(),
  totalCents: z.number(),
});
export type PlacedLine = z.output<typeof placedLineSchema>;

const orderLineSchema = placedLineSchema.extend({
  /** The names of `choices`. */
  options: z.array(z.string()),
  /** Units that the merchant removed as missing. */
  removedQty: z.number(),
});
export type OrderLine = z.output<typeof orderLineSchema>;

const refundSchema = z.object({
  id: z.string(),
  amountCents: z.number(),
  reason: z.enum(REFUND_REASONS),
  /** `done` only after the provider confirms. */
  status: z.enum(['pending', 'done']),
  createdAt: instantSchema,
});
export type Refund = z.output<typeof refundSchema>;

export const orderSchema = z.object({
  id: z.string(),
  code: z.string(),
  /** Null once the customer's data is erased. */
  customerId: z.string().nullable(),
  customer: z.object({ name: z.string(), phone: z.string() }).nullable(),
  businessId: z.string(),
  business: z.object({
    name: z.string(),
    phone: z.string(),
    logoUrl: z.string().nullable(),
    timeZone: z.string(),
  }),
  mode: z.enum(FULFILMENT_MODES),
  addressSnapshot: addressFieldsSchema.nullable(),
  lines: z.array(orderLineSchema),
  subtotalCents: z.number(),
  deliveryFeeCents: z.number(),
  discountCents: z.number(),
  /** The part of the discount that applies to the items and not to the delivery fee. */
  itemDiscountCents: z.number(),
  couponCode: z.string().nullable(),
  totalCents: z.number(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  paymentId: z.string(),
  paymentFailure: z.enum(PAYMENT_FAILURES).nullable(),
  /** Why a card was declined, when the gateway says. */
  declineReason: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  statusHistory: z.array(
    z.object({
      status: z.enum(ORDER_STATUSES),
      at: instantSchema,
      actor: z.enum(ORDER_ACTORS),
      /** The owner or staff member who took the step. Never sent to the customer. */
      actorName: z.string().optional(),
    }),
  ),
  /** The reason typed for a rejection or cancellation; null when the accept timeout rejected the order. */
  rejectReason: z.string().nullable(),
  /** The payment deadline, for both methods. */
  paymentExpiresAt: instantSchema,
  pixExpiresAt: instantSchema.nullable(),
  acceptExpiresAt: instantSchema.nullable(),
  estimatedAt: instantSchema.nullable(),
  scheduledFor: instantSchema.nullable(),
  /** When a scheduled order leaves the merchant's agenda; null before it is accepted and once it has left. */
  prepareAt: instantSchema.nullable(),
  refunds: z.array(refundSchema),
  isReviewed: z.boolean(),
  createdAt: instantSchema,
});
export type Order = z.output<typeof orderSchema>;

export const pixChargeSchema = z.object({ code: z.string(), pixExpiresAt: instantSchema });
export type PixChargeReply = z.output<typeof pixChargeSchema>;

export const cardSheetSchema = z.object({ url: z.string() });
export type CardSheet = z.output<typeof cardSheetSchema>;

/** One entry of `error.changedLines` in a `lines_changed` reply. */
export interface ChangedLine {
  lineIndex: number;
  itemId: string;
  reason: 'unavailable' | 'insufficient_stock' | 'options_changed' | 'price_changed';
  /** With `price_changed`: the current prices. */
  unitCents?: number;
  choices?: { id: string; extraCents: number }[];
  totalCents?: number;
  /** With `insufficient_stock`: the units left. */
  stock?: number;
}
