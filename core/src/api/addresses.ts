import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  cityIdSchema,
  createOptionalTextSchema,
  createTextSchema,
  describeRule,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from './fields';

/** Accepts "80010-000" or "80.010 000" and gives the eight digits. */
export const postalCodeSchema = z
  .string()
  .max(20)
  .overwrite((text) => text.replace(/[\s.\u2010-\u2015-]/g, ''))
  .refine((digits) => /^\d{8}$/.test(digits), describeRule('postalCode', 'Expected eight digits'));

const labelSchema = createTextSchema(40);

export const addressInputSchema = z.object({
  label: labelSchema.default(''),
  street: nameSchema,
  number: createTextSchema(20).min(1),
  complement: createOptionalTextSchema(LIMITS.nameLength),
  district: nameSchema,
  cityId: cityIdSchema,
  postalCode: postalCodeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  reference: createOptionalTextSchema(LIMITS.noteLength),
});
export type AddressInput = z.output<typeof addressInputSchema>;

export const addressPatchSchema = addressInputSchema.extend({ label: labelSchema }).partial();

export const addressFieldsSchema = z.object({
  label: z.string(),
  street: z.string(),
  number: z.string(),
  complement: z.string().nullable(),
  district: z.string(),
  cityId: z.string(),
  postalCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  reference: z.string().nullable(),
});
export type AddressFields = z.output<typeof addressFieldsSchema>;

export const addressSchema = addressFieldsSchema.extend({ id: z.string(), userId: z.string() });
export type Address = z.output<typeof addressSchema>;
