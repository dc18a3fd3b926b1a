import { afterAll, expect } from 'vitest';
import { runAudit } from '@freguesia/server/audit/run-audit';
import { readBusinessBalances } from '@freguesia/server/ledger/read-balances';
import type { Json } from '../../dev/server/api-client';
import { waitUntil } from '../../dev/server/wait-until';
import { type Actor, createShop, createUser, type Shop } from './factories';
import { placeOrder } from './order-factories';
import { startSuiteServer } from './suite-server';
import type { TestServer, TestServerOptions } from './test-server';

export interface ScenarioOptions {
  business?: Json;
  item?: Json;
  qty?: number;
  paymentMethod?: 'pix' | 'card';
}

export async function listFailedAuditChecks(server: TestServer) {
  return (await runAudit(server.getContext().db)).filter((result) => result.violationCount > 0);
}

/** Starts a suite server whose database must pass the audit after the file's last test. */
export async function startAuditedServer(options?: TestServerOptions) {
  const server = await startSuiteServer(options);
  afterAll(async () => expect(await listFailedAuditChecks(server)).toEqual([]));
  return server;
}

export function buildLine(item: Json, qty = 1, choices: Json[] = []) {
  return { itemId: item.id, qty, unitCents: item.priceCents, choices };
}

export function requestStatus(actor: Actor, order: Json, status: string, fields: Json = {}) {
  return actor.api.request('PATCH', `/orders/${order.id}/status`, { status, ...fields });
}

export async function getStock(shop: Shop) {
  const { sections } = await shop.owner.api.get(`/businesses/${shop.business.id}/catalog`);
  return sections[0].items.find((item: Json) => item.id === shop.item.id).stock;
}

export function getBalances(server: TestServer, shop: Shop) {
  return readBusinessBalances(server.getContext().db, shop.business.id);
}

export async function createParties(server: TestServer, { business, item }: ScenarioOptions = {}) {
  const [customer, shop] = await Promise.all([createUser(server), createShop(server, business, item)]);
  return { customer, shop };
}

/** A new customer's order at a new shop, with its charge created at the provider and not paid. */
export async function createChargedScenario(server: TestServer, options: ScenarioOptions = {}) {
  const { qty = 1, paymentMethod = 'pix' } = options;
  const { customer, shop } = await createParties(server, options);
  const order = await placeOrder(customer, shop, {
    paymentMethod,
    lines: [buildLine(shop.item, qty)],
    totalCents: shop.item.priceCents * qty,
  });
  await customer.api.post(`/orders/${order.id}/${paymentMethod}`);
  const getOrder = () => customer.api.get(`/orders/${order.id}`);

  return {
    customer,
    shop,
    order,
    getOrder,
    chargeId: order.paymentId as string,
    provider: paymentMethod === 'pix' ? server.standIns.bank : server.standIns.cardGateway,
    async listNotificationKinds() {
      const statement = 'select kind from notifications where user_id = $1 order by sequence';
      return (await server.query(statement, [customer.user.id])).map((row) => row.kind);
    },
    /** Moves the clock through any backoff until every refund is done, and returns the refunds. */
    waitForRefunds: () =>
      waitUntil(`the refunds of order ${order.id} are done`, async () => {
        await server.advanceClock(2000);
        const { refunds } = await getOrder();
        return refunds.every((refund: Json) => refund.status === 'done') && refunds;
      }),
  };
}

export async function createPaidScenario(server: TestServer, options: ScenarioOptions = {}) {
  const scenario = await createChargedScenario(server, options);
  await scenario.provider.pay(scenario.chargeId);
  return { ...scenario, order: await scenario.getOrder() };
}
