import { expect, test } from 'vitest';
import { requestSignInCode } from '../support/account-factories';
import { createAddress, createShop, createUser, CURITIBA, generatePhone } from '../support/factories';
import { createCompletedOrder } from '../support/order-factories';
import { startSuiteServer } from '../support/suite-server';

/** The fields that outside clients rely on, wherever the record appears. */
const FIELDS_BY_RECORD = {
  User: 'id name phone email roles cityId createdAt deletionRequestedAt',
  Address: 'id userId label street number complement district cityId postalCode lat lng reference',
  Business: `id ownerId name category logoUrl description phone addressId cityId lat lng hours isOpenManual isOpen
    modes deliveryFeeCents deliveryRadiusKm minOrderCents prepMinutes ratingAvg ratingCount createdAt`,
  Section: 'id businessId name position',
  Item: 'id sectionId businessId name description priceCents photoUrl available position',
  OptionGroup: 'id itemId name min max choices',
  Order: `id code customerId businessId mode addressSnapshot lines subtotalCents deliveryFeeCents totalCents
    paymentMethod paymentId status statusHistory rejectReason pixExpiresAt createdAt`,
  OrderLine: 'itemId name unitCents qty options note',
  Review: 'id orderId businessId customerId stars comment reply createdAt',
  Notification: 'id userId orderId title body sentAt read',
};

const server = await startSuiteServer();
const optionGroups = [{ name: 'Borda', min: 0, max: 1, choices: [{ name: 'Catupiry', extraCents: 800 }] }];
const [customer, shop] = await Promise.all([createUser(server), createShop(server, {}, { optionGroups })]);
const order = await createCompletedOrder(server, customer, shop);
const businessPath = `/businesses/${shop.business.id}`;
const { sections } = await server.api.get(`${businessPath}/catalog`);

async function getFirstItem({ api }, path: string) {
  return (await api.get(path)).items[0];
}

test.each([
  ['GET /me', 'User', () => customer.api.get('/me')],
  ['POST /me/addresses', 'Address', () => createAddress(customer)],
  ['POST /businesses', 'Business', () => shop.business],
  ['GET /businesses/:id', 'Business', () => server.api.get(businessPath)],
  [
    'GET /businesses',
    'Business',
    () => getFirstItem(server, `/businesses?cityId=${CURITIBA.cityId}&category=&q=&sort=&lat=&lng=`),
  ],
  ['POST /businesses/:id/sections', 'Section', () => shop.section],
  ['POST /businesses/:id/items', 'Item', () => shop.item],
  ['GET /businesses/:id/catalog', 'Section', () => sections[0]],
  ['GET /businesses/:id/catalog', 'Item', () => sections[0].items[0]],
  ['GET /businesses/:id/catalog', 'OptionGroup', () => sections[0].items[0].optionGroups[0]],
  ['GET /search', 'Item', () => getFirstItem(server, `/search?cityId=${CURITIBA.cityId}&q=pizza`)],
  ['PATCH /orders/:id/status', 'Order', () => order],
  ['PATCH /orders/:id/status', 'OrderLine', () => order.lines[0]],
  ['GET /orders', 'Order', () => getFirstItem(customer, '/orders')],
  ['GET /orders/:id', 'Order', () => customer.api.get(`/orders/${order.id}`)],
  ['GET /businesses/:id/orders', 'Order', () => getFirstItem(shop.owner, `${businessPath}/orders`)],
  ['POST /reviews', 'Review', () => customer.api.post('/reviews', { orderId: order.id, stars: 4 })],
  ['GET /notifications', 'Notification', () => getFirstItem(customer, '/notifications')],
])('%s has every field of %s', async (_route, recordName, readRecord) => {
  const record = await readRecord();
  expect(FIELDS_BY_RECORD[recordName].split(/\s+/).filter((field) => !(field in record))).toEqual([]);
});

test('a listed business has the same values as the business itself', async () => {
  const { distanceKm, ...listed } = await getFirstItem(server, `/businesses?cityId=${CURITIBA.cityId}`);
  expect(await server.api.get(businessPath)).toMatchObject(listed);
});

test('a new number signs in with no name', async () => {
  const phone = generatePhone();
  const code = await requestSignInCode(server, phone);
  expect(await server.api.post('/auth/phone/verify', { phone, code })).toMatchObject({
    token: expect.any(String),
    user: { phone, name: 'Cliente' },
  });
});
