import { z } from 'zod';
import { LANGUAGES } from '../languages';
import { MEMBER_ROLES } from '../permissions';
import {
  cityIdSchema,
  currentPasswordSchema,
  emailSchema,
  instantSchema,
  nameSchema,
  passwordSchema,
  phoneSchema,
} from './fields';

export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

export const userSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  isPhoneVerified: z.boolean(),
  isEmailVerified: z.boolean(),
  hasPassword: z.boolean(),
  roles: z.array(z.enum(['customer', 'merchant', 'operator'])),
  /** The businesses that the user owns or works at, oldest first. */
  memberships: z.array(
    z.object({ businessId: z.string(), businessName: z.string(), role: z.enum(MEMBER_ROLES) }),
  ),
  cityId: z.string().nullable(),
  /** Saves the app from loading the whole city list to show one name. */
  city: citySchema.nullable(),
  language: z.enum(LANGUAGES),
  notificationsEnabled: z.boolean(),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const registrationSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  email: emailSchema,
  password: passwordSchema,
  language: z.enum(LANGUAGES).optional(),
});
export type Registration = z.output<typeof registrationSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type Credentials = z.output<typeof credentialsSchema>;

export const userPatchSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    cityId: cityIdSchema,
    language: z.enum(LANGUAGES),
    notificationsEnabled: z.boolean(),
  })
  .partial();
export type UserPatch = z.output<typeof userPatchSchema>;
