import { describe, expect, test } from 'vitest';
import { LIMITS } from '@freguesia/core/limits';
import type { Json } from '../../dev/server/api-client';
import { createItem, createShop, createUser, type Shop } from '../support/factories';
import { placeOrder } from '../support/order-factories';
import { createStaffMember } from '../support/account-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const CRUSTS = {
  name: 'Borda',
  min: 0,
  max: 1,
  choices: [
    { name: 'Catupiry', extraCents: 800 },
    { name: 'Cheddar', extraCents: 700 },
  ],
};
const shop = await createShop(server, {}, { optionGroups: [CRUSTS] });
const otherShop = await createShop(server, {}, { optionGroups: [CRUSTS] });
const { api } = shop.owner;

function getCatalogPath({ business }: Shop) {
  return `/businesses/${business.id}/catalog`;
}

/** Each section's name followed by the names of its items. */
async function readOutline(target: Shop) {
  const { sections } = await server.api.get(getCatalogPath(target));
  return sections.map((section: Json) => [section.name, ...section.items.map((item: Json) => item.name)]);
}

function createSection({ owner, business }: Shop, name: string) {
  return owner.api.post(`/businesses/${business.id}/sections`, { name });
}

describe('sections', () => {
  test('can be renamed', async () => {
    const target = await createShop(server);
    await target.owner.api.patch(`/sections/${target.section.id}`, { name: 'Salgadas' });
    expect(await readOutline(target)).toEqual([['Salgadas', 'Pizza Margherita']]);
  });

  test('are reordered, with unlisted ones last', async () => {
    const target = await createShop(server);
    const drinks = await createSection(target, 'Bebidas');
    const desserts = await createSection(target, 'Doces');
    await target.owner.api.put(`/businesses/${target.business.id}/sections/order`, {
      sectionIds: [desserts.id, drinks.id],
    });
    expect(await readOutline(target)).toEqual([['Doces'], ['Bebidas'], ['Pizzas', 'Pizza Margherita']]);
  });

  test('are deleted with their items', async () => {
    const target = await createShop(server);
    await target.owner.api.delete(`/sections/${target.section.id}`);
    expect(await readOutline(target)).toEqual([]);
  });
});

describe('items', () => {
  test('go to the end of the section that they move to', async () => {
    const target = await createShop(server);
    const section = await createSection(target, 'Promoções');
    await createItem({ ...target, section }, { name: 'Combo' });
    await target.owner.api.patch(`/items/${target.item.id}`, { sectionId: section.id });
    expect(await readOutline(target)).toEqual([['Pizzas'], ['Promoções', 'Combo', 'Pizza Margherita']]);
  });

  test('are duplicated right after the original', async () => {
    const target = await createShop(server, {}, { name: 'Atum' });
    await createItem(target, { name: 'Bacon' });
    await target.owner.api.post(`/items/${target.item.id}/duplicate`);
    expect(await readOutline(target)).toEqual([['Pizzas', 'Atum', 'Atum (copy)', 'Bacon']]);
  });

  test("are duplicated with their options, but without the original's code or units", async () => {
    const item = await createItem(shop, { code: '007', stock: 9, optionGroups: [CRUSTS] });
    expect(await api.post(`/items/${item.id}/duplicate`)).toMatchObject({
      code: null,
      stock: 0,
      optionGroups: [CRUSTS],
    });
  });

  test('cannot share a code within a business', async () => {
    await createItem(shop, { code: '0042' });
    const reply = await api.request('PATCH', `/items/${shop.item.id}`, { code: ' 0042 ' });
    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'item_code_taken' } } });
  });

  test('are sold out at zero stock and available again once restocked', async () => {
    const item = await createItem(shop, { stock: 0 });
    expect(item.available).toBe(false);
    expect((await api.patch(`/items/${item.id}`, { stock: 3 })).available).toBe(true);
  });

  test('keep their reservations through an edit that omits stock', async () => {
    const item = await createItem(shop, { stock: 5 });
    await placeOrder(await createUser(server), { ...shop, item });
    expect((await api.patch(`/items/${item.id}`, { name: 'Renomeada' })).stock).toBe(4);
  });

  test('can be edited and deleted without altering a past order', async () => {
    const customer = await createUser(server);
    const item = await createItem(shop);
    const order = await placeOrder(customer, { ...shop, item });
    await api.patch(`/items/${item.id}`, { name: 'Outra', priceCents: 1 });
    await api.delete(`/items/${item.id}`);
    expect(await customer.api.get(`/orders/${order.id}`)).toMatchObject({
      lines: order.lines,
      totalCents: 4000,
    });
  });

  test('stop at the limit per business', async () => {
    const { owner, business, section } = await createShop(server);
    await server.query(
      `insert into items (business_id, section_id, name, search_name, price_cents, position)
       select $1, $2, 'Sal', '', 100, generate_series(2, $3)`,
      [business.id, section.id, LIMITS.itemsPerBusiness],
    );
    const reply = await owner.api.request('POST', `/businesses/${business.id}/items`, {
      sectionId: section.id,
      name: 'Açúcar',
      priceCents: 100,
    });
    expect(reply.body.error.code).toBe('limit_reached');
  });
});

describe('option groups', () => {
  test('keep their ids when sent back without ids', async () => {
    const item = await createItem(shop, { optionGroups: [CRUSTS] });
    expect(await api.patch(`/items/${item.id}`, { optionGroups: [CRUSTS] })).toEqual(item);
  });

  test('keep the ids of their choices when renamed without ids', async () => {
    const item = await createItem(shop, { optionGroups: [CRUSTS] });
    const { optionGroups } = await api.patch(`/items/${item.id}`, {
      optionGroups: [{ ...CRUSTS, name: 'Recheio' }],
    });
    expect(optionGroups).toMatchObject([{ name: 'Recheio', choices: item.optionGroups[0].choices }]);
  });

  test('rename a choice by id and drop the choices left out', async () => {
    const item = await createItem(shop, { optionGroups: [CRUSTS] });
    const choice = { id: item.optionGroups[0].choices[1].id, name: 'Cheddar inglês', extraCents: 900 };
    const { optionGroups } = await api.patch(`/items/${item.id}`, {
      optionGroups: [{ ...CRUSTS, choices: [choice] }],
    });
    expect(optionGroups[0].choices).toEqual([{ ...choice, available: true }]);
  });

  test('are all removed by an empty list', async () => {
    const item = await createItem(shop, { optionGroups: [CRUSTS] });
    expect((await api.patch(`/items/${item.id}`, { optionGroups: [] })).optionGroups).toEqual([]);
  });

  test('keep a choice sold out through an edit that omits its availability', async () => {
    const item = await createItem(shop, { optionGroups: [CRUSTS] });
    await api.patch(`/choices/${item.optionGroups[0].choices[0].id}`, { available: false });
    const { optionGroups } = await api.patch(`/items/${item.id}`, { optionGroups: [CRUSTS] });
    expect(optionGroups[0].choices).toMatchObject([{ available: false }, { available: true }]);
  });

  test.each([
    ['min above max', { min: 2, max: 1 }],
    ['min above the number of choices', { min: 3, max: 3 }],
    ['no choices', { choices: [] }],
    ['a negative extra', { choices: [{ name: 'Sem queijo', extraCents: -100 }] }],
  ])('with %s are 400', async (_, overrides) => {
    const reply = await api.request('PATCH', `/items/${shop.item.id}`, {
      optionGroups: [{ ...CRUSTS, ...overrides }],
    });
    expect(reply.status).toBe(400);
  });

  test('with a repeated id are 400', async () => {
    const [group] = shop.item.optionGroups;
    expect(
      (await api.request('PATCH', `/items/${shop.item.id}`, { optionGroups: [group, group] })).status,
    ).toBe(400);
  });
});

describe("another business's ids", () => {
  const [group] = otherShop.item.optionGroups;
  const itemPath = `/items/${shop.item.id}`;

  test.each([
    ['section in a new item', 'POST', `/businesses/${shop.business.id}/items`, { ...otherShop.item }],
    ['section in an edit', 'PATCH', itemPath, { sectionId: otherShop.section.id }],
    [
      'section in a reorder',
      'PUT',
      `/businesses/${shop.business.id}/sections/order`,
      { sectionIds: [otherShop.section.id] },
    ],
    ['group in an edit', 'PATCH', itemPath, { name: 'Nova', optionGroups: [{ ...CRUSTS, id: group.id }] }],
    [
      'choice in an edit',
      'PATCH',
      itemPath,
      { name: 'Nova', optionGroups: [{ ...CRUSTS, choices: group.choices }] },
    ],
    ['choice in the path', 'PATCH', `/choices/${group.choices[0].id}`, { available: false }],
    ['item in the path', 'DELETE', `/items/${otherShop.item.id}`, undefined],
    ['section in the path', 'DELETE', `/sections/${otherShop.section.id}`, undefined],
  ])('a %s is 404 and writes nothing', async (_, method, path, body) => {
    const readCatalogs = () =>
      Promise.all([shop, otherShop].map((target) => server.api.get(getCatalogPath(target))));
    const before = await readCatalogs();
    expect((await api.request(method, path, body)).status).toBe(404);
    expect(await readCatalogs()).toEqual(before);
  });
});

describe('staff', async () => {
  const staff = await createStaffMember(server, shop);
  const item = await createItem(shop, { optionGroups: [CRUSTS] });

  test('can mark an item sold out', async () => {
    expect((await staff.api.patch(`/items/${item.id}`, { available: false })).available).toBe(false);
  });

  test('can mark a choice sold out', async () => {
    const updated = await staff.api.patch(`/choices/${item.optionGroups[0].choices[1].id}`, {
      available: false,
    });
    expect(updated.optionGroups[0].choices).toMatchObject([{ available: true }, { available: false }]);
  });

  test.each([
    ['change a price', 'PATCH', `/items/${item.id}`, { available: true, priceCents: 1 }],
    ['duplicate an item', 'POST', `/items/${item.id}/duplicate`, undefined],
    ['delete an item', 'DELETE', `/items/${item.id}`, undefined],
    ['rename a section', 'PATCH', `/sections/${shop.section.id}`, { name: 'Outra' }],
  ])('cannot %s', async (_, method, path, body) => {
    expect((await staff.api.request(method, path, body)).status).toBe(403);
  });
});

describe('position', () => {
  test('inserts a new item before the one that holds it', async () => {
    const target = await createShop(server);
    await createItem(target, { name: 'Atum', position: 0 });
    expect(await readOutline(target)).toEqual([['Pizzas', 'Atum', 'Pizza Margherita']]);
  });

  test('moves an item within its section', async () => {
    const target = await createShop(server);
    await createItem(target, { name: 'Atum' });
    await target.owner.api.patch(`/items/${target.item.id}`, { position: 5 });
    expect(await readOutline(target)).toEqual([['Pizzas', 'Atum', 'Pizza Margherita']]);
  });
});
