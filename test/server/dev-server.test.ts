import { afterAll, expect, onTestFinished, test } from 'vitest';
import { CATEGORIES } from '@freguesia/core/categories';
import { MINUTE_MS } from '@freguesia/core/durations';
import { ApiClient } from '../../dev/server/api-client';
import { findFreePort } from '../../dev/server/free-port';
import { runStatement } from '../../dev/server/local-postgres';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/server/sample-town/logins';
import { SAMPLE_CITY, SECOND_CITY } from '../../dev/server/sample-town/streets';
import { createShop, createUser } from '../support/factories';
import { runOperatorCommand, spawnNpmScript } from '../support/npm-script';
import { placeOrder, waitForOrderStatus } from '../support/order-factories';
import { createTestDatabase, dropDatabase } from '../support/test-database';

const databaseUrl = await createTestDatabase();
await dropDatabase(databaseUrl);
const environment = {
  DATABASE_URL: databaseUrl,
  PORT: String(await findFreePort()),
  STANDINS_PORT: String(await findFreePort()),
};
const api = new ApiClient(`http://127.0.0.1:${environment.PORT}`);

async function startDevApi() {
  const script = spawnNpmScript('dev:api', [], environment);
  await script.waitUntilHealthy(api.baseUrl);
  return script;
}

let devApi = await startDevApi();
afterAll(async () => {
  await devApi.stop('SIGINT');
  await dropDatabase(databaseUrl);
});

async function listBusinesses(cityId) {
  return (await api.get(`/businesses?cityId=${cityId}`)).items;
}

test('creates a missing database and seeds a town with every category', async () => {
  const businesses = await listBusinesses(SAMPLE_CITY.id);
  expect(businesses).toHaveLength(12);
  expect(new Set(businesses.map((business) => business.category))).toEqual(new Set(CATEGORIES));
});

test('one sample business is closed', async () => {
  expect((await listBusinesses(SAMPLE_CITY.id)).filter((business) => !business.isOpen)).toHaveLength(1);
});

test.each(Object.values(SAMPLE_LOGINS))('the printed login $email works', async ({ email, name }) => {
  await expect.poll(devApi.getOutput).toContain(email);
  expect((await api.post('/auth/login', { email, password: SAMPLE_PASSWORD })).user.name).toBe(name);
});

test("the sample town's books pass the audit", async () => {
  expect(await runOperatorCommand(databaseUrl, 'audit')).toMatchObject({ exitCode: 0 });
});

test('a restart does not seed again', async () => {
  const businesses = await listBusinesses(SECOND_CITY.id);
  await devApi.stop('SIGINT');
  devApi = await startDevApi();
  expect(businesses).toHaveLength(2);
  expect(await listBusinesses(SECOND_CITY.id)).toEqual(businesses);
});

test('a payment with no webhook is found after the clock moves back', async () => {
  const standIns = new ApiClient(`http://127.0.0.1:${environment.STANDINS_PORT}`);
  const server = { url: api.baseUrl };
  const [customer, shop] = await Promise.all([createUser(server), createShop(server)]);
  const order = await placeOrder(customer, shop);
  await standIns.post('/clock', { now: Date.parse(order.createdAt) + 14 * MINUTE_MS });
  const { code } = await customer.api.post(`/orders/${order.id}/pix`);

  await standIns.post('/clock', { now: order.createdAt });
  await standIns.post('/bank/pay', { code, webhooks: 0 });
  expect(await waitForOrderStatus(customer, order.id, 'paid')).toMatchObject({ status: 'paid' });
});

test('refuses an unmarked database that holds data', async () => {
  const foreignUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(foreignUrl));
  await runStatement(foreignUrl, 'create table invoices as select 1 as id');
  expect(await spawnNpmScript('dev:api', [], { DATABASE_URL: foreignUrl }).result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('holds data'),
  });
});

test('prints one line naming DATABASE_URL when PostgreSQL is unreachable', async () => {
  const { output } = await spawnNpmScript('dev:api', [], {
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/none`,
  }).result;
  expect(output.trim().split('\n')).toEqual([expect.stringContaining('set DATABASE_URL')]);
});
