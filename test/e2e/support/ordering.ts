import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Item } from '@freguesia/core/api/catalog';
import { waitUntil } from '../../../dev/server/wait-until';
import type { Cart } from '../../../mobile/lib/cart/cart';
import type { CartLine } from '../../../mobile/lib/cart/cart-lines';
import { createUser, type Actor, type Shop } from '../../support/factories';
import { test as base, createStorageState, expect } from './fixtures';
import { decodeQrCode } from './qr-code';

interface LineOptions {
  item: Item;
  qty?: number;
}

interface CartOptions extends BrowserContextOptions {
  /** Defaults to one unit of the shop's item. A line has every choice of its item. */
  lines?: LineOptions[];
  path?: '/cart' | '/checkout';
}

/** Opens the app as `customer`, on a device that already holds a cart. */
type OpenCart = (shop: Shop, options?: CartOptions) => Promise<Page>;

function buildCartLine({ id, name, thumbnailUrl, priceCents, optionGroups }: Item, qty = 1): CartLine {
  const choiceIds = optionGroups.flatMap((group) => group.choices.map((choice) => choice.id));
  const key = JSON.stringify([id, choiceIds.sort(), '']);
  return { key, itemId: id, name, thumbnailUrl, unitCents: priceCents, groups: optionGroups, qty, note: '' };
}

/** The localStorage entry of a saved cart. */
export function buildCartEntry(userId: string, business: { id: string; name: string }, lines: LineOptions[]) {
  const cart: Cart = {
    businessId: business.id,
    businessName: business.name,
    lines: lines.map(({ item, qty }) => buildCartLine(item, qty)),
    mode: null,
    coupon: null,
    scheduledFor: null,
  };
  return {
    name: `freguesia.account.${userId}.cart`,
    value: JSON.stringify({ cart, attempt: null, unpaidOrder: null }),
  };
}

export const test = base.extend<{ customer: Actor; openCart: OpenCart }>({
  customer: async ({ server }, use) => use(await createUser(server)),

  openCart: ({ server, openApp, customer }, use) =>
    use(async (shop, { lines = [{ item: shop.item }], path = '/cart', ...options } = {}) => {
      const storageState = await createStorageState(server.url, customer);
      storageState.origins[0]?.localStorage.push(buildCartEntry(customer.user.id, shop.business, lines));
      return openApp(customer, path, { storageState, ...options });
    }),
});

export function getCheckoutButton(page: Page) {
  return page.getByRole('button', { name: /^Checkout/ });
}

export function getPayButton(page: Page) {
  return page.getByRole('button', { name: /^Pay (with PIX|by card),/ });
}

/** `row` is a label and its amount, such as "Total: R$ 40,00". */
export async function expectAmount(page: Page, row: string) {
  await expect(page.getByRole('group', { name: row, exact: true })).toBeVisible();
}

/** A timeline step shows its time only once it is reached. */
export function getReachedStep(page: Page, label: string) {
  return page.getByRole('listitem', { name: new RegExp(`^${label}, .*\\d\\d:\\d\\d`) });
}

export function getQrCode(page: Page) {
  return page.getByRole('img', { name: 'PIX QR code' });
}

/** Like a camera, keeps scanning while the code is moving or covered by a toast. */
export function scanPixCode(page: Page) {
  return waitUntil('the QR code is readable', () => decodeQrCode(getQrCode(page)));
}

export async function openCardPage(page: Page) {
  await page.getByRole('radio', { name: /^Card/ }).click();
  await getPayButton(page).click();
  await expect(page.getByRole('button', { name: 'Approved' })).toBeVisible();
}
