import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@freguesia/core/durations';
import { stuckOrderWorker } from '@freguesia/server/counter/stuck-orders';
import { createStaffMember } from '../support/account-factories';
import { createCounter } from '../support/counter-factories';
import { advanceOrder } from '../support/order-factories';
import { getBalances, startAuditedServer } from '../support/order-suite';

const server = await startAuditedServer();

/** The order is ready, with an estimate 30 minutes from now. */
async function createReadyOrder() {
  const { shop, payOrder } = await createCounter(server);
  return { shop, order: await advanceOrder(shop, await payOrder(), 'ready') };
}

async function listReminders(member) {
  return (await member.api.get('/notifications')).items.filter(({ kind }) => kind === 'order_stuck');
}

test('staff are reminded an hour after the estimate', async () => {
  const { shop, order } = await createReadyOrder();
  const member = await createStaffMember(server, shop);
  await server.advanceClock(80 * MINUTE_MS);
  expect(await listReminders(member)).toEqual([]);
  await server.advanceClock(11 * MINUTE_MS);
  expect(await listReminders(member)).toMatchObject([{ orderId: order.id }]);
});

test('the owner gets one message, however many workers run', async () => {
  const { shop, order } = await createReadyOrder();
  await server.standIns.clock.advance(DAY_MS);
  await Promise.all([1, 2, 3].map(() => stuckOrderWorker.run(server.getContext())));
  await server.runWorkers();
  expect(server.standIns.outbox.listMessagesTo(shop.owner.user.email)).toMatchObject([
    { text: expect.stringContaining(`Order ${order.code} is still open`) },
  ]);
});

test('a finished order causes no reminder', async () => {
  const { shop, order } = await createReadyOrder();
  await advanceOrder(shop, order);
  await server.advanceClock(DAY_MS);
  expect(await listReminders(shop.owner)).toEqual([]);
});

test('the merchant can finish the order weeks later, and is owed for it', async () => {
  const { shop } = await createReadyOrder();
  await server.advanceClock(40 * DAY_MS);
  const { items } = await shop.owner.api.get(`/businesses/${shop.business.id}/orders?filter=active`);
  await advanceOrder(shop, items[0]);
  expect((await getBalances(server, shop)).merchant_owed).toBe(4000);
});
