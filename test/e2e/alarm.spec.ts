import { ACCEPT_TIMEOUT_MS } from '@freguesia/core/durations';
import { createStaffMember } from '../support/account-factories';
import { createCounter } from '../support/counter-factories';
import { createUser } from '../support/factories';
import {
  blockAutoplayUntilClick,
  hasChimePlayed,
  hideTab,
  installBrowserSpies,
  isAlarmRinging,
} from './support/browser-spies';
import { clickCardButton, getOrderCard } from './support/counter-page';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screens';

const initScripts = [installBrowserSpies];

test('Stuck alarm: it rings until the last waiting order is accepted', async ({ server, openApp }) => {
  const { owner, payOrder } = await createCounter(server);
  const [firstOrder, secondOrder] = [await payOrder(), await payOrder()];
  const page = await openApp(owner, '/merchant/orders', { initScripts });

  await clickCardButton(page, firstOrder, 'Accept');
  await expect(page.getByText('1 order waiting')).toBeVisible();
  await expect.poll(() => isAlarmRinging(page)).toBe(true);
  await clickCardButton(page, secondOrder, 'Accept');

  await expect(page.getByText('1 order waiting')).toBeHidden();
  await expect.poll(() => isAlarmRinging(page)).toBe(false);
});

test('it rings for staff on a customer screen and leads to the order', async ({ server, openApp }) => {
  const { shop, payOrder } = await createCounter(server);
  const staff = await createStaffMember(server, shop);
  const page = await openApp(staff, '/notifications', { initScripts });

  const order = await payOrder();

  await expect.poll(() => isAlarmRinging(page)).toBe(true);
  await page.getByRole('button', { name: 'View waiting orders' }).click();
  await expect(getOrderCard(page, order)).toBeVisible();
});

test("View closes an order's screen instead of covering it", async ({ server, openApp }) => {
  const { owner, payOrder } = await createCounter(server);
  const order = await payOrder();
  const page = await openApp(owner, '/merchant/orders', { initScripts });
  const orderHeading = page.getByRole('heading', { name: `Order ${order.code}`, includeHidden: true });
  await page.getByRole('button', { name: `Order ${order.code}` }).click();
  await expect(orderHeading).toBeVisible();

  await page.getByRole('button', { name: 'View waiting orders' }).click();

  await expect(orderHeading).toHaveCount(0);
  await expect(getOrderCard(page, order)).toBeVisible();
});

test('a removed staff member stops hearing the alarm and seeing orders', async ({ server, openApp }) => {
  const { shop, owner, payOrder } = await createCounter(server);
  const staff = await createStaffMember(server, shop);
  const order = await payOrder();
  const page = await openApp(staff, '/merchant/orders', { initScripts });
  await expect(getOrderCard(page, order)).toBeVisible();
  await expect.poll(() => isAlarmRinging(page)).toBe(true);

  await owner.api.delete(`/businesses/${shop.business.id}/staff/${staff.user.id}`);

  await expect(getOrderCard(page, order)).toBeHidden();
  await expect.poll(() => isAlarmRinging(page)).toBe(false);
});

test('an open shop keeps the screen awake', async ({ server, openApp }) => {
  const { owner } = await createCounter(server);

  const page = await openApp(owner, '/merchant/orders', { initScripts });

  await expect.poll(() => page.evaluate(() => window.spies.wakeLockCount)).toBe(1);
  await expect(page.getByText('No new orders')).toBeVisible();
  await captureScreen(page, 'incoming-orders-empty');
});

test('a hidden tab warns of a lost connection, then recovers and rings without push', async ({
  server,
  openApp,
}) => {
  const { owner, payOrder } = await createCounter(server);
  const page = await openApp(owner, '/merchant/orders', { initScripts, blockedUrl: '**/devices' });
  await expect(page.getByText('No new orders')).toBeVisible();
  await hideTab(page);

  await page.route('**/me/alarm', (route) => route.abort());
  await expect(page.getByText('Orders are not reaching this device')).toBeVisible();
  await expect.poll(() => hasChimePlayed(page)).toBe(true);
  await payOrder();
  await page.unroute('**/me/alarm');

  await expect.poll(() => isAlarmRinging(page)).toBe(true);
});

test('blocked sound is announced until a click allows it', async ({ server, openApp }) => {
  const { owner, payOrder } = await createCounter(server);
  const page = await openApp(owner, '/merchant/orders', {
    initScripts: [...initScripts, blockAutoplayUntilClick],
  });
  await expect(page.getByText('Sound is blocked')).toBeVisible();
  await expect(getOrderCard(page, await payOrder())).toBeVisible();
  await captureScreen(page, 'alarm-sound-blocked');

  await page.getByRole('button', { name: 'Turn on' }).click();

  await expect(page.getByText('Sound is blocked')).toBeHidden();
  await expect.poll(() => isAlarmRinging(page)).toBe(true);
});

test('the owner is told that the shop paused itself, and reopens it', async ({ server, openApp }) => {
  const { shop, owner, payOrder } = await createCounter(server);
  await payOrder();
  await payOrder();
  await server.advanceClock(ACCEPT_TIMEOUT_MS);
  const page = await openApp(owner, '/notifications');
  await expect(page.getByRole('alert').filter({ hasText: 'Shop paused' })).toBeVisible();
  await captureScreen(page, 'alarm-shop-paused');

  await page.getByRole('button', { name: 'Reopen', exact: true }).click();

  await expect(page.getByText('Shop paused')).toBeHidden();
  expect(await owner.api.get(`/businesses/${shop.business.id}`)).toMatchObject({ isOpen: true });
});

test('the alarm rings after its script failed to download once', async ({ server, openApp }) => {
  const { owner, payOrder } = await createCounter(server);
  const order = await payOrder();
  const page = await openApp(owner, '/merchant/orders', { initScripts, blockedUrl: '**/OrderAlarm-*.js' });
  await expect(getOrderCard(page, order)).toBeVisible();
  await page.context().unrouteAll();
  await expect.poll(() => isAlarmRinging(page)).toBe(true);
});

test("a merchant is told when the alarm's script fails to download", async ({ server, openApp }) => {
  const { owner } = await createCounter(server);
  const page = await openApp(owner, '/merchant/orders', { blockedUrl: '**/OrderAlarm-*.js' });
  await expect(page.getByText('The order alarm did not load.')).toBeVisible();
});

test('a customer loads nothing of the alarm', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  const urls = await page.evaluate(() => performance.getEntriesByType('resource').map((entry) => entry.name));

  expect(urls.filter((url) => /alarm/i.test(url))).toEqual([]);
});
