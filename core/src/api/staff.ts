import { z } from 'zod';
import { MEMBER_ROLES } from '../permissions';
import { mobilePhoneSchema } from './accounts';
import { emailSchema, instantSchema } from './fields';

export const invitationInputSchema = z
  .object({ phone: mobilePhoneSchema.optional(), email: emailSchema.optional() })
  .refine(
    ({ phone, email }) => (phone === undefined) !== (email === undefined),
    'Expected exactly one of phone and email',
  );
export type InvitationInput = z.output<typeof invitationInputSchema>;

/** It looks the same whether or not its phone or e-mail belongs to an account. */
export const invitationSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  businessName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  expiresAt: instantSchema,
});
export type Invitation = z.output<typeof invitationSchema>;

export const memberSchema = z.object({
  userId: z.string(),
  name: z.string(),
  role: z.enum(MEMBER_ROLES),
  createdAt: instantSchema,
});
export type Member = z.output<typeof memberSchema>;
