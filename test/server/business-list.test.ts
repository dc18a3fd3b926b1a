import { describe, expect, test } from 'vitest';
import { CITIES } from '@freguesia/core/cities';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Json } from '../../dev/server/api-client';
import { createTestCity, type TestCity } from '../support/city-factories';
import { buildAddress, createShop } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

async function listNames(city: TestCity, parameters: Record<string, string> = {}) {
  const { items } = await server.api.get(
    `/businesses?${new URLSearchParams({ cityId: city.id, ...parameters })}`,
  );
  return items.map((business: Json) => business.name);
}

describe('a city with four businesses', async () => {
  const city = await createTestCity(server);
  await city.addBusiness({ name: 'Fechada', isOpenManual: false }, 0);
  await city.addBusiness({ name: 'Pão D’Água' }, 1);
  const market = await city.addBusiness({ name: 'Mercado 100%', category: 'market' }, 2);
  const sushi = await city.addBusiness({ name: '寿司' }, 3);
  await server.query('update businesses set rating_sum = 4, rating_count = 1 where id = $1', [market.id]);
  await server.query('update businesses set rating_sum = 9, rating_count = 2 where id = $1', [sushi.id]);

  test('open businesses come first, nearest to the centre first', async () => {
    expect(await listNames(city)).toEqual(['Pão D’Água', 'Mercado 100%', '寿司', 'Fechada']);
  });

  test('distanceKm is measured from lat and lng', async () => {
    const { items } = await server.api.get(`/businesses?cityId=${city.id}&lat=${sushi.lat}&lng=${sushi.lng}`);
    expect(items.map((business: Json) => business.distanceKm)).toEqual(
      [0, 1, 2, 3].map((km) => expect.closeTo(km)),
    );
  });

  test('sort=rating puts the best average first', async () => {
    expect(await listNames(city, { sort: 'rating' })).toEqual([
      '寿司',
      'Mercado 100%',
      'Pão D’Água',
      'Fechada',
    ]);
  });

  test('category keeps only that category', async () => {
    expect(await listNames(city, { category: 'market' })).toEqual(['Mercado 100%']);
  });

  test.each([
    ['PAO', 'Pão D’Água'],
    ["d'agua", 'Pão D’Água'],
    [' dágua  pão ', 'Pão D’Água'],
    ['merc', 'Mercado 100%'],
    ['%', 'Mercado 100%'],
    ['寿', '寿司'],
  ])('q=%s finds only %s', async (q, expectedName) => {
    expect(await listNames(city, { q })).toEqual([expectedName]);
  });

  test('empty parameters count as omitted', async () => {
    expect(await listNames(city, { category: '', q: '', sort: '', lat: '', lng: '' })).toEqual(
      await listNames(city),
    );
  });

  test.each(['distance', 'rating'])('pages sorted by %s add up to the whole list', async (sort) => {
    const names = [];
    let cursor = '';
    do {
      const page = await server.api.get(
        `/businesses?cityId=${city.id}&sort=${sort}&limit=1&cursor=${cursor}`,
      );
      names.push(...page.items.map((business: Json) => business.name));
      cursor = page.nextCursor;
    } while (cursor);
    expect(names).toEqual(await listNames(city, { sort }));
  });

  test.each([
    'cursor=abc',
    'lat=1',
    'lat=91&lng=0',
    'lat=x&lng=y',
    'sort=name',
    'category=bar',
    'limit=0',
    'q=%00',
  ])('%s returns 400', async (parameters) => {
    expect((await server.api.request('GET', `/businesses?cityId=${city.id}&${parameters}`)).status).toBe(400);
  });

  test('/cities/served counts its businesses', async () => {
    const { items } = await server.api.get('/cities/served');
    expect(items).toContainEqual(expect.objectContaining({ id: city.id, name: city.name, businessCount: 4 }));
  });
});

test('an unknown city returns 400', async () => {
  expect((await server.api.request('GET', '/businesses?cityId=0000000')).status).toBe(400);
});

test('distanceKm is null in a city with no known centre', async () => {
  const cityId = CITIES.find((city) => city.lat === null)?.id;
  await createShop(server, { address: buildAddress({ cityId }) });
  expect((await server.api.get(`/businesses?cityId=${cityId}`)).items).toMatchObject([{ distanceKm: null }]);
});

describe('a list that is already cached', () => {
  async function createCachedBusiness() {
    const city = await createTestCity(server);
    const business = await city.addBusiness({ name: 'Antiga' });
    await listNames(city);
    return { city, business };
  }

  test('gains a new business', async () => {
    const { city } = await createCachedBusiness();
    await city.addBusiness({ name: 'Nova' }, 1);
    expect(await listNames(city)).toEqual(['Antiga', 'Nova']);
  });

  test('shows a change made by SQL alone', async () => {
    const { city, business } = await createCachedBusiness();
    await server.query(`update businesses set name = 'Nova' where id = $1`, [business.id]);
    expect(await listNames(city)).toEqual(['Nova']);
  });

  test('drops a suspended business', async () => {
    const { city, business } = await createCachedBusiness();
    await server.query('update businesses set suspended_at = now() where id = $1', [business.id]);
    expect(await listNames(city)).toEqual([]);
  });

  test('follows a business that moves to another city', async () => {
    const { city, business } = await createCachedBusiness();
    const newCity = await createTestCity(server);
    await city.owner.api.patch(`/businesses/${business.id}`, { address: newCity.buildAddress() });
    expect([await listNames(city), await listNames(newCity)]).toEqual([[], ['Antiga']]);
  });

  test('shows a slow transaction that commits after a later one', async () => {
    const { city, business } = await createCachedBusiness();
    const client = await server.getContext().db.$client.connect();
    await client.query('begin');
    await client.query(`update businesses set name = 'Lenta' where id = $1`, [business.id]);
    await city.addBusiness({ name: 'Rápida' }, 1);
    await listNames(city);

    await client.query('commit');
    client.release();

    expect(await listNames(city)).toEqual(['Lenta', 'Rápida']);
  });

  test('reopens a business when its pause ends', async () => {
    const { city, business } = await createCachedBusiness();
    const reopenAt = new Date(server.getContext().clock.now().getTime() + 15 * MINUTE_MS);
    await server.query('update businesses set is_open_manual = false, reopen_at = $2 where id = $1', [
      business.id,
      reopenAt,
    ]);
    expect((await server.api.get(`/businesses?cityId=${city.id}`)).items).toMatchObject([{ isOpen: false }]);

    await server.standIns.clock.advance(15 * MINUTE_MS);

    expect((await server.api.get(`/businesses?cityId=${city.id}`)).items).toMatchObject([{ isOpen: true }]);
  });
});
