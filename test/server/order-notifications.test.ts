import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Json } from '../../dev/server/api-client';
import { createStaffMember, verifyContact } from '../support/account-factories';
import { createCounter } from '../support/counter-factories';
import { type Actor, createAddress } from '../support/factories';
import { advanceOrder } from '../support/order-factories';
import { registerDevice } from '../support/push-device';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

async function listKinds(actor: Actor) {
  const { items } = await actor.api.get('/notifications');
  return items.map((notification: Json) => notification.kind).reverse();
}

async function readLatestNotification(actor: Actor) {
  return (await actor.api.get('/notifications')).items[0];
}

function listMessagesAbout(order: Json) {
  return server.standIns.outbox.messages.filter((message) => message.text.includes(order.code));
}

describe('records', () => {
  test('the customer gets one for each status', async () => {
    const { shop, customer, payOrder } = await createCounter(server);

    await advanceOrder(shop, await payOrder());

    expect(await listKinds(customer)).toEqual(['paid', 'accepted', 'preparing', 'ready', 'picked_up']);
  });

  test('members are not told of their own steps', async () => {
    const { shop, owner, payOrder } = await createCounter(server);

    await advanceOrder(shop, await payOrder());

    expect(await listKinds(owner)).toEqual(['new_order']);
  });

  test('staff are told of a new order and of its cancellation', async () => {
    const { shop, customer, payOrder } = await createCounter(server);
    const staff = await createStaffMember(server, shop);
    const order = await payOrder();

    await customer.api.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

    expect((await listKinds(staff)).slice(-2)).toEqual(['new_order', 'order_cancelled']);
  });

  test('each recipient gets their own language', async () => {
    const { owner, customer, payOrder } = await createCounter(server);
    await owner.api.patch('/me', { language: 'pt-BR' });

    await payOrder();

    expect((await readLatestNotification(owner)).title).toBe('Novo pedido');
    expect((await readLatestNotification(customer)).title).toBe('Payment confirmed');
  });

  test('a rejection carries its reason', async () => {
    const { customer, payOrder, setStatus } = await createCounter(server);

    await setStatus(await payOrder(), 'rejected', 'The oven broke');

    expect((await readLatestNotification(customer)).body).toContain('Reason: The oven broke');
  });
});

describe("the merchant's backstop", () => {
  test('Silent shop: an order still paid after 2 minutes sends the owner one message', async () => {
    const { owner, payOrder } = await createCounter(server);
    const order = await payOrder();

    await server.advanceClock(MINUTE_MS);
    expect(listMessagesAbout(order)).toEqual([]);
    await server.advanceClock(MINUTE_MS);
    expect(listMessagesAbout(order)).toMatchObject([{ channel: 'mail', to: owner.user.email }]);
    await server.advanceClock(5 * MINUTE_MS);
    expect(listMessagesAbout(order)).toHaveLength(1);
  });

  test('a verified phone gets an SMS instead of mail', async () => {
    const { owner, payOrder } = await createCounter(server);
    await verifyContact(server, owner, 'phone');
    const order = await payOrder();

    await server.advanceClock(2 * MINUTE_MS);

    expect(listMessagesAbout(order)).toMatchObject([{ channel: 'sms', to: owner.user.phone }]);
  });

  test('it is sent even if notifications are off and a device received the push', async () => {
    const { owner, payOrder } = await createCounter(server);
    await owner.api.patch('/me', { notificationsEnabled: false });
    const device = await registerDevice(server, owner.api);
    const order = await payOrder();
    await device.poll();
    await device.poll();

    await server.advanceClock(2 * MINUTE_MS);

    expect(listMessagesAbout(order)).toHaveLength(1);
  });

  test('an accepted order sends none', async () => {
    const { payOrder, setStatus } = await createCounter(server);
    const order = await setStatus(await payOrder(), 'accepted');

    await server.advanceClock(2 * MINUTE_MS);

    expect(listMessagesAbout(order)).toEqual([]);
  });
});

describe("the customer's backstop", () => {
  test.each([
    { mode: 'pickup', steps: ['rejected'], subjects: ['Order rejected'] },
    { mode: 'pickup', steps: ['accepted', 'cancelled'], subjects: ['Order cancelled'] },
    { mode: 'pickup', steps: ['accepted', 'preparing', 'ready'], subjects: ['Ready for pickup'] },
    { mode: 'delivery', steps: ['accepted', 'preparing', 'ready'], subjects: [] },
    {
      mode: 'delivery',
      steps: ['accepted', 'preparing', 'ready', 'out_for_delivery'],
      subjects: ['Out for delivery'],
    },
  ])('$mode through $steps sends $subjects after 1 minute', async ({ mode, steps, subjects }) => {
    const { customer, payOrder, setStatus } = await createCounter(server);
    const address = await createAddress(customer);
    const order = await payOrder(mode === 'delivery' && { mode, addressId: address.id, totalCents: 4700 });
    for (const status of steps) await setStatus(order, status, 'Closing');

    await server.advanceClock(MINUTE_MS);

    expect(listMessagesAbout(order)).toMatchObject(
      subjects.map((subject) => ({ subject, to: customer.user.email })),
    );
  });

  test('a push that a device acknowledged sends none', async () => {
    const { customer, payOrder, setStatus } = await createCounter(server);
    const device = await registerDevice(server, customer.api);
    const order = await setStatus(await payOrder(), 'rejected', 'Closing');
    await device.poll();
    await device.poll();

    await server.advanceClock(MINUTE_MS);

    expect(listMessagesAbout(order)).toEqual([]);
  });

  test('a push that was sent but never acknowledged sends one', async () => {
    const { customer, payOrder, setStatus } = await createCounter(server);
    const device = await registerDevice(server, customer.api);
    const order = await setStatus(await payOrder(), 'rejected', 'Closing');
    await device.poll();

    await server.advanceClock(MINUTE_MS);

    expect(listMessagesAbout(order)).toHaveLength(1);
  });

  test('a customer who turned notifications off gets none', async () => {
    const { customer, payOrder, setStatus } = await createCounter(server);
    await customer.api.patch('/me', { notificationsEnabled: false });
    const order = await setStatus(await payOrder(), 'rejected', 'Closing');

    await server.advanceClock(MINUTE_MS);

    expect(listMessagesAbout(order)).toEqual([]);
  });
});
