import type { Page } from '@playwright/test';
import type { Json } from '../../dev/server/api-client';
import { createShop, createUser, type Shop } from '../support/factories';
import { placeOrder } from '../support/order-factories';
import { expect } from './support/fixtures';
import {
  expectAmount,
  getCheckoutButton,
  getPayButton,
  getReachedStep,
  scanPixCode,
  test,
} from './support/ordering';
import { captureScreen } from './support/screens';

function createCoupon(shop: Shop, coupon: Json) {
  return shop.owner.api.post(`/businesses/${shop.business.id}/coupons`, coupon);
}

async function applyCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Coupon code' }).fill(code);
  await page.getByRole('button', { name: 'Apply' }).click();
}

test('a shop that uses neither feature shows no extra step', async ({ server, openCart }) => {
  const page = await openCart(await createShop(server));

  await expect(getCheckoutButton(page)).toBeEnabled();
  await expect(page.getByRole('button', { name: /Add a coupon|Change time/ })).toHaveCount(0);
});

test("the owner creates a coupon whose dates are whole days in the city's time zone", async ({
  server,
  openApp,
}) => {
  const shop = await createShop(server);
  const page = await openApp(shop.owner, '/merchant/coupons');
  await page.getByRole('button', { name: 'New coupon' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill('welcome10');
  await page.getByRole('tab', { name: 'Percentage' }).click();
  await page.getByRole('textbox', { name: 'Percentage off the items' }).fill('10');
  await page.getByRole('textbox', { name: 'First day' }).fill('1/2/2099');
  await page.getByRole('textbox', { name: 'Last day' }).fill('30022099');
  await page.getByRole('button', { name: 'Save coupon' }).click();
  await expect(page.getByText('Enter a date such as')).toBeVisible();
  await captureScreen(page, 'coupon-form');

  await page.getByRole('textbox', { name: 'Last day' }).fill('28022099');
  await page.getByRole('button', { name: 'Save coupon' }).click();

  await expect(page.getByRole('group', { name: 'WELCOME10' })).toContainText(
    'From Feb 1, 2099 · Until Feb 28, 2099',
  );
  expect((await shop.owner.api.get(`/businesses/${shop.business.id}/coupons`)).items).toMatchObject([
    { percentOff: 10, startsAt: '2099-02-01T03:00:00.000Z', endsAt: '2099-03-01T03:00:00.000Z' },
  ]);
});

test('the owner sees the uses of a coupon, edits it and switches it off', async ({
  server,
  customer,
  openApp,
}) => {
  const shop = await createShop(server);
  await createCoupon(shop, {
    code: 'FREESHIP',
    freeDelivery: true,
    minOrderCents: 5000,
    firstOrderOnly: true,
  });
  await createCoupon(shop, { code: 'FIVE', amountOffCents: 500, maxUses: 1 });
  await placeOrder(customer, shop, { couponCode: 'FIVE', totalCents: 3500 });
  const page = await openApp(shop.owner, '/merchant/coupons');
  const card = page.getByRole('group', { name: 'FIVE' });
  await expect(card).toContainText('Used up');
  await captureScreen(page, 'coupons');

  await card.getByRole('button', { name: 'Edit coupon FIVE' }).click();
  await page.getByRole('textbox', { name: 'Total uses' }).fill('50');
  await page.getByRole('button', { name: 'Save coupon' }).click();
  await expect(card).toContainText('1 of 50 uses');

  await card.getByRole('switch').click();
  await expect(card.getByText('Off', { exact: true })).toBeVisible();
});

test("a coupon's discount is its own line from the cart to tracking", async ({ server, openCart }) => {
  const shop = await createShop(server);
  await createCoupon(shop, { code: 'PIZZA10', percentOff: 10 });
  const page = await openCart(shop);
  await page.getByRole('button', { name: 'Add a coupon' }).click();
  await applyCode(page, 'pizza11');
  await expect(page.getByText('This business has no active coupon with that code.')).toBeVisible();

  await applyCode(page, ' pizza10 ');

  await expectAmount(page, 'Discount (PIZZA10): -R$ 4,00');
  await captureScreen(page, 'cart-coupon');
  await getCheckoutButton(page).click();
  await getPayButton(page).click();
  await server.standIns.bank.pay(await scanPixCode(page));
  await expect(getReachedStep(page, 'Paid')).toBeVisible();
  await expectAmount(page, 'Discount (PIZZA10): -R$ 4,00');
  await expectAmount(page, 'Total: R$ 36,00');
});

test('a coupon that runs out before placement is removed with the reason', async ({ server, openCart }) => {
  const shop = await createShop(server);
  await createCoupon(shop, { code: 'LAST', amountOffCents: 500, maxUses: 1 });
  const page = await openCart(shop);
  await page.getByRole('button', { name: 'Add a coupon' }).click();
  await applyCode(page, 'LAST');
  await expectAmount(page, 'Total: R$ 35,00');
  await getCheckoutButton(page).click();
  await placeOrder(await createUser(server), shop, { couponCode: 'LAST', totalCents: 3500 });

  await getPayButton(page).click();

  await expect(page.getByText('This coupon has run out. We removed it')).toBeVisible();
  await expectAmount(page, 'Total: R$ 40,00');
});

test('a customer whose slot was taken picks another, and tracking shows it', async ({ server, openCart }) => {
  const shop = await createShop(server, { acceptsScheduled: true, slotCapacity: 1 });
  const { items: slots } = await server.api.get(`/businesses/${shop.business.id}/slots`);
  const { startsAt, date } = slots.find((slot: Json) => slot.daysAhead === 3 && slot.time === '09:00');
  async function openDay() {
    await page.getByRole('button', { name: /^Change time/ }).click();
    await page.getByRole('button', { name: new RegExp(`^\\w{3} ${Number(date.slice(8))}$`) }).click();
  }
  const page = await openCart(shop);
  await openDay();
  await captureScreen(page, 'cart-slots');
  await page.getByRole('button', { name: '09:00', exact: true }).click();
  await getCheckoutButton(page).click();
  await placeOrder(await createUser(server), shop, { scheduledFor: startsAt });
  await getPayButton(page).click();
  await expect(page.getByText('The time you chose is no longer available.')).toBeVisible();

  await openDay();
  await expect(page.getByRole('button', { name: '09:00', exact: true })).toBeHidden();
  await page.getByRole('button', { name: '09:30', exact: true }).click();
  await getCheckoutButton(page).click();
  await getPayButton(page).click();
  await server.standIns.bank.pay(await scanPixCode(page));

  await expect(getReachedStep(page, 'Paid')).toBeVisible();
  await expect(page.getByText(/^Scheduled for.*09:30$/)).toBeVisible();
});
