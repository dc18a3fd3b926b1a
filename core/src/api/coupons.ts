import { z } from 'zod';
import { normalizeCouponCode } from '../coupons';
import { LIMITS } from '../limits';
import { centsSchema, createTextSchema, describeRule, instantInputSchema, instantSchema } from './fields';

/** The length is checked again after normalising, which can lengthen a text ("ß" gives "SS"). */
export const couponCodeSchema = createTextSchema(LIMITS.couponCodeLength)
  .overwrite(normalizeCouponCode)
  .min(1)
  .max(LIMITS.couponCodeLength);

const useLimitSchema = z.int().min(1).max(LIMITS.couponUses).nullish();

const couponFieldsSchema = z.object({
  code: couponCodeSchema,
  amountOffCents: centsSchema.min(1).nullish(),
  percentOff: z.int().min(1).max(100).nullish(),
  freeDelivery: z.boolean().optional(),
  startsAt: instantInputSchema.nullish(),
  /** Exclusive. */
  endsAt: instantInputSchema.nullish(),
  minOrderCents: centsSchema.optional(),
  maxUses: useLimitSchema,
  maxUsesPerCustomer: useLimitSchema,
  firstOrderOnly: z.boolean().optional(),
  isActive: z.boolean().optional(),
});

const optionalCouponFieldsSchema = couponFieldsSchema.partial();
export type CouponPatch = z.output<typeof optionalCouponFieldsSchema>;

const ONE_BENEFIT_RULE = describeRule(
  'required',
  'Expected exactly one of amountOffCents, percentOff and freeDelivery',
  ['amountOffCents'],
);

function hasOneBenefit({ amountOffCents, percentOff, freeDelivery }: CouponPatch): boolean {
  return [amountOffCents, percentOff, freeDelivery].filter(Boolean).length === 1;
}

export function hasBenefitField({ amountOffCents, percentOff, freeDelivery }: CouponPatch): boolean {
  return [amountOffCents, percentOff, freeDelivery].some((value) => value !== undefined);
}

export const couponInputSchema = couponFieldsSchema.refine(hasOneBenefit, ONE_BENEFIT_RULE);
export type CouponInput = z.output<typeof couponInputSchema>;

/** A patch that names a benefit replaces the previous one. */
export const couponPatchSchema = optionalCouponFieldsSchema.refine(
  (patch) => !hasBenefitField(patch) || hasOneBenefit(patch),
  ONE_BENEFIT_RULE,
);

/** What a customer's cart needs in order to show the discount. */
export const couponTermsSchema = z.object({
  code: z.string(),
  amountOffCents: z.number().nullable(),
  percentOff: z.number().nullable(),
  freeDelivery: z.boolean(),
  minOrderCents: z.number(),
});
export type CouponTerms = z.output<typeof couponTermsSchema>;

export const couponSchema = couponTermsSchema.extend({
  id: z.string(),
  businessId: z.string(),
  startsAt: instantSchema.nullable(),
  endsAt: instantSchema.nullable(),
  maxUses: z.number().nullable(),
  maxUsesPerCustomer: z.number().nullable(),
  firstOrderOnly: z.boolean(),
  isActive: z.boolean(),
  status: z.enum(['active', 'disabled', 'not_started', 'expired', 'exhausted']),
  /** Orders that hold a use, those awaiting payment included. */
  useCount: z.number(),
  createdAt: instantSchema,
});
export type Coupon = z.output<typeof couponSchema>;
