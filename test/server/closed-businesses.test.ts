import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@freguesia/core/durations';
import { listTablesContaining } from '../support/database-dump';
import { createShop, createUser } from '../support/factories';
import {
  createOperator,
  createPayout,
  LEGAL_DETAILS,
  markPayoutPaid,
  setPayoutKey,
} from '../support/operator-factories';
import { createCompletedOrder } from '../support/order-factories';
import { getBalances, startAuditedServer } from '../support/order-suite';

const HOLD_DAYS = 7;
const server = await startAuditedServer({ payoutHoldDays: HOLD_DAYS });

/** A business that is owed R$ 40,00 when its owner deletes their account. */
async function createClosedBusiness({ hasKey = true } = {}) {
  const marker = randomUUID();
  const details = { name: marker, legalName: marker, contactEmail: `${marker}@example.test` };
  const [shop, customer, operator] = await Promise.all([
    createShop(server, { ...LEGAL_DETAILS, ...details }),
    createUser(server),
    createOperator(server),
  ]);
  if (hasKey) await setPayoutKey(shop, { type: 'evp', value: marker });
  await createCompletedOrder(server, customer, shop);
  const { deletionRequestedAt } = await shop.owner.api.delete('/me');
  return {
    shop,
    operator,
    marker,
    deletionRequestedAt,
    listTablesWithDetails: () => listTablesContaining(server, new RegExp(marker)),
    async findQueueItem() {
      const { items } = await operator.api.get('/operator/queue?kind=closed_business');
      return items.find((item) => item.id === shop.business.id);
    },
  };
}

test('the queue shows the balance and the erasure deadline', async () => {
  const { marker, deletionRequestedAt, findQueueItem } = await createClosedBusiness();
  await server.runWorkers();
  expect(await findQueueItem()).toMatchObject({
    businessName: marker,
    amountCents: 4000,
    erasureAt: new Date(Date.parse(deletionRequestedAt) + 28 * DAY_MS).toISOString(),
  });
});

test('the payout key is kept until the balance is paid, and erased within the hour', async () => {
  const { shop, operator, marker, listTablesWithDetails } = await createClosedBusiness();
  await server.advanceClock(HOLD_DAYS * DAY_MS);
  const payout = await createPayout(operator, shop);
  expect(payout).toMatchObject({ amountCents: 4000, payee: { key: { value: marker } } });

  await markPayoutPaid(operator, payout);
  await server.advanceClock(HOUR_MS);
  expect(await listTablesWithDetails()).toEqual([]);
});

test('an unpaid business is erased within 30 days and keeps its balance', async () => {
  const { shop, listTablesWithDetails, findQueueItem } = await createClosedBusiness();
  await server.advanceClock(29 * DAY_MS);

  expect(await listTablesWithDetails()).toEqual([]);
  expect(await findQueueItem()).toBeUndefined();
  expect((await getBalances(server, shop)).merchant_owed).toBe(4000);
});

test('a pending payout loses its payee and its row in the bank file, and can still be marked paid', async () => {
  const { shop, operator, listTablesWithDetails } = await createClosedBusiness();
  await server.advanceClock(HOLD_DAYS * DAY_MS);
  const payout = await createPayout(operator, shop);
  await server.advanceClock((29 - HOLD_DAYS) * DAY_MS);

  expect(await listTablesWithDetails()).toEqual([]);
  expect(String(await operator.api.get(`/operator/payout-batches/${payout.batchId}/export`))).not.toContain(
    payout.id,
  );
  await markPayoutPaid(operator, payout);
  expect(await getBalances(server, shop)).toMatchObject({ merchant_owed: 0, paid_out: 4000 });
});

test.each([
  ['before', HOLD_DAYS],
  ['after', 29],
])('a business with no key is settled %s the erasure', async (_timing, dayCount) => {
  const { shop, operator } = await createClosedBusiness({ hasKey: false });
  await server.advanceClock(dayCount * DAY_MS);
  await markPayoutPaid(operator, await createPayout(operator, shop));
  expect(await getBalances(server, shop)).toMatchObject({ merchant_owed: 0, paid_out: 4000 });
});

test('deleting the account does not shorten the hold', async () => {
  const { shop, operator } = await createClosedBusiness();
  await expect(createPayout(operator, shop)).rejects.toThrow('nothing_payable');
});

test('a hold that would outlast the payout key is waived', async () => {
  const { settings } = server.getContext();
  settings.payoutHoldDays = 30;
  onTestFinished(() => void (settings.payoutHoldDays = HOLD_DAYS));
  const { shop, operator } = await createClosedBusiness();
  expect((await createPayout(operator, shop)).amountCents).toBe(4000);
});
