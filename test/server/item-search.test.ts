import { describe, expect, test } from 'vitest';
import type { Json } from '../../dev/server/api-client';
import { createTestCity, type TestCity } from '../support/city-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

function searchItems(city: TestCity, parameters: Record<string, string>) {
  return server.api.get(`/search?${new URLSearchParams({ cityId: city.id, ...parameters })}`);
}

async function searchNames(city: TestCity, q: string) {
  return (await searchItems(city, { q })).items.map((item: Json) => item.name);
}

describe('matching', async () => {
  const city = await createTestCity(server);
  const names = [
    'Pizza Calabresa',
    'Pão de Queijo',
    'Hambúrguer Duplo',
    'Queijo Mussarela',
    'Doce de Leite',
    'Leite Integral Longa Vida',
    'Coca-Cola 2L',
    'Bolo de Fubá',
    'Bola de Vôlei',
    'Omega3',
  ];
  await city.addShop({}, [
    ...names.map((name) => ({ name })),
    { name: 'Esfiha', available: false },
    { name: 'Coxinha', stock: 0 },
  ]);

  test.each([
    ['accents and case', 'PAO', 'Pão de Queijo'],
    ['word order', 'calabresa pizza', 'Pizza Calabresa'],
    ['a preposition', 'pizza de calabresa', 'Pizza Calabresa'],
    ['a prefix', 'calab', 'Pizza Calabresa'],
    ['a one-letter prefix', 'queijo m', 'Queijo Mussarela'],
    ['a prefix before digits', 'omega', 'Omega3'],
    ['the end of a word', 'burguer', 'Hambúrguer Duplo'],
    ['a missing letter', 'piza', 'Pizza Calabresa'],
    ['an extra letter', 'pizzas', 'Pizza Calabresa'],
    ['a wrong letter', 'calabreza', 'Pizza Calabresa'],
    ['transposed letters', 'pziza', 'Pizza Calabresa'],
    ['another spelling', 'muçarela', 'Queijo Mussarela'],
    ['punctuation and sizes', 'coca cola 2l', 'Coca-Cola 2L'],
    ['query operators', `pizza & !(calabresa):* '\\`, 'Pizza Calabresa'],
  ])('tolerates %s', async (_description, q, expectedName) => {
    expect(await searchNames(city, q)).toEqual([expectedName]);
  });

  test('a word with matches of its own is not corrected', async () => {
    expect(await searchNames(city, 'bolo')).toEqual(['Bolo de Fubá']);
  });

  test('a name that starts with the word ranks first', async () => {
    expect(await searchNames(city, 'leite')).toEqual(['Leite Integral Longa Vida', 'Doce de Leite']);
  });

  test.each(['esfiha', 'coxinha'])('the sold-out %s is left out', async (q) => {
    expect(await searchNames(city, q)).toEqual([]);
  });

  test.each(['', '%', '_', 'parafuso', 'pizza parafuso'])('"%s" finds nothing', async (q) => {
    expect(await searchNames(city, q)).toEqual([]);
  });

  test("another city's items are left out", async () => {
    const otherCity = await createTestCity(server);
    await otherCity.addShop({}, [{ name: 'Açaí' }]);
    expect(await searchNames(otherCity, 'pizza')).toEqual([]);
  });
});

describe('grouping', async () => {
  const city = await createTestCity(server);
  const tapiocas = [{ name: 'Tapioca Doce' }, { name: 'Tapioca Salgada' }];
  const closed = await city.addShop({ isOpenManual: false }, tapiocas, 0);
  const near = await city.addShop({}, tapiocas, 1);
  for (const distanceKm of [2, 3, 4, 5]) await city.addBusiness({}, distanceKm);
  const far = await city.addShop({ category: 'market' }, tapiocas, 6);
  const expectedIds = [near, near, far, far, closed, closed].map((shop) => shop.business.id);

  test('items are grouped by business, open and nearest first', async () => {
    const { items } = await searchItems(city, { q: 'tapioca' });
    expect(items.map((item: Json) => item.businessId)).toEqual(expectedIds);
  });

  test('pages of one business add up to the whole result', async () => {
    const businessIds = [];
    let cursor = '';
    do {
      const page = await searchItems(city, { q: 'tapioca', limit: '1', cursor });
      businessIds.push(...page.items.map((item: Json) => item.businessId));
      cursor = page.nextCursor;
    } while (cursor);
    expect(businessIds).toEqual(expectedIds);
  });

  test('category keeps only businesses of that category', async () => {
    const { businesses } = await searchItems(city, { q: 'tapioca', category: 'market' });
    expect(businesses).toMatchObject([{ id: far.business.id }]);
  });
});

test('a typo that was once in a name finds the corrected name', async () => {
  const city = await createTestCity(server);
  const { owner, item } = await city.addShop({}, [{ name: 'Lazanha' }]);
  await owner.api.patch(`/items/${item.id}`, { name: 'Lasanha' });
  expect(await searchNames(city, 'lazanha')).toEqual(['Lasanha']);
});

test('items inserted in bulk by SQL are found despite a typo, ten to a business', async () => {
  const city = await createTestCity(server);
  const { business, section } = await city.addShop();
  await server.query(
    `insert into items (business_id, section_id, name, search_name, price_cents, position)
     select $1, $2, 'Detergente ' || n, 'detergente ' || n, 300, n from generate_series(1, 500) as n`,
    [business.id, section.id],
  );
  expect(await searchNames(city, 'deterjente')).toHaveLength(10);
});

describe('a section renamed to "Pães e Broas"', async () => {
  const city = await createTestCity(server);
  const { owner, section } = await city.addShop({}, [{ name: 'Ciabatta' }, { name: 'Broa de Milho' }]);
  await owner.api.patch(`/sections/${section.id}`, { name: 'Pães e Broas' });

  test("its items are found by the section's name", async () => {
    expect(await searchNames(city, 'paes')).toEqual(['Ciabatta', 'Broa de Milho']);
  });

  test("items whose own name matches replace the section's others", async () => {
    expect(await searchNames(city, 'broa')).toEqual(['Broa de Milho']);
  });
});
