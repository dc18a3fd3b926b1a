import { expect, test } from 'vitest';
import type { Json } from '../../dev/server/api-client';
import { buildAddress, createItem, createShop, createUser } from '../support/factories';
import { advanceOrder, createCompletedOrder, createPaidOrder, placeOrder } from '../support/order-factories';
import { buildLine, requestStatus, startAuditedServer } from '../support/order-suite';

const MANAUS = { cityId: '1302603', lat: -3.119, lng: -60.021 };
const PERIOD = 'from=2040-03-01&to=2040-03-03';

const server = await startAuditedServer({ commissionBasisPoints: 1000 });
const { bank, cardGateway, clock } = server.standIns;

// 23:30 on 1 March in Manaus, when it is already 2 March in São Paulo and in UTC.
await clock.set(new Date('2040-03-02T03:30:00Z'));
const customer = await createUser(server);
const shop = await createShop(server, { address: buildAddress(MANAUS) });
const soda = await createItem(shop, { name: 'Guaraná', priceCents: 500 });
const salesPath = `/businesses/${shop.business.id}/sales`;

await shop.owner.api.post(`/businesses/${shop.business.id}/coupons`, { code: 'MAR10', percentOff: 10 });
const discounted = await createCompletedOrder(server, customer, shop, {
  couponCode: 'MAR10',
  totalCents: 3600,
});
// A duplicate payment is refunded and must show in no figure.
await bank.pay(discounted.paymentId);

await clock.set(new Date('2040-03-02T04:00:00Z'));
const adjusted = await placeOrder(customer, shop, {
  paymentMethod: 'card',
  lines: [buildLine(soda, 5)],
  totalCents: 2500,
});
await customer.api.post(`/orders/${adjusted.id}/card`);
await cardGateway.pay(adjusted.paymentId);
await advanceOrder(
  shop,
  await shop.owner.api.post(`/orders/${adjusted.id}/adjustments`, { lineIndex: 0, remainingQty: 4 }),
);

const cancelled = await createPaidOrder(server, customer, shop);
await requestStatus(customer, cancelled, 'cancelled');
const reversed = await createCompletedOrder(server, customer, shop);
await bank.reverse(reversed.paymentId, { amountCents: 1000 });
const accepted = await advanceOrder(shop, await createPaidOrder(server, customer, shop), 'accepted');
await placeOrder(customer, shop);

test('totals give each deduction its own line and leave unpaid orders out', async () => {
  expect((await shop.owner.api.get(`${salesPath}?${PERIOD}`)).totals).toEqual({
    orderCount: 5,
    salesCents: 18_500,
    discountCents: 400,
    refundCents: 4500,
    reversalCents: 1000,
    commissionCents: 860,
    inProgressCents: 4000,
    netCents: 7740,
  });
});

test('the net total is what the business is owed', async () => {
  expect((await shop.owner.api.get(`/businesses/${shop.business.id}/balance`)).owedCents).toBe(7740);
});

test('totals are split by payment method', async () => {
  expect((await shop.owner.api.get(`${salesPath}?${PERIOD}`)).methods).toMatchObject([
    { method: 'pix', orderCount: 4, salesCents: 16_000 },
    { method: 'card', orderCount: 1, salesCents: 2500, netCents: 1800 },
  ]);
});

test("days follow the city's time zone and include those with no sales", async () => {
  expect((await shop.owner.api.get(`${salesPath}?${PERIOD}`)).days).toEqual([
    { date: '2040-03-01', orderCount: 1, salesCents: 4000 },
    { date: '2040-03-02', orderCount: 4, salesCents: 14_500 },
    { date: '2040-03-03', orderCount: 0, salesCents: 0 },
  ]);
});

test.each([
  ['2040-03-01', 1],
  ['2040-03-02', 4],
])("the period of %s alone ends at the city's midnights", async (date, orderCount) => {
  expect((await shop.owner.api.get(`${salesPath}?from=${date}&to=${date}`)).totals).toMatchObject({
    orderCount,
  });
});

test('best sellers leave out missing units and cancelled orders', async () => {
  expect((await shop.owner.api.get(`${salesPath}?${PERIOD}`)).bestSellers).toEqual([
    { itemId: soda.id, name: 'Guaraná', qty: 4, salesCents: 2000 },
    { itemId: shop.item.id, name: 'Pizza Margherita', qty: 3, salesCents: 12_000 },
  ]);
});

test.each([
  ['sales', 'figure=salesCents', [accepted, reversed, cancelled, adjusted, discounted]],
  ['discounts', 'figure=discountCents', [discounted]],
  ['refunds', 'figure=refundCents', [cancelled, adjusted]],
  ['reversals', 'figure=reversalCents', [reversed]],
  ['in progress', 'figure=inProgressCents', [accepted]],
  ['a method', 'method=card', [adjusted]],
  ['a best seller', `itemId=${shop.item.id}`, [accepted, reversed, discounted]],
])('lists the orders behind %s', async (_name, filter, expectedOrders) => {
  const { items } = await shop.owner.api.get(`${salesPath}/orders?${PERIOD}&${filter}`);
  expect(items.map((order: Json) => order.id)).toEqual(expectedOrders.map((order) => order.id));
});

test('the CSV has a byte order mark, semicolons, decimal commas and local times', async () => {
  expect(
    String(await shop.owner.api.get(`${salesPath}/export?from=2040-03-01&to=2040-03-01`)).split('\r\n'),
  ).toEqual([
    '\ufeffDate;Order;Payment;Coupon;Sales;Discounts;Refunds;Chargebacks;Commission;In progress;Net',
    expect.stringMatching(
      `^2040-03-01 23:\\d\\d;#${discounted.code};PIX;#MAR10;40,00;4,00;0,00;0,00;3,60;0,00;32,40$`,
    ),
    '',
  ]);
});

test.each([
  'from=2040-03-02&to=2040-03-01',
  'from=2038-01-01&to=2040-01-01',
  'from=2040-02-30&to=2040-03-01',
  'from=0000-01-01&to=0000-01-02',
])('refuses the period %s', async (period) => {
  expect((await shop.owner.api.request('GET', `${salesPath}/orders?${period}`)).status).toBe(400);
});
