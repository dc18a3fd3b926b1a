import type { Page } from '@playwright/test';
import { ApiClient } from '../../dev/server/api-client';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/server/sample-town/logins';
import { waitUntil } from '../../dev/server/wait-until';
import { generateEmail, generatePhone, PASSWORD } from '../support/factories';
import { runOperatorCommand } from '../support/npm-script';
import { LEGAL_DETAILS } from '../support/operator-factories';
import { startProductionServer, type ProductionServer } from '../support/production-server';
import { downloadCsv, fillPartialRefund, fillPayoutKey, performAction } from './support/console-page';
import { clickCardButton } from './support/counter-page';
import { addFirstItem, completeSetup, saveChanges } from './support/editor-page';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import {
  getCheckoutButton,
  getPayButton,
  getReachedStep,
  openCardPage,
  scanPixCode,
} from './support/ordering';
import { searchForCity, submitPhone, submitRegistration } from './support/sign-in-page';
import { WIDE_VIEWPORT } from './support/viewports';

// Both tests share one server, which is the built product started by `npm start` on an empty database.
test.describe.configure({ mode: 'default' });
let production: ProductionServer;

test.beforeAll(async () => {
  production = await startProductionServer({ COMMISSION_PERCENT: '10', PAYOUT_HOLD_DAYS: '0' });
});

test.afterAll(() => production.stop());

async function enterReceivedCode(page: Page, messages: { to: string; text: string }[], recipient: string) {
  const code = await waitUntil(
    `a code reaches ${recipient}`,
    () => messages.find(({ to }) => to === recipient)?.text.match(/\b\d{6}\b/)?.[0],
  );
  await getField(page, '6-digit code').fill(code);
}

async function chooseCity(page: Page) {
  await searchForCity(page, 'Sobral');
  await page.getByRole('dialog').getByRole('button', { name: 'Sobral, CE' }).click();
}

async function signUpAndOpenProfile(page: Page, email: string) {
  await submitRegistration(page, email);
  await chooseCity(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
}

async function signUpAsOperator(page: Page) {
  const email = generateEmail();
  await signUpAndOpenProfile(page, email);
  await page.getByRole('button', { name: /^E-mail.*Not verified$/ }).click();
  await getButton(page, 'Send code').click();
  await enterReceivedCode(page, production.smtp.messages, email);
  await expect(page.getByText('E-mail verified')).toBeVisible();

  expect(await runOperatorCommand(production.databaseUrl, 'grant', email)).toMatchObject({ exitCode: 0 });
  await page.reload();
  await page.getByRole('tab', { name: 'Operator' }).click();
  await expect(page.getByText('All caught up')).toBeVisible();
}

async function signUpAsMerchant(page: Page) {
  await signUpAndOpenProfile(page, generateEmail());
  await page.getByRole('tab', { name: 'Merchant' }).click();
  await completeSetup(page);
  await addFirstItem(page, 'Protetor solar', '50,00');

  await getButton(page, 'My business').click();
  await getField(page, 'Legal name').fill(LEGAL_DETAILS.legalName);
  await getField(page, 'CPF or CNPJ').fill(LEGAL_DETAILS.taxId);
  await getField(page, 'Contact e-mail').fill(LEGAL_DETAILS.contactEmail);
  await saveChanges(page);
  await (await fillPayoutKey(page, 'CNPJ', LEGAL_DETAILS.taxId, PASSWORD)).click();
  await expect(getButton(page, 'Change PIX key')).toBeVisible();
  await getButton(page, 'Incoming orders').click();
}

async function signUpByPhone(page: Page) {
  const phone = generatePhone();
  await submitPhone(page, phone);
  await enterReceivedCode(page, production.kannel.messages, phone);
  await getField(page, 'Name').fill('Davi Rocha');
  await getButton(page, 'Sign up').click();
  await chooseCity(page);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Buys the shop's one item for pickup. */
async function buyItem(page: Page, paymentMethod: 'pix' | 'card') {
  await page.goto('/app');
  await page.getByRole('button', { name: /^Farmácia do Beco/ }).click();
  await page.getByRole('button', { name: /^Protetor solar/ }).click();
  await getButton(page, 'Add, R$ 50,00').click();
  await page.getByRole('button', { name: /^View cart/ }).click();
  await getCheckoutButton(page).click();
  if (paymentMethod === 'pix') {
    await page.getByRole('radio', { name: /^PIX/ }).click();
    await getPayButton(page).click();
    await production.standIns.bank.pay(await scanPixCode(page));
  } else {
    await openCardPage(page);
    await page.getByRole('button', { name: /^Pay R\$/ }).click();
  }
  await expect(getReachedStep(page, 'Paid')).toBeVisible();
  const title = await page.getByRole('heading', { name: /^Order \w{6}$/ }).innerText();
  return { code: title.slice(-6) };
}

async function payMerchant(consolePage: Page, amount: string) {
  await consolePage.goto('/app/operator/balances');
  await performAction(consolePage, 'Create payout batch');
  expect(await downloadCsv(consolePage)).toContain(`;CNPJ;11.222.333/0001-81;${amount};`);
  await performAction(consolePage, 'Mark as paid', 'E-FIRST-PAYOUT');
}

test('no sample login works in production', async () => {
  for (const { email } of Object.values(SAMPLE_LOGINS)) {
    const reply = await new ApiClient(production.url).request('POST', '/auth/login', {
      email,
      password: SAMPLE_PASSWORD,
    });
    expect(reply.body.error.code).toBe('invalid_credentials');
  }
});

test('a new merchant and a new customer go through an order, a refund and a payout', async ({ openApp }) => {
  test.slow();
  const { bank, cardGateway } = production.standIns;
  const deskOptions = { baseURL: production.url, viewport: WIDE_VIEWPORT };
  const consolePage = await openApp(null, '/sign-up', deskOptions);
  await test.step('the operator verifies an address by mail and is granted the role', () =>
    signUpAsOperator(consolePage));
  const merchantPage = await openApp(null, '/sign-up', deskOptions);
  await test.step('the merchant sets up a business', () => signUpAsMerchant(merchantPage));
  const customerPage = await openApp(null, '/', { baseURL: production.url });
  await test.step('the customer signs up by SMS', () => signUpByPhone(customerPage));

  await test.step('a card order that the customer cancels is refunded', async () => {
    await buyItem(customerPage, 'card');
    await getButton(customerPage, 'Cancel order').click();
    await customerPage.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
    await expect.poll(() => cardGateway.getTotals().refundedCents).toBe(5000);
  });

  const order = await test.step('a PIX order is paid', () => buyItem(customerPage, 'pix'));
  await test.step('the merchant completes it', async () => {
    for (const name of ['Accept', 'Start preparing', 'Mark ready', 'Mark picked up'])
      await clickCardButton(merchantPage, order, name);
    await expect(getReachedStep(customerPage, 'Picked up')).toBeVisible();
  });

  await test.step('the operator refunds part of it', async () => {
    await getButton(consolePage, 'Orders').click();
    await consolePage.getByRole('searchbox').fill(order.code.toLowerCase());
    await consolePage.getByRole('button', { name: order.code }).click();
    await (await fillPartialRefund(consolePage, '10')).click();
    await expect.poll(() => bank.getTotals().refundedCents).toBe(1000);
    await expect(customerPage.getByText('R$ 10,00', { exact: true })).toBeVisible();
  });

  await test.step('the merchant is paid the rest, less the commission', async () => {
    await payMerchant(consolePage, '36,00');
    await getButton(merchantPage, 'Payouts').click();
    await expect(merchantPage.getByRole('group', { name: 'Paid out' })).toContainText('R$ 36,00');
  });

  expect(await runOperatorCommand(production.databaseUrl, 'audit')).toMatchObject({ exitCode: 0 });
});
