import { z } from 'zod';
import { LIMITS } from '../limits';
import { FULFILMENT_MODES, ORDER_STATUSES, PAYMENT_METHODS } from '../order-states';
import { centsSchema, createOptionalTextSchema, describeRule, idSchema, instantInputSchema } from './fields';
import { pageQuerySchema } from './pages';

const orderLineInputSchema = z.object({
  itemId: idSchema,
  qty: z.int().min(1).max(LIMITS.lineQuantity),
  unitCents: centsSchema,
  note: createOptionalTextSchema(LIMITS.noteLength),
  choices: z
    .array(z.object({ id: idSchema, extraCents: centsSchema }))
    .max(LIMITS.choicesPerLine)
    .refine(
      (choices) => new Set(choices.map((choice) => choice.id)).size === choices.length,
      describeRule('duplicate', 'Each choice id may appear once'),
    )
    .default([]),
});
export type OrderLineInput = z.output<typeof orderLineInputSchema>;

/** Every amount is what the customer saw; the server refuses the order if its own differ. */
export const orderInputSchema = z
  .object({
    businessId: idSchema,
    mode: z.enum(FULFILMENT_MODES),
    addressId: idSchema.nullish(),
    paymentMethod: z.enum(PAYMENT_METHODS),
    totalCents: centsSchema,
    couponCode: createOptionalTextSchema(LIMITS.couponCodeLength),
    scheduledFor: instantInputSchema.nullish(),
    /** A pending order to void first. If it was paid after all, it is returned and nothing is placed. */
    replacesOrderId: idSchema.nullish(),
    lines: z.array(orderLineInputSchema).min(1).max(LIMITS.linesPerOrder),
  })
  .refine(
    (order) => order.mode === 'pickup' || order.addressId != null,
    describeRule('required', 'Required when mode is delivery', ['addressId']),
  );
export type OrderInput = z.output<typeof orderInputSchema>;

export const statusChangeSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  reason: createOptionalTextSchema(LIMITS.reasonLength),
  /** With `accepted`: overrides the business's prepMinutes for this order. */
  estimateMinutes: z.int().min(1).max(LIMITS.prepMinutes).optional(),
});
export type StatusChange = z.output<typeof statusChangeSchema>;

/** States the quantity that remains, not the difference, so that a repeated request removes nothing more. */
export const lineAdjustmentSchema = z.object({
  lineIndex: z.int().min(0).lt(LIMITS.linesPerOrder),
  remainingQty: z.int().min(0).max(LIMITS.lineQuantity),
});
export type LineAdjustment = z.output<typeof lineAdjustmentSchema>;

export const idempotencyHeadersSchema = z.object({ 'idempotency-key': z.string().min(1).max(255) });

export const orderListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['active', 'finished']).optional(),
});
export type OrderListQuery = z.output<typeof orderListQuerySchema>;

export const cardSheetQuerySchema = z.object({
  /** Where the card page sends the payer afterwards: the phone app's deep link or the web app. */
  returnTo: z.enum(['app', 'web']).default('app'),
});
export type CardSheetQuery = z.output<typeof cardSheetQuerySchema>;
