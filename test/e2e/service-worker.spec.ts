import { createTestCity } from '../support/city-factories';
import { expect, test } from './support/fixtures';
import { waitUntilSaved } from './support/offline';

test('after one visit, Home opens with no network', async ({ server, openApp }) => {
  const city = await createTestCity(server);
  await city.addBusiness({ name: 'Cantina' });
  const page = await openApp(await city.addCustomer(), '/', { serviceWorkers: 'allow' });
  await page.evaluate('navigator.serviceWorker.ready');
  await waitUntilSaved(page, 'Cantina');

  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cantina/ })).toBeVisible();
});

test('a new release replaces the cached page in a tab that stays open', async ({ openApp }) => {
  const page = await openApp(null, '/sign-in', { serviceWorkers: 'allow' });
  await page.evaluate('navigator.serviceWorker.ready');

  await page
    .context()
    .route('**/app/index.html', (route) => route.fulfill({ contentType: 'text/html', body: 'New release' }));

  await expect.poll(async () => (await page.reload())?.text()).toBe('New release');
});
