import type { Page } from '@playwright/test';
import { MINUTE_MS, PAYMENT_TIMEOUT_MS, SECOND_MS } from '@freguesia/core/durations';
import { createAddress, createShop } from '../support/factories';
import { PIZZA_WITH_EXTRAS } from '../support/pizza-options';
import { expect } from './support/fixtures';
import {
  expectAmount,
  getCheckoutButton,
  getPayButton,
  getQrCode,
  getReachedStep,
  openCardPage,
  scanPixCode,
  test,
} from './support/ordering';
import { captureScreen } from './support/screens';

const AT_CHECKOUT = { path: '/checkout' } as const;

/** Lets the next POST /orders reach the server, and drops its reply. */
async function submitAndDropReply(page: Page) {
  await page.route(
    '**/orders',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getPayButton(page).click();
  await expect(page.getByText('We couldn’t confirm your order.')).toBeVisible();
}

/** Runs the page's paused clock for `durationMs`, then resumes it and leaves every later poll unanswered. */
async function allowOrderPollsFor(page: Page, durationMs: number) {
  const pollUrl = /\/orders\?.*filter=active/;
  await Promise.all([page.waitForResponse(pollUrl), page.clock.runFor(durationMs)]);
  await page.route(pollUrl, () => undefined);
  await page.clock.resume();
}

test.describe('PIX', () => {
  test('the copied code charges the displayed total, and paying it empties the cart', async ({
    server,
    customer,
    openCart,
  }) => {
    await createAddress(customer);
    const shop = await createShop(server, {}, PIZZA_WITH_EXTRAS);
    const page = await openCart(shop, {
      lines: [{ item: shop.item, qty: 2 }],
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await expectAmount(page, 'Total: R$ 109,00');
    await getCheckoutButton(page).click();
    await expect(getPayButton(page)).toContainText('R$ 109,00');
    await captureScreen(page, 'checkout');
    await getPayButton(page).click();
    await expect(getQrCode(page)).toBeVisible();
    await captureScreen(page, 'payment-pix');

    await page.getByRole('button', { name: 'Copy PIX code' }).click();
    await expect(page.getByText('Code copied.')).toBeVisible();
    const code = await page.evaluate(() => navigator.clipboard.readText());
    await server.standIns.bank.pay(code);

    await expect(getReachedStep(page, 'Paid')).toBeVisible();
    await expectAmount(page, 'Total: R$ 109,00');
    expect(server.standIns.bank.getCharge(code).payments).toMatchObject([{ amountCents: 10900 }]);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('Your cart is empty')).toBeVisible();
  });

  test('Acceptance check 5: after 15 minutes unpaid, the order fails and the QR code is hidden', async ({
    server,
    customer,
    openCart,
  }) => {
    const page = await openCart(await createShop(server), AT_CHECKOUT);
    await getPayButton(page).click();
    await expect(getQrCode(page)).toBeVisible();

    await server.advanceClock(PAYMENT_TIMEOUT_MS);

    await expect(page.getByRole('heading', { name: 'The time to pay ran out' })).toBeVisible();
    await expect(getQrCode(page)).toBeHidden();
    expect((await customer.api.get('/orders')).items).toMatchObject([{ status: 'payment_failed' }]);
    await captureScreen(page, 'payment-expired');

    await page.getByRole('button', { name: 'Get a new PIX code' }).click();
    await expect(getQrCode(page)).toBeVisible();
  });

  test('the countdown ignores a wrong device clock and catches up after a suspension', async ({
    server,
    openCart,
  }) => {
    const page = await openCart(await createShop(server), AT_CHECKOUT);
    const deviceTimeMs = Date.parse('2020-01-01T12:00:00Z');
    await page.clock.setFixedTime(deviceTimeMs);
    await getPayButton(page).click();
    await expect(getQrCode(page)).toBeVisible();
    await page.context().setOffline(true);

    await page.clock.setFixedTime(deviceTimeMs + 5 * MINUTE_MS);
    await expect(page.getByRole('timer')).toContainText(/10:0\d|9:\d\d/);

    await page.clock.setFixedTime(deviceTimeMs + 17 * MINUTE_MS);
    await expect(page.getByRole('heading', { name: 'Time is up' })).toBeVisible();
    await expect(getQrCode(page)).toBeHidden();
  });

  test('a killed app reopens on the pending order', async ({ server, openCart }) => {
    const page = await openCart(await createShop(server), AT_CHECKOUT);
    await getPayButton(page).click();
    const code = await scanPixCode(page);

    await page.goto('/app/');

    expect(await scanPixCode(page)).toBe(code);
  });
});

test.describe('card', () => {
  test('Acceptance check 6: a confirmed card payment makes the order paid and shows it to the merchant within 5 seconds', async ({
    server,
    customer,
    openApp,
    openCart,
  }) => {
    const shop = await createShop(server);
    const merchantPage = await openApp(shop.owner, '/merchant/orders', {
      blockedUrl: '**/devices',
      hasFakeClock: true,
    });
    await expect(merchantPage.getByText('No new orders')).toBeVisible();
    await merchantPage.clock.pauseAt(Date.now() + MINUTE_MS);
    const page = await openCart(shop, AT_CHECKOUT);
    await openCardPage(page);

    await page.getByRole('button', { name: /^Pay R\$/ }).click();

    await expect(getReachedStep(page, 'Paid')).toBeVisible();
    const [order] = (await customer.api.get('/orders')).items;
    expect(order).toMatchObject({ status: 'paid', paymentMethod: 'card' });

    await allowOrderPollsFor(merchantPage, 5 * SECOND_MS);
    await expect(merchantPage.getByRole('group', { name: `Order ${order.code}` })).toBeVisible();
  });

  test('a decline explains itself and offers PIX, with the cart intact', async ({ server, openCart }) => {
    const page = await openCart(await createShop(server), AT_CHECKOUT);
    await openCardPage(page);

    await page.getByRole('button', { name: 'Insufficient funds' }).click();
    await page.getByRole('button', { name: /^Pay R\$/ }).click();

    await expect(page.getByText('The card has insufficient funds. You were not charged.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Try a card again' })).toBeVisible();
    await captureScreen(page, 'payment-declined');
    await page.getByRole('button', { name: 'Pay with PIX instead' }).click();
    await expect(getQrCode(page)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
  });

  test('leaving the card page keeps the order, and switching to PIX voids it', async ({
    server,
    customer,
    openCart,
  }) => {
    const page = await openCart(await createShop(server), AT_CHECKOUT);
    await openCardPage(page);

    await page.goBack();
    await expect(page.getByRole('button', { name: 'Enter card details' })).toBeEnabled();
    await captureScreen(page, 'payment-card');
    await page.getByRole('button', { name: 'Pay with PIX instead' }).click();

    await expect(getQrCode(page)).toBeVisible();
    expect((await customer.api.get('/orders')).items).toMatchObject([
      { paymentMethod: 'pix', status: 'pending_payment' },
      { paymentMethod: 'card', paymentFailure: 'replaced' },
    ]);
  });

  test('is not offered when the server has no card gateway', async ({ server, openCart }) => {
    const page = await openCart(await createShop(server));
    const config = { ...(await server.api.get('/config')), paymentMethods: ['pix'] };
    await page.route('**/config', (route) => route.fulfill({ json: config }));

    await getCheckoutButton(page).click();

    await expect(page.getByRole('radio')).toHaveText([/^PIX/]);
  });
});

test.describe('exactly one order results from', () => {
  test('two taps in the same frame', async ({ server, customer, openCart }) => {
    const page = await openCart(await createShop(server), AT_CHECKOUT);

    await expect(getPayButton(page)).toBeEnabled();
    await getPayButton(page).evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });

    await expect(getQrCode(page)).toBeVisible();
    expect((await customer.api.get('/orders')).items).toHaveLength(1);
  });

  test('checking out the same cart twice', async ({ server, openCart }) => {
    const page = await openCart(await createShop(server));
    await getCheckoutButton(page).click();
    await getPayButton(page).click();
    const code = await scanPixCode(page);

    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('Your order is awaiting payment.')).toBeVisible();
    await getCheckoutButton(page).click();
    await getPayButton(page).click();

    expect(await scanPixCode(page)).toBe(code);
  });

  test('a lost reply followed by a restart', async ({ server, customer, openCart }) => {
    const page = await openCart(await createShop(server), AT_CHECKOUT);
    await submitAndDropReply(page);

    await page.goto('/app/');

    await expect(getQrCode(page)).toBeVisible();
    expect((await customer.api.get('/orders')).items).toHaveLength(1);
  });

  test('a lost reply followed by another tap', async ({ server, customer, openCart }) => {
    const page = await openCart(await createShop(server), AT_CHECKOUT);
    await submitAndDropReply(page);

    await getPayButton(page).click();

    await expect(getQrCode(page)).toBeVisible();
    expect((await customer.api.get('/orders')).items).toHaveLength(1);
  });
});
