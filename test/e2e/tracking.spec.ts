import { LIMITS } from '@freguesia/core/limits';
import { createAddress, createItem, createShop } from '../support/factories';
import { advanceOrder, createCompletedOrder, createPaidOrder, placeOrder } from '../support/order-factories';
import { PIZZA_WITH_EXTRAS } from '../support/pizza-options';
import { expect } from './support/fixtures';
import {
  expectAmount,
  getCheckoutButton,
  getPayButton,
  getQrCode,
  getReachedStep,
  test,
} from './support/ordering';
import { captureScreen } from './support/screens';

test.describe('Order tracking', () => {
  test('cancelling shows the refund as pending until the bank confirms it', async ({
    server,
    customer,
    openApp,
  }) => {
    const order = await createPaidOrder(server, customer, await createShop(server));
    server.standIns.bank.queueRefundOutcomes(order.paymentId, ['pending']);
    const page = await openApp(customer, `/order/${order.id}`);
    await expect(page.getByRole('button', { name: 'Call the business, (41) 3333-4444' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Pickup address, Rua das Flores, 100/ })).toBeVisible();
    await captureScreen(page, 'tracking-paid');

    await page.getByRole('button', { name: 'Cancel order' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();

    await expect(getReachedStep(page, 'Cancelled')).toBeVisible();
    await expect(page.getByText('Refund pending')).toBeVisible();
    await captureScreen(page, 'tracking-cancelled');
    await server.runWorkers();
    await server.standIns.bank.settleRefunds(order.paymentId, 'succeeded');
    await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
  });

  test('an accepted order shows its estimate and removed units, and cannot be cancelled', async ({
    server,
    customer,
    openApp,
  }) => {
    const shop = await createShop(server);
    const order = await createPaidOrder(server, customer, shop, {
      mode: 'delivery',
      addressId: (await createAddress(customer)).id,
      totalCents: 8700,
      lines: [{ itemId: shop.item.id, qty: 2, unitCents: 4000 }],
    });
    await advanceOrder(shop, order, 'preparing');
    await shop.owner.api.post(`/orders/${order.id}/adjustments`, { lineIndex: 0, remainingQty: 1 });

    const page = await openApp(customer, `/order/${order.id}`);

    await expect(page.getByText('Estimated delivery')).toBeVisible();
    await expect(page.getByText('1 unit was missing and removed')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Cancel order' })).toBeHidden();
    await captureScreen(page, 'tracking-preparing');
  });

  test('follows the order by polling when push is unavailable', async ({ server, customer, openApp }) => {
    const shop = await createShop(server);
    const order = await createPaidOrder(server, customer, shop);
    const page = await openApp(customer, `/order/${order.id}`);
    await page.route('**/devices/*/messages*', (route) => route.fulfill({ status: 503 }));
    await page.reload();
    await expect(getReachedStep(page, 'Paid')).toBeVisible();

    await advanceOrder(shop, order, 'accepted');

    await expect(getReachedStep(page, 'Accepted')).toBeVisible();
  });

  test('resumes on reconnect', async ({ server, customer, openApp }) => {
    const shop = await createShop(server);
    const order = await createPaidOrder(server, customer, shop);
    const page = await openApp(customer, `/order/${order.id}`);
    await expect(getReachedStep(page, 'Paid')).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText('Offline')).toBeVisible();
    await advanceOrder(shop, order);

    await page.context().setOffline(false);

    await expect(getReachedStep(page, 'Picked up')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Rate order' })).toBeVisible();
    await captureScreen(page, 'tracking-completed');
  });

  test("Home's banner names an accepted order's estimate", async ({ server, customer, openApp }) => {
    const shop = await createShop(server);
    await advanceOrder(shop, await createPaidOrder(server, customer, shop), 'accepted');

    const page = await openApp(customer);

    await expect(page.getByText(/^Expected at \d\d:\d\d · Pizzaria Central$/)).toBeVisible();
  });

  test("opens from Home's banner", async ({ server, customer, openApp }) => {
    const order = await createPaidOrder(server, customer, await createShop(server));
    const page = await openApp(customer);

    await page.getByRole('button', { name: /^Waiting for the business/ }).click();

    await expect(page.getByRole('heading', { name: `Order ${order.code}` })).toBeVisible();
  });
});

test.describe('Orders', () => {
  test('starts with an empty state', async ({ customer, openApp }) => {
    const page = await openApp(customer, '/orders');

    await expect(page.getByText('No orders yet')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'In progress' })).toBeHidden();
    await captureScreen(page, 'orders-empty');
  });

  test('the filter separates live from finished orders, and follows their changes', async ({
    server,
    customer,
    openApp,
  }) => {
    const shop = await createShop(server);
    await createCompletedOrder(server, customer, shop);
    const liveOrder = await createPaidOrder(server, customer, shop);
    const page = await openApp(customer, '/orders');
    const cards = page.getByRole('button', { name: /^Order \w{6},/ });
    await expect(cards).toHaveCount(2);
    await captureScreen(page, 'orders');

    await page.getByRole('tab', { name: 'In progress' }).click();
    await expect(cards).toHaveText([new RegExp(liveOrder.code)]);

    await advanceOrder(shop, liveOrder);
    await expect(page.getByText('No orders in progress')).toBeVisible();
  });

  test('scrolling loads the next page', async ({ server, customer, openApp }) => {
    const shop = await createShop(server);
    const oldestOrder = await placeOrder(customer, shop);
    let replacesOrderId = oldestOrder.id;
    for (let index = 0; index < LIMITS.defaultPageSize; index++)
      replacesOrderId = (await placeOrder(customer, shop, { replacesOrderId })).id;
    const page = await openApp(customer, '/orders');
    await page
      .getByRole('button', { name: /^Order \w{6},/ })
      .first()
      .hover();

    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(page.getByText(oldestOrder.code)).toBeVisible({ timeout: 500 });
    }).toPass();
  });
});

test.describe('Reorder', () => {
  test("uses today's prices and names the line whose choice was deleted", async ({
    server,
    customer,
    openApp,
  }) => {
    const shop = await createShop(server, {}, PIZZA_WITH_EXTRAS);
    const soda = await createItem(shop, { name: 'Soda', priceCents: 600 });
    const order = await createCompletedOrder(server, customer, shop, {
      totalCents: 5700,
      lines: [
        { itemId: shop.item.id, qty: 1, unitCents: 4000, choices: shop.item.optionGroups[0].choices },
        { itemId: soda.id, qty: 1, unitCents: 600 },
      ],
    });
    await shop.owner.api.patch(`/items/${shop.item.id}`, { optionGroups: [] });
    await shop.owner.api.patch(`/items/${soda.id}`, { priceCents: 700 });
    const page = await openApp(customer, '/orders');
    await page.getByRole('button', { name: `Order ${order.code}` }).click();
    await expect(getReachedStep(page, 'Picked up')).toBeVisible();

    await page.getByRole('button', { name: /^Reorder/ }).click();

    await expect(page.getByText('Left out: Pizza Margherita.')).toBeVisible();
    await expectAmount(page, 'Total: R$ 7,00');
  });

  test('from Favorites reaches the PIX code in three taps', async ({ server, customer, openApp }) => {
    const shop = await createShop(server);
    await createCompletedOrder(server, customer, shop);
    await customer.api.put(`/favorites/${shop.business.id}`);
    const page = await openApp(customer, '/favorites');

    await page.getByRole('button', { name: /^Reorder/ }).click();
    await getCheckoutButton(page).click();
    await getPayButton(page).click();

    await expect(getQrCode(page)).toBeVisible();
  });
});
