import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { createProviderId } from '@freguesia/server/gateways/payment-gateway';
import { chargeResponseSchema, refundResponseSchema } from '@freguesia/server/gateways/pix/api-pix-schemas';
import { buildBrCode } from '@freguesia/server/gateways/pix/br-code';
import { computeBrCodeChecksum } from '../support/br-code-checksum';
import { buildCharge, buildRefund, startTestStandIns } from '../support/gateway-fixtures';
import { readDataFile } from './data-directory';
import { OpenApiValidator, recordExchanges } from './openapi-validator';

// The definition declares `location` a URI, although its own examples and the BR Code omit the scheme.
const definition = parse(readDataFile('pix/openapi.yaml'), (key, value) =>
  key === 'location' && typeof value === 'object' ? { ...value, format: 'uri-reference' } : value,
);
const validator = new OpenApiValidator(definition, '/bank/v2');
const publishedCodes: { kind: string; code: string; crc: string }[] = JSON.parse(
  readDataFile('pix/brcode-examples.json'),
);

/** Takes the real client through every operation, including repeats and refusals. */
async function runEveryOperation() {
  const {
    bank,
    gateways: { pix },
  } = await startTestStandIns();
  const exchanges = recordExchanges(bank.requests);
  const charge = buildCharge();
  await pix.createCharge(charge);
  await pix.createCharge(charge);
  const payment = await bank.pay(charge.id);
  await pix.createCharge(charge);
  bank.queueRefundOutcomes(charge.id, ['failed', 'pending', 'succeeded']);
  for (const refund of [1, 820, 1990].map((amountCents) => buildRefund(payment, amountCents))) {
    await pix.createRefund(refund);
    await pix.createRefund(refund);
  }
  await expect(pix.createRefund(buildRefund(payment, 5000))).rejects.toMatchObject({ kind: 'refused' });
  await bank.reverse(charge.id);
  await pix.closeCharge(charge.id);
  await pix.closeCharge((await pix.createCharge(buildCharge({ description: 'Pão 🍞 '.repeat(40) }))).id);
  await expect(pix.getCharge(createProviderId())).rejects.toMatchObject({ kind: 'not_found' });
  await pix.registerWebhook('https://freguesia.example/webhooks/bank');
  // The definition leaves the token endpoint to each bank.
  return {
    exchanges: exchanges.filter(({ operation }) => operation !== 'createToken'),
    webhooks: bank.webhooks.history,
  };
}

describe('API Pix definition', () => {
  it("accepts the client's requests and the stand-in's responses", async () => {
    const { exchanges } = await runEveryOperation();
    expect(new Set(exchanges.map(({ operation }) => operation)).size).toBe(6);
    expect(exchanges.flatMap((exchange) => validator.validateExchange(exchange))).toEqual([]);
  });

  it("accepts the stand-in's webhooks", async () => {
    const { webhooks } = await runEveryOperation();
    const payload = definition.components.requestBodies.WebhookPixBody;
    expect(webhooks).toHaveLength(4);
    expect(
      webhooks.flatMap(({ body }) => validator.validatePayload('webhook', payload, JSON.parse(body))),
    ).toEqual([]);
  });

  it('rejects an amount with a decimal comma', async () => {
    const [exchange] = (await runEveryOperation()).exchanges;
    const body = { ...(exchange.body as object), valor: { original: '12,50' } };
    expect(validator.validateExchange({ ...exchange, body })).toEqual([
      expect.stringContaining('request/valor/original'),
    ]);
  });

  it.each([
    ['cobResponse', chargeResponseSchema],
    ['devolucaoResponse', refundResponseSchema],
  ])('has only %s examples that the client can read', (prefix, schema) => {
    const examples = Object.entries<{ value: unknown }>(definition.components.examples).filter(([name]) =>
      name.startsWith(prefix),
    );
    expect(examples).not.toEqual([]);
    expect(examples.filter(([, example]) => !schema.safeParse(example.value).success)).toEqual([]);
  });
});

describe('published BR Codes', () => {
  it('builds the dynamic example character for character', () => {
    const code = publishedCodes.find(({ kind }) => kind === 'dynamic')?.code ?? '';
    const location = getPixPayloadInfo(code)?.url ?? '';
    expect(buildBrCode(location, { name: 'Fulano de Tal', city: 'Brasília' })).toBe(code);
  });

  it.each(publishedCodes)('gives $crc by the checksum that our codes are tested against', ({ code, crc }) => {
    expect(computeBrCodeChecksum(code.slice(0, -4))).toBe(crc);
  });
});
