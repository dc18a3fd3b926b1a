import sharp from 'sharp';
import type { Json } from '../../dev/server/api-client';
import { createItem, createShop, createUser, type Shop } from '../support/factories';
import { placeOrder } from '../support/order-factories';
import { createStaffMember } from '../support/account-factories';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { choosePhoto, createJpeg } from './support/photos';
import { captureScreen } from './support/screens';

const CRUSTS = { name: 'Borda', min: 0, max: 1, choices: [{ name: 'Catupiry' }, { name: 'Cheddar' }] };

async function readSections({ owner, business }: Shop): Promise<Json[]> {
  return (await owner.api.get(`/businesses/${business.id}/catalog`)).sections;
}

async function readItems(shop: Shop) {
  return (await readSections(shop)).flatMap((section) => section.items);
}

test('an item gets a half-and-half option group', async ({ server, openApp }) => {
  const shop = await createShop(server);
  const page = await openApp(shop.owner, `/merchant/item/${shop.item.id}`);
  await getButton(page, 'Add an option group').click();
  await getField(page, 'Group name').fill('Sabores');
  await getField(page, 'Minimum choices').fill('1');
  await getField(page, 'Maximum choices').fill('2');
  await page.getByRole('radio', { name: 'The average' }).click();
  await getField(page, 'Choice name').fill('Muçarela');
  await getButton(page, 'Add a choice').click();
  await getField(page, 'Choice name').last().fill('Camarão');
  await getField(page, 'Extra price').last().fill('12,50');
  await captureScreen(page, 'item-editor-option-group');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save item').click();
  await expect(page.getByText('Item saved')).toBeVisible();

  expect((await readItems(shop))[0].optionGroups).toMatchObject([
    {
      name: 'Sabores',
      min: 1,
      max: 2,
      pricing: 'average',
      choices: [
        { name: 'Muçarela', extraCents: 0 },
        { name: 'Camarão', extraCents: 1250 },
      ],
    },
  ]);
});

test('a sideways photo is saved upright and reduced', async ({ server, openApp }) => {
  const shop = await createShop(server);
  const page = await openApp(shop.owner, `/merchant/item/${shop.item.id}`);
  await choosePhoto(page, 'Photo', await createJpeg(1600, 800).withMetadata({ orientation: 6 }).toBuffer());
  await expect(getButton(page, 'Remove Photo')).toBeEnabled();
  await captureScreen(page, 'item-editor');
  await getButton(page, 'Save item').click();
  await expect(page.getByText('Item saved')).toBeVisible();

  const photo = await server.api.get((await readItems(shop))[0].photoUrl);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 640, height: 1280 });
});

test('a file that is not a picture is refused beside the field', async ({ server, openApp }) => {
  const page = await openApp((await createShop(server)).owner, '/merchant/item/new');
  await choosePhoto(page, 'Photo', Buffer.from('not a picture'));
  await expect(page.getByText('We couldn’t read this picture')).toBeVisible();
});

test('saving a price keeps the stock that was reserved while the form was open', async ({
  server,
  openApp,
}) => {
  const shop = await createShop(server, {}, { stock: 9 });
  const page = await openApp(shop.owner, `/merchant/item/${shop.item.id}`);
  await getField(page, 'Price').fill('45');
  await placeOrder(await createUser(server), shop);
  await getButton(page, 'Save item').click();
  await expect(getButton(page, 'Edit Pizza Margherita, R$ 45,00')).toContainText('8 left');
});

test('leaving an edited item asks first', async ({ server, openApp }) => {
  const page = await openApp((await createShop(server)).owner, '/merchant/catalog');
  await page.getByRole('button', { name: 'Edit Pizza Margherita' }).click();
  await getField(page, 'Item name').fill('Outra pizza');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('button', { name: 'Edit Pizza Margherita' })).toBeVisible();
});

test('duplicating an item opens the copy for editing', async ({ server, openApp }) => {
  const shop = await createShop(server, {}, { optionGroups: [CRUSTS] });
  const page = await openApp(shop.owner, '/merchant/catalog');
  await page.getByRole('button', { name: 'Edit Pizza Margherita' }).click();
  await getButton(page, 'Duplicate').click();
  await expect(getField(page, 'Item name')).toHaveValue('Pizza Margherita (copy)');
  await getField(page, 'Item name').fill('Pizza Calabresa');
  await getButton(page, 'Save item').click();
  await expect(getButton(page, 'Options of Pizza Calabresa')).toBeVisible();
  await expect(getButton(page, 'Options of Pizza Margherita')).toBeVisible();
  await captureScreen(page, 'catalog-editor');
});

test('an item is deleted after confirmation', async ({ server, openApp }) => {
  const shop = await createShop(server);
  const page = await openApp(shop.owner, `/merchant/item/${shop.item.id}`);
  await getButton(page, 'Delete item').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No items', { exact: true })).toBeVisible();
  expect(await readItems(shop)).toEqual([]);
});

test('sections are added, renamed, reordered and deleted', async ({ server, openApp }) => {
  const shop = await createShop(server);
  await shop.owner.api.post(`/businesses/${shop.business.id}/sections`, { name: 'Doces' });
  const page = await openApp(shop.owner, '/merchant/sections');
  await getButton(page, 'New section').click();
  await getField(page, 'Section name').fill('Bebidas');
  await getButton(page, 'Save section').click();
  await getButton(page, 'Move Bebidas up').click();
  await captureScreen(page, 'sections');
  await page.getByRole('button', { name: 'Edit Doces' }).click();
  await getField(page, 'Section name').fill('Sobremesas');
  await getButton(page, 'Save section').click();
  await page.getByRole('button', { name: 'Edit Pizzas' }).click();
  await getButton(page, 'Delete section').click();
  await expect(page.getByText('Its item is deleted too')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect.poll(() => readSections(shop)).toMatchObject([{ name: 'Bebidas' }, { name: 'Sobremesas' }]);
});

test('staff mark an item and a choice sold out, and can edit nothing', async ({ server, openApp }) => {
  const shop = await createShop(server, {}, { optionGroups: [CRUSTS] });
  const page = await openApp(await createStaffMember(server, shop), '/merchant/catalog');
  await page.getByRole('switch', { name: 'Pizza Margherita available' }).click();
  await expect(page.getByRole('button', { name: /^(Edit|New item|Sections)/ })).toHaveCount(0);
  await getButton(page, 'Options of Pizza Margherita').click();
  await page.getByRole('switch', { name: 'Cheddar' }).click();
  await captureScreen(page, 'catalog-editor-choices');

  await expect
    .poll(() => readItems(shop))
    .toMatchObject([
      { available: false, optionGroups: [{ choices: [{ available: true }, { available: false }] }] },
    ]);
});

test('a sold-out tap made offline is reverted with a message', async ({ server, openApp }) => {
  const page = await openApp((await createShop(server)).owner, '/merchant/catalog');
  const availability = page.getByRole('switch', { name: 'Pizza Margherita available' });
  await expect(availability).toBeChecked();
  await page.context().setOffline(true);
  await availability.click();
  await expect(page.getByText('Check your connection and try again')).toBeVisible();
  await expect(availability).toBeChecked();
});

test('an item is restocked from the low-stock list', async ({ server, openApp }) => {
  const shop = await createShop(server, {}, { name: 'Arroz', stock: 50 });
  await createItem(shop, { name: 'Feijão', stock: 3 });
  await createItem(shop, { name: 'Café', stock: 0 });
  const page = await openApp(shop.owner, '/merchant/catalog');
  const rows = page.getByRole('button', { name: /Arroz|Feijão|Café/ });
  await getButton(page, 'Low stock (2)').click();
  await expect(rows).toHaveText([/Café/, /Feijão/]);
  await captureScreen(page, 'catalog-editor-low-stock');
  await getButton(page, 'Café, Sold out').click();
  await getField(page, 'Units in stock').fill('24');
  await getButton(page, 'Save').click();
  await expect(rows).toHaveText([/Feijão/]);
});

test('search finds an item by unaccented name or by code', async ({ server, openApp }) => {
  const shop = await createShop(server, {}, { name: 'Pão de açúcar' });
  await createItem(shop, { name: 'Leite', code: '0078910' });
  const page = await openApp(shop.owner, '/merchant/catalog');
  const cards = page.getByRole('button', { name: /^Edit/ });
  await page.getByRole('searchbox').fill('ACUCAR pao');
  await expect(cards).toHaveText([/Pão de açúcar/]);
  await page.getByRole('searchbox').fill('00789');
  await expect(cards).toHaveText([/Leite/]);
});
