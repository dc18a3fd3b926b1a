import { afterEach, describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import { runTransaction } from '@freguesia/server/database/connection';
import { createOperatorRefund } from '@freguesia/server/refunds/operator-refunds';
import type { Json } from '../../dev/server/api-client';
import type { Actor } from '../support/factories';
import { advanceOrder, createPaidOrder } from '../support/order-factories';
import {
  buildLine,
  createPaidScenario,
  createParties,
  getBalances,
  getStock,
  requestStatus,
  startAuditedServer,
} from '../support/order-suite';
import { raceOnOrder } from '../support/race-on-order';

const server = await startAuditedServer({ commissionBasisPoints: 1000 });
const { bank, cardGateway } = server.standIns;

afterEach(() => {
  bank.requests.clear();
  cardGateway.requests.clear();
});

function requestRemoval(actor: Actor, order: Json, remainingQty: number, lineIndex = 0) {
  return actor.api.request('POST', `/orders/${order.id}/adjustments`, { lineIndex, remainingQty });
}

function refundAsOperator(order: Json, idempotencyKey: string, amountCents?: number) {
  const context = server.getContext();
  return runTransaction(context.db, (tx) =>
    createOperatorRefund(context, tx, { orderId: order.id, idempotencyKey, amountCents }),
  );
}

async function getRefundRow(order: Json) {
  return (await server.query('select * from refunds where order_id = $1', [order.id]))[0];
}

describe.each(['pix', 'card'] as const)('a %s refund', (paymentMethod) => {
  test('follows a cancellation after acceptance', async () => {
    const { shop, order, provider, chargeId, getOrder, waitForRefunds } = await createPaidScenario(server, {
      paymentMethod,
    });
    await advanceOrder(shop, order, 'ready');
    await requestStatus(shop.owner, order, 'cancelled', { reason: 'Forno quebrou' });
    await waitForRefunds();

    expect(await getOrder()).toMatchObject({ status: 'cancelled', rejectReason: 'Forno quebrou' });
    expect(provider.getTotals(chargeId).refundedCents).toBe(4000);
  });

  test('that is accepted and then fails shows as pending, and is paid once in total', async () => {
    const { customer, order, provider, chargeId, getOrder, waitForRefunds } = await createPaidScenario(
      server,
      { paymentMethod },
    );
    provider.queueRefundOutcomes(chargeId, ['pending']);
    await requestStatus(customer, order, 'cancelled');
    await server.advanceClock(MINUTE_MS);
    expect((await getOrder()).refunds).toMatchObject([{ status: 'pending' }]);

    await provider.settleRefunds(chargeId, 'failed');
    await waitForRefunds();
    expect(provider.getCharge(chargeId).payments[0]?.refunds).toMatchObject([
      { status: 'failed' },
      { status: 'succeeded' },
    ]);
  });

  test('whose reply is lost is not paid twice', async () => {
    const { shop, order, provider, chargeId, waitForRefunds } = await createPaidScenario(server, {
      paymentMethod,
      qty: 3,
    });
    provider.requests.failNext({ operation: 'createRefund', phase: 'after', chargeId }, 'drop');
    await requestRemoval(shop.owner, order, 2);
    await waitForRefunds();
    expect(provider.getTotals(chargeId).refundedCents).toBe(4000);
  });
});

describe('refunds that need the operator', () => {
  test('repeated refusals flag the refund, and a later success clears the flag', async () => {
    const { customer, order, chargeId, waitForRefunds } = await createPaidScenario(server);
    const restoreBank = bank.requests.failAll({ operation: 'createRefund', chargeId }, { status: 400 });
    await requestStatus(customer, order, 'cancelled');
    for (let retry = 0; retry < 3; retry += 1) await server.advanceClock(MINUTE_MS);
    expect((await getRefundRow(order)).flag_reason).toBe('failing');

    restoreBank();
    await waitForRefunds();
    expect((await getRefundRow(order)).flag_reason).toBeNull();
  });
});

describe('a missing item', () => {
  test('is refunded and notified, and leaves the total unchanged', async () => {
    const { shop, order, waitForRefunds, listNotificationKinds } = await createPaidScenario(server, {
      qty: 3,
    });
    const { body } = await requestRemoval(shop.owner, order, 1);

    expect(body).toMatchObject({ totalCents: 12000, lines: [{ qty: 3, removedQty: 2 }] });
    expect(await waitForRefunds()).toMatchObject([{ amountCents: 8000, reason: 'missing_item' }]);
    expect(await listNotificationKinds()).toEqual(['paid', 'item_removed']);
  });

  test('is refunded once after a double tap', async () => {
    const { shop, order, waitForRefunds } = await createPaidScenario(server, { qty: 3 });
    const removeUnit = () => requestRemoval(shop.owner, order, 2);
    await raceOnOrder(server, order.id, removeUnit, removeUnit);
    expect(await waitForRefunds()).toMatchObject([{ amountCents: 4000 }]);
  });

  test('is refunded less its share of the discount, rounding the running total down', async () => {
    const { customer, shop } = await createParties(server);
    await shop.owner.api.post(`/businesses/${shop.business.id}/coupons`, {
      code: 'DEZ',
      amountOffCents: 1000,
    });
    const order = await createPaidOrder(server, customer, shop, {
      lines: [buildLine(shop.item, 3)],
      couponCode: 'dez',
      totalCents: 11000,
    });
    await requestRemoval(shop.owner, order, 2);
    const { body } = await requestRemoval(shop.owner, order, 1);

    expect(body.refunds).toMatchObject([{ amountCents: 3666 }, { amountCents: 3667 }]);
    expect((await getBalances(server, shop)).discount).toBe(333);
  });

  test('is neither restocked nor refunded again by a racing cancellation', async () => {
    const { customer, shop, order, chargeId, waitForRefunds } = await createPaidScenario(server, {
      qty: 3,
      item: { stock: 10 },
    });
    await raceOnOrder(
      server,
      order.id,
      () => requestRemoval(shop.owner, order, 2),
      () => requestStatus(customer, order, 'cancelled'),
    );
    await waitForRefunds();

    expect(await getStock(shop)).toBe(9);
    expect(bank.getTotals(chargeId).refundedCents).toBe(12000);
  });

  test('shrinks the commission in proportion', async () => {
    const { shop, order } = await createPaidScenario(server, { qty: 2 });
    await requestRemoval(shop.owner, order, 1);
    await advanceOrder(shop, order);
    expect(await getBalances(server, shop)).toMatchObject({
      in_progress: 0,
      commission: 400,
      merchant_owed: 3600,
    });
  });

  test('cannot be removed once the order is ready', async () => {
    const { shop, order } = await createPaidScenario(server, { qty: 2 });
    await advanceOrder(shop, order, 'ready');
    expect((await requestRemoval(shop.owner, order, 1)).status).toBe(409);
  });

  test('cannot be removed by the customer', async () => {
    const { customer, order } = await createPaidScenario(server, { qty: 2 });
    expect((await requestRemoval(customer, order, 1)).status).toBe(403);
  });

  test.each([
    { remainingQty: 0, lineIndex: 0, code: 'last_item_removal' },
    { remainingQty: 3, lineIndex: 0, code: 'invalid_input' },
    { remainingQty: 1, lineIndex: 1, code: 'invalid_input' },
  ])(
    'remainingQty $remainingQty on line $lineIndex gives $code',
    async ({ remainingQty, lineIndex, code }) => {
      const { shop, order } = await createPaidScenario(server, { qty: 2 });
      expect((await requestRemoval(shop.owner, order, remainingQty, lineIndex)).body.error.code).toBe(code);
    },
  );
});

describe("an operator's refund", () => {
  test('is made once per idempotency key', async () => {
    const { order, waitForRefunds } = await createPaidScenario(server);
    const requestRefund = () => refundAsOperator(order, 'key', 1500);
    await raceOnOrder(server, order.id, requestRefund, requestRefund);
    expect(await waitForRefunds()).toMatchObject([{ amountCents: 1500, reason: 'operator' }]);
  });

  test('cannot exceed what remains', async () => {
    const { order } = await createPaidScenario(server);
    await refundAsOperator(order, 'first', 1500);
    await expect(refundAsOperator(order, 'second', 2501)).rejects.toMatchObject({
      details: { refundableCents: 2500 },
    });
  });

  test('after completion takes back the commission and what the merchant is owed', async () => {
    const { shop, order, waitForRefunds } = await createPaidScenario(server);
    await advanceOrder(shop, order);
    await refundAsOperator(order, 'key');
    await waitForRefunds();
    expect(await getBalances(server, shop)).toMatchObject({
      refunded: 4000,
      commission: 0,
      merchant_owed: 0,
    });
  });
});

describe('the ledger', () => {
  test('keeps the commission in force at placement', async () => {
    const { shop, order } = await createPaidScenario(server);
    const { settings } = server.getContext();
    settings.commissionBasisPoints = 5000;
    await advanceOrder(shop, order).finally(() => (settings.commissionBasisPoints = 1000));
    expect((await getBalances(server, shop)).commission).toBe(400);
  });

  test.each(['pix', 'card'] as const)('records a %s reversal once', async (paymentMethod) => {
    const { shop, order, provider, chargeId } = await createPaidScenario(server, { paymentMethod });
    await advanceOrder(shop, order);
    await provider.reverse(chargeId, { webhooks: 3 });
    expect(await getBalances(server, shop)).toMatchObject({
      reversed: 4000,
      commission: 0,
      merchant_owed: 0,
    });
  });

  test('lowers a pending refund by what a reversal has already returned', async () => {
    const { customer, shop, order, chargeId, waitForRefunds } = await createPaidScenario(server);
    const request = bank.requests.pauseNext({ operation: 'createRefund', chargeId });
    await requestStatus(customer, order, 'cancelled');
    await request.reached;
    await bank.reverse(chargeId, { amountCents: 1500, webhooks: 0 });
    request.resume();

    expect(await waitForRefunds()).toMatchObject([{ amountCents: 2500 }]);
    expect(await getBalances(server, shop)).toMatchObject({ reversed: 1500, refunded: 2500, refund_owed: 0 });
  });

  test('refuses to change an entry', async () => {
    await expect(server.query('update ledger_entries set amount_cents = 1')).rejects.toThrow('append-only');
  });
});
