import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { Hono, type HonoRequest } from 'hono';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { systemClock } from '@freguesia/server/gateways/clock';
import { ApiPixClient } from '@freguesia/server/gateways/pix/api-pix-client';
import { pixSettingsSchema } from '@freguesia/server/gateways/pix/pix-settings';
import { createApiPixRoutes } from '../../../dev/server/stand-ins/bank/api-pix-routes';
import { createTokenRoute, type TokenDialect } from '../../../dev/server/stand-ins/bank/oauth-routes';
import { createCertificate, type Certificate } from '../../support/certificates';
import { buildCharge, buildRefund, startTestStandIns } from '../../support/gateway-fixtures';

interface BankDialect {
  tokenPath: string;
  apiPath: string;
  tokenDialect: TokenDialect;
  /** The name under which the bank returns `pixCopiaECola`. */
  codeField?: string;
  /** The status that the bank returns in place of 201. */
  createdStatus?: number;
  acceptsRequest?: (request: HonoRequest) => boolean;
  /** The bank's row in docs/payments.md. */
  variables?: Record<string, string | undefined>;
}

const STANDARD_BANK: BankDialect = { tokenPath: '/oauth/token', apiPath: '/v2', tokenDialect: 'basic_form' };

const BANKS: Record<string, BankDialect> = {
  Efí: {
    ...STANDARD_BANK,
    tokenDialect: 'basic_json',
    acceptsRequest: (request) =>
      !request.path.includes('/webhook/') || request.header('x-skip-mtls-checking') === 'true',
    variables: { PIX_CREDENTIAL_STYLE: 'basic_json', PIX_EXTRA_HEADERS: 'x-skip-mtls-checking=true' },
  },
  Inter: {
    tokenPath: '/oauth/v2/token',
    apiPath: '/pix/v2',
    tokenDialect: 'form',
    acceptsRequest: (request) => request.header('x-conta-corrente') === '1234567',
    variables: { PIX_CREDENTIAL_STYLE: 'form', PIX_EXTRA_HEADERS: 'x-conta-corrente=1234567' },
  },
  'Banco do Brasil': {
    ...STANDARD_BANK,
    apiPath: '/pix/v2',
    codeField: 'textoImagemQRcode',
    acceptsRequest: (request) => request.query('gw-dev-app-key') === 'application-key',
    variables: { PIX_EXTRA_QUERY: 'gw-dev-app-key=application-key' },
  },
  Sicoob: {
    tokenPath: '/auth/realms/cooperado/protocol/openid-connect/token',
    apiPath: '/pix/api/v2',
    tokenDialect: 'form_without_secret',
    codeField: 'brcode',
    createdStatus: 200,
    acceptsRequest: (request) => request.header('client_id') === 'freguesia-dev',
    variables: {
      PIX_CREDENTIAL_STYLE: 'form',
      PIX_CLIENT_SECRET: undefined,
      PIX_EXTRA_HEADERS: 'client_id=freguesia-dev',
    },
  },
  Itaú: {
    tokenPath: '/as/token.oauth2',
    apiPath: '/pix_recebimentos/v2',
    tokenDialect: 'form',
    acceptsRequest: (request) => /^[0-9a-f-]{36}$/.test(request.header('x-correlationID') ?? ''),
    variables: { PIX_CREDENTIAL_STYLE: 'form', PIX_EXTRA_HEADERS: 'x-correlationID={uuid}' },
  },
};

let directory: string;
let bankCertificate: Certificate;
let clientCertificate: Certificate;
let unknownCertificate: Certificate;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'freguesia-certificates-'));
  bankCertificate = await createCertificate(directory, 'bank');
  clientCertificate = await createCertificate(directory, 'client');
  unknownCertificate = await createCertificate(directory, 'unknown');
});

afterAll(() => rm(directory, { recursive: true }));

/** Serves the stand-in bank in `dialect` over mutual TLS, and returns a client configured for it. */
async function startBank(dialect: BankDialect) {
  const { bank, environment } = await startTestStandIns();
  const { codeField = 'pixCopiaECola', createdStatus = 201, acceptsRequest = () => true } = dialect;
  const app = new Hono()
    .route(dialect.tokenPath, createTokenRoute(bank, dialect.tokenDialect))
    .use(async (context, next) => {
      if (!acceptsRequest(context.req)) return context.json({}, 403);
      await next();
      const status = context.res.status === 201 ? createdStatus : context.res.status;
      context.res = new Response((await context.res.text()).replace('pixCopiaECola', codeField), { status });
    })
    .route(dialect.apiPath, createApiPixRoutes(bank));
  const tlsOptions = {
    cert: bankCertificate.cert,
    key: bankCertificate.key,
    ca: clientCertificate.cert,
    requestCert: true,
  };
  const server = createServer(tlsOptions, getRequestListener(app.fetch)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const origin = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const settings = pixSettingsSchema.parse({
    ...environment,
    PIX_API_URL: origin + dialect.apiPath,
    PIX_TOKEN_URL: origin + dialect.tokenPath,
    PIX_CERTIFICATE_FILE: clientCertificate.certificatePath,
    PIX_PRIVATE_KEY_FILE: clientCertificate.keyPath,
    PIX_CA_FILE: bankCertificate.certificatePath,
    // Differs from the bank's, so that a code built by the client is told apart from the bank's own.
    PIX_RECEIVER_CITY: 'Maceió',
    ...dialect.variables,
  });
  return { bank, pix: new ApiPixClient(settings, systemClock) };
}

it.each(Object.entries(BANKS))(
  'registers, charges and refunds with the settings of %s',
  async (_name, dialect) => {
    const { bank, pix } = await startBank(dialect);
    const { code } = await pix.createCharge(buildCharge());
    await pix.createRefund(buildRefund(await bank.pay(code), 1250));
    await pix.registerWebhook('https://freguesia.example/webhooks/bank');
    expect(bank.listRefunds()).toEqual([{ code, amountCents: 1250 }]);
  },
);

it('builds a payable code from location when the bank returns none', async () => {
  const { bank, pix } = await startBank({ ...STANDARD_BANK, codeField: 'unknownField' });
  const { id, code } = await pix.createCharge(buildCharge());
  expect(code).toContain('6006MACEIO');
  expect(bank.getCharge(code).id).toBe(id);
});

describe('mutual TLS', () => {
  it('accepts the certificate and its key in one file', async () => {
    const bundlePath = join(directory, 'bundle.pem');
    await writeFile(bundlePath, `${clientCertificate.cert}\n${clientCertificate.key}`);
    const variables = { PIX_CERTIFICATE_FILE: bundlePath, PIX_PRIVATE_KEY_FILE: undefined };
    const { pix } = await startBank({ ...STANDARD_BANK, variables });
    expect(await pix.createCharge(buildCharge())).toMatchObject({ status: 'open' });
  });

  it('fails with a client certificate that the bank does not know', async () => {
    const variables = {
      PIX_CERTIFICATE_FILE: unknownCertificate.certificatePath,
      PIX_PRIVATE_KEY_FILE: unknownCertificate.keyPath,
    };
    const { pix } = await startBank({ ...STANDARD_BANK, variables });
    await expect(pix.createCharge(buildCharge())).rejects.toThrow('PIX token request got no response');
  });

  it('does not trust an unknown server certificate', async () => {
    const { pix } = await startBank({ ...STANDARD_BANK, variables: { PIX_CA_FILE: undefined } });
    await expect(pix.createCharge(buildCharge())).rejects.toMatchObject({
      cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
    });
  });

  it('rejects a private key that belongs to another certificate', async () => {
    const variables = { PIX_PRIVATE_KEY_FILE: unknownCertificate.keyPath };
    await expect(startBank({ ...STANDARD_BANK, variables })).rejects.toMatchObject({
      issues: [{ path: ['PIX_PRIVATE_KEY_FILE'] }],
    });
  });
});
