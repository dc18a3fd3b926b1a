import { z } from 'zod';
import { LIMITS } from '../limits';
import { normalizePhone } from '../phone';
import { isStorableText } from '../storable-text';

/** Options for `refine`. The app translates a custom issue by its `rule`. */
export function describeRule(rule: string, message: string, path?: string[]): z.core.$ZodCustomParams {
  return { message, path, params: { rule } };
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, describeRule('text', 'Must not contain NUL or unpaired surrogates'));
}

/** A text that may be omitted. Blank becomes null, which clears the field in a PATCH. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null)
    .optional();
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const cityIdSchema = z.string().regex(/^\d{7}$/, 'Expected a seven-digit IBGE code');
export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const reasonSchema = createTextSchema(LIMITS.reasonLength).min(1);
export const searchQuerySchema = createTextSchema(LIMITS.searchQueryLength);
export const centsSchema = z.int().min(0).max(LIMITS.amountCents);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** An ISO 8601 instant in a request. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => text.startsWith('2'), describeRule('year', 'Expected a year from 2000 to 2999'));
/** An ISO 8601 instant in a response. The server writes it, so its format is not checked again. */
export const instantSchema = z.string().meta({ format: 'date-time' });

export const phoneSchema = z
  .string()
  .max(60)
  .refine(
    (text) => normalizePhone(text) !== null,
    describeRule('phone', 'Expected a Brazilian phone number with its area code'),
  )
  .overwrite((text) => normalizePhone(text) ?? text);

/** Strips what pasting adds: spaces, invisible marks, "mailto:" and a "Name <address>" wrapper. */
function normalizeEmail(text: string): string {
  const address = /<([^<>]+)>/.exec(text)?.[1] ?? text;
  return address
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

export const emailSchema = z
  .string()
  .max(LIMITS.emailLength, { abort: true })
  .overwrite(normalizeEmail)
  .check(z.email());

// Keyboards differ in how they encode an accented letter, so passwords are normalized.
export const passwordSchema = z
  .string()
  .normalize()
  .min(LIMITS.passwordMinLength)
  .max(LIMITS.passwordMaxLength);
export const currentPasswordSchema = z.string().normalize().min(1).max(LIMITS.passwordMaxLength);
