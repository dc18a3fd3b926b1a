import { formatPhone } from '@freguesia/core/phone';
import { createShop, createUser } from '../support/factories';
import {
  createFailingRefund,
  createReportedReview,
  createStuckOrder,
  refundOrder,
  waitForQueueItem,
} from '../support/operator-factories';
import { advanceOrder } from '../support/order-factories';
import { createPaidScenario, createParties } from '../support/order-suite';
import { advanceToNextMorning, fillPartialRefund, performAction, test } from './support/console-page';
import { expect } from './support/fixtures';
import { captureScreen } from './support/screens';
import { WIDE_VIEWPORT } from './support/viewports';

test('the console is closed to someone who is not an operator', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/operator');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Needs attention')).toHaveCount(0);
});

test('each item of the queue is cleared by its own action', async ({ server, operator, openApp }) => {
  const [failing, belowMinimum, reversed] = await Promise.all([
    createPaidScenario(server),
    createPaidScenario(server, { paymentMethod: 'card' }),
    createPaidScenario(server),
  ]);
  const { customer, shop } = reversed;
  await createFailingRefund(server, operator, failing.order);
  await refundOrder(operator, belowMinimum.order, 50);
  await waitForQueueItem(server, operator, belowMinimum.order);
  await reversed.provider.reverse(reversed.chargeId);
  const ordersByAction = {
    'Retry now': failing.order,
    'Paid another way': belowMinimum.order,
    'Mark as checked': reversed.order,
    'Cancel order': await createStuckOrder(server, customer, shop),
    'Hide review': (await createReportedReview(server, customer, shop)).order,
    Keep: (await createReportedReview(server, customer, shop)).order,
  };
  const page = await openApp(operator, '/operator', { viewport: WIDE_VIEWPORT });
  await expect(page.getByRole('button', { name: 'Refunds · 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry now' })).toBeVisible();
  await captureScreen(page, 'console-queue-wide');
  await performAction(page.getByRole('group', { name: belowMinimum.order.code }), 'Take over');

  for (const [name, order] of Object.entries(ordersByAction)) {
    await test.step(name, async () => {
      await performAction(page.getByRole('group', { name: order.code }), name);
      await expect
        .poll(async () => (await operator.api.get(`/operator/orders/${order.id}`)).queueItems)
        .toEqual([]);
    });
  }

  for (const order of Object.values(ordersByAction))
    await expect(page.getByRole('group', { name: order.code })).toBeHidden();
  expect(await server.api.get(`/businesses/${shop.business.id}`)).toMatchObject({ ratingCount: 1 });
});

test("today's figures count today's orders", async ({ server, operator, openApp }) => {
  await advanceToNextMorning(server);
  const { shop, order } = await createPaidScenario(server);
  await advanceOrder(shop, order);
  await refundOrder(operator, order, 1000);

  const page = await openApp(operator, '/operator');

  await expect(page.getByRole('group', { name: 'Sales today' })).toContainText('R$ 40,00');
  await expect(page.getByRole('group', { name: 'Refunds' })).toContainText('R$ 10,00');
  await expect(page.getByRole('group', { name: 'Commission' })).toContainText('R$ 3,00');
  await captureScreen(page, 'console-today');
});

test('an order found by phone is refunded in part, once, by a double tap', async ({
  server,
  operator,
  openApp,
}) => {
  const { customer, order, provider, chargeId, waitForRefunds } = await createPaidScenario(server);
  const page = await openApp(operator, '/operator/orders');
  await page.getByRole('searchbox').fill(formatPhone(customer.user.phone));
  await expect(page.getByRole('button', { name: /^Order / })).toHaveCount(1);
  await captureScreen(page, 'console-orders');
  await page.getByRole('button', { name: order.code }).click();

  const submitButton = await fillPartialRefund(page, '12,50');
  await captureScreen(page, 'console-refund');
  await submitButton.dblclick();

  await expect(page.getByText(/^Refund requestedR\$\s12,50$/)).toBeVisible();
  await waitForRefunds();
  expect(provider.getTotals(chargeId).refundedCents).toBe(1250);
});

test("a full refund shows in the order's record and in the action log", async ({
  server,
  operator,
  openApp,
}) => {
  const { shop, order } = await createPaidScenario(server);
  await advanceOrder(shop, order);
  const page = await openApp(operator, `/operator/order/${order.id}`, { viewport: WIDE_VIEWPORT });
  await expect(page.getByRole('group', { name: 'Business’s share: R$ 36,00' })).toBeVisible();

  await performAction(page, 'Refund', 'Food poisoning claim');

  await expect(page.getByRole('group', { name: /to the customer: R\$\s40,00$/ })).toBeVisible();
  await captureScreen(page, 'console-order-wide');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Action log' }).click();
  await expect(page.getByRole('article').filter({ hasText: order.code })).toContainText(
    /R\$\s40,00.*Food poisoning claim.*\d\d:\d\d · Olga Prado/,
  );
  await captureScreen(page, 'console-log-wide');
});

test("a customer reports a problem and reads the operator's answer", async ({
  server,
  operator,
  openApp,
}) => {
  const { customer, shop, order } = await createPaidScenario(server);
  await advanceOrder(shop, order);
  const page = await openApp(customer, `/order/${order.id}`);
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('button', { name: 'Wrong or missing item' }).click();
  await page.getByRole('textbox', { name: 'Tell us what happened' }).fill('It came with olives');
  await captureScreen(page, 'problem-form');
  await page.getByRole('button', { name: 'Send report' }).click();
  const report = page.getByRole('group', { name: 'Problem reported' });
  await expect(report).toContainText('Under review');

  const consolePage = await openApp(operator, '/operator');
  await consolePage.getByRole('button', { name: /^Problems/ }).click();
  const item = consolePage.getByRole('group', { name: order.code });
  await expect(item).toContainText('It came with olives');
  await captureScreen(consolePage, 'console-queue');
  await performAction(item, 'Answer', 'We spoke to the kitchen');

  await expect(report).toContainText('We spoke to the kitchen');
  await report.scrollIntoViewIfNeeded();
  await captureScreen(page, 'problem-answered');
});

test('a business is found, suspended and restored', async ({ server, operator, openApp }) => {
  const { business } = await createShop(server, { name: 'Empório São Jorge' });
  const getPublicStatus = async () => (await server.api.request('GET', `/businesses/${business.id}`)).status;
  const page = await openApp(operator, '/operator/businesses');
  await page.getByRole('searchbox').fill('emporio sao');
  await expect(page.getByRole('button', { name: 'Bruno Lima' })).toHaveCount(1);
  await captureScreen(page, 'console-businesses');
  await page.getByRole('button', { name: business.name }).click();

  await performAction(page, 'Suspend business');
  expect(await getPublicStatus()).toBe(404);

  await performAction(page, 'Restore business');
  expect(await getPublicStatus()).toBe(200);
});

test('the suspended filter leaves out businesses in good standing', async ({ server, operator, openApp }) => {
  const { business } = await createShop(server, { name: 'Quitanda da Praça' });
  const page = await openApp(operator, '/operator/businesses');
  await expect(page.getByRole('button', { name: business.name })).toBeVisible();

  await page.getByRole('button', { name: 'Only suspended' }).click();

  await expect(page.getByText('No suspended businesses')).toBeVisible();
  await captureScreen(page, 'console-none-suspended');
});

test("a review is hidden from its business's page", async ({ server, operator, openApp }) => {
  const { customer, shop } = await createParties(server);
  const { review } = await createReportedReview(server, customer, shop);
  const page = await openApp(operator, `/operator/business/${shop.business.id}`, { viewport: WIDE_VIEWPORT });
  await expect(page.getByText(review.comment)).toBeVisible();
  await captureScreen(page, 'console-business-wide');

  await performAction(page, 'Hide review');

  await expect(page.getByText('No reviews yet.')).toBeVisible();
});

test("an order's customer is opened, suspended and restored", async ({ server, operator, openApp }) => {
  const { customer, order } = await createPaidScenario(server);
  const page = await openApp(operator, `/operator/order/${order.id}`);
  await page.getByRole('button', { name: /^Ana Souza/ }).click();
  await expect(page.getByRole('searchbox')).toHaveValue(formatPhone(customer.user.phone));
  const account = page.getByRole('group', { name: 'Ana Souza' });

  await performAction(account, 'Suspend account');
  await expect(account).toContainText('Suspended');
  expect((await customer.api.request('GET', '/me')).status).toBe(401);
  await captureScreen(page, 'console-accounts');

  await performAction(account, 'Restore account');
  await expect(account).not.toContainText('Suspended');
});

test('an account leads to its orders', async ({ server, operator, openApp }) => {
  const { customer, order } = await createPaidScenario(server);
  const page = await openApp(operator, '/operator/orders', { viewport: WIDE_VIEWPORT });
  await page.getByRole('button', { name: 'Accounts' }).click();
  await page.getByRole('searchbox', { name: 'Phone or e-mail', exact: true }).fill(customer.user.email);
  await expect(page.getByRole('button', { name: 'View orders' })).toHaveCount(1);

  await page.getByRole('button', { name: 'View orders' }).click();

  await expect(page.getByRole('button', { name: /^Order / })).toHaveText([new RegExp(order.code)]);
});
