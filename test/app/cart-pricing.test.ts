import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Item } from '@freguesia/core/api/catalog';
import type { Order } from '@freguesia/core/api/orders';
import { SECOND_MS } from '@freguesia/core/durations';
import { sumCents } from '@freguesia/core/money';
import { GROUP_PRICINGS } from '@freguesia/core/pricing';
import { waitUntil } from '../../dev/server/wait-until';
import { addLines, createCart } from '../../mobile/lib/cart/cart';
import { calculateCartLineCents, createCartLine } from '../../mobile/lib/cart/cart-lines';
import { buildOrderRequest, quoteCart } from '../../mobile/lib/cart/quote';
import {
  type Actor,
  createAddress,
  createItem,
  createShop,
  createUser,
  CURITIBA,
  type Shop,
} from '../support/factories';
import { createPaidOrder } from '../support/order-factories';
import { startAuditedServer } from '../support/order-suite';

const server = await startAuditedServer();

const groupArbitrary = fc.record({
  pricing: fc.constantFrom(...GROUP_PRICINGS),
  extrasCents: fc.array(fc.nat(2500), { minLength: 1, maxLength: 4 }),
});
const lineArbitrary = fc.record({
  priceCents: fc.nat(9000),
  groups: fc.array(groupArbitrary, { maxLength: 3 }),
  /** Selects among the item's choices, in catalog order. */
  choiceFlags: fc.array(fc.boolean(), { minLength: 12, maxLength: 12 }),
  qty: fc.integer({ min: 1, max: 5 }),
  missingQty: fc.nat(5),
});
const scenarioArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }),
  mode: fc.constantFrom('delivery' as const, 'delivery' as const, 'pickup' as const),
  /** Up to 4.9 km from the business. */
  latitudeOffset: fc.nat(440).map((step) => step / 10_000),
  deliveryPolicy: fc.record({
    deliveryFeeCents: fc.nat(1500),
    deliveryBands: fc.uniqueArray(
      fc.record({ upToKm: fc.integer({ min: 1, max: 4 }), feeCents: fc.nat(1500) }),
      {
        selector: (band) => band.upToKm,
        maxLength: 3,
      },
    ),
    freeDeliveryAboveCents: fc.option(fc.integer({ min: 1, max: 60_000 }), { freq: 2 }),
  }),
  couponBenefit: fc.option(
    fc.oneof(
      fc.record({ amountOffCents: fc.integer({ min: 1, max: 20_000 }) }),
      fc.record({ percentOff: fc.integer({ min: 1, max: 100 }) }),
      fc.constant({ freeDelivery: true }),
    ),
  ),
  couponMinimumCents: fc.constantFrom(0, 0, 10_000),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createLine(shop: Shop, { priceCents, groups, choiceFlags, qty }: Scenario['lines'][number]) {
  const item: Item = await createItem(shop, {
    priceCents,
    optionGroups: groups.map(({ pricing, extrasCents }, groupIndex) => ({
      name: `Group ${groupIndex}`,
      min: 0,
      max: extrasCents.length,
      pricing,
      choices: extrasCents.map((extraCents, index) => ({ name: `Choice ${index}`, extraCents })),
    })),
  });
  const choices = item.optionGroups
    .flatMap((group) => group.choices)
    .filter((_, index) => choiceFlags[index]);
  return createCartLine(item, { choiceIds: choices.map((choice) => choice.id), qty, note: '' });
}

/** Builds the cart from the server's replies, as the app does. */
async function quoteScenario(shop: Shop, customer: Actor, scenario: Scenario) {
  const { business, owner } = shop;
  const lines = await Promise.all(scenario.lines.map((line) => createLine(shop, line)));
  const cart = { ...addLines(createCart(business), lines), mode: scenario.mode };
  if (scenario.couponBenefit) {
    const path = `/businesses/${business.id}/coupons`;
    await owner.api.post(path, {
      code: 'PROMO',
      minOrderCents: scenario.couponMinimumCents,
      ...scenario.couponBenefit,
    });
    cart.coupon = await customer.api.post(`${path}/lookup`, { code: 'promo' });
  }
  const address = await createAddress(customer, { lat: CURITIBA.lat + scenario.latitudeOffset });
  return quoteCart({ cart, business, address, now: server.standIns.clock.now(), isOnline: true });
}

/** Removes the missing units, always leaving one of the first line, and returns the order. */
async function removeMissingUnits({ owner }: Shop, orderId: string, { lines }: Scenario): Promise<Order> {
  for (const [lineIndex, { qty, missingQty }] of lines.entries()) {
    const remainingQty = Math.max(qty - missingQty, lineIndex === 0 ? 1 : 0);
    await owner.api.post(`/orders/${orderId}/adjustments`, { lineIndex, remainingQty });
  }
  return owner.api.get(`/orders/${orderId}`);
}

test('the bank is paid what the cart displays, and refunds never exceed it', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const [shop, customer] = await Promise.all([
      createShop(server, scenario.deliveryPolicy),
      createUser(server),
    ]);
    const quote = await quoteScenario(shop, customer, scenario);
    fc.pre(quote.blockers.length === 0);
    const { subtotalCents, deliveryFeeCents, discountCents, totalCents } = quote;

    const order: Order = await createPaidOrder(server, customer, shop, buildOrderRequest(quote, 'pix'));

    expect(order).toMatchObject({ subtotalCents, deliveryFeeCents, discountCents, totalCents });
    expect(order.lines.map((line) => line.totalCents)).toEqual(
      quote.cart.lines.map((line) => calculateCartLineCents(line)),
    );
    expect(server.standIns.bank.getCharge(order.paymentId).payments).toMatchObject([
      { amountCents: totalCents },
    ]);

    const { refunds } = await removeMissingUnits(shop, order.id, scenario);
    expect(sumCents(refunds.map((refund) => refund.amountCents))).toBeLessThan(totalCents);

    await shop.owner.api.patch(`/orders/${order.id}/status`, { status: 'rejected', reason: 'Closing early' });
    await waitUntil('every refund is done', async () => {
      await server.advanceClock(SECOND_MS);
      const rejectedOrder: Order = await customer.api.get(`/orders/${order.id}`);
      return rejectedOrder.refunds.every((refund) => refund.status === 'done');
    });
    expect(server.standIns.bank.getTotals(order.paymentId).refundedCents).toBe(totalCents);
  });

  await fc.assert(property, { numRuns: 30 });
});
