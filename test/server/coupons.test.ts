import { describe, expect, test } from 'vitest';
import { DAY_MS, PAYMENT_TIMEOUT_MS } from '@freguesia/core/durations';
import type { Json } from '../../dev/server/api-client';
import { type Actor, createAddress, createShop, createUser, type Shop } from '../support/factories';
import {
  buildOrder,
  createPaidOrder,
  placeOrder,
  submitOrder,
  waitForOrderStatus,
} from '../support/order-factories';
import { startAuditedServer } from '../support/order-suite';

const server = await startAuditedServer();
const DISCOUNTED_ORDER = { couponCode: 'PROMO', totalCents: 3000 };

async function setUpCoupon(overrides: Json = {}) {
  const [shop, customer] = await Promise.all([createShop(server), createUser(server)]);
  const path = `/businesses/${shop.business.id}/coupons`;
  const coupon = await shop.owner.api.post(path, { code: 'PROMO', amountOffCents: 1000, ...overrides });
  return { shop, customer, path, coupon };
}

function submitDiscountedOrder(customer: Actor, shop: Shop) {
  return submitOrder(customer, buildOrder(shop, DISCOUNTED_ORDER));
}

function getInstantInDays(dayCount: number) {
  return new Date(server.standIns.clock.now().getTime() + dayCount * DAY_MS).toISOString();
}

function buildRefusal(reason: string) {
  return { status: 409, body: { error: { code: 'coupon_unavailable', reason } } };
}

describe('managing coupons', () => {
  test('a code that differs only in case and spaces is a duplicate', async () => {
    const { shop, path } = await setUpCoupon();

    const reply = await shop.owner.api.request('POST', path, { code: ' promo ', percentOff: 5 });

    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'coupon_code_taken' } } });
  });

  test('invalid coupons are refused and not stored', async () => {
    const { shop, path } = await setUpCoupon();
    const invalidInputs = [
      { code: 'A' },
      { code: 'A', amountOffCents: 100, percentOff: 10 },
      { code: 'A', percentOff: 10, freeDelivery: true },
      { code: 'A', percentOff: 101 },
      { code: 'A', amountOffCents: 0 },
      { code: ' \u200b ', percentOff: 10 },
      { code: 'A', percentOff: 10, maxUses: 0 },
      { code: 'A', percentOff: 10, startsAt: getInstantInDays(2), endsAt: getInstantInDays(1) },
    ];

    for (const input of invalidInputs)
      expect((await shop.owner.api.request('POST', path, input)).status, JSON.stringify(input)).toBe(400);
    expect((await shop.owner.api.get(path)).items).toHaveLength(1);
  });

  test('a patch that names a benefit replaces it and keeps the other fields', async () => {
    const { shop, coupon } = await setUpCoupon({ maxUses: 5 });

    const updated = await shop.owner.api.patch(`/coupons/${coupon.id}`, { percentOff: 15 });

    expect(updated).toEqual({ ...coupon, amountOffCents: null, percentOff: 15 });
  });

  test('an edit leaves placed orders unchanged', async () => {
    const { shop, customer, coupon } = await setUpCoupon();
    const order = await placeOrder(customer, shop, DISCOUNTED_ORDER);

    await shop.owner.api.patch(`/coupons/${coupon.id}`, { code: 'OTHER', amountOffCents: 50 });

    expect(await customer.api.get(`/orders/${order.id}`)).toMatchObject(DISCOUNTED_ORDER);
  });

  test('the list shows use counts and status', async () => {
    const { shop, customer, path } = await setUpCoupon({ maxUses: 1 });
    await placeOrder(customer, shop, DISCOUNTED_ORDER);

    expect((await shop.owner.api.get(path)).items).toMatchObject([{ useCount: 1, status: 'exhausted' }]);
  });

  test('another user cannot list, create or edit them', async () => {
    const { customer, path, coupon } = await setUpCoupon();

    const replies = await Promise.all([
      customer.api.request('GET', path),
      customer.api.request('POST', path, { code: 'MINE', percentOff: 99 }),
      customer.api.request('PATCH', `/coupons/${coupon.id}`, { percentOff: 99 }),
    ]);

    expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404]);
  });
});

describe('looking up a code', () => {
  test('ignores case and outer spaces, and returns only the terms', async () => {
    const { customer, path } = await setUpCoupon({ maxUses: 5, minOrderCents: 2000 });

    const terms = await customer.api.post(`${path}/lookup`, { code: '  promo\n' });

    expect(terms).toEqual({
      code: 'PROMO',
      amountOffCents: 1000,
      percentOff: null,
      freeDelivery: false,
      minOrderCents: 2000,
    });
  });

  test("does not count the caller's own unpaid order as a use", async () => {
    const { shop, customer, path } = await setUpCoupon({ maxUses: 1 });
    await placeOrder(customer, shop, DISCOUNTED_ORDER);

    expect((await customer.api.request('POST', `${path}/lookup`, { code: 'PROMO' })).status).toBe(200);
    expect(await shop.owner.api.request('POST', `${path}/lookup`, { code: 'PROMO' })).toMatchObject(
      buildRefusal('exhausted'),
    );
  });

  test('is rate limited per account', async () => {
    const { customer, path } = await setUpCoupon();
    for (let index = 0; index < 30; index++)
      await customer.api.request('POST', `${path}/lookup`, { code: 'TYPO' });

    expect((await customer.api.request('POST', `${path}/lookup`, { code: 'PROMO' })).status).toBe(429);
  });
});

describe('ordering with a coupon', () => {
  test.each([
    ['unknown_code', { code: 'OTHER' }],
    ['unknown_code', { isActive: false }],
    ['not_started', { startsAt: getInstantInDays(1) }],
    ['expired', { endsAt: getInstantInDays(-1) }],
    ['below_minimum', { minOrderCents: 4001 }],
    ['delivery_only', { amountOffCents: null, freeDelivery: true }],
  ])('is refused as %s (case %#)', async (reason, overrides) => {
    const { shop, customer } = await setUpCoupon(overrides);

    expect(await submitDiscountedOrder(customer, shop)).toMatchObject(buildRefusal(reason));
  });

  test("another business's code is unknown", async () => {
    const { customer } = await setUpCoupon();

    expect(await submitDiscountedOrder(customer, await createShop(server))).toMatchObject(
      buildRefusal('unknown_code'),
    );
  });

  test('free delivery is a discount of the whole fee', async () => {
    const { shop, customer } = await setUpCoupon({ amountOffCents: null, freeDelivery: true });
    const address = await createAddress(customer);

    const order = await placeOrder(customer, shop, {
      mode: 'delivery',
      addressId: address.id,
      couponCode: ' promo ',
    });

    expect(order).toMatchObject({
      deliveryFeeCents: 700,
      discountCents: 700,
      totalCents: 4000,
      couponCode: 'PROMO',
    });
  });

  test('the limit per customer leaves other customers unaffected', async () => {
    const { shop, customer } = await setUpCoupon({ maxUsesPerCustomer: 1 });
    await placeOrder(customer, shop, DISCOUNTED_ORDER);

    expect(await submitDiscountedOrder(customer, shop)).toMatchObject(buildRefusal('already_used'));
    expect((await submitDiscountedOrder(await createUser(server), shop)).status).toBe(200);
  });

  test('a first-order coupon is refused after an order at the same business', async () => {
    const { shop, customer } = await setUpCoupon({ firstOrderOnly: true });
    await createPaidOrder(server, customer, shop);

    expect(await submitDiscountedOrder(customer, shop)).toMatchObject(buildRefusal('first_order_only'));
  });

  test('a first-order coupon ignores orders at other businesses', async () => {
    const { shop, customer } = await setUpCoupon({ firstOrderOnly: true });
    await createPaidOrder(server, customer, await createShop(server));

    expect((await submitDiscountedOrder(customer, shop)).status).toBe(200);
  });

  test('the last use goes to exactly one of twelve simultaneous buyers', async () => {
    const { shop, customer } = await setUpCoupon({ maxUses: 2 });
    await placeOrder(customer, shop, DISCOUNTED_ORDER);
    const buyers = await Promise.all(Array.from({ length: 12 }, () => createUser(server)));

    const replies = await Promise.all(buyers.map((buyer) => submitDiscountedOrder(buyer, shop)));

    expect(replies.filter((reply) => reply.status !== 200)).toMatchObject(
      Array(11).fill(buildRefusal('exhausted')),
    );
  });

  test('a replacement order takes over the use of the order that it voids', async () => {
    const { shop, customer } = await setUpCoupon({ maxUses: 1, firstOrderOnly: true });
    const { id } = await placeOrder(customer, shop, DISCOUNTED_ORDER);

    const order = await placeOrder(customer, shop, {
      ...DISCOUNTED_ORDER,
      paymentMethod: 'card',
      replacesOrderId: id,
    });

    expect(order).toMatchObject({ paymentMethod: 'card', discountCents: 1000 });
  });

  test('a rejected order releases its use', async () => {
    const { shop, customer } = await setUpCoupon({ maxUses: 1 });
    const order = await createPaidOrder(server, customer, shop, DISCOUNTED_ORDER);

    await shop.owner.api.patch(`/orders/${order.id}/status`, { status: 'rejected', reason: 'No dough' });

    expect((await submitDiscountedOrder(customer, shop)).status).toBe(200);
  });

  test('an expired payment releases its use', async () => {
    const { shop, customer } = await setUpCoupon({ maxUses: 1 });
    const order = await placeOrder(customer, shop, DISCOUNTED_ORDER);

    await server.advanceClock(PAYMENT_TIMEOUT_MS);
    await waitForOrderStatus(customer, order.id, 'payment_failed');

    expect((await submitDiscountedOrder(customer, shop)).status).toBe(200);
  });
});
