import { randomUUID } from 'node:crypto';
import type { Json } from '../../dev/server/api-client';
import { waitUntil } from '../../dev/server/wait-until';
import { type Actor, createShop, createUser, type Shop } from './factories';
import { advanceOrder, createCompletedOrder, createPaidOrder } from './order-factories';
import type { TestServer } from './test-server';

export const LEGAL_DETAILS = {
  legalName: 'Lima Alimentos Ltda',
  taxId: '11222333000181',
  contactEmail: 'contato@example.test',
};
export const PAYOUT_KEY = { type: 'email', value: 'pix@example.test' };
export const REASON = { reason: 'Agreed by phone' };

export async function createOperator(server: TestServer) {
  const operator = await createUser(server, { name: 'Olga Prado' });
  await server.query('update users set is_operator = true where id = $1', [operator.user.id]);
  return { ...operator, user: await operator.api.get('/me') };
}

export function setPayoutKey({ owner, business }: Shop, key: Json = PAYOUT_KEY) {
  return owner.api.put(`/businesses/${business.id}/payout-key`, { ...key, password: owner.password });
}

/** A shop with the legal details and the key that a payout needs. */
export async function createPayableShop(server: TestServer, businessOverrides: Json = {}) {
  const shop = await createShop(server, { ...LEGAL_DETAILS, ...businessOverrides });
  await setPayoutKey(shop);
  return shop;
}

/** Creates a batch for `shop` alone. */
export async function createPayout(operator: Actor, shop: Shop) {
  const batch = await operator.api.post('/operator/payout-batches', {
    ...REASON,
    businessId: shop.business.id,
  });
  const { items } = await operator.api.get(`/operator/payout-batches/${batch.id}/payouts`);
  return { ...items[0], batchId: batch.id };
}

export function markPayoutPaid(operator: Actor, payout: Json, bankReference = 'E1234') {
  return operator.api.post(`/operator/payouts/${payout.id}/mark-paid`, { bankReference });
}

export function refundOrder(operator: Actor, order: Json, amountCents?: number, reason = REASON.reason) {
  return operator.api.post(
    `/operator/orders/${order.id}/refunds`,
    { reason, amountCents },
    { 'idempotency-key': randomUUID() },
  );
}

export function reportProblem(customer: Actor, order: Json, message = 'The pizza arrived cold') {
  return customer.api.post(`/orders/${order.id}/problem-reports`, { category: 'poor_quality', message });
}

export async function createReportedReview(server: TestServer, customer: Actor, shop: Shop) {
  const order = await createCompletedOrder(server, customer, shop);
  const review = await customer.api.post('/reviews', {
    orderId: order.id,
    stars: 1,
    comment: 'Call me on 99999-0000',
  });
  await shop.owner.api.post(`/reviews/${review.id}/reports`, { reason: 'personal_data' });
  return { order, review };
}

/** Leaves the order accepted and two hours past its estimate, without moving a clock that other tests share. */
export async function createStuckOrder(server: TestServer, customer: Actor, shop: Shop) {
  const order = await advanceOrder(shop, await createPaidOrder(server, customer, shop), 'accepted');
  await server.query("update orders set estimated_at = paid_at - interval '2 hours' where id = $1", [
    order.id,
  ]);
  return order;
}

export function waitForQueueItem(server: TestServer, operator: Actor, order: Json) {
  return waitUntil(`order ${order.id} is in the queue`, async () => {
    await server.runWorkers();
    return (await operator.api.get(`/operator/orders/${order.id}`)).queueItems[0];
  });
}

/** Refunds a PIX order while the bank fails three attempts, which flags the refund. The fourth succeeds. */
export async function createFailingRefund(server: TestServer, operator: Actor, order: Json) {
  server.standIns.bank.queueRefundOutcomes(order.paymentId, ['failed', 'failed', 'failed']);
  await refundOrder(operator, order);
  await waitUntil('the refund is flagged', async () => {
    await server.runWorkers();
    // Skips the backoff before the flag, and afterwards postpones the automatic retry.
    const [refund] = await server.query(
      `update refunds set due_at = coalesce(flagged_at + interval '1 hour', created_at)
        where order_id = $1 returning flagged_at`,
      [order.id],
    );
    return refund.flagged_at;
  });
  return waitForQueueItem(server, operator, order);
}
