import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createShop, createUser, type Shop } from '../support/factories';
import { createPaidOrder, placeOrder } from '../support/order-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const shop = await createShop(server);
const favoritePath = `/favorites/${shop.business.id}`;

async function createUserWithFavorite({ business }: Shop) {
  const customer = await createUser(server);
  await customer.api.put(`/favorites/${business.id}`);
  return customer;
}

test('saving twice lists the business once', async () => {
  const { api } = await createUserWithFavorite(shop);
  await api.put(favoritePath);
  expect((await api.get('/favorites')).items).toMatchObject([
    { businessId: shop.business.id, name: shop.business.name, lastOrder: null },
  ]);
});

test("removing a favorite leaves other users' alone", async () => {
  const [deletingUser, otherUser] = await Promise.all([
    createUserWithFavorite(shop),
    createUserWithFavorite(shop),
  ]);
  await deletingUser.api.delete(favoritePath);
  expect(await deletingUser.api.get(favoritePath)).toEqual({ isFavorite: false });
  expect(await otherUser.api.get(favoritePath)).toEqual({ isFavorite: true });
});

test("lastOrder is the user's own latest paid order", async () => {
  const customer = await createUserWithFavorite(shop);
  await createPaidOrder(server, customer, shop);
  const latestPaid = await createPaidOrder(server, customer, shop);
  await placeOrder(customer, shop);
  await createPaidOrder(server, await createUser(server), shop);
  expect((await customer.api.get('/favorites')).items[0].lastOrder).toMatchObject({
    id: latestPaid.id,
    lines: latestPaid.lines,
  });
});

test('pages run from the most recently saved', async () => {
  const { api } = await createUserWithFavorite(shop);
  const { business } = await createShop(server);
  await api.put(`/favorites/${business.id}`);
  const firstPage = await api.get('/favorites?limit=1');
  const secondPage = await api.get(`/favorites?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: business.id },
    { id: shop.business.id },
  ]);
});

test('a suspended business is left out', async () => {
  const suspendedShop = await createShop(server);
  const { api } = await createUserWithFavorite(suspendedShop);
  await server.query('update businesses set suspended_at = now() where id = $1', [suspendedShop.business.id]);
  expect((await api.get('/favorites')).items).toEqual([]);
});

test('saving an unknown business returns 404', async () => {
  const { api } = await createUser(server);
  expect((await api.request('PUT', `/favorites/${randomUUID()}`)).status).toBe(404);
});
