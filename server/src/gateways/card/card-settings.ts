import { z } from 'zod';
import { requiredTextSchema, serviceUrlSchema, timeoutSchema } from '../setting-schemas';

export const cardVariablesSchema = z.object({
  CARD_API_URL: serviceUrlSchema,
  CARD_API_KEY: requiredTextSchema,
  CARD_PROFILE_ID: requiredTextSchema,
  CARD_WEBHOOK_SECRET: requiredTextSchema,
  CARD_PUBLIC_URL: serviceUrlSchema.optional(),
  CARD_TIMEOUT_MS: timeoutSchema,
});

export const cardSettingsSchema = cardVariablesSchema.transform((variables) => ({
  apiUrl: variables.CARD_API_URL,
  apiKey: variables.CARD_API_KEY,
  profileId: variables.CARD_PROFILE_ID,
  webhookSecret: variables.CARD_WEBHOOK_SECRET,
  publicUrl: variables.CARD_PUBLIC_URL ?? variables.CARD_API_URL,
  timeoutMs: variables.CARD_TIMEOUT_MS,
}));

export type CardSettings = z.output<typeof cardSettingsSchema>;
