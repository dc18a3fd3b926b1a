import type { Page } from '@playwright/test';
import { createTestCity } from '../support/city-factories';
import { expect, test } from './support/fixtures';
import { restartOffline } from './support/offline';
import { captureScreen } from './support/screens';

function getCards(page: Page) {
  return page.getByRole('button', { name: /, Delivery: / });
}

test('a card shows every fact, with the distance from the city centre', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  const { id } = await city.addBusiness({ name: 'Cantina', minOrderCents: 2000 }, 2);
  await server.query('update businesses set rating_sum = 9, rating_count = 2 where id = $1', [id]);

  const page = await openApp(await city.addCustomer());

  await expect(getCards(page)).toHaveText(/Open.*Cantina.*4\.5.*2\.0\skm.*R\$\s7,00.*Min\. R\$\s20,00/);
  await expect(page.getByText('Distances from the city centre')).toBeVisible();
  await captureScreen(page, 'home');
});

test("without an address, distance is from the device's position", async ({ server, openApp }) => {
  const city = await createTestCity(server);
  await city.addBusiness();
  const { lat, lng } = city.buildAddress(12);

  const page = await openApp(await city.addCustomer(), '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng },
  });

  await expect(getCards(page)).toContainText('12 km');
  await expect(page.getByText('Distances from your location')).toBeVisible();
});

test('the delivery fee follows the chosen address', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  await city.addBusiness({ deliveryBands: [{ upToKm: 2, feeCents: 300 }] });
  const customer = await city.addCustomer();
  await customer.api.post('/me/addresses', { ...city.buildAddress(8), label: 'Sítio' });
  await customer.api.post('/me/addresses', city.buildAddress(1));
  const page = await openApp(customer);
  await expect(getCards(page)).toHaveText(/1\.0\skmR\$\s3,00/);

  await page.getByRole('button', { name: /^Deliver to/ }).click();
  await page.getByRole('radio', { name: /Sítio/ }).click();

  await expect(getCards(page)).toHaveText(/8\.0\skmOut of range/);
});

test('the category chips and the sort combine', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  await city.addBusiness({ name: 'Cantina' }, 1);
  await city.addBusiness({ name: 'Quitanda', category: 'market' }, 2);
  const { id } = await city.addBusiness({ name: 'Empório', category: 'market' }, 3);
  await server.query('update businesses set rating_sum = 5, rating_count = 1 where id = $1', [id]);
  const page = await openApp(await city.addCustomer());

  await page.getByRole('button', { name: 'Markets' }).click();
  await expect(getCards(page)).toHaveCount(2);
  await page.getByRole('button', { name: 'Sort by rating' }).click();

  // A virtualised list reuses its elements, so only positions show the order.
  const getLeftEdge = async (name: string) => (await page.getByText(name).boundingBox())?.x ?? NaN;
  await expect.poll(async () => (await getLeftEdge('Empório')) < (await getLeftEdge('Quitanda'))).toBe(true);
});

test('scrolling loads the next page', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  for (let index = 1; index <= 22; index += 1) await city.addBusiness({ name: `Loja ${index}` }, index / 10);
  const page = await openApp(await city.addCustomer());
  await getCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Loja 22')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('search finds a business and a product, which opens its sheet', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  await city.addBusiness({ name: 'Açaí D’Ouro' });
  await city.addShop({ name: 'Quitanda' }, [{ name: 'Polpa de açaí' }, { name: 'Banana' }]);
  const page = await openApp(await city.addCustomer());

  await page.getByRole('searchbox').fill('ACAI');

  await expect(page.getByRole('heading', { name: 'Products' })).toBeVisible();
  await expect(getCards(page)).toHaveText([/Açaí D’Ouro/, /Quitanda/]);
  await captureScreen(page, 'home-search');
  await page.getByRole('button', { name: /^Polpa de açaí/ }).click();
  await expect(page.getByRole('dialog', { name: 'Polpa de açaí' })).toBeVisible();
});

test('a search with no results can be cleared', async ({ server, openApp }) => {
  const page = await openApp((await createTestCity(server)).owner);

  await page.getByRole('searchbox').fill('parafuso');
  await expect(page.getByText('No results for “parafuso”')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).click();

  await expect(page.getByText('No businesses in this city yet.')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('Acceptance check 11: offline, Home shows cached businesses and Checkout is blocked', async ({
  server,
  openApp,
}) => {
  const city = await createTestCity(server);
  await city.addShop();
  const page = await openApp(await city.addCustomer());
  await getCards(page).click();
  await expect(page.getByText('Pizza Margherita')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  // One text each that only the list, the business and its catalog contain.
  await restartOffline(page, ['distanceKm', 'isAutoPaused', 'Pizza Margherita']);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getCards(page)).toContainText('Pizzaria Central');
  await captureScreen(page, 'home-offline');
  await getCards(page).click();
  await page.getByRole('button', { name: /^Pizza Margherita/ }).click();
  await page.getByRole('button', { name: /^Add,/ }).click();
  await page.getByRole('button', { name: /^View cart/ }).click();
  await page.getByRole('tab', { name: 'Pickup' }).click();
  await expect(page.getByText('You can order as soon as the connection is back.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Checkout/ })).toBeDisabled();
});

test('offline, a category filters the cached businesses', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  await city.addBusiness({ name: 'Cantina' });
  await city.addBusiness({ name: 'Quitanda', category: 'market' });
  const page = await openApp(await city.addCustomer());
  await expect(getCards(page)).toHaveCount(2);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Markets' }).click();

  await expect(getCards(page)).toHaveText([/Quitanda/]);
});

test('on a touch screen, taps lead from Home to a filled cart', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  await city.addShop();
  const page = await openApp(await city.addCustomer(), '/', { hasTouch: true });

  await getCards(page).tap();
  for (const name of [/^Pizza Margherita/, /^Add,/, /^View cart/])
    await page.getByRole('button', { name }).tap();

  await expect(page.getByRole('listitem')).toContainText('Pizza Margherita');
});
