import { DAY_MS } from '@freguesia/core/durations';
import { screen } from '@testing-library/react-native';
import { createTestCity } from '../support/city-factories';
import { createCounter } from '../support/counter-factories';
import { createAddress, createShop, createUser, type Actor } from '../support/factories';
import { createReview } from '../support/review-factories';
import { createOperator, createPayableShop, createPayout } from '../support/operator-factories';
import { createCompletedOrder, placeOrder } from '../support/order-factories';
import { renderApp, server } from './support/render-app';

interface RouteCase {
  /** Null for a visitor who is signed out. */
  actor: Actor | null;
  /** Defaults to the row's route. */
  path?: string;
  expectedText: string | RegExp;
}

async function createSale() {
  const shop = await createPayableShop(server);
  return { shop, order: await createCompletedOrder(server, await createUser(server), shop) };
}

async function createConsoleCase(expectedText: string | RegExp, path?: string) {
  return { actor: await createOperator(server), expectedText, path };
}

const ROUTES: Record<string, () => Promise<RouteCase>> = {
  '/sign-in': async () => ({ actor: null, expectedText: 'Forgot your password?' }),
  '/sign-up': async () => ({ actor: null, expectedText: 'Create your account' }),
  '/reset-password': async () => ({ actor: null, expectedText: 'Send code' }),
  '/profile': async () => ({ actor: await createUser(server), expectedText: 'Delete my data' }),
  '/merchant/profile': async () => ({ actor: (await createShop(server)).owner, expectedText: 'Sign out' }),
  '/merchant/setup': async () => ({ actor: await createUser(server), expectedText: 'Step 1 of 3' }),
  '/merchant/business': async () => ({
    actor: (await createShop(server)).owner,
    expectedText: 'Print poster',
  }),
  '/merchant/catalog': async () => ({
    actor: (await createShop(server)).owner,
    expectedText: 'Pizza Margherita',
  }),
  '/merchant/sections': async () => ({ actor: (await createShop(server)).owner, expectedText: 'Pizzas' }),
  '/merchant/import': async () => ({
    actor: (await createShop(server)).owner,
    expectedText: 'Choose a file',
  }),
  '/merchant/item/new': async () => ({ actor: (await createShop(server)).owner, expectedText: 'Save item' }),
  '/merchant/item/[id]': async () => {
    const { owner, item } = await createShop(server);
    return { actor: owner, path: `/merchant/item/${item.id}`, expectedText: 'Duplicate' };
  },
  '/': async () => {
    const city = await createTestCity(server);
    return { actor: city.owner, expectedText: (await city.addBusiness()).name };
  },
  '/business/[id]': async () => {
    const { owner, business, item } = await createShop(server);
    return { actor: owner, path: `/business/${business.id}?itemId=${item.id}`, expectedText: '0/140' };
  },
  '/favorites': async () => {
    const { owner, business } = await createShop(server);
    await owner.api.put(`/favorites/${business.id}`);
    return { actor: owner, expectedText: business.name };
  },
  '/merchant/reviews': async () => {
    const shop = await createShop(server);
    const { comment } = await createReview(server, await createUser(server), shop, { comment: 'Ótima' });
    return { actor: shop.owner, expectedText: comment };
  },
  '/cart': async () => ({ actor: await createUser(server), expectedText: 'Your cart is empty' }),
  '/checkout': async () => ({ actor: await createUser(server), expectedText: 'Your cart is empty' }),
  '/orders': async () => {
    const actor = await createUser(server);
    await placeOrder(actor, await createShop(server));
    return { actor, expectedText: 'Pay now' };
  },
  '/order/[id]': async () => {
    const actor = await createUser(server);
    const order = await placeOrder(actor, await createShop(server));
    return { actor, path: `/order/${order.id}`, expectedText: 'Copy PIX code' };
  },
  '/merchant/coupons': async () => {
    const { owner, business } = await createShop(server);
    await owner.api.post(`/businesses/${business.id}/coupons`, { code: 'PIZZA10', percentOff: 10 });
    return { actor: owner, expectedText: '10% off' };
  },
  '/notifications': async () => ({ actor: await createUser(server), expectedText: 'No notifications yet' }),
  '/merchant/orders': async () => ({
    actor: (await createShop(server)).owner,
    expectedText: 'No new orders',
  }),
  '/merchant/order/[id]': async () => {
    const { owner, payOrder } = await createCounter(server);
    return {
      actor: owner,
      path: `/merchant/order/${(await payOrder()).id}`,
      expectedText: 'An item is missing',
    };
  },
  '/merchant/staff': async () => ({
    actor: (await createShop(server)).owner,
    expectedText: 'Invite someone',
  }),
  '/addresses': async () => ({ actor: await createUser(server), expectedText: 'No addresses yet' }),
  '/addresses/new': async () => ({ actor: await createUser(server), expectedText: 'Use my location' }),
  '/addresses/[id]': async () => {
    const actor = await createUser(server);
    return { actor, path: `/addresses/${(await createAddress(actor)).id}`, expectedText: 'Save address' };
  },
  '/merchant/payouts': async () => ({ actor: (await createSale()).shop.owner, expectedText: 'Daily sales' }),
  '/merchant/sales': async () => ({
    actor: (await createShop(server)).owner,
    path: '/merchant/sales?from=2026-01-01&to=2026-01-31',
    expectedText: 'No orders to show',
  }),
  '/operator': () => createConsoleCase('Sales today'),
  '/operator/orders': async () => createConsoleCase(`Order ${(await createSale()).order.code}`),
  '/operator/order/[id]': async () =>
    createConsoleCase('Where the money is', `/operator/order/${(await createSale()).order.id}`),
  '/operator/businesses': async () => createConsoleCase((await createShop(server)).business.name),
  '/operator/business/[id]': async () =>
    createConsoleCase('Suspend business', `/operator/business/${(await createShop(server)).business.id}`),
  '/operator/accounts': () => createConsoleCase('Olga Prado'),
  '/operator/balances': () => createConsoleCase('Payable now'),
  '/operator/batches': () => createConsoleCase(/^(No batches yet|Batch \d+)$/),
  '/operator/batch/[id]': async () => {
    const [actor, { shop }] = await Promise.all([createOperator(server), createSale()]);
    await server.advanceClock(7 * DAY_MS);
    const { batchId } = await createPayout(actor, shop);
    return { actor, path: `/operator/batch/${batchId}`, expectedText: 'Mark as paid' };
  },
  '/operator/log': () => createConsoleCase(/^(No actions yet|Payout batch created)/),
  '/operator/profile': () => createConsoleCase('Sign out'),
  '/legal/[document]': async () => ({ actor: null, path: '/legal/terms', expectedText: 'Operated by' }),
  '/+not-found': async () => ({ actor: null, path: '/missing', expectedText: 'Page not found' }),
  '/city': async () => ({
    actor: await createUser(server, { cityId: null }),
    expectedText: 'Use my location',
  }),
};

test.each(Object.entries(ROUTES))('%s renders', async (route, createCase) => {
  const { actor, path = route, expectedText } = await createCase();

  await renderApp(actor, path);

  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
});
