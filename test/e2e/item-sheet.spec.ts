import type { Json } from '../../dev/server/api-client';
import { createShop, createUser } from '../support/factories';
import type { TestServer } from '../support/test-server';
import { expect, test, type OpenApp } from './support/fixtures';
import { captureScreen } from './support/screens';

const FLAVOURS = {
  name: 'Sabores',
  min: 1,
  max: 2,
  pricing: 'average',
  choices: [
    { name: 'Calabresa', extraCents: 800 },
    { name: 'Milho', extraCents: 301 },
    { name: 'Atum', extraCents: 500 },
    { name: 'Camarão', extraCents: 1500, available: false },
  ],
};

async function openItemSheet(server: TestServer, openApp: OpenApp, itemOverrides: Json = {}) {
  const { business, item } = await createShop(server, {}, itemOverrides);
  const page = await openApp(await createUser(server), `/business/${business.id}?itemId=${item.id}`);
  return {
    page,
    addButton: page.getByRole('button', { name: /^Add,/ }),
    getChoice: (name: string) => page.getByRole('checkbox', { name }),
  };
}

test("a group's limits and sold-out choices are enforced", async ({ server, openApp }) => {
  const { addButton, getChoice } = await openItemSheet(server, openApp, { optionGroups: [FLAVOURS] });
  await expect(addButton).toBeDisabled();
  await expect(getChoice('Camarão, Sold out')).toBeDisabled();

  await getChoice('Calabresa').click();
  await expect(addButton).toBeEnabled();
  await getChoice('Milho').click();

  await expect(getChoice('Atum')).toBeDisabled();
});

test('half and half charges the average, rounded down, and says so', async ({ server, openApp }) => {
  const { page, addButton, getChoice } = await openItemSheet(server, openApp, { optionGroups: [FLAVOURS] });

  await getChoice('Calabresa').click();
  await getChoice('Milho').click();
  await page.getByRole('button', { name: 'Increase quantity' }).click();

  await expect(page.getByText('Average price: R$ 5,50')).toBeVisible();
  await captureScreen(page, 'item-sheet');
  await addButton.click();
  await expect(page.getByRole('button', { name: 'View cart · 2 items, R$ 91,00' })).toBeVisible();
});

test('the note stops at 140 characters', async ({ server, openApp }) => {
  const { page } = await openItemSheet(server, openApp);

  await page.getByRole('textbox', { name: 'Note' }).fill('a'.repeat(150));

  await expect(page.getByText('140/140')).toBeVisible();
});

test('the quantity stops at the stock, counting units already in the cart', async ({ server, openApp }) => {
  const { page, addButton } = await openItemSheet(server, openApp, { stock: 2 });
  await addButton.click();

  await page.getByRole('button', { name: /Only 2 left, 1 in your cart$/ }).click();

  await expect(page.getByRole('button', { name: 'Increase quantity' })).toBeDisabled();
});

test('an item from another business asks before replacing the cart', async ({ server, openApp }) => {
  const { business, item } = await createShop(server, { name: 'Quitanda' }, { priceCents: 600 });
  const { page, addButton } = await openItemSheet(server, openApp);
  await addButton.click();
  await expect(page.getByRole('button', { name: /^View cart/ })).toBeVisible();

  await page.goto(`/app/business/${business.id}?itemId=${item.id}`);
  await addButton.click();
  await page.getByRole('button', { name: /^Replace/ }).click();

  await expect(page.getByRole('button', { name: 'View cart · 1 item, R$ 6,00' })).toBeVisible();
});

test('two taps that arrive before a paint both count', async ({ server, openApp }) => {
  const { page } = await openItemSheet(server, openApp);

  await page.getByRole('button', { name: /^Increase/ }).evaluate((button) => {
    for (const type of ['pointerdown', 'click', 'pointerdown', 'click'])
      button.dispatchEvent(new PointerEvent(type, { bubbles: true, pointerType: 'touch' }));
  });

  await expect(page.getByRole('group', { name: 'quantity' })).toHaveText('3');
});
