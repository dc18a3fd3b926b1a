import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../dev/server/api-client';
import { findFreePort } from '../../dev/server/free-port';
import { waitUntil } from '../../dev/server/wait-until';
import { createShop, createUser } from '../support/factories';
import { runOperatorCommand } from '../support/npm-script';
import { buildOrder, createCompletedOrder, createPaidOrder, payOrderByPix } from '../support/order-factories';
import { startProductionProcess, startProductionServer } from '../support/production-server';
import { createTestDatabase, dropDatabase } from '../support/test-database';
import { startDatabaseProxy } from './database-proxy';

const server = await startProductionServer();
afterAll(server.stop);
const shop = await createShop(server);

async function startSecondProcess(overrides = {}) {
  const serverProcess = await startProductionProcess({
    ...server.environment,
    PORT: String(await findFreePort()),
    ...overrides,
  });
  onTestFinished(() => serverProcess.stop());
  return serverProcess;
}

test('a dump restored into a new database passes the audit and serves its photos', async () => {
  await createCompletedOrder(server, await createUser(server), shop);
  const form = new FormData();
  form.set(
    'file',
    new Blob([
      await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
    ]),
  );
  const photo = await shop.owner.api.post('/photos', form);

  const restoredUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(restoredUrl));
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', restoredUrl], { input: dump });

  expect(await runOperatorCommand(restoredUrl, 'audit')).toMatchObject({ exitCode: 0 });
  const restored = await startSecondProcess({ DATABASE_URL: restoredUrl });
  expect(await new ApiClient(restored.url).get(photo.url)).toEqual(await shop.owner.api.get(photo.url));
});

test('restarting one of two servers under load loses no order', async () => {
  const ORDERS_PER_CUSTOMER = 10;
  const second = await startSecondProcess();
  const customers = await Promise.all(Array.from({ length: 6 }, () => createUser(server)));
  const paidOrderIds = [];

  // Like the app, a customer repeats the same key until a reply arrives.
  async function placeOrders(customer) {
    const api = new ApiClient(second.url, customer.token);
    for (let count = 0; count < ORDERS_PER_CUSTOMER; count += 1) {
      const headers = { 'idempotency-key': randomUUID() };
      const reply = await waitUntil('the order is answered', () =>
        api.request('POST', '/orders', buildOrder(shop), headers).catch(() => null),
      );
      paidOrderIds.push((await payOrderByPix(server, customer, reply.body.id)).id);
    }
  }
  async function restartSecondProcess() {
    await waitUntil('the load is under way', () => paidOrderIds.length >= customers.length);
    await second.stop();
    await startSecondProcess({ PORT: new URL(second.url).port });
  }
  await Promise.all([...customers.map(placeOrders), restartSecondProcess()]);

  const histories = await Promise.all(customers.map((customer) => customer.api.get('/orders')));
  const storedOrderIds = histories.flatMap(({ items }) => items.map((order) => order.id));
  expect(storedOrderIds.sort()).toEqual(paidOrderIds.sort());
  expect(storedOrderIds).toHaveLength(customers.length * ORDERS_PER_CUSTOMER);
});

test('the server recovers by itself after PostgreSQL goes away and returns', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  onTestFinished(proxy.close);
  const second = await startSecondProcess({ DATABASE_URL: proxy.url });
  const customer = await createUser(second);

  await proxy.close();
  expect((await customer.api.request('GET', '/ready')).status).toBe(503);
  await proxy.listen();

  expect(await createPaidOrder(server, customer, shop)).toMatchObject({ status: 'paid' });
});
