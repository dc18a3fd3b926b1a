import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@freguesia/core/durations';
import type { Json } from '../../dev/server/api-client';
import { createShop, createUser } from '../support/factories';
import {
  createFailingRefund,
  createOperator,
  createReportedReview,
  createStuckOrder,
  REASON,
  refundOrder,
  reportProblem,
  waitForQueueItem,
} from '../support/operator-factories';
import { advanceOrder, createCompletedOrder, createPaidOrder, placeOrder } from '../support/order-factories';
import { createPaidScenario, startAuditedServer } from '../support/order-suite';

const server = await startAuditedServer({ commissionBasisPoints: 1000 });
// Early morning in Curitiba, so that the day does not end during the tests.
await server.standIns.clock.set(new Date('2040-03-02T09:00:00Z'));
const [operator, customer, shop] = await Promise.all([
  createOperator(server),
  createUser(server),
  createShop(server),
]);

function getDetails(order: Json) {
  return operator.api.get(`/operator/orders/${order.id}`);
}

test("today's figures count paid orders, their commission and those still open", async () => {
  const before = await operator.api.get('/operator/overview');
  await createCompletedOrder(server, customer, shop);
  await advanceOrder(shop, await createPaidOrder(server, customer, shop), 'accepted');
  await placeOrder(customer, shop);
  expect(await operator.api.get('/operator/overview')).toMatchObject({
    date: '2040-03-02',
    activeOrderCount: before.activeOrderCount + 1,
    today: {
      orderCount: before.today.orderCount + 2,
      salesCents: before.today.salesCents + 8000,
      commissionCents: before.today.commissionCents + 400,
    },
  });
});

describe('an order is found', async () => {
  const buyer = await createUser(server, { phone: '41991230001' });
  const order = await placeOrder(buyer, shop);

  test.each([
    ['its code', order.code],
    ['its code as pasted from a message', ` Pedido #${order.code.toLowerCase()} `],
    ['a masked phone', '(41) 99123-0001'],
    ['an international phone', '+55 41 99123 0001'],
    ['a phone with a carrier code', '015 41 99123-0001'],
    ['an e-mail', buyer.user.email],
  ])('by %s', async (_name, q) => {
    expect((await operator.api.get(`/operator/orders?${new URLSearchParams({ q })}`)).items).toMatchObject([
      { id: order.id },
    ]);
  });

  test('by no wildcard', async () => {
    expect((await operator.api.get('/operator/orders?q=______')).items).toEqual([]);
  });
});

describe('cancelling', () => {
  test('twice refunds once and is recorded once', async () => {
    const { order, provider, chargeId, waitForRefunds } = await createPaidScenario(server);
    await Promise.all([1, 2].map(() => operator.api.post(`/operator/orders/${order.id}/cancel`, REASON)));
    await waitForRefunds();
    expect(provider.getTotals(chargeId).refundedCents).toBe(4000);
    expect(await getDetails(order)).toMatchObject({
      order: { status: 'cancelled', rejectReason: REASON.reason },
      ledger: { refunded: 4000, in_progress: 0 },
      moneyEvents: [{ kind: 'capture' }, { kind: 'refund_confirmed' }],
      actions: [{ type: 'cancel_order' }],
    });
  });

  test('a completed order is refused and not recorded', async () => {
    const order = await createCompletedOrder(server, customer, shop);
    expect((await operator.api.request('POST', `/operator/orders/${order.id}/cancel`, REASON)).status).toBe(
      409,
    );
    expect((await getDetails(order)).actions).toEqual([]);
  });
});

describe('a refund', () => {
  function requestRefund(order: Json, amountCents: number, idempotencyKey: string) {
    return operator.api.request(
      'POST',
      `/operator/orders/${order.id}/refunds`,
      { ...REASON, amountCents },
      { 'idempotency-key': idempotencyKey },
    );
  }

  test.each(['pix', 'card'] as const)(
    'sent five times at once is paid once, by %s',
    async (paymentMethod) => {
      const { order, provider, chargeId, waitForRefunds } = await createPaidScenario(server, {
        paymentMethod,
      });
      await Promise.all(Array.from({ length: 5 }, () => requestRefund(order, 500, 'one-tap')));
      await waitForRefunds();
      expect(provider.getTotals(chargeId).refundedCents).toBe(500);
      expect(await getDetails(order)).toMatchObject({
        refundableCents: 3500,
        actions: [{ amountCents: 500 }],
      });
    },
  );

  test('cannot exceed what a concurrent one leaves', async () => {
    const { order } = await createPaidScenario(server);
    const replies = await Promise.all(['first', 'second'].map((key) => requestRefund(order, 3000, key)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([204, 409]);
  });
});

describe('the queue', () => {
  test('holds a failing refund until a retry succeeds', async () => {
    const { order, waitForRefunds } = await createPaidScenario(server);
    const item = await createFailingRefund(server, operator, order);
    expect(item).toMatchObject({ kind: 'refund', reason: 'failing', amountCents: 4000 });
    await operator.api.post(`/operator/refunds/${item.id}/retry`, REASON);
    await waitForRefunds();
    expect((await getDetails(order)).queueItems).toEqual([]);
  });

  test('holds a card refund below the minimum until it is settled by hand', async () => {
    const { order, getOrder } = await createPaidScenario(server, { paymentMethod: 'card' });
    await refundOrder(operator, order, 50);
    const item = await waitForQueueItem(server, operator, order);
    expect(item.reason).toBe('below_minimum');
    await operator.api.post(`/operator/refunds/${item.id}/take-over`, REASON);
    await operator.api.post(`/operator/refunds/${item.id}/settle`, { bankReference: 'E77' });
    expect((await getOrder()).refunds).toMatchObject([{ status: 'done' }]);
    expect(await getDetails(order)).toMatchObject({
      queueItems: [],
      moneyEvents: [{}, { kind: 'refund_manual', reference: 'E77' }],
    });
  });

  test('holds a reversed payment until it is dismissed', async () => {
    const { order, provider, chargeId } = await createPaidScenario(server);
    await provider.reverse(chargeId);
    expect(await waitForQueueItem(server, operator, order)).toMatchObject({
      kind: 'payment',
      reason: 'reversed',
    });
    await operator.api.post(`/operator/orders/${order.id}/dismiss-payment-flag`, REASON);
    await provider.resendWebhooks(chargeId);
    expect((await getDetails(order)).queueItems).toEqual([]);
  });

  test('takes in an accepted order an hour after its estimate', async () => {
    const order = await advanceOrder(shop, await createPaidOrder(server, customer, shop), 'accepted');
    await server.advanceClock(80 * MINUTE_MS);
    expect((await getDetails(order)).queueItems).toEqual([]);
    await server.advanceClock(11 * MINUTE_MS);
    expect((await getDetails(order)).queueItems).toMatchObject([{ kind: 'stuck_order' }]);
  });

  test.each([
    ['hide', 0],
    ['keep', 1],
  ])('releases a reported review on "%s", leaving %i in the rating', async (verb, ratingCount) => {
    const reviewedShop = await createShop(server);
    const { order, review } = await createReportedReview(server, customer, reviewedShop);
    expect((await getDetails(order)).queueItems).toMatchObject([{ id: review.id, reason: 'personal_data' }]);
    await operator.api.post(`/operator/reviews/${review.id}/${verb}`, REASON);
    expect((await getDetails(order)).queueItems).toEqual([]);
    expect(await server.api.get(`/businesses/${reviewedShop.business.id}`)).toMatchObject({ ratingCount });
    expect(
      (await operator.api.get(`/operator/businesses/${reviewedShop.business.id}/reviews`)).items,
    ).toHaveLength(ratingCount);
  });

  test('pages one kind to the count in the overview', async () => {
    await Promise.all([1, 2].map(() => createStuckOrder(server, customer, shop)));
    const first = await operator.api.get('/operator/queue?kind=stuck_order&limit=1');
    const rest = await operator.api.get(`/operator/queue?kind=stuck_order&cursor=${first.nextCursor}`);
    expect((await operator.api.get('/operator/overview')).queueCounts.stuck_order).toBe(
      1 + rest.items.length,
    );
  });
});

describe('a problem report', () => {
  function requestAnswer(report: Json, answer: string) {
    return operator.api.request('POST', `/operator/problem-reports/${report.id}/answer`, { answer });
  }

  test("brings the operator's answer to the customer", async () => {
    const { customer: reporter, order } = await createPaidScenario(server);
    await requestAnswer(await reportProblem(reporter, order), 'We refunded it');
    expect((await reporter.api.get(`/orders/${order.id}/problem-reports`)).items).toMatchObject([
      { answer: 'We refunded it' },
    ]);
    expect((await reporter.api.get('/notifications')).items[0]).toMatchObject({
      orderId: order.id,
      body: 'We refunded it',
    });
  });

  test('sent twice at once is stored once', async () => {
    const { customer: reporter, order } = await createPaidScenario(server);
    await Promise.all([reportProblem(reporter, order), reportProblem(reporter, order)]);
    expect((await getDetails(order)).problemReports).toHaveLength(1);
  });

  test('blocks another until it is answered', async () => {
    const { customer: reporter, order } = await createPaidScenario(server);
    const report = await reportProblem(reporter, order);
    await expect(reportProblem(reporter, order, 'And late')).rejects.toThrow('problem_report_open');
    await requestAnswer(report, 'We are sorry');
    expect(await reportProblem(reporter, order, 'And late')).toMatchObject({ message: 'And late' });
  });

  test('keeps its first answer', async () => {
    const { customer: reporter, order } = await createPaidScenario(server);
    const report = await reportProblem(reporter, order);
    await requestAnswer(report, 'First');
    expect((await requestAnswer(report, 'Second')).body.error.code).toBe('already_resolved');
  });

  test("can be neither sent nor read by the order's merchant", async () => {
    const {
      shop: { owner },
      order,
    } = await createPaidScenario(server);
    await expect(reportProblem(owner, order)).rejects.toThrow('not_found');
    expect((await owner.api.request('GET', `/orders/${order.id}/problem-reports`)).status).toBe(404);
  });
});

test('finds a business by its new name as soon as it is renamed', async () => {
  const { owner, business } = await createShop(server);
  const searchPath = '/operator/businesses?q=quitanda acucena';
  expect((await operator.api.get(searchPath)).items).toEqual([]);
  await owner.api.patch(`/businesses/${business.id}`, { name: 'Quitanda Açucena' });
  expect((await operator.api.get(searchPath)).items).toMatchObject([{ id: business.id }]);
});
