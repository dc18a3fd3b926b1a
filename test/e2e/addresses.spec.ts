import type { Page } from '@playwright/test';
import { type Actor, buildAddress, createAddress, createShop, createUser } from '../support/factories';
import { createStreets } from '../support/street-factories';
import { expect, test } from './support/fixtures';
import { getField } from './support/locators';
import { captureScreen } from './support/screens';

const PIRAQUARA = { cityId: '4119509', lat: -25.442, lng: -49.068 };

test.beforeAll(({ server }) => createStreets(server, PIRAQUARA));

async function saveAddress(page: Page, customer: Actor) {
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByRole('radio').first()).toBeChecked();
  return (await customer.api.get('/me/addresses')).items[0];
}

test('a street search fills the address and places the pin at its number', async ({ server, openApp }) => {
  const customer = await createUser(server, PIRAQUARA);
  const page = await openApp(customer, '/addresses');
  await expect(page.getByText('No addresses yet')).toBeVisible();
  await captureScreen(page, 'addresses-empty');

  await page.getByRole('button', { name: 'Add address' }).click();
  await page.getByRole('searchbox').fill('r. das florez, 300');
  const result = page.getByRole('button', { name: 'Rua das Flores, 300' });
  await expect(result).toBeVisible();
  await captureScreen(page, 'address-editor-search');
  await result.click();
  await expect(getField(page, 'Postal code')).toHaveValue('80010-000');
  await captureScreen(page, 'address-editor');
  await page.getByRole('button', { name: 'Work' }).click();

  expect(await saveAddress(page, customer)).toMatchObject({
    label: 'Work',
    street: 'Rua das Flores',
    number: '300',
    district: 'Centro',
    lng: expect.closeTo(PIRAQUARA.lng, 5),
  });
});

test('a postal code fills the street of an address with no number', async ({ server, openApp }) => {
  const customer = await createUser(server, PIRAQUARA);
  const page = await openApp(customer, '/addresses/new');
  await getField(page, 'Postal code').fill('80020310');
  await expect(getField(page, 'Street')).toHaveValue('Rua Quinze de Novembro');
  await page.getByRole('button', { name: 'No number' }).click();
  await captureScreen(page, 'address-editor-fields');

  expect(await saveAddress(page, customer)).toMatchObject({ number: 's/n', postalCode: '80020310' });
});

test('an unknown street is typed by hand and needs a pin on the map', async ({ server, openApp }) => {
  const customer = await createUser(server, PIRAQUARA);
  const page = await openApp(customer, '/addresses/new');
  await page.getByRole('searchbox').fill('Beco Escondido');
  await expect(page.getByText('We couldn’t find that street.')).toBeVisible();
  const fields = { Street: 'Beco Escondido', Number: '12', District: 'Vila Nova', 'Postal code': '83301000' };
  for (const [name, value] of Object.entries(fields)) await getField(page, name).fill(value);
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByText('Mark the location:')).toBeVisible();

  await page.getByRole('group', { name: 'Map of the address' }).click();
  expect(await saveAddress(page, customer)).toMatchObject({
    street: 'Beco Escondido',
    lat: expect.closeTo(PIRAQUARA.lat, 2),
  });
});

test('"Use my location" places the pin and names the streets around it', async ({ server, openApp }) => {
  const customer = await createUser(server, PIRAQUARA);
  const geolocation = { latitude: PIRAQUARA.lat + 0.0001, longitude: PIRAQUARA.lng };
  const page = await openApp(customer, '/addresses/new', { geolocation, permissions: ['geolocation'] });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(getField(page, 'Street')).toHaveValue('Rua das Flores');
  await expect(page.getByText('Rua Quinze de Novembro')).toBeVisible();
  await getField(page, 'Number').fill('20');

  expect(await saveAddress(page, customer)).toMatchObject({
    lat: geolocation.latitude,
    lng: geolocation.longitude,
  });
});

test("the map shows the shop, and warns of a pin outside the shop's radius", async ({ server, openApp }) => {
  const { business } = await createShop(server, { address: buildAddress(PIRAQUARA), deliveryRadiusKm: 2 });
  const page = await openApp(await createUser(server, PIRAQUARA), `/addresses/new?businessId=${business.id}`);
  const map = page.getByRole('group', { name: 'Map of the address' });
  await expect(map.getByText(business.name)).toBeVisible();
  await captureScreen(page, 'address-editor-delivery-area');

  await map.click({ position: { x: 20, y: 20 } });
  await expect(page.getByText(`${business.name} doesn’t deliver this far.`)).toBeVisible();
});

test('the chosen delivery address survives a restart', async ({ server, openApp }) => {
  const customer = await createUser(server);
  await createAddress(customer, { label: 'Home', complement: 'ap. 42', reference: 'Portão azul' });
  await createAddress(customer, { label: '', street: 'Avenida Nossa Senhora da Luz dos Pinhais' });
  const page = await openApp(customer, '/addresses');
  await page.getByRole('radio', { name: 'Home' }).click();
  await expect(page.getByRole('radio', { name: 'Home' })).toBeChecked();
  await captureScreen(page, 'addresses');

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Home' })).toBeChecked();
});

test("dragging a saved address's pin moves it", async ({ server, openApp }) => {
  const customer = await createUser(server);
  const address = await createAddress(customer);
  const page = await openApp(customer, '/addresses');
  await page.getByRole('button', { name: 'Edit Rua das Flores, 100' }).click();
  const map = page.getByRole('group', { name: 'Map of the address' });
  await map
    .locator('.leaflet-marker-draggable')
    .dragTo(map, { targetPosition: { x: 100, y: 100 }, steps: 3 });
  await captureScreen(page, 'address-editor-saved');

  expect((await saveAddress(page, customer)).lng).toBeLessThan(address.lng);
});

test('an address is deleted after a confirmation', async ({ server, openApp }) => {
  const customer = await createUser(server);
  await createAddress(customer);
  const page = await openApp(customer, '/addresses');
  await page.getByRole('button', { name: 'Delete Rua das Flores, 100' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No addresses yet')).toBeVisible();
});
