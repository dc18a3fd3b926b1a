import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@freguesia/core/durations';
import type { Json } from '../../dev/server/api-client';
import { createStaffMember, receiveCode, signInByPhone } from '../support/account-factories';
import { buildBusiness, createShop, createUser, type Shop } from '../support/factories';
import {
  createOperator,
  createPayableShop,
  createPayout,
  LEGAL_DETAILS,
  markPayoutPaid,
  PAYOUT_KEY,
  REASON,
  refundOrder,
  reportProblem,
  setPayoutKey,
} from '../support/operator-factories';
import { createCompletedOrder, createPaidOrder } from '../support/order-factories';
import { startAuditedServer } from '../support/order-suite';

const HOLD_MS = 2 * DAY_MS;
const server = await startAuditedServer({ commissionBasisPoints: 1000, payoutHoldDays: 2 });
const [operator, customer] = await Promise.all([createOperator(server), createUser(server)]);

function getBalance({ owner, business }: Shop) {
  return owner.api.get(`/businesses/${business.id}/balance`);
}

function requestBatch(shop?: Shop) {
  return operator.api.request('POST', '/operator/payout-batches', {
    ...REASON,
    businessId: shop?.business.id,
  });
}

async function listPayouts({ owner, business }: Shop) {
  return (await owner.api.get(`/businesses/${business.id}/payouts`)).items;
}

async function exportBatchRows(batchId: string) {
  const file = await operator.api.get(`/operator/payout-batches/${batchId}/export`);
  return String(file)
    .trim()
    .split('\r\n')
    .slice(1)
    .map((line) => line.split(';'));
}

/** A shop with one completed order of R$ 40,00, which has earned R$ 36,00 and is past the hold. */
async function createOwedShop(businessOverrides: Json = {}) {
  const shop = await createPayableShop(server, businessOverrides);
  const order = await createCompletedOrder(server, customer, shop);
  await server.advanceClock(HOLD_MS);
  return { shop, order };
}

describe('the payout key', () => {
  test.each([
    [{}, 400],
    [{ password: 'not the password' }, 403],
  ])('is not changed with the proof %j', async (proof, status) => {
    const { owner, business } = await createShop(server);
    const path = `/businesses/${business.id}/payout-key`;
    expect((await owner.api.request('PUT', path, { ...PAYOUT_KEY, ...proof })).status).toBe(status);
    expect(await owner.api.get(path)).toEqual({ key: null });
  });

  test('takes a code from an owner who has no password', async () => {
    const owner = await signInByPhone(server);
    const business = await owner.api.post('/businesses', buildBusiness());
    const code = await receiveCode(server, owner.user.phone, () => owner.api.post('/me/identity/request'));
    const { key } = await owner.api.put(`/businesses/${business.id}/payout-key`, {
      type: 'cpf',
      value: '012.345.678-90',
      code,
    });
    expect(key).toMatchObject({ type: 'cpf', value: '01234567890' });
  });

  test('tells the owner of a change once, in the app and by mail', async () => {
    const shop = await createPayableShop(server);
    await setPayoutKey(shop);
    await server.runWorkers();
    expect((await shop.owner.api.get('/notifications')).items).toMatchObject([
      { title: 'Payout PIX key changed' },
    ]);
    expect(server.standIns.outbox.listMessagesTo(shop.owner.user.email)).toHaveLength(1);
  });

  test('and every figure are closed to staff', async () => {
    const shop = await createPayableShop(server);
    const { api, password } = await createStaffMember(server, shop);
    const base = `/businesses/${shop.business.id}`;
    const paths = ['payout-key', 'balance', 'statement', 'payouts', 'sales', 'sales/orders', 'sales/export'];
    const replies = await Promise.all([
      api.request('PUT', `${base}/payout-key`, { ...PAYOUT_KEY, password }),
      ...paths.map((path) => api.request('GET', `${base}/${path}?from=2027-01-01&to=2027-01-01`)),
    ]);
    expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([403]));
  });
});

describe('a balance', () => {
  test('leaves out an order that is still in progress', async () => {
    const shop = await createPayableShop(server);
    await createPaidOrder(server, customer, shop);
    expect(await getBalance(shop)).toMatchObject({ owedCents: 0, availableCents: 0 });
  });

  test('holds a completed order until the hold ends', async () => {
    const shop = await createPayableShop(server);
    await createCompletedOrder(server, customer, shop);
    await server.advanceClock(HOLD_MS - 10 * MINUTE_MS);
    expect(await getBalance(shop)).toMatchObject({ owedCents: 3600, heldCents: 3600, availableCents: 0 });
    await server.advanceClock(10 * MINUTE_MS);
    expect(await getBalance(shop)).toMatchObject({ heldCents: 0, availableCents: 3600, blockers: [] });
  });

  test("takes a held order's refund from the held amount", async () => {
    const { shop } = await createOwedShop();
    await refundOrder(operator, await createCompletedOrder(server, customer, shop), 1000);
    expect(await getBalance(shop)).toMatchObject({ heldCents: 2700, availableCents: 3600 });
  });

  test('counts a held order with an open report once', async () => {
    const shop = await createPayableShop(server);
    await reportProblem(customer, await createCompletedOrder(server, customer, shop));
    expect(await getBalance(shop)).toMatchObject({ heldCents: 0, disputedCents: 3600, availableCents: 0 });
  });

  test('withholds an order until its problem report is answered', async () => {
    const { shop, order } = await createOwedShop();
    const report = await reportProblem(customer, order);
    expect((await requestBatch(shop)).body.error.code).toBe('nothing_payable');
    await operator.api.post(`/operator/problem-reports/${report.id}/answer`, { answer: 'We are sorry' });
    expect((await createPayout(operator, shop)).amountCents).toBe(3600);
  });

  test('is listed in the console with what blocks it', async () => {
    const shop = await createShop(server, { name: 'Empório São João' });
    await createCompletedOrder(server, customer, shop);
    const { items } = await operator.api.get('/operator/balances?q=emporio sao');
    expect(items).toMatchObject([{ owedCents: 3600, blockers: ['missing_legal_details', 'missing_key'] }]);
  });

  test('appears once across the pages of the console', async () => {
    await createOwedShop();
    await createOwedShop();
    const { items } = await operator.api.get('/operator/balances?limit=100');
    const first = await operator.api.get('/operator/balances?limit=1');
    const rest = await operator.api.get(`/operator/balances?limit=100&cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items]).toEqual(items);
  });
});

describe('a batch', () => {
  test.each(Object.keys(LEGAL_DETAILS))('leaves out a business with no %s', async (field) => {
    const { shop } = await createOwedShop({ [field]: null });
    expect((await requestBatch(shop)).body.error.code).toBe('nothing_payable');
  });

  test.each(['business', 'owner'])(
    'pays a business whose %s record is suspended only when it is named',
    async (target) => {
      const { shop } = await createOwedShop();
      const path =
        target === 'business' ? `businesses/${shop.business.id}` : `accounts/${shop.owner.user.id}`;
      await operator.api.post(`/operator/${path}/suspend`, REASON);
      await requestBatch();
      expect((await createPayout(operator, shop)).amountCents).toBe(3600);
    },
  );

  test('holds what the totals announced', async () => {
    await createOwedShop();
    const totals = await operator.api.get('/operator/balance-totals');
    const { body: batch } = await requestBatch();
    expect(batch).toMatchObject({ pendingCents: totals.payableCents, payoutCount: totals.payableCount });
    expect((await operator.api.get('/operator/payout-batches')).items[0]).toEqual(batch);
  });

  test('keeps its key and amount when the key changes and an order is refunded', async () => {
    const { shop, order } = await createOwedShop();
    await createPayout(operator, shop);
    await setPayoutKey(shop, { type: 'email', value: 'new@example.test' });
    await refundOrder(operator, order, 1000);
    expect(await listPayouts(shop)).toMatchObject([
      { amountCents: 3600, payee: { key: PAYOUT_KEY }, isKeyOutdated: true },
    ]);
  });

  test('pays nothing twice when eight are created at once', async () => {
    const { shop } = await createOwedShop();
    const replies = await Promise.all(Array.from({ length: 8 }, () => requestBatch()));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, ...Array(7).fill(409)]);
    expect(await listPayouts(shop)).toMatchObject([{ amountCents: 3600 }]);
  });

  test.each([
    ['cpf', '01234567890', 'CPF', '012.345.678-90'],
    ['phone', '+5541991234567', 'Mobile', '(41) 99123-4567'],
    ['cnpj', '00000000000191', 'CNPJ', '00.000.000/0001-91'],
  ])('exports a %s key as text that Excel keeps', async (type, value, typeName, cell) => {
    const { shop } = await createOwedShop({ name: '=1+1' });
    await setPayoutKey(shop, { type, value });
    const payout = await createPayout(operator, shop);
    expect(await exportBatchRows(payout.batchId)).toEqual([
      ["'=1+1", LEGAL_DETAILS.legalName, '11.222.333/0001-81', typeName, cell, '36,00', payout.id],
    ]);
  });

  test('no longer exports a payout that is marked paid', async () => {
    const payout = await createPayout(operator, (await createOwedShop()).shop);
    await markPayoutPaid(operator, payout);
    expect(await exportBatchRows(payout.batchId)).toEqual([]);
  });
});

describe('a payout', () => {
  test('marked paid five times at once is posted once', async () => {
    const { shop } = await createOwedShop();
    const payout = await createPayout(operator, shop);
    await Promise.all(Array.from({ length: 5 }, () => markPayoutPaid(operator, payout, 'E99')));
    expect(await getBalance(shop)).toMatchObject({ owedCents: 0, pendingCents: 0, paidOutCents: 3600 });
    expect(await listPayouts(shop)).toMatchObject([{ status: 'paid', bankReference: 'E99' }]);
  });

  test('is either paid or cancelled when both are requested at once', async () => {
    const payout = await createPayout(operator, (await createOwedShop()).shop);
    const replies = await Promise.all([
      operator.api.request('POST', `/operator/payouts/${payout.id}/mark-paid`, { bankReference: 'E1' }),
      operator.api.request('POST', `/operator/payouts/${payout.id}/cancel`, REASON),
    ]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([204, 409]);
  });

  test('that is cancelled returns its amount to the next batch', async () => {
    const { shop } = await createOwedShop();
    const payout = await createPayout(operator, shop);
    await operator.api.post(`/operator/payouts/${payout.id}/cancel`, REASON);
    expect((await createPayout(operator, shop)).amountCents).toBe(3600);
  });

  test.each([
    ['refund', (order: Json) => refundOrder(operator, order, 1000)],
    ['reversal', (order: Json) => server.standIns.bank.reverse(order.paymentId, { amountCents: 1000 })],
  ])('is followed by a %s, which the next one deducts', async (kind, returnMoney) => {
    const { shop, order } = await createOwedShop();
    await markPayoutPaid(operator, await createPayout(operator, shop));
    await returnMoney(order);
    expect((await getBalance(shop)).availableCents).toBe(-900);

    await createCompletedOrder(server, customer, shop);
    await server.advanceClock(HOLD_MS);
    expect((await createPayout(operator, shop)).amountCents).toBe(2700);
    expect((await shop.owner.api.get(`/businesses/${shop.business.id}/statement`)).items).toMatchObject([
      { kind: 'sale', amountCents: 3600 },
      { kind, amountCents: -900, orderCode: order.code },
      { kind: 'payout', amountCents: -3600 },
      { kind: 'sale', amountCents: 3600 },
    ]);
  });
});

test('the statement lists the orders behind the held and disputed amounts', async () => {
  const { shop, order: disputedOrder } = await createOwedShop();
  const heldOrder = await createCompletedOrder(server, customer, shop);
  await reportProblem(customer, disputedOrder);
  const path = `/businesses/${shop.business.id}/statement`;
  expect((await shop.owner.api.get(`${path}?filter=held`)).items).toMatchObject([
    { orderId: heldOrder.id, heldUntil: expect.any(String) },
  ]);
  expect((await shop.owner.api.get(`${path}?filter=disputed`)).items).toMatchObject([
    { orderId: disputedOrder.id, isDisputed: true },
  ]);
});

test('the statement continues from its cursor', async () => {
  const { shop, order } = await createOwedShop();
  await createCompletedOrder(server, customer, shop);
  const path = `/businesses/${shop.business.id}/statement?limit=1`;
  const { nextCursor } = await shop.owner.api.get(path);
  expect(await shop.owner.api.get(`${path}&cursor=${nextCursor}`)).toMatchObject({
    items: [{ orderId: order.id }],
    nextCursor: null,
  });
});
