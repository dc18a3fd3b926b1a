import type { Page } from '@playwright/test';
import { ApiClient } from '../../dev/server/api-client';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/server/sample-town/logins';
import { seedSampleTown } from '../../dev/server/sample-town/seed-sample-town';
import { generateEmail } from '../support/factories';
import { startTestServer, type TestServer } from '../support/test-server';
import { expect, test, WEB_ROOT, type OpenApp } from './support/fixtures';
import {
  expectAmount,
  getCheckoutButton,
  getPayButton,
  getReachedStep,
  scanPixCode,
} from './support/ordering';
import { captureScreen } from './support/screens';
import { submitRegistration } from './support/sign-in-page';

const PREPARATION_STEPS = [
  ['Accept', 'Accepted'],
  ['Start preparing', 'Preparing'],
  ['Mark ready', 'Ready'],
] as const;

// Both journeys run in one worker and share one seeded server.
test.describe.configure({ mode: 'default' });
let sampleServer: TestServer;

test.beforeAll(async () => {
  sampleServer = await startTestServer({ webRoot: WEB_ROOT });
  await seedSampleTown(sampleServer.getContext(), sampleServer.standIns);
});

test.afterAll(() => sampleServer.stop());

async function openAsSampleUser(openApp: OpenApp, { email }: { email: string }, path: string) {
  const { token } = await sampleServer.api.post('/auth/login', { email, password: SAMPLE_PASSWORD });
  return openApp({ token, api: new ApiClient(sampleServer.url, token) }, path, { baseURL: sampleServer.url });
}

/** A Margherita at R$ 42,00, large for R$ 12,00, with a cheddar crust for R$ 8,00. */
async function addPizzaAndOpenCart(page: Page) {
  await page.getByRole('button', { name: 'Restaurants', exact: true }).click();
  await page.getByRole('button', { name: /^Forno da Ladeira/ }).click();
  await page.getByRole('button', { name: /^Margherita/ }).click();
  await page.getByRole('radio', { name: /^Grande/ }).click();
  await page.getByRole('dialog').getByText('Cheddar').click();
  await page.getByRole('button', { name: 'Add, R$ 62,00' }).click();
  await page.getByRole('button', { name: /^View cart/ }).click();
}

/** Returns the order's title, which both apps show. */
async function payByScanningQrCode(page: Page) {
  await getCheckoutButton(page).click();
  await getPayButton(page).click();
  await new ApiClient(sampleServer.standIns.url).post('/bank/pay', { code: await scanPixCode(page) });
  await expect(getReachedStep(page, 'Paid')).toBeVisible();
  return page.getByRole('heading', { name: /^Order \w{6}$/ }).innerText();
}

test('a new customer signs up, orders for pickup, pays by PIX and follows the order to the end', async ({
  openApp,
}) => {
  const merchantPage = await openAsSampleUser(openApp, SAMPLE_LOGINS.merchant, '/merchant/orders');
  const page = await openApp(null, '/', { baseURL: sampleServer.url });
  await page.getByRole('button', { name: 'Create account' }).click();
  await submitRegistration(page, generateEmail());
  await page.getByRole('button', { name: /^Ouro Preto/ }).click();

  await addPizzaAndOpenCart(page);
  await page.getByRole('tab', { name: 'Pickup' }).click();
  const orderCard = merchantPage.getByRole('group', { name: await payByScanningQrCode(page) });

  await expect(orderCard).toContainText('Cheddar');
  for (const [action, step] of [...PREPARATION_STEPS, ['Mark picked up', 'Picked up']] as const) {
    await orderCard.getByRole('button', { name: action, exact: true }).click();
    await expect(getReachedStep(page, step)).toBeVisible();
  }
  await expectAmount(page, 'Total: R$ 62,00');
});

test('the sample customer orders for delivery, pays by PIX and follows the order to the end', async ({
  openApp,
}) => {
  const merchantPage = await openAsSampleUser(openApp, SAMPLE_LOGINS.merchant, '/merchant/orders');
  const page = await openAsSampleUser(openApp, SAMPLE_LOGINS.customer, '/');

  await addPizzaAndOpenCart(page);
  await page.getByRole('tab', { name: 'Delivery' }).click();
  await page.getByRole('button', { name: /^Change address/ }).click();
  await page.getByRole('radio', { name: /^Casa/ }).click();
  await expectAmount(page, 'Total: R$ 66,00');
  await captureScreen(page, 'cart');
  const orderCard = merchantPage.getByRole('group', { name: await payByScanningQrCode(page) });

  await expect(orderCard).toContainText('R$ 66,00');
  const deliverySteps = [
    ['Out for delivery', 'Out for delivery'],
    ['Mark delivered', 'Delivered'],
  ] as const;
  for (const [action, step] of [...PREPARATION_STEPS, ...deliverySteps]) {
    await orderCard.getByRole('button', { name: action, exact: true }).click();
    await expect(getReachedStep(page, step)).toBeVisible();
  }
});
