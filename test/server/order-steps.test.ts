import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Json } from '../../dev/server/api-client';
import { createStaffMember } from '../support/account-factories';
import type { Shop } from '../support/factories';
import { advanceOrder, createPaidOrder, placeOrder } from '../support/order-factories';
import {
  createChargedScenario,
  createPaidScenario,
  createParties,
  requestStatus,
  startAuditedServer,
} from '../support/order-suite';
import { raceOnOrder } from '../support/race-on-order';

const server = await startAuditedServer();

function getBusiness(shop: Shop) {
  return shop.owner.api.get(`/businesses/${shop.business.id}`);
}

describe('steps', () => {
  test('each status is recorded and notified once', async () => {
    const { shop, order, listNotificationKinds } = await createPaidScenario(server);
    const { statusHistory } = await advanceOrder(shop, order);

    const statuses = ['paid', 'accepted', 'preparing', 'ready', 'picked_up'];
    expect(statusHistory.map((entry: Json) => entry.status)).toEqual(['pending_payment', ...statuses]);
    expect(await listNotificationKinds()).toEqual(statuses);
  });

  test.each(['paid', 'ready', 'delivered', 'rejected'])(
    'an accepted order cannot become %s',
    async (status) => {
      const { shop, order } = await createPaidScenario(server);
      await advanceOrder(shop, order, 'accepted');
      expect(await requestStatus(shop.owner, order, status, { reason: 'Sem gás' })).toMatchObject({
        status: 409,
        body: { error: { code: 'status_conflict', order: { id: order.id, status: 'accepted' } } },
      });
    },
  );

  test("a conflict's order has the fields of any other", async () => {
    const { shop, order } = await createPaidScenario(server);
    const { body } = await requestStatus(shop.owner, order, 'ready');
    expect(body.error.order).toEqual(await shop.owner.api.get(`/orders/${order.id}`));
  });

  test('a rejection needs a reason', async () => {
    const { shop, order } = await createPaidScenario(server);
    expect((await requestStatus(shop.owner, order, 'rejected', { reason: ' ' })).status).toBe(400);
  });

  test.each([
    [undefined, 30],
    [55, 55],
  ])(
    'estimateMinutes of %s gives an estimate %i minutes after acceptance',
    async (estimateMinutes, minutes) => {
      const { shop, order } = await createPaidScenario(server);
      const { body } = await requestStatus(shop.owner, order, 'accepted', { estimateMinutes });
      expect(Date.parse(body.estimatedAt) - Date.parse(body.statusHistory.at(-1).at)).toBe(
        minutes * MINUTE_MS,
      );
    },
  );
});

describe('access', () => {
  test('a customer cannot accept their own order', async () => {
    const { customer, order } = await createPaidScenario(server);
    expect((await requestStatus(customer, order, 'accepted')).status).toBe(403);
  });

  test("another business's owner gets 404", async () => {
    const [{ order }, { shop }] = await Promise.all([createPaidScenario(server), createParties(server)]);
    expect((await requestStatus(shop.owner, order, 'accepted')).status).toBe(404);
    expect((await shop.owner.api.request('GET', `/orders/${order.id}`)).status).toBe(404);
  });

  test('the merchant gets 404 for an unpaid order', async () => {
    const { shop, order } = await createChargedScenario(server);
    expect((await requestStatus(shop.owner, order, 'paid')).status).toBe(404);
    expect((await shop.owner.api.request('GET', `/orders/${order.id}`)).status).toBe(404);
  });

  test('the merchant sees which staff member took a step, and the customer does not', async () => {
    const { shop, order, getOrder } = await createPaidScenario(server);
    await requestStatus(await createStaffMember(server, shop), order, 'accepted');

    expect((await shop.owner.api.get(`/orders/${order.id}`)).statusHistory[2].actorName).toBe('Carla Dias');
    expect((await getOrder()).statusHistory[2]).toEqual({
      status: 'accepted',
      actor: 'merchant',
      at: expect.any(String),
    });
  });

  test('an owner who ordered from their own shop can accept the order', async () => {
    const { shop } = await createParties(server);
    const order = await createPaidOrder(server, shop.owner, shop);
    expect((await requestStatus(shop.owner, order, 'accepted')).body.status).toBe('accepted');
  });

  test('the history is filtered and paged, newest first', async () => {
    const { customer, shop, order } = await createPaidScenario(server);
    await requestStatus(customer, order, 'cancelled');
    const [olderOrder, newerOrder] = [await placeOrder(customer, shop), await placeOrder(customer, shop)];

    const firstPage = await customer.api.get('/orders?filter=active&limit=1');
    const secondPage = await customer.api.get(`/orders?filter=active&limit=1&cursor=${firstPage.nextCursor}`);
    expect(firstPage.items).toMatchObject([{ id: newerOrder.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: olderOrder.id }], nextCursor: null });
  });
});

describe('races', () => {
  test('accept before cancel: the customer gets 409 and nothing is refunded', async () => {
    const { customer, shop, order } = await createPaidScenario(server);
    const replies = await raceOnOrder(
      server,
      order.id,
      () => requestStatus(shop.owner, order, 'accepted'),
      () => requestStatus(customer, order, 'cancelled'),
    );
    expect(replies).toMatchObject([
      { status: 200 },
      { status: 409, body: { error: { order: { status: 'accepted', refunds: [] } } } },
    ]);
  });

  test('cancel before accept: the merchant gets 409', async () => {
    const { customer, shop, order } = await createPaidScenario(server);
    const replies = await raceOnOrder(
      server,
      order.id,
      () => requestStatus(customer, order, 'cancelled'),
      () => requestStatus(shop.owner, order, 'accepted'),
    );
    expect(replies).toMatchObject([
      { status: 200 },
      { status: 409, body: { error: { order: { status: 'cancelled' } } } },
    ]);
  });

  test('reject before cancel: the order is refunded once', async () => {
    const { customer, shop, order, waitForRefunds } = await createPaidScenario(server);
    await raceOnOrder(
      server,
      order.id,
      () => requestStatus(shop.owner, order, 'rejected', { reason: 'Sem gás' }),
      () => requestStatus(customer, order, 'cancelled'),
    );
    expect(await waitForRefunds()).toMatchObject([{ amountCents: 4000, reason: 'rejected' }]);
  });

  test('a double tap on accept succeeds twice and takes one step', async () => {
    const { shop, order, listNotificationKinds } = await createPaidScenario(server);
    const acceptOrder = () => requestStatus(shop.owner, order, 'accepted');
    expect(await raceOnOrder(server, order.id, acceptOrder, acceptOrder)).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
    expect(await listNotificationKinds()).toEqual(['paid', 'accepted']);
  });
});

describe('the accept timeout', () => {
  test.each(['pix', 'card'] as const)('rejects and refunds a %s order', async (paymentMethod) => {
    const { getOrder, waitForRefunds, provider, chargeId } = await createPaidScenario(server, {
      paymentMethod,
    });
    await server.advanceClock(10 * MINUTE_MS);
    await waitForRefunds();

    expect(await getOrder()).toMatchObject({ status: 'rejected', rejectReason: null });
    expect(provider.getTotals(chargeId).refundedCents).toBe(4000);
  });

  test('runs from when paid was recorded, not from placement', async () => {
    const { shop, order, provider, chargeId } = await createChargedScenario(server);
    await server.advanceClock(9 * MINUTE_MS);
    await provider.pay(chargeId);
    await server.advanceClock(8 * MINUTE_MS);
    expect((await requestStatus(shop.owner, order, 'accepted')).status).toBe(200);
  });

  test('defeats an accept that takes the lock before the sweep does', async () => {
    const { shop, order } = await createPaidScenario(server);
    const [reply] = await raceOnOrder(
      server,
      order.id,
      () => requestStatus(shop.owner, order, 'accepted'),
      () => server.advanceClock(10 * MINUTE_MS),
    );
    expect(reply).toMatchObject({ status: 409, body: { error: { order: { status: 'rejected' } } } });
  });

  test('fires after a restart, with no request', async () => {
    const { listNotificationKinds } = await createPaidScenario(server);
    await server.restart(() => server.standIns.clock.advance(20 * MINUTE_MS));
    await expect.poll(listNotificationKinds).toEqual(['paid', 'rejected']);
  });

  test('refunds once when two servers sweep the same order', async () => {
    const { order, waitForRefunds, listNotificationKinds } = await createPaidScenario(server);
    await raceOnOrder(
      server,
      order.id,
      () => server.advanceClock(10 * MINUTE_MS),
      async () => onTestFinished((await server.startReplica()).stop),
    );

    expect(await waitForRefunds()).toMatchObject([{ amountCents: 4000 }]);
    expect(await listNotificationKinds()).toEqual(['paid', 'rejected']);
  });

  test('pauses the shop and tells its owner after the second in a row', async () => {
    const { customer, shop } = await createPaidScenario(server);
    await createPaidOrder(server, customer, shop);
    await server.advanceClock(10 * MINUTE_MS);

    expect((await getBusiness(shop)).isOpen).toBe(false);
    const { items } = await shop.owner.api.get('/notifications');
    expect(items.filter((item: Json) => item.kind === 'business_paused')).toHaveLength(1);
  });

  test('leaves the shop open if it answered an order between two timeouts', async () => {
    const { customer, shop } = await createPaidScenario(server);
    await server.advanceClock(10 * MINUTE_MS);
    await advanceOrder(shop, await createPaidOrder(server, customer, shop), 'accepted');
    await createPaidOrder(server, customer, shop);
    await server.advanceClock(10 * MINUTE_MS);
    expect((await getBusiness(shop)).isOpen).toBe(true);
  });
});
