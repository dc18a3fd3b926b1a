import { createAddress, createItem, createShop, getLatitudeAtKm } from '../support/factories';
import { PIZZA_WITH_EXTRAS } from '../support/pizza-options';
import { expect } from './support/fixtures';
import { expectAmount, getCheckoutButton, getPayButton, getQrCode, test } from './support/ordering';
import { captureScreen } from './support/screens';
import { submitCredentials } from './support/sign-in-page';

test('Acceptance check 3: below the minimum order, Checkout is disabled and the shortfall is shown', async ({
  server,
  openCart,
}) => {
  const page = await openCart(await createShop(server, { minOrderCents: 2000 }, { priceCents: 1500 }));

  await expect(page.getByText('Add R$ 5,00 more to reach the R$ 20,00 minimum order.')).toBeVisible();
  await expect(getCheckoutButton(page)).toBeDisabled();
  await captureScreen(page, 'cart-shortfall');

  await page.getByRole('button', { name: 'Increase Pizza Margherita' }).click();
  await expect(getCheckoutButton(page)).toBeEnabled();
});

test('Acceptance check 4: an address outside the radius shows the message and leaves pickup possible', async ({
  server,
  customer,
  openCart,
}) => {
  await createAddress(customer, { lat: getLatitudeAtKm(8) });
  const page = await openCart(await createShop(server, { deliveryRadiusKm: 5 }));

  await page.getByRole('tab', { name: 'Delivery' }).click();
  await expect(page.getByText('Outside delivery area — choose pickup.')).toBeVisible();
  await expect(getCheckoutButton(page)).toBeDisabled();

  await page.getByRole('tab', { name: 'Pickup' }).click();
  await expect(getCheckoutButton(page)).toBeEnabled();
});

test('switching from delivery to pickup charges no fee', async ({ server, customer, openCart }) => {
  await createAddress(customer);
  const page = await openCart(await createShop(server, {}, { priceCents: 3000 }));
  await expectAmount(page, 'Total: R$ 37,00');

  await page.getByRole('tab', { name: 'Pickup' }).click();
  await getCheckoutButton(page).click();
  await getPayButton(page).click();

  await expect(getQrCode(page)).toBeVisible();
  expect((await customer.api.get('/orders')).items).toMatchObject([{ mode: 'pickup', totalCents: 3000 }]);
});

test('the fee follows the chosen address and ends at the free-delivery amount', async ({
  server,
  customer,
  openCart,
}) => {
  await createAddress(customer, { label: 'Office', lat: getLatitudeAtKm(4) });
  await createAddress(customer, { label: 'Home', lat: getLatitudeAtKm(1) });
  const shop = await createShop(server, {
    deliveryBands: [{ upToKm: 2, feeCents: 300 }],
    freeDeliveryAboveCents: 6000,
  });
  const page = await openCart(shop);
  await expectAmount(page, 'Delivery fee: R$ 3,00');

  await page.getByRole('button', { name: /^Change address/ }).click();
  await page.getByRole('radio', { name: /^Office/ }).click();
  await expectAmount(page, 'Delivery fee: R$ 7,00');
  await expect(page.getByText('Add R$ 20,00 more for free delivery.')).toBeVisible();
  await captureScreen(page, 'cart-delivery');

  await page.getByRole('button', { name: 'Increase Pizza Margherita' }).click();
  await expectAmount(page, 'Delivery fee: Free');
});

test('delivery without an address leads to the address editor', async ({ server, openCart }) => {
  const page = await openCart(await createShop(server, { modes: ['delivery'] }));
  await expect(getCheckoutButton(page)).toBeDisabled();

  await page.getByRole('button', { name: /^Add an address/ }).click();

  await expect(page.getByRole('heading', { name: 'New address' })).toBeVisible();
});

test('"Add more items" opens the catalog', async ({ server, openCart }) => {
  const page = await openCart(await createShop(server));

  await page.getByRole('button', { name: 'Add more items' }).click();

  await expect(page.getByRole('tab', { name: 'Catalog' })).toBeVisible();
});

test('an edited line survives a restart', async ({ server, openCart }) => {
  const page = await openCart(await createShop(server, {}, PIZZA_WITH_EXTRAS));

  await page.getByRole('button', { name: 'Edit Pizza Margherita' }).click();
  await page.getByRole('checkbox', { name: /^Bacon/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Well done');
  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await page.getByRole('button', { name: /^Update/ }).click();
  await expect(page.getByText('Note: Well done')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Note: Well done')).toBeVisible();
  await expectAmount(page, 'Total: R$ 86,00');
  await expect(page.getByRole('tab', { name: 'Cart, 2' })).toBeVisible();
});

test('the cart survives an expired session', async ({ server, customer, openCart }) => {
  const page = await openCart(await createShop(server));
  await expect(getCheckoutButton(page)).toBeEnabled();
  await server.query('delete from sessions where user_id = $1', [customer.user.id]);
  await page.reload();

  await submitCredentials(page, customer.user.email);

  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
});

test('emptying the cart asks first', async ({ server, openCart }) => {
  const page = await openCart(await createShop(server));

  await page.getByRole('button', { name: 'Empty cart' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Empty cart' }).click();

  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await captureScreen(page, 'cart-empty');
});

test('Checkout is blocked while offline', async ({ server, openCart }) => {
  const page = await openCart(await createShop(server));
  await expect(getCheckoutButton(page)).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getCheckoutButton(page)).toBeDisabled();
  await captureScreen(page, 'cart-offline');

  await page.context().setOffline(false);
  await expect(getCheckoutButton(page)).toBeEnabled();
});

test.describe('after the re-check refuses the order', () => {
  test('changed lines are highlighted, and the order goes through once they are resolved', async ({
    server,
    customer,
    openCart,
  }) => {
    const shop = await createShop(server);
    const soda = await createItem(shop, { name: 'Soda', priceCents: 600 });
    const pudding = await createItem(shop, { name: 'Pudding', priceCents: 900, stock: 1 });
    const page = await openCart(shop, {
      lines: [{ item: shop.item }, { item: soda }, { item: pudding, qty: 2 }],
    });
    await getCheckoutButton(page).click();
    await shop.owner.api.patch(`/items/${shop.item.id}`, { priceCents: 4500 });
    await shop.owner.api.patch(`/items/${soda.id}`, { available: false });

    await getPayButton(page).click();

    await expect(page.getByRole('listitem')).toContainText([
      'Price changed from R$ 40,00 to R$ 45,00',
      'No longer available',
      'Only 1 left',
    ]);
    await expect(getCheckoutButton(page)).toBeDisabled();
    await captureScreen(page, 'cart-changed-lines');

    await page.getByRole('button', { name: 'Remove Soda' }).click();
    await page.getByRole('button', { name: 'Decrease Pudding' }).click();
    await getCheckoutButton(page).click();
    await getPayButton(page).click();
    await expect(getQrCode(page)).toBeVisible();
    expect((await customer.api.get('/orders')).items).toMatchObject([{ totalCents: 5400 }]);
  });

  test('a new delivery fee is shown beside the old total', async ({ server, customer, openCart }) => {
    await createAddress(customer);
    const shop = await createShop(server);
    const page = await openCart(shop, { path: '/checkout' });
    await expectAmount(page, 'Total: R$ 47,00');
    await shop.owner.api.patch(`/businesses/${shop.business.id}`, { deliveryFeeCents: 900 });

    await getPayButton(page).click();

    await expect(page.getByText('The total is no longer R$ 47,00.')).toBeVisible();
    await expectAmount(page, 'Total: R$ 49,00');
  });

  test('a business that closed keeps the cart and blocks Checkout', async ({ server, openCart }) => {
    const shop = await createShop(server);
    const page = await openCart(shop, { path: '/checkout' });
    await expect(getPayButton(page)).toBeEnabled();
    await shop.owner.api.patch(`/businesses/${shop.business.id}`, { isOpenManual: false });

    await getPayButton(page).click();

    await expect(page.getByText('The business has just closed.')).toBeVisible();
    await expect(getCheckoutButton(page)).toBeDisabled();
  });
});
