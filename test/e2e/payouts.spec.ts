import { DAY_MS } from '@freguesia/core/durations';
import { createShop, createUser } from '../support/factories';
import {
  createPayableShop,
  createPayout,
  markPayoutPaid,
  refundOrder,
  setPayoutKey,
} from '../support/operator-factories';
import { createCompletedOrder } from '../support/order-factories';
import type { TestServer } from '../support/test-server';
import {
  advanceToNextMorning,
  downloadCsv,
  fillPayoutKey,
  performAction,
  test,
} from './support/console-page';
import { expect } from './support/fixtures';
import { captureScreen } from './support/screens';
import { WIDE_VIEWPORT } from './support/viewports';

/** A shop that sold one order of R$ 40,00, `dayCount` days ago. */
async function createShopWithSale(server: TestServer, name: string, dayCount: number) {
  const [customer, shop] = await Promise.all([createUser(server), createPayableShop(server, { name })]);
  await advanceToNextMorning(server);
  const order = await createCompletedOrder(server, customer, shop);
  await server.advanceClock(dayCount * DAY_MS);
  return { customer, shop, order };
}

test('the owner sets the payout key in the business editor, with the right password only', async ({
  server,
  openApp,
}) => {
  const { owner } = await createShop(server);
  const page = await openApp(owner, '/merchant/business');
  const saveButton = await fillPayoutKey(page, 'CPF', '01234567890', 'not the password');
  await saveButton.click();
  await expect(page.getByLabel('Password', { exact: true })).toHaveAttribute('aria-invalid', 'true');
  await captureScreen(page, 'payout-key');

  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await saveButton.click();

  await expect(page.getByText('012.345.678-90')).toBeVisible();
});

test('a new shop is told what payouts still need', async ({ server, openApp }) => {
  const { owner } = await createShop(server);
  const page = await openApp(owner, '/merchant/payouts');
  await expect(page.getByText('No sales in this period')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add PIX key' })).toBeVisible();
  await captureScreen(page, 'payouts-empty');

  await page.getByRole('button', { name: 'Add legal details' }).click();

  await expect(page).toHaveURL(/merchant\/business$/);
});

test("Payouts shows each of a period's figures and the orders behind it", async ({
  server,
  operator,
  openApp,
}) => {
  const { customer, shop, order } = await createShopWithSale(server, 'Forno da Vila', 1);
  await shop.owner.api.post(`/businesses/${shop.business.id}/coupons`, { code: 'DEZ', percentOff: 10 });
  await createCompletedOrder(server, customer, shop, { couponCode: 'DEZ', totalCents: 3600 });
  await refundOrder(operator, order, 1000);
  const page = await openApp(shop.owner, '/merchant/payouts', { viewport: WIDE_VIEWPORT });

  const figures = [
    'Sales, 2 orders, R$ 80,00',
    'Discounts, -R$ 4,00',
    'Refunds, -R$ 10,00',
    'Commission, -R$ 6,60',
    'Net, R$ 59,40',
    'PIX, 2 orders, R$ 80,00',
    'Pizza Margherita, 2 sold, R$ 80,00',
  ];
  for (const name of figures) await expect(page.getByRole('button', { name })).toBeVisible();
  await captureScreen(page, 'payouts-summary-wide');

  await page.getByRole('button', { name: /^Refunds/ }).click();
  await expect(page.getByRole('button', { name: /^Order / })).toHaveText([
    new RegExp(`${order.code}R\\$ 10,00`),
  ]);
  await captureScreen(page, 'payouts-orders-wide');
});

test('the chart and the period picker find the day of a sale', async ({ server, openApp }) => {
  const { shop } = await createShopWithSale(server, 'Café do Largo', 1);
  const page = await openApp(shop.owner, '/merchant/payouts');
  await expect(page.getByRole('img', { name: /: R\$\s/ }).nth(5)).toHaveAccessibleName(/R\$\s40,00$/);
  await captureScreen(page, 'payouts-summary');

  // The plot, not the bar, receives the pointer.
  await page
    .getByRole('img', { name: /: R\$\s/ })
    .first()
    .click({ force: true });
  await expect(page.getByRole('button', { name: /day, .*, No orders, R\$\s0,00$/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Day', exact: true }).click();
  await expect(page.getByText('No sales in this period')).toBeVisible();
  await page.getByRole('button', { name: 'Previous period' }).click();
  await expect(page.getByRole('button', { name: 'Sales, 1 order, R$ 40,00' })).toBeVisible();
});

test('the sales CSV keeps the byte order mark that Excel needs', async ({ server, openApp }) => {
  const { shop, order } = await createShopWithSale(server, 'Doce Lar', 0);
  const page = await openApp(shop.owner, '/merchant/payouts');

  const content = await downloadCsv(page);

  expect(content).toMatch(/^\ufeffDate;Order;/);
  expect(content).toContain(`;#${order.code};PIX;;40,00;`);
});

test('the statement shows a payout, and a later refund carried forward', async ({
  server,
  operator,
  openApp,
}) => {
  const { customer, shop, order } = await createShopWithSale(server, 'Casa do Pão', 7);
  await markPayoutPaid(operator, await createPayout(operator, shop), 'E2027ABC');
  await refundOrder(operator, order, 1000);
  await createCompletedOrder(server, customer, shop);
  const page = await openApp(shop.owner, '/merchant/payouts');

  await page.getByRole('tab', { name: 'Statement' }).click();
  await expect(page.getByRole('group', { name: 'Available' })).toContainText('-R$ 9,00');
  await expect(page.getByRole('group', { name: /^Payout, .*-R\$\s36,00$/ })).toBeVisible();
  await captureScreen(page, 'payouts-statement');
  await page.getByRole('button', { name: 'On hold' }).click();
  await expect(page.getByRole('button', { name: /^(Sale|Refund) / })).toHaveText([/Held until/]);

  await page.getByRole('tab', { name: 'Transfers' }).click();
  await expect(page.getByRole('group', { name: /^Payout of/ })).toContainText('E2027ABC');
  await captureScreen(page, 'payouts-transfers');
});

test('the operator creates a batch, downloads it and marks a payout as paid', async ({
  server,
  operator,
  openApp,
}) => {
  const { shop } = await createShopWithSale(server, 'Açaí da Praça', 7);
  await setPayoutKey(shop, { type: 'phone', value: '41991234567' });
  const page = await openApp(operator, '/operator/balances', { viewport: WIDE_VIEWPORT });
  await page.getByRole('searchbox').fill('acai');
  await expect(page.getByRole('button', { name: /R\$\s/ })).toHaveText([
    /Açaí da PraçaR\$\s36,00.*In the next batch/,
  ]);
  await captureScreen(page, 'console-balances-wide');

  await performAction(page, 'Create payout batch');
  expect(await downloadCsv(page)).toContain(
    'Açaí da Praça;Lima Alimentos Ltda;11.222.333/0001-81;Mobile;(41) 99123-4567;36,00;',
  );
  await captureScreen(page, 'console-batch-wide');
  const payout = page.getByRole('group', { name: 'Açaí da Praça' });
  await performAction(payout, 'Mark as paid', 'E2027XYZ');

  await expect(payout).toContainText(/Paid.*E2027XYZ/);
  expect(await shop.owner.api.get(`/businesses/${shop.business.id}/balance`)).toMatchObject({
    paidOutCents: 3600,
  });
});

test('the operator starts a payout for one business and cancels it', async ({
  server,
  operator,
  openApp,
}) => {
  const { shop } = await createShopWithSale(server, 'Bar do Zé', 7);
  const page = await openApp(operator, `/operator/business/${shop.business.id}`);
  await page.getByRole('button', { name: 'Pay only this business' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The owner asked');
  await page.getByRole('button', { name: 'Create payout batch' }).click();
  await expect(page).toHaveURL(/operator\/batch\//);
  await page.goto('/app/operator/batches');
  const batch = page.getByRole('button', { name: /^Batch \d+, Today.*1 to send$/ });
  await expect(batch).toBeVisible();
  await captureScreen(page, 'console-batches');
  await batch.click();

  await performAction(page, 'Cancel payout');

  await expect(page.getByRole('group', { name: 'Bar do Zé' })).toContainText('Cancelled');
  expect(await shop.owner.api.get(`/businesses/${shop.business.id}/balance`)).toMatchObject({
    availableCents: 3600,
  });
});
