import { expect, test } from 'vitest';
import { createShop, createUser } from '../support/factories';
import { createCompletedOrder, createPaidOrder } from '../support/order-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

test('a pickup order runs from payment to picked_up', async () => {
  const order = await createCompletedOrder(server, await createUser(server), await createShop(server));
  expect(order.status).toBe('picked_up');
});

test('a rejection refunds the order', async () => {
  const [customer, shop] = await Promise.all([createUser(server), createShop(server, {}, { stock: 3 })]);
  const { id } = await createPaidOrder(server, customer, shop);
  await shop.owner.api.patch(`/orders/${id}/status`, { status: 'rejected', reason: 'Sem gás' });
  await expect
    .poll(() => customer.api.get(`/orders/${id}`))
    .toMatchObject({ refunds: [{ amountCents: 4000, status: 'done' }] });
});
