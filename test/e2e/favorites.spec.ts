import { createItem, createShop, createUser } from '../support/factories';
import { createCompletedOrder } from '../support/order-factories';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screens';

test('Acceptance check 10: Reorder from Favorites fills the cart with the available lines', async ({
  server,
  openApp,
}) => {
  const shop = await createShop(server);
  const soda = await createItem(shop, { name: 'Guaraná', priceCents: 600 });
  const customer = await createUser(server);
  const lines = [shop.item, soda].map((item) => ({
    itemId: item.id,
    qty: 2,
    unitCents: item.priceCents,
    choices: [],
  }));
  await createCompletedOrder(server, customer, shop, { lines, totalCents: 9200 });
  await customer.api.put(`/favorites/${shop.business.id}`);
  await shop.owner.api.patch(`/items/${soda.id}`, { available: false });
  const page = await openApp(customer, '/favorites');
  await expect(page.getByText('2× Pizza Margherita, 2× Guaraná')).toBeVisible();
  await captureScreen(page, 'favorites');

  await page.getByRole('button', { name: /^Reorder/ }).click();

  await expect(page.getByRole('group', { name: /Pizza Margherita/ })).toHaveText('2');
  await expect(page.getByRole('group', { name: /Guaraná/ })).toHaveCount(0);
  await expect(page.getByText('Not everything is available today')).toBeVisible();
});

test('the heart on a card removes the favorite', async ({ server, openApp }) => {
  const { business } = await createShop(server);
  const customer = await createUser(server);
  await customer.api.put(`/favorites/${business.id}`);
  const page = await openApp(customer, '/favorites');

  await page.getByRole('button', { name: /from favorites$/ }).click();

  await expect(page.getByText('No favorites yet')).toBeVisible();
  await captureScreen(page, 'favorites-empty');
});
