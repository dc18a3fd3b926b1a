import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FULFILMENT_MODES } from '@freguesia/core/order-states';
import {
  calculateCommissionCents,
  calculateDeliveryFeeCents,
  calculateGroupExtraCents,
  calculateLineCents,
  calculateOrderTotals,
  calculateRemovalRefundCents,
} from '@freguesia/core/pricing';

const FLAT_FEE = {
  deliveryFeeCents: 700,
  deliveryRadiusKm: 8,
  deliveryBands: [],
  freeDeliveryAboveCents: null,
};
const BANDED_FEE = {
  ...FLAT_FEE,
  deliveryBands: [
    { upToKm: 2, feeCents: 300 },
    { upToKm: 5, feeCents: 500 },
  ],
  freeDeliveryAboveCents: 10_000,
};
const NO_BENEFIT = { amountOffCents: null, percentOff: null, freeDelivery: false };
const DELIVERY_ORDER = {
  lineTotalsCents: [3000],
  mode: 'delivery',
  deliveryPolicy: FLAT_FEE,
  distanceKm: 1,
  coupon: null,
} as const;

const orderArbitrary = fc.record({
  lineTotalsCents: fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 1 }),
  mode: fc.constantFrom(...FULFILMENT_MODES),
  deliveryPolicy: fc.constantFrom(FLAT_FEE, BANDED_FEE),
  distanceKm: fc.integer({ min: 0, max: 8 }),
  coupon: fc.oneof(
    fc.constantFrom(null, { ...NO_BENEFIT, freeDelivery: true }),
    fc.integer({ min: 1, max: 100_000 }).map((amountOffCents) => ({ ...NO_BENEFIT, amountOffCents })),
    fc.integer({ min: 1, max: 100 }).map((percentOff) => ({ ...NO_BENEFIT, percentOff })),
  ),
});

test('extras count once per unit in the total', () => {
  const lineCents = calculateLineCents(
    4000,
    [{ pricing: 'sum', choices: [{ extraCents: 800 }, { extraCents: 300 }] }],
    2,
  );
  expect(calculateOrderTotals({ ...DELIVERY_ORDER, lineTotalsCents: [lineCents] }).totalCents).toBe(10_900);
});

test('pickup has no delivery fee', () => {
  expect(calculateOrderTotals({ ...DELIVERY_ORDER, mode: 'pickup' }).totalCents).toBe(3000);
});

test.each([
  ['sum', 9001],
  ['average', 4500],
  ['highest', 5001],
] as const)('%s pricing of 4000 and 5001 gives %i', (pricing, expected) => {
  expect(calculateGroupExtraCents({ pricing, choices: [{ extraCents: 4000 }, { extraCents: 5001 }] })).toBe(
    expected,
  );
});

test.each(['sum', 'average', 'highest'] as const)('%s pricing of no choices gives 0', (pricing) => {
  expect(calculateGroupExtraCents({ pricing, choices: [] })).toBe(0);
});

test.each([
  [2, 9999, 300],
  [2.01, 9999, 500],
  [6, 9999, 700],
  [6, 10_000, 0],
])('the fee at %d km with a subtotal of %i is %i', (distanceKm, subtotalCents, expected) => {
  expect(calculateDeliveryFeeCents(BANDED_FEE, distanceKm, subtotalCents)).toBe(expected);
});

test('a percentage discount is rounded down and excludes the fee', () => {
  const totals = calculateOrderTotals({
    ...DELIVERY_ORDER,
    lineTotalsCents: [1999],
    coupon: { ...NO_BENEFIT, percentOff: 10 },
  });
  expect(totals).toMatchObject({ discountCents: 199, totalCents: 2500 });
});

test('a free-delivery coupon discounts exactly the fee', () => {
  const totals = calculateOrderTotals({ ...DELIVERY_ORDER, coupon: { ...NO_BENEFIT, freeDelivery: true } });
  expect(totals).toMatchObject({ discountCents: 700, itemDiscountCents: 0, totalCents: 3000 });
});

test('the total is a positive integer with any coupon', () => {
  fc.assert(
    fc.property(orderArbitrary, (order) => {
      const { totalCents } = calculateOrderTotals(order);
      expect(totalCents).toSatisfy(Number.isInteger);
      expect(totalCents).toBeGreaterThan(0);
    }),
  );
});

test('removing every item refunds what was paid for the items', () => {
  fc.assert(
    fc.property(orderArbitrary, (order) => {
      const totals = calculateOrderTotals(order);
      const paidFeeCents = order.coupon?.freeDelivery ? 0 : totals.deliveryFeeCents;
      expect(calculateRemovalRefundCents(totals, totals.subtotalCents)).toBe(
        totals.totalCents - paidFeeCents,
      );
    }),
  );
});

test("a removed item's refund excludes its share of the discount, rounded down", () => {
  expect(calculateRemovalRefundCents({ subtotalCents: 3000, itemDiscountCents: 1000 }, 1000)).toBe(666);
});

test('commission is rounded down', () => {
  expect(calculateCommissionCents(1999, 1250)).toBe(249);
});
