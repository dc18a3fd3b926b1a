import { z } from 'zod';
import { CODE_LENGTH } from '../codes';
import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { isMobilePhone, normalizePhone } from '../phone';
import {
  createOptionalTextSchema,
  currentPasswordSchema,
  describeRule,
  emailSchema,
  passwordSchema,
  phoneSchema,
} from './fields';

/** Accepts "123 456" or "123-456" and gives the digits. */
const codeSchema = z
  .string()
  .max(20)
  .overwrite((text) => text.replace(/\D/g, ''))
  .refine((digits) => digits.length === CODE_LENGTH, describeRule('code', `Expected ${CODE_LENGTH} digits`));

/** A number that can receive SMS. */
export const mobilePhoneSchema = phoneSchema.refine(
  (phone) => normalizePhone(phone) === null || isMobilePhone(phone),
  describeRule('mobilePhone', 'Expected a mobile number: a landline cannot receive SMS'),
);

/** `password` for an account that has one, else the `code` sent by POST /me/identity/request. */
export const identityProofSchema = z.object({
  password: currentPasswordSchema.optional(),
  code: codeSchema.optional(),
});
export type IdentityProof = z.output<typeof identityProofSchema>;

export const phoneCodeRequestSchema = z.object({
  phone: mobilePhoneSchema,
  language: z.enum(LANGUAGES).optional(),
});
export type PhoneCodeRequest = z.output<typeof phoneCodeRequestSchema>;

export const phoneSignInSchema = phoneCodeRequestSchema.extend({
  code: codeSchema,
  /** Ignored for an existing account. */
  name: createOptionalTextSchema(LIMITS.nameLength),
  /** Refuses a new account with no `name`, and keeps the code valid, instead of giving it a default name. */
  requireName: z.boolean().optional(),
});
export type PhoneSignIn = z.output<typeof phoneSignInSchema>;

/** Without `phone`, verifies the account's own number. A different number needs the identity proof. */
export const phoneVerificationRequestSchema = identityProofSchema.extend({
  phone: mobilePhoneSchema.optional(),
});
/** Without `email`, verifies the account's own address. A different address needs the identity proof. */
export const emailVerificationRequestSchema = identityProofSchema.extend({ email: emailSchema.optional() });
export const verificationSchema = z.object({ code: codeSchema });

export const passwordResetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: passwordSchema,
});
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: passwordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;
