import { MINUTE_MS } from '@freguesia/core/durations';
import { createStaffMember } from '../support/account-factories';
import { createCounter } from '../support/counter-factories';
import { createAddress, createItem } from '../support/factories';
import type { TestServer } from '../support/test-server';
import { clickCardButton, getOrderCard } from './support/counter-page';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screens';
import { WIDE_VIEWPORT } from './support/viewports';

const NOTE = 'Sem cebola <b>por favor</b>';

/** A delivery of two pizzas with an extra and three sodas, at 10% off: R$ 114,00 + 7,00 - 11,40. */
async function createDetailedOrder(server: TestServer) {
  const optionGroups = [{ name: 'Borda', min: 0, max: 1, choices: [{ name: 'Catupiry', extraCents: 800 }] }];
  const counter = await createCounter(server, {}, { optionGroups });
  const { shop, owner, customer } = counter;
  const soda = await createItem(shop, { name: 'Guaraná', priceCents: 600 });
  const address = await createAddress(customer, { complement: 'ap. 12', reference: 'Portão azul' });
  await customer.api.patch('/me', { phone: '41912345678' });
  await owner.api.post(`/businesses/${shop.business.id}/coupons`, { code: 'SEXTA', percentOff: 10 });
  const order = await counter.payOrder({
    mode: 'delivery',
    addressId: address.id,
    couponCode: 'SEXTA',
    totalCents: 10_960,
    lines: [
      {
        itemId: shop.item.id,
        qty: 2,
        unitCents: 4000,
        note: NOTE,
        choices: shop.item.optionGroups[0].choices,
      },
      { itemId: soda.id, qty: 3, unitCents: 600 },
    ],
  });
  return { ...counter, order };
}

test('a new order shows everything that the counter needs', async ({ server, openApp }) => {
  const { owner, order } = await createDetailedOrder(server);
  const page = await openApp(owner, '/merchant/orders');
  const card = getOrderCard(page, order);

  const expectedTexts = [
    'Ana Souza',
    'R$ 109,60',
    'Pizza Margherita',
    'Catupiry',
    NOTE,
    'Discount (SEXTA)',
    '-R$ 11,40',
  ];
  for (const text of expectedTexts) await expect(card).toContainText(text);
  await expect(card).toContainText(/Accept within \d+:\d\d/);
  await expect(card.getByRole('button', { name: 'Call, (41) 91234-5678' })).toBeVisible();
  await expect(
    card.getByRole('button', { name: /Map, Rua das Flores, 100, ap\. 12.*Portão azul/ }),
  ).toBeVisible();
  await captureScreen(page, 'incoming-orders');
});

test('an order moves across the columns of a wide screen, one button a step', async ({ server, openApp }) => {
  const { owner, order, payOrder } = await createDetailedOrder(server);
  await payOrder();
  const page = await openApp(owner, '/merchant/orders', { viewport: WIDE_VIEWPORT });
  await expect(page.getByRole('region', { name: 'New' })).toContainText(order.code);

  await clickCardButton(page, order, 'Accept');
  await expect(page.getByRole('region', { name: 'In progress' })).toContainText(order.code);
  await captureScreen(page, 'incoming-orders-wide');
  for (const step of ['Start preparing', 'Mark ready', 'Out for delivery', 'Mark delivered']) {
    await clickCardButton(page, order, step);
  }

  await expect(getOrderCard(page, order)).toContainText('Delivered');
  await expect(page.getByRole('region', { name: 'In progress' })).toContainText('Nothing in progress');
});

test('a wide board that fails to load shows one error until the next poll succeeds', async ({
  server,
  openApp,
}) => {
  const { owner, payOrder } = await createCounter(server);
  const order = await payOrder();
  const page = await openApp(owner, '/merchant/profile', { viewport: WIDE_VIEWPORT });
  await page.route('**/businesses/*/orders?*', (route) => route.fulfill({ status: 400 }));

  await page.getByRole('button', { name: 'Incoming orders' }).click();

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByRole('region', { name: 'New' })).toContainText(order.code);
});

test('Map shows the delivery pin in a sheet, with its coordinates to copy', async ({ server, openApp }) => {
  const { owner, order } = await createDetailedOrder(server);
  const page = await openApp(owner, '/merchant/orders', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await page.getByRole('button', { name: /^Map/ }).click();
  await expect(page.getByRole('dialog').getByRole('group', { name: 'Map of the address' })).toBeVisible();
  await captureScreen(page, 'counter-map');
  await page.getByRole('button', { name: 'Copy coordinates' }).click();

  await expect(page.getByText('Coordinates copied')).toBeVisible();
  const { lat, lng } = order.addressSnapshot;
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${lat.toFixed(6)}, ${lng.toFixed(6)}`,
  );
});

test('a busy counter finds an order by its code', async ({ server, openApp }) => {
  const { owner, payOrder, setStatus } = await createCounter(server);
  const orders = [];
  for (let index = 0; index < 4; index++) orders.push(await setStatus(await payOrder(), 'accepted'));
  const page = await openApp(owner, '/merchant/orders');

  await page.getByLabel('Find by code or name').fill(orders[3].code.toLowerCase());

  await expect(getOrderCard(page, orders[3])).toBeInViewport();
  await expect(getOrderCard(page, orders[0])).toBeHidden();
});

test('accepting sends the adjusted estimate', async ({ server, openApp }) => {
  const { owner, customer, payOrder } = await createCounter(server, { prepMinutes: 30 });
  const order = await payOrder();
  const page = await openApp(owner, '/merchant/orders');

  await clickCardButton(page, order, 'Increase estimate');
  await clickCardButton(page, order, 'Accept');

  await expect(getOrderCard(page, order)).toContainText('Accepted');
  const { estimatedAt, statusHistory } = await customer.api.get(`/orders/${order.id}`);
  expect(Date.parse(estimatedAt) - Date.parse(statusHistory.at(-1).at)).toBe(35 * MINUTE_MS);
});

test('Acceptance check 8: a rejected order is refunded and the customer sees the reason', async ({
  server,
  openApp,
}) => {
  const { owner, customer, payOrder } = await createCounter(server);
  const order = await payOrder();
  const customerPage = await openApp(customer, `/order/${order.id}`);
  const page = await openApp(owner, '/merchant/orders');

  await clickCardButton(page, order, 'Reject');
  await page.getByRole('button', { name: 'Too many orders' }).click();
  await captureScreen(page, 'incoming-orders-reject');
  await page.getByRole('button', { name: 'Reject and refund' }).click();

  await expect(customerPage.getByText('Reason: Too many orders')).toBeVisible();
  await expect
    .poll(() => customer.api.get(`/orders/${order.id}`))
    .toMatchObject({ status: 'rejected', refunds: [{ amountCents: 4000, status: 'done' }] });
});

test('cancelling after accepting requires a reason and records who did each step', async ({
  server,
  openApp,
}) => {
  const { shop, payOrder, setStatus } = await createCounter(server);
  const staff = await createStaffMember(server, shop, 'Carla Dias');
  const order = await setStatus(await payOrder(), 'accepted');
  const page = await openApp(staff, '/merchant/orders');
  await clickCardButton(page, order, 'Details and more actions');
  await page.getByRole('button', { name: 'Cancel order' }).click();

  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await expect(page.getByText('Choose or type a reason.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The oven broke');
  await page.getByRole('button', { name: 'Cancel and refund' }).click();

  await expect(page.getByText('Reason: The oven broke')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^Accepted.*Bruno Lima/ })).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^Cancelled.*Carla Dias/ })).toBeVisible();
  await captureScreen(page, 'merchant-order-cancelled');
});

test('lowering a line refunds the amount that was shown, less the discount', async ({ server, openApp }) => {
  const { owner, customer, order } = await createDetailedOrder(server);
  const page = await openApp(owner, `/merchant/order/${order.id}`);
  await page.getByRole('button', { name: 'An item is missing' }).click();
  await page.getByRole('radio', { name: '3× Guaraná' }).click();
  await page.getByRole('button', { name: 'Increase Missing units' }).click();
  await captureScreen(page, 'merchant-order-missing-item');

  await page.getByRole('button', { name: 'Remove and refund, R$ 10,80' }).click();

  await expect(page.getByText('2 units were missing and removed')).toBeVisible();
  expect((await customer.api.get(`/orders/${order.id}`)).refunds).toMatchObject([{ amountCents: 1080 }]);
});

test('accepting an order that the customer has just cancelled explains why it failed', async ({
  server,
  openApp,
}) => {
  const { owner, customer, payOrder } = await createCounter(server);
  const order = await payOrder();
  const page = await openApp(owner, '/merchant/orders', { blockedUrl: '**/devices' });
  await page.route('**/status', async (route) => {
    await customer.api.patch(`/orders/${order.id}/status`, { status: 'cancelled' });
    await route.continue();
  });

  await clickCardButton(page, order, 'Accept');

  await expect(page.getByText(`The customer cancelled order ${order.code} first.`)).toBeVisible();
  await expect(page.getByText('No new orders')).toBeVisible();
});

test("the ticket fits an 80 mm roll and keeps the customer's text as text", async ({ server, openApp }) => {
  const { owner, order, setStatus } = await createDetailedOrder(server);
  await setStatus(order, 'accepted');
  const page = await openApp(owner, '/merchant/orders');

  await clickCardButton(page, order, 'Print ticket');

  const ticket = page.frameLocator('iframe[name="print"]').locator('body');
  const expectedTexts = [
    order.code,
    '2× Pizza Margherita',
    'Borda: Catupiry',
    NOTE,
    'Portão azul',
    '-R$ 11,40',
    'R$ 109,60',
  ];
  for (const text of expectedTexts) await expect(ticket).toContainText(text);
  const widthPx = await ticket.evaluate((body) => body.scrollWidth);
  expect(Math.round((widthPx / 96) * 25.4)).toBe(72);
});

test('a scheduled order waits in the agenda until it is time to prepare', async ({ server, openApp }) => {
  const { owner, payScheduledOrder } = await createCounter(server, { acceptsScheduled: true });
  const order = await payScheduledOrder(1);
  const page = await openApp(owner, '/merchant/orders');

  await clickCardButton(page, order, 'Accept');
  await page.getByRole('tab', { name: 'Scheduled (1)' }).click();
  await expect(getOrderCard(page, order)).toContainText('Scheduled:');
  await captureScreen(page, 'incoming-orders-agenda');
  await server.advanceClock(60 * MINUTE_MS);

  await expect(page.getByRole('alert').filter({ hasText: 'Time to prepare' })).toBeVisible();
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
});
