import { randomUUID } from 'node:crypto';
import { changeOperatorRole } from '@freguesia/server/operator/role-commands';
import { verifyContact } from './account-factories';
import type { Json } from './api-client';
import { type Actor, createShop, createUser, type Shop } from './factories';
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
  await verifyContact(server, operator, 'email');
  await changeOperatorRole(server.getContext().db, 'grant', operator.user.email);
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

export function refundOrder(operator: Actor, order: Json, amountCents?: number) {
  return operator.api.post(
    `/operator/orders/${order.id}/refunds`,
    { ...REASON, amountCents },
    { 'idempotency-key': randomUUID() },
  );
}

export function reportProblem(customer: Actor, order: Json, message = 'The pizza arrived cold') {
  return customer.api.post(`/orders/${order.id}/problem-reports`, { category: 'poor_quality', message });
}
