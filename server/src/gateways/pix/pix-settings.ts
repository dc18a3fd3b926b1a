import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { z } from 'zod';
import {
  createRefinementOptions,
  requiredTextSchema,
  serviceUrlSchema,
  timeoutSchema,
} from '../setting-schemas';

const pemFileSchema = z
  .string()
  .transform((path, context) => {
    try {
      return readFileSync(path, 'utf8');
    } catch {
      context.addIssue(`must be a readable file, but ${path} is not`);
      return z.NEVER;
    }
  })
  .pipe(z.string().includes('-----BEGIN ', 'must be a PEM file'));

const pixKeySchema = requiredTextSchema
  .transform((key) => getPixKeyInfo(key)?.value)
  .pipe(z.string('must be a PIX key: CPF, CNPJ, e-mail, phone or random key'));

const pairsSchema = z
  .string()
  .regex(/^[\w-]+=[^&]+(&[\w-]+=[^&]+)*$/, 'must have the form name=value&name=value')
  .transform((pairs) => Object.fromEntries(new URLSearchParams(pairs)))
  .default({});

export const pixVariablesSchema = z.object({
  PIX_API_URL: serviceUrlSchema,
  PIX_TOKEN_URL: serviceUrlSchema,
  PIX_CLIENT_ID: requiredTextSchema,
  PIX_CLIENT_SECRET: z.string().optional(),
  PIX_CREDENTIAL_STYLE: z
    .enum(['basic_form', 'basic_json', 'form'], 'must be basic_form, basic_json or form')
    .default('basic_form'),
  PIX_SCOPES: z.string().default('cob.read cob.write pix.read pix.write webhook.read webhook.write'),
  PIX_KEY: pixKeySchema,
  PIX_RECEIVER_NAME: requiredTextSchema,
  PIX_RECEIVER_CITY: requiredTextSchema,
  PIX_CERTIFICATE_FILE: pemFileSchema.optional(),
  PIX_PRIVATE_KEY_FILE: pemFileSchema.optional(),
  PIX_CA_FILE: pemFileSchema.optional(),
  PIX_EXTRA_HEADERS: pairsSchema,
  PIX_EXTRA_QUERY: pairsSchema,
  PIX_TIMEOUT_MS: timeoutSchema,
});

export const pixSettingsSchema = pixVariablesSchema
  .refine(
    (variables) => variables.PIX_CLIENT_SECRET || variables.PIX_CREDENTIAL_STYLE === 'form',
    createRefinementOptions('PIX_CLIENT_SECRET', 'is required unless PIX_CREDENTIAL_STYLE is form'),
  )
  .refine(
    (variables) => variables.PIX_CERTIFICATE_FILE || !/^https:/i.test(variables.PIX_API_URL),
    createRefinementOptions('PIX_CERTIFICATE_FILE', 'is required: banks authenticate clients by mutual TLS'),
  )
  .transform((variables) => ({
    apiUrl: variables.PIX_API_URL,
    tokenUrl: variables.PIX_TOKEN_URL,
    clientId: variables.PIX_CLIENT_ID,
    clientSecret: variables.PIX_CLIENT_SECRET,
    credentialStyle: variables.PIX_CREDENTIAL_STYLE,
    scopes: variables.PIX_SCOPES,
    key: variables.PIX_KEY,
    receiver: { name: variables.PIX_RECEIVER_NAME, city: variables.PIX_RECEIVER_CITY },
    tls: {
      cert: variables.PIX_CERTIFICATE_FILE,
      key: variables.PIX_PRIVATE_KEY_FILE ?? variables.PIX_CERTIFICATE_FILE,
      ca: variables.PIX_CA_FILE,
    },
    extraHeaders: variables.PIX_EXTRA_HEADERS,
    extraQuery: variables.PIX_EXTRA_QUERY,
    timeoutMs: variables.PIX_TIMEOUT_MS,
  }))
  .refine(({ tls }) => isValidKeyPair(tls), {
    path: ['PIX_PRIVATE_KEY_FILE'],
    error: 'must hold the unencrypted private key of PIX_CERTIFICATE_FILE',
    when: ({ issues }) => issues.length === 0,
  });

export type PixSettings = z.output<typeof pixSettingsSchema>;

function isValidKeyPair({ cert, key }: { cert?: string; key?: string }): boolean {
  try {
    createSecureContext({ cert, key });
    return true;
  } catch {
    return false;
  }
}
