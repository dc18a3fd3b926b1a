import { afterEach, describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import { payOrderByPix, placeOrder } from '../support/order-factories';
import {
  createChargedScenario,
  createPaidScenario,
  createParties,
  getBalances,
  startAuditedServer,
} from '../support/order-suite';

const server = await startAuditedServer();
const { bank, cardGateway, clock } = server.standIns;

afterEach(() => {
  bank.requests.clear();
  cardGateway.requests.clear();
});

describe.each(['pix', 'card'] as const)('%s', (paymentMethod) => {
  test('concurrent requests for the charge get the same reply', async () => {
    const { customer, shop } = await createParties(server);
    const { id } = await placeOrder(customer, shop, { paymentMethod });
    const replies = await Promise.all(
      [1, 2, 3].map(() => customer.api.post(`/orders/${id}/${paymentMethod}`)),
    );
    expect(replies).toEqual(Array(3).fill(replies[0]));
  });

  test('five concurrent webhooks record one payment', async () => {
    const { shop, provider, chargeId, listNotificationKinds } = await createChargedScenario(server, {
      paymentMethod,
    });
    await provider.pay(chargeId, { webhooks: 5 });
    expect(await listNotificationKinds()).toEqual(['paid']);
    expect(await getBalances(server, shop)).toMatchObject({ captured: -4000, in_progress: 4000 });
  });

  test('a payment with no webhook is found within 15 seconds', async () => {
    const { provider, chargeId, getOrder } = await createChargedScenario(server, { paymentMethod });
    await provider.pay(chargeId, { webhooks: 0 });
    await server.advanceClock(10 * SECOND_MS);
    expect((await getOrder()).status).toBe('paid');
  });

  test('an unpaid order expires after a restart, with no request', async () => {
    const { chargeId, listNotificationKinds } = await createChargedScenario(server, { paymentMethod });
    await server.restart(() => clock.advance(20 * MINUTE_MS));
    await expect.poll(listNotificationKinds).toEqual(['payment_failed']);
    expect((await server.standIns.gateways[paymentMethod].getCharge(chargeId)).status).toBe('closed');
  });

  test('money paid in time while the server was down wins over the deadline', async () => {
    const { provider, chargeId, listNotificationKinds } = await createChargedScenario(server, {
      paymentMethod,
    });
    await server.restart(async () => {
      await provider.pay(chargeId, { webhooks: 0 });
      await clock.advance(20 * MINUTE_MS);
    });
    await expect.poll(listNotificationKinds).toEqual(['paid']);
  });

  test('late money is refunded, and the order stays failed and hidden from the merchant', async () => {
    const { shop, order, provider, chargeId, waitForRefunds, listNotificationKinds } =
      await createChargedScenario(server, { paymentMethod });
    await server.advanceClock(15 * MINUTE_MS);
    await provider.pay(chargeId, { webhooks: 3 });

    expect(await waitForRefunds()).toMatchObject([{ amountCents: 4000, reason: 'late_payment' }]);
    expect(await listNotificationKinds()).toEqual(['payment_failed', 'refund']);
    expect((await shop.owner.api.request('GET', `/orders/${order.id}`)).status).toBe(404);
  });

  test('money paid a minute late with no webhook is found within 15 seconds', async () => {
    const { provider, chargeId, getOrder } = await createChargedScenario(server, { paymentMethod });
    await server.advanceClock(15 * MINUTE_MS);
    await server.advanceClock(MINUTE_MS);
    await provider.pay(chargeId, { webhooks: 0 });
    await server.advanceClock(15 * SECOND_MS);
    expect((await getOrder()).refunds).toMatchObject([{ reason: 'late_payment' }]);
  });

  test('a wrong amount is refunded and pays for nothing', async () => {
    const { provider, chargeId, getOrder, waitForRefunds } = await createChargedScenario(server, {
      paymentMethod,
    });
    await provider.pay(chargeId, { amountCents: 3999 });
    expect(await waitForRefunds()).toMatchObject([{ amountCents: 3999, reason: 'wrong_amount' }]);
    expect(await getOrder()).toMatchObject({ status: 'payment_failed', paymentFailure: 'wrong_amount' });
  });
});

describe('charges', () => {
  test("a retry after the bank's reply was lost returns the one charge", async () => {
    const { customer, shop } = await createParties(server);
    const order = await placeOrder(customer, shop);
    bank.requests.failNext({ operation: 'createCharge', phase: 'after' }, 'drop');

    expect((await customer.api.request('POST', `/orders/${order.id}/pix`)).status).toBe(503);
    expect((await customer.api.post(`/orders/${order.id}/pix`)).code).toBe(
      bank.getCharge(order.paymentId).code,
    );
  });

  test('a charge created while its order expires is withheld and closed', async () => {
    const { customer, shop } = await createParties(server);
    const order = await placeOrder(customer, shop);
    const creation = bank.requests.pauseNext({ operation: 'createCharge' });
    const reply = customer.api.request('POST', `/orders/${order.id}/pix`);
    await creation.reached;
    await server.advanceClock(15 * MINUTE_MS);
    creation.resume();

    expect(await reply).toMatchObject({
      status: 409,
      body: { error: { order: { status: 'payment_failed' } } },
    });
    await server.advanceClock(10 * SECOND_MS);
    expect(bank.getCharge(order.paymentId).status).toBe('REMOVIDA_PELO_USUARIO_RECEBEDOR');
  });

  test('a PIX order gets no card charge', async () => {
    const { customer, order } = await createChargedScenario(server);
    expect((await customer.api.request('POST', `/orders/${order.id}/card`)).status).toBe(409);
  });

  test("the card page returns a phone to the order's deep link", async () => {
    const { order, chargeId } = await createChargedScenario(server, { paymentMethod: 'card' });
    const response = await fetch(`${cardGateway.getCharge(chargeId).returnUrl}?status=succeeded`);
    expect(await response.text()).toContain(`content="0; url=freguesia://order/${order.id}"`);
  });

  test("the card page returns a browser to the order's web page", async () => {
    const { customer, shop } = await createParties(server);
    const order = await placeOrder(customer, shop, { paymentMethod: 'card' });
    const { url } = await customer.api.post(`/orders/${order.id}/card?returnTo=web`);
    expect(cardGateway.getCharge(url).returnUrl).toBe(`${server.url}/app/order/${order.id}`);
  });

  test('a decline fails the order with its reason', async () => {
    const { chargeId, getOrder } = await createChargedScenario(server, { paymentMethod: 'card' });
    await cardGateway.decline(chargeId, { declineCode: 'insufficient_funds' });
    expect(await getOrder()).toMatchObject({
      paymentFailure: 'declined',
      declineReason: 'insufficient_funds',
    });
  });

  test('an unexpected card status is flagged for the operator', async () => {
    const { chargeId } = await createChargedScenario(server, { paymentMethod: 'card' });
    await cardGateway.setStatus(chargeId, 'requires_capture');
    expect(
      await server.query('select flag_reason, provider_status from payments where id = $1', [chargeId]),
    ).toEqual([{ flag_reason: 'needs_review', provider_status: 'requires_capture' }]);
  });

  test('a second payment of one PIX code is refunded, even with no webhook', async () => {
    const { shop, order, chargeId, waitForRefunds } = await createPaidScenario(server);
    await shop.owner.api.patch(`/orders/${order.id}/status`, { status: 'accepted' });
    await bank.pay(chargeId, { webhooks: 0 });
    await server.advanceClock(HOUR_MS);

    expect(await waitForRefunds()).toMatchObject([{ amountCents: 4000, reason: 'duplicate_payment' }]);
    expect(await getBalances(server, shop)).toMatchObject({ refunded: 4000, in_progress: 4000 });
  });
});

describe('webhooks', () => {
  test('a forged PIX webhook pays nothing', async () => {
    const { chargeId, getOrder } = await createChargedScenario(server);
    const pix = [{ txid: chargeId, endToEndId: 'E'.padEnd(32, '1'), valor: '40.00', horario: clock.now() }];
    await server.api.post('/webhooks/bank/pix', { pix });
    expect((await getOrder()).status).toBe('pending_payment');
  });

  test('a card webhook with a wrong signature is refused', async () => {
    const { chargeId, getOrder } = await createChargedScenario(server, { paymentMethod: 'card' });
    const body = {
      event_type: 'payment_succeeded',
      content: { object: { payment_id: chargeId, status: 'succeeded' } },
    };
    const reply = await server.api.request('POST', '/webhooks/card', body, {
      'x-webhook-signature-512': '0'.repeat(128),
    });
    expect(reply.status).toBe(400);
    expect((await getOrder()).status).toBe('pending_payment');
  });

  test('a redelivered decline leaves the retry paid', async () => {
    const { customer, shop, order, chargeId } = await createChargedScenario(server, {
      paymentMethod: 'card',
    });
    await cardGateway.decline(chargeId);
    const retry = await placeOrder(customer, shop, { replacesOrderId: order.id });
    await payOrderByPix(server, customer, retry.id);
    await cardGateway.resendWebhooks(chargeId);
    expect((await customer.api.get(`/orders/${retry.id}`)).status).toBe('paid');
  });

  test("the reconciler's stale read does not undo a webhook's payment", async () => {
    const { chargeId } = await createChargedScenario(server);
    const staleRead = bank.requests.pauseNext({ operation: 'getCharge', phase: 'after', chargeId });
    const sweep = server.advanceClock(10 * SECOND_MS);
    await staleRead.reached;
    await bank.pay(chargeId);
    staleRead.resume();
    await sweep;
    expect(await server.query('select status from payments where id = $1', [chargeId])).toEqual([
      { status: 'paid' },
    ]);
  });

  test('registration is retried until the bank accepts it', async () => {
    bank.webhooks.url = null;
    bank.requests.failNext({ operation: 'registerWebhook' }, { status: 503 });
    await server.restart();
    await server.runWorkers();
    await server.advanceClock(10 * SECOND_MS);
    expect(bank.webhooks.url).toBe(`${server.url}/webhooks/bank/pix`);
  });
});
