import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { cardVariablesSchema } from '@freguesia/server/gateways/card/card-settings';
import { HyperswitchClient } from '@freguesia/server/gateways/card/hyperswitch-client';
import { createGateways, gatewaySettingsSchema } from '@freguesia/server/gateways/gateway-settings';
import { mailVariablesSchema } from '@freguesia/server/gateways/mail/mail-settings';
import { pixVariablesSchema } from '@freguesia/server/gateways/pix/pix-settings';
import { smsVariablesSchema } from '@freguesia/server/gateways/sms/sms-settings';

const MINIMAL_ENVIRONMENT = {
  SMTP_HOST: 'smtp.example.com',
  SMTP_FROM: 'contato@example.com',
  CARD_API_URL: 'https://cards.example.com/',
  CARD_API_KEY: 'key',
  CARD_PROFILE_ID: 'profile',
  CARD_WEBHOOK_SECRET: 'secret',
};

function listInvalidVariables(environment: object) {
  return gatewaySettingsSchema.safeParse(environment).error?.issues.map((issue) => issue.path.join('.'));
}

it('requires mail and a payment method', () => {
  expect(listInvalidVariables({})).toEqual(['SMTP_HOST', 'SMTP_FROM', 'PIX_API_URL']);
});

it('turns off a gateway whose variables are unset or empty', () => {
  const settings = gatewaySettingsSchema.parse({ ...MINIMAL_ENVIRONMENT, PIX_API_URL: '' });
  expect(createGateways(settings)).toMatchObject({
    pix: null,
    sms: null,
    card: expect.any(HyperswitchClient),
  });
});

it('names everything that partly configured gateways lack', () => {
  const variables = { SMTP_USERNAME: 'user', SMS_FROM: 'Freguesia', PIX_API_URL: 'https://bank.example.com' };
  expect(listInvalidVariables({ ...MINIMAL_ENVIRONMENT, ...variables })).toEqual([
    'SMTP_PASSWORD',
    'SMS_URL',
    'SMS_USERNAME',
    'SMS_PASSWORD',
    'PIX_TOKEN_URL',
    'PIX_CLIENT_ID',
    'PIX_KEY',
    'PIX_RECEIVER_NAME',
    'PIX_RECEIVER_CITY',
    'PIX_CLIENT_SECRET',
    'PIX_CERTIFICATE_FILE',
  ]);
});

it.each([
  ['CARD_API_URL', 'http://cards.example.com'],
  ['CARD_API_URL', 'http://127.0.0.1.example.com'],
  ['CARD_TIMEOUT_MS', '8s'],
  ['SMTP_HOST', 'smtp.example.com:587'],
  ['SMTP_PORT', '70000'],
  ['SMTP_FROM', 'Freguesia'],
  ['PIX_KEY', 'not a key'],
  ['PIX_CREDENTIAL_STYLE', 'json'],
  ['PIX_EXTRA_HEADERS', 'x-conta-corrente: 123'],
  ['PIX_CERTIFICATE_FILE', `${import.meta.filename}.missing`],
  ['PIX_CERTIFICATE_FILE', import.meta.filename],
])('rejects an invalid %s (case %#)', (name, value) => {
  expect(listInvalidVariables({ ...MINIMAL_ENVIRONMENT, [name]: value })).toContain(name);
});

it.each([
  ['smtp.example.com', '465', 'implicit'],
  ['smtp.example.com', '587', 'starttls'],
  ['smtp.example.com', '25', 'starttls'],
  ['localhost', '25', 'none'],
])('connects to mail server %s:%s with TLS mode %s', (host, port, expectedMode) => {
  const { mail } = gatewaySettingsSchema.parse({ ...MINIMAL_ENVIRONMENT, SMTP_HOST: host, SMTP_PORT: port });
  expect(mail.tlsMode).toBe(expectedMode);
});

it('explains every variable in .env.example', async () => {
  const example = await readFile(new URL('../../../.env.example', import.meta.url), 'utf8');
  const schemas = [mailVariablesSchema, smsVariablesSchema, pixVariablesSchema, cardVariablesSchema];
  const names = schemas.flatMap((schema) => Object.keys(schema.shape));
  expect(names.filter((name) => !example.includes(`${name}=`))).toEqual([]);
});
