import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Json } from '../../dev/server/api-client';
import { createAddress, createShop, createUser, getLatitudeAtKm } from '../support/factories';
import { buildOrder, placeOrder, submitOrder } from '../support/order-factories';
import {
  buildLine,
  createChargedScenario,
  createPaidScenario,
  createParties,
  getStock,
  requestStatus,
  startAuditedServer,
} from '../support/order-suite';

const server = await startAuditedServer();

const TOPPINGS = {
  name: 'Adicionais',
  min: 1,
  max: 2,
  choices: [
    { name: 'Catupiry', extraCents: 800 },
    { name: 'Azeitona', extraCents: 300 },
    { name: 'Bacon', extraCents: 500 },
  ],
};

async function buildDelivery(customer: Json, distanceKm: number) {
  const address = await createAddress(customer, { lat: getLatitudeAtKm(distanceKm) });
  return { mode: 'delivery', addressId: address.id };
}

describe('totals', () => {
  test('extras, quantity and the fee make up the amount charged', async () => {
    const { customer, shop } = await createParties(server, { item: { optionGroups: [TOPPINGS] } });
    const lines = [buildLine(shop.item, 2, shop.item.optionGroups[0].choices.slice(0, 2))];
    const order = await placeOrder(customer, shop, {
      ...(await buildDelivery(customer, 1)),
      lines,
      totalCents: 10900,
    });
    const { code } = await customer.api.post(`/orders/${order.id}/pix`);

    expect(order.lines).toMatchObject([{ options: ['Catupiry', 'Azeitona'], totalCents: 10200 }]);
    expect(server.standIns.bank.getCharge(code).amountCents).toBe(10900);
  });

  test('pickup has no fee and keeps no address', async () => {
    const { customer, shop } = await createParties(server);
    const order = await placeOrder(customer, shop, { ...(await buildDelivery(customer, 1)), mode: 'pickup' });
    expect(order).toMatchObject({ deliveryFeeCents: 0, totalCents: 4000, addressSnapshot: null });
  });

  test("the fee is that of the address's distance band", async () => {
    const deliveryBands = [
      { upToKm: 1, feeCents: 200 },
      { upToKm: 3, feeCents: 450 },
    ];
    const { customer, shop } = await createParties(server, { business: { deliveryBands } });
    const order = await placeOrder(customer, shop, {
      ...(await buildDelivery(customer, 2)),
      totalCents: 4450,
    });
    expect(order.deliveryFeeCents).toBe(450);
  });
});

describe('the re-check', () => {
  test.each([
    [{ priceCents: 4500 }, { reason: 'price_changed', unitCents: 4500 }],
    [{ available: false }, { reason: 'unavailable' }],
  ])('names the line whose item changed by %j', async (itemChange, changedLine) => {
    const { customer, shop } = await createParties(server);
    await shop.owner.api.patch(`/items/${shop.item.id}`, itemChange);
    expect(await submitOrder(customer, buildOrder(shop))).toMatchObject({
      status: 409,
      body: { error: { changedLines: [{ itemId: shop.item.id, lineIndex: 0, ...changedLine }] } },
    });
  });

  test.each([0, 3])('refuses %i choices from a group of 1 to 2', async (choiceCount) => {
    const { customer, shop } = await createParties(server, { item: { optionGroups: [TOPPINGS] } });
    const lines = [buildLine(shop.item, 1, shop.item.optionGroups[0].choices.slice(0, choiceCount))];
    const { body } = await submitOrder(customer, buildOrder(shop, { lines }));
    expect(body.error.changedLines).toMatchObject([{ reason: 'options_changed' }]);
  });

  test("refuses a choice at another price than the catalog's", async () => {
    const { customer, shop } = await createParties(server, { item: { optionGroups: [TOPPINGS] } });
    const lines = [buildLine(shop.item, 1, [{ id: shop.item.optionGroups[0].choices[0].id, extraCents: 0 }])];
    const { body } = await submitOrder(customer, buildOrder(shop, { lines }));
    expect(body.error.changedLines).toMatchObject([{ reason: 'price_changed', totalCents: 4800 }]);
  });

  test("refuses another business's item", async () => {
    const { customer, shop } = await createParties(server);
    const lines = [buildLine((await createShop(server)).item)];
    const { body } = await submitOrder(customer, buildOrder(shop, { lines }));
    expect(body.error.changedLines).toMatchObject([{ reason: 'unavailable' }]);
  });

  test.each([
    ['total_changed', { deliveryFeeCents: 900 }],
    ['outside_delivery_area', { deliveryRadiusKm: 1 }],
    ['below_minimum', { minOrderCents: 4001 }],
    ['mode_unavailable', { modes: ['pickup'] }],
    ['business_closed', { isOpenManual: false }],
  ])('answers %s after the business changes by %j, and stores nothing', async (code, businessChange) => {
    const { customer, shop } = await createParties(server);
    const order = buildOrder(shop, { ...(await buildDelivery(customer, 2)), totalCents: 4700 });
    await shop.owner.api.patch(`/businesses/${shop.business.id}`, businessChange);

    expect(await submitOrder(customer, order)).toMatchObject({ status: 409, body: { error: { code } } });
    expect((await customer.api.get('/orders')).items).toEqual([]);
  });

  test('refuses an order whose items cost nothing', async () => {
    const item = {
      priceCents: 0,
      optionGroups: [{ ...TOPPINGS, choices: [{ name: 'Nada', extraCents: 0 }, TOPPINGS.choices[0]] }],
    };
    const { customer, shop } = await createParties(server, { item });
    const lines = [buildLine(shop.item, 1, shop.item.optionGroups[0].choices.slice(0, 1))];
    expect((await submitOrder(customer, buildOrder(shop, { lines }))).body.error.code).toBe('below_minimum');
  });

  test('refuses a subtotal above the ceiling, even if a coupon brings the total under it', async () => {
    const { customer, shop } = await createParties(server, { item: { priceCents: 10_000_000 } });
    await shop.owner.api.post(`/businesses/${shop.business.id}/coupons`, { code: 'TUDO', percentOff: 100 });
    const lines = Array(3).fill(buildLine(shop.item, 99));
    const { body } = await submitOrder(
      customer,
      buildOrder(shop, { lines, couponCode: 'TUDO', totalCents: 1 }),
    );
    expect(body.error.code).toBe('limit_reached');
  });

  test("answers 404 for someone else's address", async () => {
    const { customer, shop } = await createParties(server);
    const order = buildOrder(shop, { ...(await buildDelivery(shop.owner, 1)), totalCents: 4700 });
    expect((await submitOrder(customer, order)).status).toBe(404);
  });
});

describe('idempotency', () => {
  test('ten concurrent copies of a request place one order and reserve its stock once', async () => {
    const { customer, shop } = await createParties(server, { item: { stock: 5 } });
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => submitOrder(customer, buildOrder(shop), 'key')),
    );

    const { items } = await customer.api.get('/orders');
    expect(items).toHaveLength(1);
    expect(replies.map((reply) => reply.body.id)).toEqual(Array(10).fill(items[0].id));
    expect(await getStock(shop)).toBe(4);
  });

  test('a replay returns its order after a restart and a price change', async () => {
    const { customer, shop } = await createParties(server);
    const { body: order } = await submitOrder(customer, buildOrder(shop), 'key');
    await shop.owner.api.patch(`/items/${shop.item.id}`, { priceCents: 9900 });
    await server.restart();
    expect((await submitOrder(customer, buildOrder(shop), 'key')).body).toEqual(order);
  });

  test('a key reused with another body is refused', async () => {
    const { customer, shop } = await createParties(server);
    await submitOrder(customer, buildOrder(shop), 'key');
    const { body } = await submitOrder(customer, buildOrder(shop, { paymentMethod: 'card' }), 'key');
    expect(body.error.code).toBe('idempotency_key_reused');
  });

  test('keys are per user', async () => {
    const { customer, shop } = await createParties(server);
    await submitOrder(shop.owner, buildOrder(shop), 'key');
    expect((await submitOrder(customer, buildOrder(shop), 'key')).body.customerId).toBe(customer.user.id);
  });
});

describe('limits', () => {
  test('the 121st placement in a minute is refused', async () => {
    const { customer, shop } = await createParties(server);
    const replies = await Promise.all(
      Array.from({ length: 121 }, () => submitOrder(customer, buildOrder(shop), 'key')),
    );
    expect(replies.filter((reply) => reply.status === 429)).toHaveLength(1);
  });

  test('concurrent placements leave a customer three unpaid orders at most', async () => {
    const { customer, shop } = await createParties(server);
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => submitOrder(customer, buildOrder(shop))),
    );
    expect(replies.flatMap((reply) => reply.body.error?.code ?? [])).toEqual(
      Array(5).fill('too_many_unpaid_orders'),
    );
  });
});

describe('replacing a pending order', () => {
  test('closes its charge and frees its stock for the new order', async () => {
    const { customer, shop, order, getOrder, chargeId } = await createChargedScenario(server, {
      paymentMethod: 'card',
      item: { stock: 1 },
    });
    const newOrder = await placeOrder(customer, shop, { replacesOrderId: order.id });

    expect(newOrder).toMatchObject({ status: 'pending_payment', paymentMethod: 'pix' });
    expect(await getOrder()).toMatchObject({ status: 'payment_failed', paymentFailure: 'replaced' });
    expect(server.standIns.cardGateway.getCharge(chargeId).status).toBe('cancelled');
  });

  test('returns it, and places nothing, if it was paid after all', async () => {
    const { customer, shop, order, provider, chargeId } = await createChargedScenario(server);
    await provider.pay(chargeId, { webhooks: 0 });

    expect(await placeOrder(customer, shop, { replacesOrderId: order.id })).toMatchObject({
      id: order.id,
      status: 'paid',
    });
    expect((await customer.api.get('/orders')).items).toHaveLength(1);
  });

  test('is refused while its card payment is processing', async () => {
    const { customer, shop, order, chargeId } = await createChargedScenario(server, {
      paymentMethod: 'card',
    });
    await server.standIns.cardGateway.setStatus(chargeId, 'processing', { webhooks: 0 });
    const { body } = await submitOrder(customer, buildOrder(shop, { replacesOrderId: order.id }));
    expect(body.error).toMatchObject({ code: 'payment_processing', order: { id: order.id } });
  });

  test('works while the bank is down, and refunds money found later', async () => {
    const { customer, shop, order, provider, chargeId, getOrder, waitForRefunds } =
      await createChargedScenario(server);
    const restoreBank = provider.requests.failAll({ chargeId }, 'drop');
    await provider.pay(chargeId, { webhooks: 0 });
    await placeOrder(customer, shop, { replacesOrderId: order.id, paymentMethod: 'card' });
    restoreBank();
    await server.advanceClock(MINUTE_MS);

    expect(await waitForRefunds()).toMatchObject([{ amountCents: 4000, reason: 'late_payment' }]);
    expect((await getOrder()).status).toBe('payment_failed');
  });

  test("answers 404 for someone else's order, and leaves it pending", async () => {
    const { shop, order, getOrder } = await createChargedScenario(server);
    expect((await submitOrder(shop.owner, buildOrder(shop, { replacesOrderId: order.id }))).status).toBe(404);
    expect((await getOrder()).status).toBe('pending_payment');
  });
});

describe('stock', () => {
  test('twenty buyers of the last unit get one order and nineteen refusals', async () => {
    const shop = await createShop(server, {}, { stock: 1 });
    const buyers = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));
    const replies = await Promise.all(buyers.map((buyer) => submitOrder(buyer, buildOrder(shop))));

    expect(replies.flatMap((reply) => reply.body.error?.changedLines ?? [])).toEqual(
      Array(19).fill({ lineIndex: 0, itemId: shop.item.id, reason: 'unavailable' }),
    );
    const statement = 'select from payments join orders on orders.id = order_id where business_id = $1';
    expect(await server.query(statement, [shop.business.id])).toHaveLength(1);
    expect(await getStock(shop)).toBe(0);
  });

  test('two lines of one item count together', async () => {
    const { customer, shop } = await createParties(server, { item: { stock: 3 } });
    const lines = [buildLine(shop.item, 2), buildLine(shop.item, 2)];
    const { body } = await submitOrder(customer, buildOrder(shop, { lines, totalCents: 16000 }));
    expect(body.error.changedLines[0]).toMatchObject({ reason: 'insufficient_stock', stock: 3 });
  });

  test('is released when the order expires', async () => {
    const { shop } = await createChargedScenario(server, { item: { stock: 3 }, qty: 2 });
    await server.advanceClock(15 * MINUTE_MS);
    expect(await getStock(shop)).toBe(3);
  });

  test('is released once when a cancellation is repeated', async () => {
    const { customer, shop, order } = await createPaidScenario(server, { item: { stock: 3 }, qty: 2 });
    await Promise.all([1, 2, 3].map(() => requestStatus(customer, order, 'cancelled')));
    expect(await getStock(shop)).toBe(3);
  });

  test('is not raised by an order placed before the count began', async () => {
    const { customer, shop, order } = await createPaidScenario(server);
    await shop.owner.api.patch(`/items/${shop.item.id}`, { stock: 5 });
    await requestStatus(customer, order, 'cancelled');
    expect(await getStock(shop)).toBe(5);
  });
});
