import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Json } from '../../dev/server/api-client';
import { createCounter } from '../support/counter-factories';
import type { Actor, Shop } from '../support/factories';
import { advanceOrder, placeOrder } from '../support/order-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

const listCodes = (orders: Json[]) => orders.map((order) => order.code);

function readOrderPage({ owner, business }: Shop, query = '') {
  return owner.api.get(`/businesses/${business.id}/orders?${query}`);
}

function advanceClockTo(instant: string, offsetMs = 0) {
  return server.advanceClock(Date.parse(instant) + offsetMs - server.getContext().clock.now().getTime());
}

async function countPreparationAlerts(member: Actor) {
  const { items } = await member.api.get('/notifications');
  return items.filter((notification: Json) => notification.kind === 'preparation_due').length;
}

describe("a business's orders", () => {
  test('each filter lists its own orders, newest first, and none lists an unpaid one', async () => {
    const { shop, customer, payOrder, payScheduledOrder, setStatus } = await createCounter(server, {
      acceptsScheduled: true,
    });
    const completed = await advanceOrder(shop, await payOrder());
    const rejected = await setStatus(await payOrder(), 'rejected', 'Closing');
    const scheduled = await setStatus(await payScheduledOrder(5), 'accepted');
    const accepted = await setStatus(await payOrder(), 'accepted');
    const paid = await payOrder();
    await placeOrder(customer, shop);
    const expectedOrdersByQuery = {
      '': [paid, accepted, scheduled, rejected, completed],
      'filter=new': [paid],
      'filter=in_progress': [accepted],
      'filter=active': [paid, accepted],
      'filter=scheduled': [scheduled],
      'filter=finished': [rejected, completed],
    };

    for (const [query, expectedOrders] of Object.entries(expectedOrdersByQuery)) {
      expect(listCodes((await readOrderPage(shop, query)).items), query).toEqual(listCodes(expectedOrders));
    }
  });

  test('the agenda pages by slot, earliest first', async () => {
    const { shop, payScheduledOrder, setStatus } = await createCounter(server, { acceptsScheduled: true });
    const second = await setStatus(await payScheduledOrder(10), 'accepted');
    const third = await setStatus(await payScheduledOrder(20), 'accepted');
    const first = await setStatus(await payScheduledOrder(5), 'accepted');

    const firstPage = await readOrderPage(shop, 'filter=scheduled&limit=2');
    const secondPage = await readOrderPage(shop, `filter=scheduled&limit=2&cursor=${firstPage.nextCursor}`);

    expect(listCodes([...firstPage.items, ...secondPage.items])).toEqual(listCodes([first, second, third]));
  });

  test('someone outside the business finds nothing', async () => {
    const { shop, customer } = await createCounter(server);

    expect((await customer.api.request('GET', `/businesses/${shop.business.id}/orders`)).status).toBe(404);
  });
});

describe('the time to prepare a scheduled order', () => {
  test('members are alerted once, the prep time before the slot', async () => {
    const { owner, payScheduledOrder, setStatus } = await createCounter(server, {
      acceptsScheduled: true,
      prepMinutes: 45,
    });
    const order = await setStatus(await payScheduledOrder(3), 'accepted');

    await advanceClockTo(order.scheduledFor, -47 * MINUTE_MS);
    expect(await countPreparationAlerts(owner)).toBe(0);
    await advanceClockTo(order.scheduledFor, -45 * MINUTE_MS);
    expect(await countPreparationAlerts(owner)).toBe(1);
    await advanceClockTo(order.scheduledFor);
    expect(await countPreparationAlerts(owner)).toBe(1);
  });

  test('the order moves from the agenda to those in progress', async () => {
    const { shop, payScheduledOrder, setStatus } = await createCounter(server, { acceptsScheduled: true });
    const order = await setStatus(await payScheduledOrder(3), 'accepted');

    await advanceClockTo(order.prepareAt);

    expect((await readOrderPage(shop, 'filter=scheduled')).items).toEqual([]);
    expect((await readOrderPage(shop, 'filter=in_progress')).items).toMatchObject([{ id: order.id }]);
  });

  test.each(['preparing', 'cancelled'])('an order that is already %s raises no alert', async (status) => {
    const { owner, payScheduledOrder, setStatus } = await createCounter(server, { acceptsScheduled: true });
    const order = await setStatus(await payScheduledOrder(3), 'accepted');
    await setStatus(order, status, 'Closing');

    await advanceClockTo(order.scheduledFor);

    expect(await countPreparationAlerts(owner)).toBe(0);
  });
});

describe('the alarm state', () => {
  test('it lists waiting orders of owned businesses and workplaces, most urgent first', async () => {
    const [owned, workplace, unrelated] = await Promise.all([
      createCounter(server),
      createCounter(server),
      createCounter(server),
    ]);
    await server.query(
      `insert into business_members (business_id, user_id, role, created_at) values ($1, $2, 'staff', now())`,
      [workplace.shop.business.id, owned.owner.user.id],
    );
    const expectedOrders = [await workplace.payOrder(), await owned.payOrder()];
    await unrelated.payOrder();

    const { waitingOrders } = await owned.owner.api.get('/me/alarm');

    expect(waitingOrders).toMatchObject(
      expectedOrders.map((order) => ({ id: order.id, deadline: order.acceptExpiresAt })),
    );
  });

  test('an accepted order needs no attention', async () => {
    const { owner, payOrder, setStatus } = await createCounter(server);
    await setStatus(await payOrder(), 'accepted');

    expect(await owner.api.get('/me/alarm')).toMatchObject({ waitingOrders: [], dueOrders: [] });
  });

  test('a scheduled order is due from its preparation time until it is started', async () => {
    const { owner, payScheduledOrder, setStatus } = await createCounter(server, { acceptsScheduled: true });
    const order = await setStatus(await payScheduledOrder(3), 'accepted');
    const listDueCodes = async () => listCodes((await owner.api.get('/me/alarm')).dueOrders);

    expect(await listDueCodes()).toEqual([]);
    await advanceClockTo(order.prepareAt);
    expect(await listDueCodes()).toEqual([order.code]);
    await setStatus(order, 'preparing');
    expect(await listDueCodes()).toEqual([]);
  });
});
