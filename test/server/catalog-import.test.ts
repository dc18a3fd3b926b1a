import { expect, test } from 'vitest';
import { createEmptyShop, importFile, listCatalogItems } from '../support/catalog-files';
import { createItem, createShop } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const SIZE_GROUP = { name: 'Tamanho', min: 1, max: 1, choices: [{ name: 'Grande', extraCents: 500 }] };

test('creates sections and items in file order', async () => {
  const shop = await createEmptyShop(server);
  const reply = await importFile(
    shop,
    'Seção;Código;Nome;Preço;Estoque\nPadaria;007;Pão;4,20;30\nBebidas;;Suco;8;',
  );
  expect(reply.body).toMatchObject({ created: 2, updated: 0 });
  expect(await listCatalogItems(shop)).toMatchObject([
    { sectionName: 'Padaria', code: '007', name: 'Pão', priceCents: 420, stock: 30 },
    { sectionName: 'Bebidas', code: null, name: 'Suco', priceCents: 800, stock: null },
  ]);
});

test('a preview writes nothing', async () => {
  const shop = await createEmptyShop(server);
  expect((await importFile(shop, 'Nome;Preço\nPão;4,20', {}, '?preview=true')).body.created).toBe(1);
  expect(await listCatalogItems(shop)).toEqual([]);
});

test('bad rows are listed and nothing is imported', async () => {
  const shop = await createEmptyShop(server);
  const reply = await importFile(shop, 'Nome;Preço\nPão;4,20\nSal;\nPÃO;5\nBala;0,00');
  expect(reply.status).toBe(400);
  expect(reply.body.error.problems).toMatchObject([
    { row: 3, message: 'price is blank' },
    { row: 4, code: 'duplicate' },
    { row: 5, code: 'zero_price' },
  ]);
  expect(await listCatalogItems(shop)).toEqual([]);
});

test('skipInvalidRows imports the other rows', async () => {
  const shop = await createEmptyShop(server);
  await importFile(shop, 'Nome;Preço\nPão;4,20\nSal;', { skipInvalidRows: true });
  expect(await listCatalogItems(shop)).toMatchObject([{ name: 'Pão' }]);
});

test('rows match by code, else by name, and a new code is a new item', async () => {
  const shop = await createShop(server, {}, { name: 'Pão', code: '001' });
  await createItem(shop, { name: 'Café' });
  await createItem(shop, { name: 'Leite', code: '007' });
  await createItem(shop, { name: 'Suco', code: '9' });
  await importFile(shop, 'Código;Nome;Preço\n001;Pão francês;1\n;CAFE;2\n7;Leite;3\n10;Suco;4');
  expect((await listCatalogItems(shop)).map((item) => [item.code, item.name, item.priceCents])).toEqual([
    ['001', 'Pão francês', 100],
    [null, 'CAFE', 200],
    ['007', 'Leite', 300],
    ['9', 'Suco', 4000],
    ['10', 'Suco', 400],
  ]);
});

test('a repeated code is a problem when its row matches an item by name', async () => {
  const shop = await createShop(server, {}, { name: 'Pão' });
  const reply = await importFile(shop, 'Código;Nome;Preço\n1;Bolo;9\n1;Pão;2');
  expect(reply.body.error.problems).toMatchObject([{ row: 3, code: 'duplicate', field: 'code' }]);
});

test('a name shared by two items is a problem', async () => {
  const shop = await createShop(server, {}, { name: 'Calabresa' });
  await createItem(shop, { name: 'Calabresa' });
  expect((await importFile(shop, 'Nome;Preço\nCalabresa;9')).body.error.problems).toMatchObject([
    { code: 'ambiguous_name' },
  ]);
});

test('an update changes only the columns in the file', async () => {
  const shop = await createShop(
    server,
    {},
    { name: 'Pizza', description: 'Molho', stock: 3, optionGroups: [SIZE_GROUP] },
  );
  await importFile(shop, 'Nome;Preço\nPizza;55');
  expect(await listCatalogItems(shop)).toEqual([{ ...shop.item, sectionName: 'Pizzas', priceCents: 5500 }]);
});

test.each(['csv', 'xlsx'])('importing a %s export changes nothing', async (format) => {
  const shop = await createShop(server, {}, { priceCents: 0, optionGroups: [SIZE_GROUP] });
  await createItem(shop, {
    name: '=SOMA(1;2)',
    description: 'Linha "um"\nLinha dois',
    code: '0012',
    stock: 0,
  });
  await createItem(shop, { name: 'Total', priceCents: 123_400, available: false });
  await createItem(shop, { name: 'Total', priceCents: 820, stock: 1200 });
  const itemsBefore = await listCatalogItems(shop);

  const reply = await importFile(
    shop,
    await shop.owner.api.get(`/businesses/${shop.business.id}/catalog/export?format=${format}`),
  );
  expect(reply.body).toMatchObject({ created: 0, unchanged: 4 });
  expect(await listCatalogItems(shop)).toEqual(itemsBefore);
});

test('a file over 10 MB returns 413', async () => {
  expect((await importFile(await createEmptyShop(server), Buffer.alloc(11 * 1024 * 1024))).status).toBe(413);
});
