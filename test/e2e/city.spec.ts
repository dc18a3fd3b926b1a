import { buildAddress, createShop, createUser } from '../support/factories';
import { expect, test } from './support/fixtures';
import { denyLocation } from './support/location';
import { captureScreen } from './support/screens';
import { searchForCity } from './support/sign-in-page';

const MACEIO = { cityId: '2704302', lat: -9.666, lng: -35.735 };
const IN_CURITIBA = { permissions: ['geolocation'], geolocation: { latitude: -25.43, longitude: -49.27 } };

test("Acceptance check 1: with location denied, Home lists only the chosen city's businesses", async ({
  server,
  openApp,
}) => {
  await createShop(server, { name: 'Tapiocaria da Orla', address: buildAddress(MACEIO) });
  await createShop(server, { name: 'Cantina de Curitiba' });
  const page = await openApp(await createUser(server, { cityId: null }));
  await denyLocation(page);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('We don’t have permission to use your location.')).toBeVisible();
  await captureScreen(page, 'city-location-denied');

  await searchForCity(page, 'MACEIO');
  await captureScreen(page, 'city-search');
  await page.getByRole('dialog').getByRole('button', { name: 'Maceió, AL' }).click();

  await expect(page.getByText('Tapiocaria da Orla')).toBeVisible();
  await expect(page.getByText('Cantina de Curitiba')).toHaveCount(0);
});

test('detection preselects the nearest city and saves the one that is confirmed', async ({
  server,
  openApp,
}) => {
  const customer = await createUser(server, { cityId: null });
  const page = await openApp(customer, '/', IN_CURITIBA);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('radio', { name: 'Curitiba, PR' })).toBeChecked();
  await captureScreen(page, 'city-nearby');

  await page.getByRole('radio', { name: /^Pinhais/ }).click();
  await page.getByRole('button', { name: 'Confirm city' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await customer.api.get('/me')).city.name).toBe('Pinhais');
});

test('a newcomer can pick a city that already has businesses', async ({ server, openApp }) => {
  await createShop(server);
  const [city] = (await server.api.get('/cities/served')).items;
  const customer = await createUser(server, { cityId: null });
  const page = await openApp(customer);

  await page.getByRole('button', { name: city.name }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await customer.api.get('/me')).cityId).toBe(city.id);
});

test('the search lists cities with businesses first', async ({ server, openApp }) => {
  await createShop(server);
  const page = await openApp(await createUser(server, { cityId: null }));

  // By name alone, the cities that start with "Ur" would come first.
  await searchForCity(page, 'ur');

  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /, [A-Z]{2}/ })
      .first(),
  ).toHaveText(/^Curitiba, PR\d+ business/);
});

test('changing to a city with no business shows the empty message', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/profile');
  await page.getByRole('button', { name: 'City, Curitiba, PR' }).click();

  await searchForCity(page, 'xapuri');
  await page.getByRole('button', { name: 'Xapuri, AC' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('No businesses in this city yet.')).toBeVisible();
});
