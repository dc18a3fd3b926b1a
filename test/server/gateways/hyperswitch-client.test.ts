import { describe, expect, it } from 'vitest';
import { cardSettingsSchema } from '@freguesia/server/gateways/card/card-settings';
import { HyperswitchClient } from '@freguesia/server/gateways/card/hyperswitch-client';
import { serializePayment } from '../../../dev/server/stand-ins/card/hyperswitch-resources';
import { buildCharge, startTestStandIns } from '../../support/gateway-fixtures';

/** Creates an open charge, and returns a client whose settings are overridden by `variables`. */
async function setUpCharge(variables = {}) {
  const { cardGateway, gateways, environment, clock } = await startTestStandIns();
  const { id } = await gateways.card.createCharge(buildCharge());
  const card = new HyperswitchClient(cardSettingsSchema.parse({ ...environment, ...variables }), clock);

  /** Reads the charge with `fields` replaced in the provider's response. */
  function getChargeWithFields(fields: object) {
    const body = JSON.stringify({ ...serializePayment(cardGateway.getCharge(id)), ...fields });
    cardGateway.requests.failNext({ operation: 'getCharge' }, { status: 200, body });
    return card.getCharge(id);
  }
  return { cardGateway, card, id, getChargeWithFields };
}

describe('charges', () => {
  it.each([
    ['pt-BR', 'pt'],
    ['en', 'en'],
  ])('opens the card page for language %s with locale %s', async (language, locale) => {
    const { card } = await setUpCharge();
    const { url } = await card.createCharge(buildCharge({ language }));
    expect(new URL(url).search).toBe(`?locale=${locale}`);
  });

  it("creates a charge in the last seconds before the order's deadline", async () => {
    const { card } = await setUpCharge();
    expect(await card.createCharge(buildCharge({ expiresAt: new Date() }))).toMatchObject({ status: 'open' });
  });

  it('reports a decline with its code', async () => {
    const { card, cardGateway, id } = await setUpCharge();
    await cardGateway.decline(id, { declineCode: 'insufficient_funds' });
    expect(await card.getCharge(id)).toMatchObject({
      status: 'declined',
      declineCode: 'insufficient_funds',
      payments: [],
    });
  });

  it('leaves a processing charge unclosed', async () => {
    const { card, cardGateway, id } = await setUpCharge();
    await cardGateway.setStatus(id, 'processing');
    expect(await card.closeCharge(id)).toMatchObject({ status: 'processing' });
  });

  it.each(['requires_capture', 'partially_captured', 'conflicted'])(
    'flags status %s for review',
    async (status) => {
      const { getChargeWithFields } = await setUpCharge();
      expect(await getChargeWithFields({ status })).toMatchObject({
        status: 'needs_review',
        providerStatus: status,
      });
    },
  );

  it('does not count a payment in another currency', async () => {
    const { getChargeWithFields } = await setUpCharge();
    const charge = await getChargeWithFields({ status: 'succeeded', currency: 'USD' });
    expect(charge).toMatchObject({ status: 'needs_review', payments: [] });
  });

  it('counts lost and accepted disputes as reversals', async () => {
    const { getChargeWithFields } = await setUpCharge();
    const disputes = ['opened', 'won', 'lost', 'accepted'].map((name) => ({
      dispute_id: name,
      dispute_status: `dispute_${name}`,
      amount: '1000',
    }));
    const { reversals } = await getChargeWithFields({ status: 'succeeded', disputes });
    expect(reversals.map((reversal) => reversal.reference)).toEqual(['lost', 'accepted']);
  });

  it('counts an expired chargeback as a reversal, and not an expired inquiry', async () => {
    const { getChargeWithFields } = await setUpCharge();
    const disputes = ['pre_dispute', 'dispute'].map((stage) => ({
      dispute_id: stage,
      dispute_stage: stage,
      dispute_status: 'dispute_expired',
      amount: '1000',
    }));
    const { reversals } = await getChargeWithFields({ status: 'succeeded', disputes });
    expect(reversals.map((reversal) => reversal.reference)).toEqual(['dispute']);
  });

  it('reports a timeout as unknown_outcome', async () => {
    const { card, cardGateway, id } = await setUpCharge({ CARD_TIMEOUT_MS: '100' });
    cardGateway.requests.pauseNext({ operation: 'getCharge' });
    await expect(card.getCharge(id)).rejects.toMatchObject({ kind: 'unknown_outcome' });
  });

  it('reports a wrong API key as unauthorized', async () => {
    const { card, id } = await setUpCharge({ CARD_API_KEY: 'wrong' });
    await expect(card.getCharge(id)).rejects.toMatchObject({ kind: 'unauthorized', providerCode: 'IR_01' });
  });
});

describe('webhook signature', () => {
  async function setUpWebhook(variables = {}) {
    const { card, cardGateway, id } = await setUpCharge(variables);
    await cardGateway.pay(id);
    const [{ body, headers }] = cardGateway.webhooks.history;
    return { card, body, headers: new Headers(headers) };
  }

  it('rejects a modified body', async () => {
    const { card, body, headers } = await setUpWebhook();
    expect(card.parseWebhook({ body: body.replace('5000', '5001'), headers })).toBeNull();
  });

  it('rejects a missing signature', async () => {
    const { card, body } = await setUpWebhook();
    expect(card.parseWebhook({ body, headers: new Headers() })).toBeNull();
  });

  it('rejects a signature made with another secret', async () => {
    const { card, body, headers } = await setUpWebhook({ CARD_WEBHOOK_SECRET: 'another-secret' });
    expect(card.parseWebhook({ body, headers })).toBeNull();
  });
});
