import { createUser } from '../support/factories';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screens';

const IN_CURITIBA = { permissions: ['geolocation'], geolocation: { latitude: -25.43, longitude: -49.27 } };

test('detection preselects the nearest city and waits for confirmation', async ({ server, openApp }) => {
  const customer = await createUser(server, { cityId: null });
  const page = await openApp(customer, '/', IN_CURITIBA);

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByRole('radio', { name: 'Curitiba, PR' })).toBeChecked();
  await captureScreen(page, 'city-nearby');
  expect((await customer.api.get('/me')).cityId).toBeNull();
});
