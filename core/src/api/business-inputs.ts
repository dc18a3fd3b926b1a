import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { LIMITS } from '../limits';
import { FULFILMENT_MODES } from '../order-states';
import { addressInputSchema } from './addresses';
import { hoursSchema } from './businesses';
import {
  centsSchema,
  createOptionalTextSchema,
  createTextSchema,
  describeRule,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
} from './fields';

/** A CPF, or a numeric or alphanumeric CNPJ, stored without punctuation. */
export const taxIdSchema = z
  .string()
  .max(30)
  .overwrite((text) => text.replace(/[\s./-]/g, '').toUpperCase())
  .refine(
    (taxId) => isValidCpf(taxId) || isValidCnpj(taxId, { version: 2 }),
    describeRule('taxId', 'Expected a valid CPF or CNPJ'),
  );

const distanceKmSchema = z.number().min(0).max(LIMITS.deliveryRadiusKm);

const deliveryBandsSchema = z
  .array(z.object({ upToKm: distanceKmSchema.positive(), feeCents: centsSchema }))
  .max(LIMITS.deliveryBands)
  .refine(
    (bands) => new Set(bands.map((band) => band.upToKm)).size === bands.length,
    describeRule('duplicate', 'Each band needs a different upToKm'),
  )
  .overwrite((bands) => [...bands].sort((a, b) => a.upToKm - b.upToKm));

export const businessInputSchema = z.object({
  name: nameSchema,
  category: z.enum(CATEGORIES),
  description: createTextSchema(LIMITS.descriptionLength).optional(),
  phone: phoneSchema,
  logoPhotoId: idSchema.nullish(),
  coverPhotoId: idSchema.nullish(),
  address: addressInputSchema,
  hours: hoursSchema,
  isOpenManual: z.boolean().optional(),
  modes: z
    .array(z.enum(FULFILMENT_MODES))
    .min(1)
    .max(FULFILMENT_MODES.length)
    .overwrite((modes) => [...new Set(modes)]),
  deliveryFeeCents: centsSchema.optional(),
  deliveryRadiusKm: distanceKmSchema.optional(),
  deliveryBands: deliveryBandsSchema.optional(),
  freeDeliveryAboveCents: centsSchema.nullish(),
  minOrderCents: centsSchema.optional(),
  prepMinutes: z.int().min(0).max(LIMITS.prepMinutes).optional(),
  acceptsScheduled: z.boolean().optional(),
  slotCapacity: z.int().min(1).max(1000).nullish(),
  legalName: createOptionalTextSchema(LIMITS.nameLength),
  taxId: taxIdSchema.nullish(),
  contactEmail: emailSchema.nullish(),
});
export type BusinessInput = z.output<typeof businessInputSchema>;

export const businessPatchSchema = businessInputSchema.partial();
export type BusinessPatch = z.output<typeof businessPatchSchema>;

export const pauseInputSchema = z.object({ minutes: z.int().min(1).max(LIMITS.pauseMinutes) });
