import { randomUUID } from 'node:crypto';
import { getWeekday } from '@freguesia/core/hours';
import { createShop, createUser } from '../support/factories';
import { createLargeMarket } from '../support/large-market';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screens';

test("the About sheet shows hours, fees, location and the seller's legal details", async ({
  server,
  openApp,
}) => {
  const { business } = await createShop(server, {
    legalName: 'Forno Central Ltda',
    taxId: '11222333000181',
    deliveryBands: [{ upToKm: 2.5, feeCents: 300 }],
  });
  const page = await openApp(await createUser(server), `/business/${business.id}`);
  await expect(page.getByText('Pizza Margherita')).toBeVisible();
  await captureScreen(page, 'business');

  await page.getByRole('button', { name: /^About this business/ }).click();

  const expectedTexts = [
    'Monday24 hours',
    'Delivery up to 2.5 kmR$ 3,00',
    'Delivery up to 5 kmR$ 7,00',
    'Rua das Flores, 100',
    'Forno Central Ltda',
    '11.222.333/0001-81',
    '(41) 3333-4444',
  ];
  for (const text of expectedTexts) await expect(page.getByRole('dialog')).toContainText(text);
  await captureScreen(page, 'business-about');
});

test('a closed business says when it opens and takes no items', async ({ server, openApp }) => {
  const openWeekday = (getWeekday(server.getContext().clock.now(), 'America/Sao_Paulo') + 3) % 7;
  const { business } = await createShop(server, { hours: { [openWeekday]: [['18:00', '23:00']] } });
  const page = await openApp(await createUser(server), `/business/${business.id}`);

  await page.getByRole('button', { name: /^Pizza Margherita/ }).click();

  await expect(page.getByRole('dialog')).toContainText(/Closed · Opens \w{3} at 18:00/);
  await expect(page.getByRole('button', { name: /^Add,/ })).toBeDisabled();
});

test('the last of several rapid taps on the heart wins', async ({ server, openApp }) => {
  const { business } = await createShop(server);
  const customer = await createUser(server);
  const page = await openApp(customer, `/business/${business.id}`);
  const sentMethods: string[] = [];
  let releaseRequests = () => {};
  const requestsReleased = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(`**/favorites/${business.id}`, async (route) => {
    await requestsReleased;
    await route.fulfill({ response: await route.fetch() });
    if (route.request().method() !== 'GET') sentMethods.push(route.request().method());
  });

  for (const name of [/to favorites$/, /from favorites$/, /to favorites$/])
    await page.getByRole('button', { name }).click();
  releaseRequests();

  await expect.poll(() => sentMethods).toEqual(['PUT', 'DELETE', 'PUT']);
  await expect(page.getByRole('button', { name: /from favorites$/ })).toBeVisible();
});

test("Share copies the business's link", async ({ server, openApp }) => {
  const { business } = await createShop(server);
  const page = await openApp(await createUser(server), `/business/${business.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  // Chromium has a share sheet on some systems only.
  await page.evaluate(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await expect(page.getByText('Pizza Margherita')).toBeVisible();

  await page.getByRole('button', { name: 'Share' }).click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.getContext().settings.appUrl}/business/${business.id}`,
  );
});

test('the jump bar reaches a distant section of a 3,000-item catalog', async ({ server, openApp }) => {
  const { business } = await createLargeMarket(server);
  const page = await openApp(await createUser(server), `/business/${business.id}`);

  await page.getByRole('button', { name: 'Corredor 25' }).click();

  await expect(page.getByText('Sabão 2500')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Corredor 25', pressed: true })).toBeInViewport();
  await captureScreen(page, 'business-large-catalog');
});

test("the catalog's search ignores accents", async ({ server, openApp }) => {
  const { business } = await createLargeMarket(server);
  const page = await openApp(await createUser(server), `/business/${business.id}`);

  await page.getByRole('searchbox', { name: 'Search this catalog' }).fill('SABAO 2987');

  await expect(page.getByRole('button', { name: /^Sabão/ })).toHaveText([/Sabão 2987/]);
});

test('a link to an unknown business leads back to Home', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), `/business/${randomUUID()}`);

  await page.getByRole('button', { name: 'See other businesses' }).click();

  await expect(page.getByRole('searchbox', { name: 'Search businesses and products' })).toBeVisible();
});
