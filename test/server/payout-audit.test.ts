import { expect, test } from 'vitest';
import { createUser } from '../support/factories';
import {
  createOperator,
  createPayableShop,
  createPayout,
  markPayoutPaid,
} from '../support/operator-factories';
import { createCompletedOrder } from '../support/order-factories';
import { listFailedAuditChecks } from '../support/order-suite';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer({ payoutHoldDays: 0 });
const [operator, customer] = await Promise.all([createOperator(server), createUser(server)]);

test.each([
  ['payout-ledger', 'update payouts set amount_cents = amount_cents - 1 where business_id = $1'],
  ['payout-ledger', 'delete from payouts where business_id = $1'],
  [
    'payout-ledger',
    `insert into ledger_entries (business_id, from_account, to_account, amount_cents, created_at)
      values ($1, 'merchant_owed', 'paid_out', 1, now())`,
  ],
  [
    'payout-limits',
    `insert into payouts (batch_id, business_id, amount_cents, created_at)
      select batch_id, business_id, amount_cents, created_at from payouts where business_id = $1`,
  ],
  ['merchant-balances', 'update merchant_balances set owed_cents = 1 where business_id = $1'],
  ['merchant-balances', 'delete from merchant_balances where business_id = $1'],
])('the %s check finds: %s', async (checkName, statement) => {
  const shop = await createPayableShop(server);
  await createCompletedOrder(server, customer, shop);
  await markPayoutPaid(operator, await createPayout(operator, shop));
  await server.query(statement, [shop.business.id]);

  const failedChecks = (await listFailedAuditChecks(server)).filter(({ sampleIds }) =>
    sampleIds.includes(shop.business.id),
  );
  expect(failedChecks.map((check) => check.name)).toEqual([checkName]);
});
