import { expect, test } from 'vitest';
import { catalogSchema } from '@freguesia/core/api/catalog';
import { ApiClient } from '../../dev/server/api-client';
import { createItem, createShop } from '../support/factories';
import { PIZZA_WITH_EXTRAS } from '../support/pizza-options';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const shop = await createShop(server, {}, PIZZA_WITH_EXTRAS);
const otherShop = await createShop(server);
const path = `/businesses/${shop.business.id}/catalog`;

function requestCatalog(headers = {}) {
  return server.api.request('GET', path, undefined, headers);
}

test('gives the same JSON with and without gzip', async () => {
  const gzipped = await requestCatalog({ 'accept-encoding': 'br, gzip' });
  const plain = await requestCatalog({ 'accept-encoding': 'identity' });
  expect([gzipped, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(gzipped.body).toEqual(plain.body);
});

test('answers concurrent requests for different businesses separately', async () => {
  const businessIds = [shop.business.id, crypto.randomUUID(), otherShop.business.id];
  const replies = await Promise.all(
    businessIds.map((id) => server.api.request('GET', `/businesses/${id}/catalog`)),
  );
  expect(replies.map(({ body }) => body.error?.code ?? body.sections[0].businessId)).toEqual([
    shop.business.id,
    'not_found',
    otherShop.business.id,
  ]);
});

test('gives exactly the fields of its schema', async () => {
  const catalog = await server.api.get(path);
  expect(catalog).toEqual(catalogSchema.parse(catalog));
});

test('preserves quotes, backslashes, line breaks and emoji', async () => {
  const description = 'Pizza 12" \\ {doce},\n🍕';
  await createItem(shop, { description });
  expect((await server.api.get(path)).sections[0].items.at(-1).description).toBe(description);
});

test('with its ETag is 304 until the catalog changes', async () => {
  const headers = { 'if-none-match': (await requestCatalog()).headers.get('etag') };
  expect((await requestCatalog(headers)).status).toBe(304);
  await createItem(shop);
  expect((await requestCatalog(headers)).status).toBe(200);
});

test('shows at once a change made through another server', async ({ onTestFinished }) => {
  const replica = await server.startReplica();
  onTestFinished(() => replica.stop());
  const replicaApi = new ApiClient(replica.url);
  await replicaApi.get(path);
  await shop.owner.api.patch(`/items/${shop.item.id}`, { priceCents: 4500 });
  expect((await replicaApi.get(path)).sections[0].items[0].priceCents).toBe(4500);
});
