import { z } from 'zod';
import { isLoopbackHost } from '../loopback';
import { createRefinementOptions, requiredTextSchema, timeoutSchema } from '../setting-schemas';

const IMPLICIT_TLS_PORT = 465;

export const mailVariablesSchema = z.object({
  SMTP_HOST: requiredTextSchema.pipe(
    z.union([z.hostname(), z.ipv6()], 'must be a host name without scheme or port'),
  ),
  SMTP_PORT: z.coerce.number({ error: 'must be a port number' }).int().min(1).max(65_535).default(587),
  SMTP_USERNAME: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_FROM: requiredTextSchema.regex(
    /^([^\s<>@]+@[^\s<>@]+|[^<>]+<[^\s<>@]+@[^\s<>@]+>)$/,
    'must have the form user@example.com or Name <user@example.com>',
  ),
  SMTP_TIMEOUT_MS: timeoutSchema,
});

export const mailSettingsSchema = mailVariablesSchema
  .refine(
    (variables) => variables.SMTP_PASSWORD || !variables.SMTP_USERNAME,
    createRefinementOptions('SMTP_PASSWORD', 'is required with SMTP_USERNAME'),
  )
  .refine(
    (variables) => variables.SMTP_USERNAME || !variables.SMTP_PASSWORD,
    createRefinementOptions('SMTP_USERNAME', 'is required with SMTP_PASSWORD'),
  )
  .transform((variables) => ({
    host: variables.SMTP_HOST,
    port: variables.SMTP_PORT,
    tlsMode: getTlsMode(variables.SMTP_HOST, variables.SMTP_PORT),
    username: variables.SMTP_USERNAME,
    password: variables.SMTP_PASSWORD,
    from: variables.SMTP_FROM,
    timeoutMs: variables.SMTP_TIMEOUT_MS,
  }));

export type MailSettings = z.output<typeof mailSettingsSchema>;

function getTlsMode(host: string, port: number): 'implicit' | 'starttls' | 'none' {
  if (port === IMPLICIT_TLS_PORT) return 'implicit';
  // A local relay's STARTTLS certificate is usually self-signed and would fail verification.
  return isLoopbackHost(host) ? 'none' : 'starttls';
}
