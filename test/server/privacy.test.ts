import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@freguesia/core/durations';
import { createStaffMember, signInByPhone } from '../support/account-factories';
import { listTablesContaining } from '../support/database-dump';
import { createShop, createUser } from '../support/factories';
import { createFullScenario } from '../support/full-scenario';
import { createPayout, markPayoutPaid } from '../support/operator-factories';
import { advanceOrder, createPaidOrder, waitForOrderStatus } from '../support/order-factories';
import { startAuditedServer } from '../support/order-suite';

const server = await startAuditedServer({ payoutHoldDays: 0 });

function listOrderTotals(businessId: string) {
  return server.query('select id, total_cents from orders where business_id = $1 order by id', [businessId]);
}

function listNonEmptyKeys(data: object) {
  return Object.entries(data).flatMap(([key, value]) =>
    Array.isArray(value) && value.length > 0 ? [key] : [],
  );
}

describe('export', async () => {
  const { customer, shop } = await createFullScenario(server, 'ex');
  const customerData = await customer.api.get('/me/export');
  const ownerData = await shop.owner.api.get('/me/export');

  test("has each kind of a customer's records", () => {
    expect(customerData.user.email).toBe(customer.user.email);
    expect(listNonEmptyKeys(customerData)).toEqual([
      'addresses',
      'orders',
      'invitations',
      'reviews',
      'favorites',
      'notifications',
      'problemReports',
      'reviewReports',
      'blockedAuthors',
      'sessions',
      'devices',
      'signIns',
    ]);
  });

  test("has each kind of a merchant's records", () => {
    expect(listNonEmptyKeys(ownerData)).toEqual(
      expect.arrayContaining([
        'businesses',
        'photos',
        'sections',
        'coupons',
        'payoutKeys',
        'payouts',
        'reviewReplies',
      ]),
    );
  });

  test('has no hash of a password or token', () => {
    expect(JSON.stringify([customerData, ownerData])).not.toMatch(/argon2|hash/i);
  });
});

describe('deletion', () => {
  test('sets deletionRequestedAt and ends every way in', async () => {
    const { api, user, password } = await createUser(server);
    expect((await api.delete('/me')).deletionRequestedAt).toEqual(expect.any(String));
    expect((await api.request('GET', '/me')).status).toBe(401);
    expect((await server.api.request('POST', '/auth/login', { email: user.email, password })).status).toBe(
      401,
    );
  });

  test('frees the phone for a new account', async () => {
    const { api, user } = await signInByPhone(server);
    await api.delete('/me');
    expect((await signInByPhone(server, user.phone)).user.id).not.toBe(user.id);
  });

  test('closes the shop at once, for its staff too', async () => {
    const shop = await createShop(server);
    const member = await createStaffMember(server, shop);
    await shop.owner.api.delete('/me');
    expect((await server.api.request('GET', `/businesses/${shop.business.id}`)).status).toBe(404);
    expect((await member.api.get('/me')).memberships).toEqual([]);
  });

  test("refunds the shop's orders in progress", async () => {
    const [shop, customer] = await Promise.all([createShop(server), createUser(server)]);
    const order = await advanceOrder(shop, await createPaidOrder(server, customer, shop), 'preparing');
    await shop.owner.api.delete('/me');
    expect((await waitForOrderStatus(customer, order.id, 'cancelled')).refunds).toMatchObject([
      { amountCents: order.totalCents },
    ]);
  });
});

describe('erasure', () => {
  test("leaves none of a customer's personal data after 30 days, and keeps the order totals", async () => {
    const { customer, shop } = await createFullScenario(server, 'cu');
    const personalData = new RegExp(`cu-buyer|${customer.user.phone.slice(3)}`);
    const totals = await listOrderTotals(shop.business.id);
    expect(await listTablesContaining(server, personalData)).toEqual([
      'addresses',
      'notifications',
      'operator_actions',
      'orders',
      'problem_reports',
      'reviews',
      'staff_invitations',
      'users',
    ]);

    await customer.api.delete('/me');
    await server.advanceClock(30 * DAY_MS);
    expect(await listTablesContaining(server, personalData)).toEqual([]);
    expect(await listTablesContaining(server, new RegExp(customer.user.id))).toEqual([
      'access_records',
      'users',
    ]);
    expect(await listOrderTotals(shop.business.id)).toEqual(totals);
  });

  test("leaves none of a merchant's personal data after 30 days, and keeps the order totals", async () => {
    const { shop, operator, payout } = await createFullScenario(server, 'me');
    await markPayoutPaid(operator, payout);
    await markPayoutPaid(operator, await createPayout(operator, shop));
    const { api, user } = shop.owner;
    await api.patch(`/businesses/${shop.business.id}`, { phone: user.phone, taxId: '52998224725' });
    const personalData = new RegExp(
      `me-seller|${user.phone.slice(3)}|${user.email}|${shop.photo.id}|52998224725`,
    );
    const totals = await listOrderTotals(shop.business.id);

    await api.delete('/me');
    await server.advanceClock(30 * DAY_MS);
    expect(await listTablesContaining(server, personalData)).toEqual([]);
    expect(await listOrderTotals(shop.business.id)).toEqual(totals);
  });

  test("removes the words of a merchant's items from the search vocabulary, except shared ones", async () => {
    const shop = await createShop(server, {}, { name: 'Quindim Mariazinha' });
    await createShop(server, {}, { name: 'Quindim' });
    await shop.owner.api.delete('/me');
    await server.runWorkers();
    expect(await server.query("select word from search_words where word ~ 'quindim|mariazinha'")).toEqual([
      { word: 'quindim' },
    ]);
  });

  test("an unused sign-in code's phone is deleted as soon as the code expires", async () => {
    const { user } = await createUser(server);
    await server.api.post('/auth/phone/request', { phone: user.phone });
    await server.standIns.clock.advance(HOUR_MS);
    await expect.poll(() => server.query('select from one_time_codes')).toEqual([]);
  });

  test('waits until a live order is completed', async () => {
    const [shop, customer] = await Promise.all([createShop(server), createUser(server)]);
    const order = await advanceOrder(shop, await createPaidOrder(server, customer, shop), 'preparing');
    await customer.api.delete('/me');
    await server.advanceClock(HOUR_MS);
    expect((await advanceOrder(shop, order)).customer.phone).toBe(customer.user.phone);

    await server.advanceClock(HOUR_MS);
    expect((await shop.owner.api.get(`/orders/${order.id}`)).customer).toBeNull();
  });
});
