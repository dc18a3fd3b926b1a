import { z } from 'zod';
import { requiredTextSchema, serviceUrlSchema, timeoutSchema } from '../setting-schemas';

export const smsVariablesSchema = z.object({
  SMS_URL: serviceUrlSchema,
  SMS_USERNAME: requiredTextSchema,
  SMS_PASSWORD: requiredTextSchema,
  SMS_FROM: requiredTextSchema,
  SMS_TIMEOUT_MS: timeoutSchema,
});

export const smsSettingsSchema = smsVariablesSchema.transform((variables) => ({
  url: variables.SMS_URL,
  username: variables.SMS_USERNAME,
  password: variables.SMS_PASSWORD,
  from: variables.SMS_FROM,
  timeoutMs: variables.SMS_TIMEOUT_MS,
}));

export type SmsSettings = z.output<typeof smsSettingsSchema>;
