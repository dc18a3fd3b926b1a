import { existsSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { type GatewaySettings, gatewaySettingsSchema } from './gateways/gateway-settings';
import { createRefinementOptions, requiredTextSchema, serviceUrlSchema } from './gateways/setting-schemas';
import { WEB_APP_PATH } from './http/web-app';
import { WEB_BUILD_DIRECTORY } from './paths';
import type { ServerSettings } from './settings';

/** A path, whose output is the file's content. */
const fileContentSchema = requiredTextSchema.transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    context.addIssue({
      code: 'custom',
      message: `names a file that cannot be read: ${path}`,
      continue: true,
    });
    return path;
  }
});

function createListSchema(entrySchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(entrySchema));
}

function createIntegerSchema(min: number, max: number, defaultValue: number): z.ZodType<number> {
  return z.coerce
    .number({ error: `must be an integer from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max)
    .default(defaultValue);
}

const variablesSchema = z
  .object({
    DATABASE_URL: requiredTextSchema,
    DATABASE_POOL_SIZE: createIntegerSchema(2, 200, 10),
    PUBLIC_URL: serviceUrlSchema,
    HOST: z.string().default('0.0.0.0'),
    PORT: createIntegerSchema(1, 65_535, 3000),
    TLS_CERT_FILE: fileContentSchema.optional(),
    TLS_KEY_FILE: fileContentSchema.optional(),
    TRUSTED_PROXIES: createListSchema(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
    ),
    CORS_ORIGINS: createListSchema(serviceUrlSchema),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
    METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
    COMMISSION_PERCENT: z
      .string()
      .regex(/^\d{1,2}([.,]\d{1,2})?$/, 'must be a percentage from 0 to 99.99')
      .default('0'),
    PAYOUT_HOLD_DAYS: createIntegerSchema(0, 365, 7),
    DAILY_SMS_LIMIT: createIntegerSchema(10, 10_000_000, 2000),
    MAP_TILE_URL: z.string().startsWith('https://', 'must be an https URL template').optional(),
    WELL_KNOWN_DIRECTORY: z.string().refine(existsSync, 'must name a directory that exists').optional(),
    OPERATOR_NAME: requiredTextSchema,
    OPERATOR_CONTACT: requiredTextSchema,
    TERMS_FILE: fileContentSchema,
    PRIVACY_FILE: fileContentSchema,
  })
  .refine(
    (variables) => !variables.TLS_CERT_FILE === !variables.TLS_KEY_FILE,
    createRefinementOptions('TLS_KEY_FILE', 'and TLS_CERT_FILE must be set together'),
  )
  .refine(
    (variables) =>
      !String(variables.PUBLIC_URL).startsWith('https:') ||
      variables.TLS_CERT_FILE ||
      variables.TRUSTED_PROXIES.length > 0,
    createRefinementOptions(
      'TRUSTED_PROXIES',
      'must name the proxy that serves HTTPS, unless TLS_CERT_FILE is set',
    ),
  );

function createServerSettings(variables: z.output<typeof variablesSchema>): ServerSettings {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    appUrl: variables.PUBLIC_URL + WEB_APP_PATH,
    webRoot: WEB_BUILD_DIRECTORY,
    wellKnownDirectory: variables.WELL_KNOWN_DIRECTORY ?? null,
    tls: cert && key ? { cert, key } : null,
    trustedProxies: variables.TRUSTED_PROXIES,
    corsOrigins: variables.CORS_ORIGINS,
    commissionBasisPoints: Math.round(Number(variables.COMMISSION_PERCENT.replace(',', '.')) * 100),
    payoutHoldDays: variables.PAYOUT_HOLD_DAYS,
    dailySmsLimit: variables.DAILY_SMS_LIMIT,
    mapTileUrl: variables.MAP_TILE_URL ?? null,
    metricsToken: variables.METRICS_TOKEN ?? null,
    legal: {
      operatorName: variables.OPERATOR_NAME,
      contact: variables.OPERATOR_CONTACT,
      terms: variables.TERMS_FILE,
      privacyNotice: variables.PRIVACY_FILE,
    },
  };
}

export type EnvironmentResult =
  | { ok: true; settings: ServerSettings; gatewaySettings: GatewaySettings; logLevel: string }
  | { ok: false; problems: string[] };

/** Validates every production setting, and reports all the problems together. */
export function parseEnvironment(environment: NodeJS.ProcessEnv): EnvironmentResult {
  const variables = variablesSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  const gateways = gatewaySettingsSchema.safeParse(environment);
  if (variables.success && gateways.success) {
    return {
      ok: true,
      settings: createServerSettings(variables.data),
      gatewaySettings: gateways.data,
      logLevel: variables.data.LOG_LEVEL,
    };
  }
  const issues = [variables, gateways].flatMap((result) => result.error?.issues ?? []);
  return { ok: false, problems: issues.map(({ path, message }) => `${String(path[0])} ${message}`) };
}
