import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumCents } from '@freguesia/core/money';
import {
  calculateOrderBalances,
  listTransfers,
  type OrderFacts,
} from '@freguesia/server/ledger/order-balances';

const DISCOUNT_ACCOUNTS = ['list_price', 'discount'];

const factsArbitrary: fc.Arbitrary<OrderFacts> = fc.record({
  order: fc.record({
    status: fc.constantFrom('accepted', 'cancelled'),
    paidAt: fc.constantFrom(new Date(0), null),
    completedAt: fc.constantFrom(new Date(0), null),
    subtotalCents: fc.integer({ min: 5000, max: 100_000 }),
    discountCents: fc.integer({ min: 1000, max: 2000 }),
    itemDiscountCents: fc.nat(1000),
    commissionBasisPoints: fc.nat(10_000),
  }),
  captures: fc.array(
    fc.record({
      amountCents: fc.integer({ min: 1, max: 10_000 }),
      refundedCents: fc.nat(5000),
      pendingRefundCents: fc.nat(5000),
      reversedCents: fc.nat(5000),
    }),
    { maxLength: 3 },
  ),
  removedCents: fc.nat(5000),
});
const balancesArbitrary = factsArbitrary.map(calculateOrderBalances);

test('the balances of any order sum to zero', () => {
  fc.assert(fc.property(balancesArbitrary, (balances) => sumCents(Object.values(balances)) === 0));
});

test('no order leaves the merchant or the customer owed a negative amount', () => {
  fc.assert(
    fc.property(
      balancesArbitrary,
      (balances) => Math.min(balances.merchant_owed, balances.in_progress, balances.refund_owed) >= 0,
    ),
  );
});

test('the transfers lead from any balances to any others', () => {
  fc.assert(
    fc.property(balancesArbitrary, balancesArbitrary, (current, target) => {
      const balances = { ...current };
      for (const { fromAccount, toAccount, amountCents } of listTransfers(current, target)) {
        balances[fromAccount] -= amountCents;
        balances[toAccount] += amountCents;
      }
      expect(balances).toEqual(target);
    }),
  );
});

test('no transfer mixes a discount account with a money account', () => {
  fc.assert(
    fc.property(balancesArbitrary, balancesArbitrary, (current, target) =>
      listTransfers(current, target).every(
        ({ fromAccount, toAccount }) =>
          DISCOUNT_ACCOUNTS.includes(fromAccount) === DISCOUNT_ACCOUNTS.includes(toAccount),
      ),
    ),
  );
});
