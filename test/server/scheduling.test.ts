import { beforeEach, describe, expect, test } from 'vitest';
import type { Json } from '../../dev/server/api-client';
import { type Actor, buildAddress, createShop, createUser, type Shop } from '../support/factories';
import { buildOrder, createPaidOrder, placeOrder, submitOrder } from '../support/order-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const FRIDAY_EVENING = new Date('2030-01-04T18:10:00-03:00');
const SLOT = '2030-01-04T20:00:00-03:00';
const REFUSAL = { status: 409, body: { error: { code: 'slot_unavailable' } } };

beforeEach(() => server.standIns.clock.set(FRIDAY_EVENING));

async function setUpShop(overrides: Json = {}) {
  const [shop, customer] = await Promise.all([
    createShop(server, { acceptsScheduled: true, hours: { 5: [['17:00', '01:00']] }, ...overrides }),
    createUser(server),
  ]);
  return { shop, customer };
}

async function listSlots(shop: Shop, api = server.api): Promise<Json[]> {
  return (await api.get(`/businesses/${shop.business.id}/slots`)).items;
}

function submitScheduledOrder(customer: Actor, shop: Shop, scheduledFor = SLOT) {
  return submitOrder(customer, buildOrder(shop, { scheduledFor }));
}

describe('free slots', () => {
  test('run from the prep time to seven days ahead, inside opening hours', async () => {
    const { shop } = await setUpShop({ hours: { 5: [['18:00', '20:00']], 6: [['23:30', '00:30']] } });

    const slots = await listSlots(shop);

    expect(slots.map(({ date, time, daysAhead }) => [date, time, daysAhead])).toEqual([
      ['2030-01-04', '19:00', 0],
      ['2030-01-04', '19:30', 0],
      ['2030-01-05', '23:30', 1],
      ['2030-01-06', '00:00', 2],
      ['2030-01-11', '18:00', 7],
    ]);
  });

  test("are in the city's time zone", async () => {
    const { shop } = await setUpShop({
      address: buildAddress({ cityId: '1302603', lat: -3.1, lng: -60.02 }),
    });

    expect((await listSlots(shop))[0]).toMatchObject({ startsAt: '2030-01-04T22:00:00.000Z', time: '18:00' });
  });

  test('are empty for a business that takes no scheduled orders', async () => {
    const { shop } = await setUpShop({ acceptsScheduled: false });

    expect(await listSlots(shop)).toEqual([]);
  });

  test('omit a full slot, except for the customer whose unpaid order fills it', async () => {
    const { shop, customer } = await setUpShop({ slotCapacity: 1 });
    await placeOrder(customer, shop, { scheduledFor: SLOT });

    const fullSlot = expect.objectContaining({ date: '2030-01-04', time: '20:00' });
    expect(await listSlots(shop)).not.toContainEqual(fullSlot);
    expect(await listSlots(shop, customer.api)).toContainEqual(fullSlot);
  });
});

describe('a scheduled order', () => {
  test('keeps its slot', async () => {
    const { shop, customer } = await setUpShop();

    expect((await submitScheduledOrder(customer, shop)).body.scheduledFor).toBe('2030-01-04T23:00:00.000Z');
  });

  test.each([
    ['in the past', '2030-01-04T17:30:00-03:00'],
    ['inside the prep time', '2030-01-04T18:30:00-03:00'],
    ['off the half hour', '2030-01-04T20:15:00-03:00'],
    ['at the closing minute', '2030-01-05T01:00:00-03:00'],
    ['more than seven days ahead', '2030-01-11T18:30:00-03:00'],
  ])('is refused %s', async (_description, scheduledFor) => {
    const { shop, customer } = await setUpShop();

    expect(await submitScheduledOrder(customer, shop, scheduledFor)).toMatchObject(REFUSAL);
  });

  test('is refused by a business that takes none', async () => {
    const { shop, customer } = await setUpShop({ acceptsScheduled: false });

    expect(await submitScheduledOrder(customer, shop)).toMatchObject(REFUSAL);
  });

  test('is refused while the business is closed', async () => {
    const { shop, customer } = await setUpShop({ hours: { 5: [['19:00', '23:00']] } });

    expect((await submitScheduledOrder(customer, shop)).body.error.code).toBe('business_closed');
  });

  test("gets a slot's last vacancy for exactly one of twelve simultaneous buyers", async () => {
    const { shop, customer } = await setUpShop({ slotCapacity: 2 });
    await placeOrder(customer, shop, { scheduledFor: SLOT });
    const buyers = await Promise.all(Array.from({ length: 12 }, () => createUser(server)));

    const replies = await Promise.all(buyers.map((buyer) => submitScheduledOrder(buyer, shop)));

    expect(replies.filter((reply) => reply.status !== 200)).toMatchObject(Array(11).fill(REFUSAL));
  });

  test('releases its slot when cancelled', async () => {
    const { shop, customer } = await setUpShop({ slotCapacity: 1 });
    const order = await createPaidOrder(server, customer, shop, { scheduledFor: SLOT });

    await customer.api.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

    expect((await submitScheduledOrder(await createUser(server), shop)).status).toBe(200);
  });
});
