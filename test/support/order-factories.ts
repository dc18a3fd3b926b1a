import { randomUUID } from 'node:crypto';
import { getNextStatus, type OrderStatus } from '@freguesia/core/order-states';
import { ApiClient, type Json } from '../../dev/server/api-client';
import { waitUntil } from '../../dev/server/wait-until';
import type { Actor, Shop } from './factories';

interface ServerWithBank {
  standIns: { url: string };
}

/** A PIX pickup order for one unit of the shop's item. */
export function buildOrder(shop: Shop, overrides: Json = {}) {
  return {
    businessId: shop.business.id,
    mode: 'pickup',
    paymentMethod: 'pix',
    totalCents: shop.item.priceCents,
    lines: [{ itemId: shop.item.id, qty: 1, unitCents: shop.item.priceCents, choices: [] }],
    ...overrides,
  };
}

/** Returns the whole reply, for tests of refusals. */
export function submitOrder(customer: Actor, order: Json, idempotencyKey: string = randomUUID()) {
  return customer.api.request('POST', '/orders', order, { 'idempotency-key': idempotencyKey });
}

export function placeOrder(customer: Actor, shop: Shop, overrides: Json = {}) {
  return customer.api.post('/orders', buildOrder(shop, overrides), { 'idempotency-key': randomUUID() });
}

export function waitForOrderStatus(customer: Actor, orderId: string, status: OrderStatus) {
  return waitUntil(`order ${orderId} is ${status}`, async () => {
    const order = await customer.api.get(`/orders/${orderId}`);
    return order.status === status && order;
  });
}

export async function payOrderByPix(server: ServerWithBank, customer: Actor, orderId: string) {
  const { code } = await customer.api.post(`/orders/${orderId}/pix`);
  await new ApiClient(server.standIns.url).post('/bank/pay', { code });
  return waitForOrderStatus(customer, orderId, 'paid');
}

export async function createPaidOrder(
  server: ServerWithBank,
  customer: Actor,
  shop: Shop,
  overrides: Json = {},
) {
  const order = await placeOrder(customer, shop, overrides);
  return payOrderByPix(server, customer, order.id);
}

/** Takes the merchant's steps until `finalStatus`, or to completion. */
export async function advanceOrder(shop: Shop, order: Json, finalStatus?: OrderStatus): Promise<Json> {
  const status = getNextStatus(order);
  if (!status || order.status === finalStatus) return order;
  return advanceOrder(
    shop,
    await shop.owner.api.patch(`/orders/${order.id}/status`, { status }),
    finalStatus,
  );
}

export async function createCompletedOrder(
  server: ServerWithBank,
  customer: Actor,
  shop: Shop,
  overrides: Json = {},
) {
  return advanceOrder(shop, await createPaidOrder(server, customer, shop, overrides));
}
