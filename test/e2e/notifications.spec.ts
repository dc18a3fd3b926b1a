import type { Page } from '@playwright/test';
import { createCounter } from '../support/counter-factories';
import { createStuckOrder } from '../support/operator-factories';
import { installBrowserSpies, hideTab, listNotificationTitles } from './support/browser-spies';
import { clickCardButton } from './support/counter-page';
import { expect, test } from './support/fixtures';
import { getReachedStep } from './support/ordering';
import { captureScreen } from './support/screens';

const GRANTED = { initScripts: [installBrowserSpies], permissions: ['notifications'] };
const DENIED = { initScripts: [installBrowserSpies], permissions: [] };

async function clickFirstNotification(page: Page) {
  await expect.poll(() => listNotificationTitles(page)).toHaveLength(1);
  await page.evaluate(() => window.spies.notifications[0]?.dispatchEvent(new Event('click')));
}

// The tests register the session's device first, so that no message depends on how fast the app starts.

test('Acceptance check 7: Accept and Preparing update the timeline and send two notifications', async ({
  server,
  openApp,
}) => {
  const { owner, customer, payOrder } = await createCounter(server);
  const order = await payOrder();
  await customer.api.post('/devices');
  const customerPage = await openApp(customer, `/order/${order.id}`, GRANTED);
  await expect(getReachedStep(customerPage, 'Paid')).toBeVisible();
  const merchantPage = await openApp(owner, '/merchant/orders');

  await clickCardButton(merchantPage, order, 'Accept');
  await expect(getReachedStep(customerPage, 'Accepted')).toBeVisible();
  await clickCardButton(merchantPage, order, 'Start preparing');
  await expect(getReachedStep(customerPage, 'Preparing')).toBeVisible();

  await expect
    .poll(() => listNotificationTitles(customerPage))
    .toEqual(['Order accepted', 'Preparing your order']);
});

for (const { condition, options, notificationsEnabled } of [
  { condition: 'denied in the browser', options: DENIED, notificationsEnabled: true },
  { condition: 'turned off in Profile', options: GRANTED, notificationsEnabled: false },
]) {
  test(`with notifications ${condition}, push updates the timeline and shows none`, async ({
    server,
    openApp,
  }) => {
    const { customer, payOrder, setStatus } = await createCounter(server);
    const order = await payOrder();
    await customer.api.patch('/me', { notificationsEnabled });
    await customer.api.post('/devices');
    const page = await openApp(customer, `/order/${order.id}`, options);
    await expect(getReachedStep(page, 'Paid')).toBeVisible();
    // A hidden tab does not poll, so only push can update it.
    await hideTab(page);

    await setStatus(order, 'accepted');

    await expect(getReachedStep(page, 'Accepted')).toBeVisible();
    expect(await listNotificationTitles(page)).toEqual([]);
  });
}

test("clicking a customer's notification opens its order", async ({ server, openApp }) => {
  const { customer, payOrder } = await createCounter(server);
  await customer.api.post('/devices');
  const page = await openApp(customer, '/profile', GRANTED);
  const order = await payOrder();

  await clickFirstNotification(page);

  await expect(page).toHaveURL(`/app/order/${order.id}`);
});

test("clicking a merchant's notification opens the order at the counter", async ({ server, openApp }) => {
  const { owner, payOrder } = await createCounter(server);
  await owner.api.post('/devices');
  const page = await openApp(owner, '/profile', GRANTED);
  const order = await payOrder();

  await clickFirstNotification(page);

  await expect(page.getByRole('heading', { name: `Order ${order.code}` })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept', exact: true })).toBeVisible();
  await captureScreen(page, 'merchant-order');
});

test('a device that was offline shows what it missed, once', async ({ server, openApp }) => {
  const { customer, payOrder, setStatus } = await createCounter(server);
  await customer.api.post('/devices');
  const order = await payOrder();
  const page = await openApp(customer, '/notifications', GRANTED);
  await expect(page.getByText('Payment confirmed')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await setStatus(order, 'accepted');
  await page.context().setOffline(false);
  await setStatus(order, 'preparing');

  await expect
    .poll(() => listNotificationTitles(page))
    .toEqual(['Payment confirmed', 'Order accepted', 'Preparing your order']);
});

test('the bell counts unread notifications until the list is opened', async ({ server, openApp }) => {
  const { customer, payOrder, setStatus } = await createCounter(server);
  await setStatus(await payOrder(), 'rejected', 'Sold out');
  const page = await openApp(customer, '/');

  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await expect(page.getByRole('button', { name: /^New, Order rejected.*Sold out/ })).toBeVisible();
  await captureScreen(page, 'notifications');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('the reminder of a stuck order opens it for the merchant', async ({ server, openApp }) => {
  const { customer, shop, owner } = await createCounter(server);
  const order = await createStuckOrder(server, customer, shop);
  await server.runWorkers();
  const page = await openApp(owner, '/notifications');
  const reminder = page.getByRole('button', { name: /Order still open/ });
  await expect(reminder).toBeVisible();
  await captureScreen(page, 'notifications-stuck-order');

  await reminder.click();

  await expect(page).toHaveURL(`/app/merchant/order/${order.id}`);
});
