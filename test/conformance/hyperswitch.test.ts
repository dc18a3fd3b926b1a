import { describe, expect, it } from 'vitest';
import { createProviderId } from '@freguesia/server/gateways/payment-gateway';
import { buildCharge, buildRefund, startTestStandIns } from '../support/gateway-fixtures';
import { readDataFile } from './data-directory';
import { OpenApiValidator, recordExchanges } from './openapi-validator';

/** Loads the definition, corrected where it cannot be compiled or contradicts Hyperswitch's server. */
function loadDefinition() {
  const definition = JSON.parse(readDataFile('card/hyperswitch-openapi.trimmed.json'), (_key, value) => {
    // Ajv refuses `nullable` without `type`.
    if (value?.nullable !== true || value.type) return value;
    const { nullable, ...schema } = value;
    return { anyOf: [schema, { type: 'null' }] };
  });
  const { schemas } = definition.components;
  // A captured, failed or cancelled payment has nothing left to capture, yet the stated minimum is 100.
  schemas.PaymentsResponse.properties.amount_capturable.minimum = 0;
  // The server nests an error under `error`, and names its `error_type` field `type`.
  const { error_type: type, message, code } = schemas.GenericErrorResponseOpenApi.properties;
  const error = {
    type: 'object',
    required: ['type', 'message', 'code'],
    properties: { type, message, code },
  };
  schemas.GenericErrorResponseOpenApi = { type: 'object', required: ['error'], properties: { error } };
  // Stricter than the definition, so that a misspelt optional field is a violation.
  for (const name of [
    'PaymentsCreateRequest',
    'PaymentsCancelRequest',
    'RefundRequest',
    'PaymentsResponse',
    'RefundResponse',
  ]) {
    schemas[name].additionalProperties = false;
  }
  return definition;
}

const validator = new OpenApiValidator(loadDefinition(), '/card');

/** Takes the real client through every operation, including repeats and refusals. */
async function runEveryOperation() {
  const {
    cardGateway,
    gateways: { card },
  } = await startTestStandIns();
  const exchanges = recordExchanges(cardGateway.requests);
  const [paidCharge, declinedCharge, abandonedCharge] = [buildCharge(), buildCharge(), buildCharge()];
  for (const charge of [paidCharge, paidCharge, declinedCharge, abandonedCharge])
    await card.createCharge(charge);
  await cardGateway.decline(declinedCharge.id);
  await cardGateway.setStatus(paidCharge.id, 'processing');
  const payment = await cardGateway.pay(paidCharge.id);
  cardGateway.queueRefundOutcomes(paidCharge.id, ['failed', 'pending', 'succeeded']);
  for (const refund of [100, 820, 1990].map((amountCents) => buildRefund(payment, amountCents))) {
    await card.createRefund(refund);
    await card.createRefund(refund);
  }
  await expect(card.createRefund(buildRefund(payment, 5000))).rejects.toMatchObject({ kind: 'refused' });
  await cardGateway.reverse(paidCharge.id);
  for (const charge of [paidCharge, declinedCharge, abandonedCharge]) await card.closeCharge(charge.id);
  await expect(card.getCharge(createProviderId())).rejects.toMatchObject({ kind: 'not_found' });
  return { exchanges, webhooks: cardGateway.webhooks.history };
}

describe('Hyperswitch definition', () => {
  it("accepts the client's requests and the stand-in's responses", async () => {
    const { exchanges } = await runEveryOperation();
    expect(new Set(exchanges.map(({ operation }) => operation)).size).toBe(5);
    expect(exchanges.flatMap((exchange) => validator.validateExchange(exchange))).toEqual([]);
  });

  it("accepts the stand-in's webhooks", async () => {
    const { webhooks } = await runEveryOperation();
    const schema = { $ref: '#/components/schemas/OutgoingWebhook' };
    expect(webhooks).toHaveLength(7);
    expect(
      webhooks.flatMap(({ body }) => validator.validateValue('webhook', schema, JSON.parse(body))),
    ).toEqual([]);
  });

  it('rejects an amount in reais', async () => {
    const [exchange] = (await runEveryOperation()).exchanges;
    const body = { ...(exchange.body as object), amount: 12.5 };
    expect(validator.validateExchange({ ...exchange, body })).toContainEqual(
      expect.stringContaining('request/amount'),
    );
  });
});
