import { describe, expect, test } from 'vitest';
import { DAY_MS } from '@freguesia/core/durations';
import { SLOT_DURATION_MS } from '@freguesia/core/scheduling';
import { runAudit } from '@freguesia/server/audit/run-audit';
import { connectDatabase } from '@freguesia/server/database/connection';
import { runStatement } from '../../dev/server/local-postgres';
import { waitUntil } from '../../dev/server/wait-until';
import { createAddress } from '../support/factories';
import { runOperatorCommand } from '../support/npm-script';
import { advanceOrder, createPaidOrder } from '../support/order-factories';
import { buildLine, createChargedScenario, createParties, requestStatus } from '../support/order-suite';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer({ commissionBasisPoints: 1200 });
const { clock } = server.standIns;

/** Like the command, the audit has nothing here but the database. */
async function countViolations() {
  const db = connectDatabase(server.databaseUrl, 1, server.getContext().logger);
  const results = await runAudit(db).finally(() => db.$client.end());
  return Object.fromEntries(results.map((result) => [result.name, result.violationCount]));
}

/** Injected faults stay in the database, so each test checks only the violations that it added. */
async function listChecksBrokenBy(action: () => Promise<unknown>) {
  const countsBefore = await countViolations();
  await action();
  const countsAfter = await countViolations();
  return Object.keys(countsAfter).filter((name) => countsAfter[name] !== countsBefore[name]);
}

/** Scheduled delivery orders with stock, a band, a coupon and a missing item: one cancelled, one delivered. */
async function createOrdersWithEveryFeature() {
  const business = { acceptsScheduled: true, slotCapacity: 1, deliveryBands: [{ upToKm: 2, feeCents: 300 }] };
  const { customer, shop } = await createParties(server, { business, item: { stock: 10 } });
  await shop.owner.api.post(`/businesses/${shop.business.id}/coupons`, {
    code: 'DEZ',
    percentOff: 10,
    maxUses: 1,
  });
  const input = {
    mode: 'delivery',
    addressId: (await createAddress(customer)).id,
    scheduledFor: new Date(Math.ceil(clock.now().getTime() / SLOT_DURATION_MS) * SLOT_DURATION_MS + DAY_MS),
    couponCode: 'DEZ',
    lines: [buildLine(shop.item, 2)],
    totalCents: 7500,
  };
  async function createAdjustedOrder() {
    const { id } = await createPaidOrder(server, customer, shop, input);
    return shop.owner.api.post(`/orders/${id}/adjustments`, { lineIndex: 0, remainingQty: 1 });
  }

  const { body: cancelled } = await requestStatus(customer, await createAdjustedOrder(), 'cancelled');
  const delivered = await advanceOrder(shop, await createAdjustedOrder());
  await waitUntil('the refunds are done', async () => {
    await server.advanceClock(1000);
    return (await server.query('select from refunds where due_at is not null')).length === 0;
  });
  return { cancelled, delivered };
}

function buildLedgerInsert(orderId: string, fromAccount: string, toAccount: string) {
  return `insert into ledger_entries (business_id, order_id, from_account, to_account, amount_cents, created_at)
    select business_id, ${orderId}, '${fromAccount}', '${toAccount}', 1, now() from orders where id = $1`;
}

test('orders that use every feature break no check', async () => {
  expect(await listChecksBrokenBy(createOrdersWithEveryFeature)).toEqual([]);
});

test.each([
  [
    'order-totals',
    'delivered',
    `update orders set lines = jsonb_set(lines, '{0,totalCents}', '8002') where id = $1`,
  ],
  [
    'delivery-fees',
    'delivered',
    'update orders set delivery_fee_cents = 700, total_cents = 7900 where id = $1',
  ],
  ['discounts', 'delivered', 'update orders set discount_cents = 801, total_cents = 7499 where id = $1'],
  ['adjustments', 'delivered', 'update order_adjustments set removed_qty = 3 where order_id = $1'],
  ['adjustments', 'delivered', 'update refunds set amount_cents = amount_cents - 1 where order_id = $1'],
  ['captures', 'delivered', 'update captures set amount_cents = amount_cents - 1 where order_id = $1'],
  ['captures', 'delivered', "update captures set outcome = 'late_payment' where order_id = $1"],
  ['refunds-owed', 'cancelled', "update refunds set status = 'superseded' where order_id = $1"],
  ['refund-limits', 'cancelled', 'update refunds set amount_cents = amount_cents + 1 where order_id = $1'],
  [
    'refund-confirmations',
    'cancelled',
    "update refund_attempts set status = 'failed' from refunds r where r.id = refund_id and order_id = $1",
  ],
  ['order-ledger', 'delivered', buildLedgerInsert('id', 'commission', 'merchant_owed')],
  ['business-ledger', 'delivered', buildLedgerInsert('null', 'captured', 'merchant_owed')],
  ['histories', 'delivered', 'update orders set status_history = status_history - 3 where id = $1'],
  ['histories', 'delivered', 'update orders set accept_expires_at = paid_at where id = $1'],
  ['notifications', 'delivered', "delete from notifications where order_id = $1 and kind = 'ready'"],
  [
    'notifications',
    'delivered',
    "update notifications set kind = 'paid' where order_id = $1 and kind = 'ready'",
  ],
  [
    'merchant-actors',
    'delivered',
    `update orders set status_history = jsonb_set(status_history, '{2,actorUserId}', to_jsonb(customer_id)) where id = $1`,
  ],
  ['stock', 'cancelled', 'update stock_reservations set released_qty = null where order_id = $1'],
  ['stock', 'cancelled', 'update stock_reservations set released_qty = reserved_qty where order_id = $1'],
  ['coupon-uses', 'cancelled', "update orders set status = 'accepted' where id = $1"],
  ['slots', 'cancelled', "update orders set status = 'accepted' where id = $1"],
  ['job-deadlines', 'cancelled', "update refunds set status = 'pending' where order_id = $1"],
] as const)('%s fails on injected fault %#', async (checkName, status, statement) => {
  const order = (await createOrdersWithEveryFeature())[status];
  expect(await listChecksBrokenBy(() => server.query(statement, [order.id]))).toContain(checkName);
});

describe("deadlines are judged by the servers' clock", () => {
  test.each([-30, 30])('a new order is not overdue with that clock %i days off', async (dayCount) => {
    await clock.set(new Date(Date.now() + dayCount * DAY_MS));
    await server.runWorkers();
    expect(await listChecksBrokenBy(() => createChargedScenario(server))).toEqual([]);
  });

  test('an order is overdue when that clock has run on for an hour with no server', async () => {
    await createChargedScenario(server);
    await server.restart(async () => {
      await runStatement(
        server.databaseUrl,
        "update sweep_clocks set clock_offset = clock_offset + '1 hour'",
      );
      expect((await countViolations())['order-deadlines']).toBeGreaterThan(0);
    });
  });
});

test('the command exits with 1 and names the broken check', async () => {
  const { order } = await createChargedScenario(server);
  await server.query(buildLedgerInsert('id', 'captured', 'in_progress'), [order.id]);
  expect(await runOperatorCommand(server.databaseUrl, 'audit')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('FAIL  order-ledger'),
  });
});
