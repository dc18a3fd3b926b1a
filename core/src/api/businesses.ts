import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { LIMITS } from '../limits';
import { FULFILMENT_MODES } from '../order-states';
import { addressFieldsSchema } from './addresses';
import { instantSchema } from './fields';

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time from 00:00 to 23:59');
export const daySlotsSchema = z
  .array(z.tuple([timeSchema, timeSchema]))
  .max(LIMITS.slotsPerDay)
  .default([]);

/** An omitted weekday is closed. */
export const hoursSchema = z.strictObject({
  0: daySlotsSchema,
  1: daySlotsSchema,
  2: daySlotsSchema,
  3: daySlotsSchema,
  4: daySlotsSchema,
  5: daySlotsSchema,
  6: daySlotsSchema,
});

/** A business in a list. Photo URLs are relative to the API's address. */
export const businessSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  category: z.enum(CATEGORIES),
  description: z.string(),
  phone: z.string(),
  logoUrl: z.string().nullable(),
  coverThumbnailUrl: z.string().nullable(),
  addressId: z.string(),
  cityId: z.string(),
  lat: z.number(),
  lng: z.number(),
  hours: hoursSchema,
  isOpenManual: z.boolean(),
  isOpen: z.boolean(),
  nextOpening: z.object({ daysAhead: z.number(), weekday: z.number(), time: z.string() }).nullable(),
  modes: z.array(z.enum(FULFILMENT_MODES)),
  deliveryFeeCents: z.number(),
  deliveryRadiusKm: z.number(),
  deliveryBands: z.array(z.object({ upToKm: z.number(), feeCents: z.number() })),
  freeDeliveryAboveCents: z.number().nullable(),
  minOrderCents: z.number(),
  prepMinutes: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  createdAt: instantSchema,
});
export type BusinessSummary = z.output<typeof businessSummarySchema>;

/** All of it is public: consumer law requires showing the seller's legal details. */
export const businessSchema = businessSummarySchema.extend({
  logoPhotoId: z.string().nullable(),
  coverPhotoId: z.string().nullable(),
  coverUrl: z.string().nullable(),
  address: addressFieldsSchema,
  timeZone: z.string(),
  reopenAt: instantSchema.nullable(),
  /** True when the business paused itself after two accept timeouts in a row. */
  isAutoPaused: z.boolean(),
  /** Only members and operators can read a suspended business. */
  isSuspended: z.boolean(),
  acceptsScheduled: z.boolean(),
  /** The maximum number of scheduled orders in one half-hour slot; null for no limit. */
  slotCapacity: z.number().nullable(),
  hasCoupons: z.boolean(),
  legalName: z.string().nullable(),
  taxId: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type Business = z.output<typeof businessSchema>;
