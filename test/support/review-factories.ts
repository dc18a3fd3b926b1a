import type { Json } from '../../dev/server/api-client';
import type { Actor, Shop } from './factories';
import { createCompletedOrder } from './order-factories';

/** Completes an order and reviews it. */
export async function createReview(
  server: { standIns: { url: string } },
  customer: Actor,
  shop: Shop,
  overrides: Json = {},
) {
  const order = await createCompletedOrder(server, customer, shop);
  return customer.api.post('/reviews', { orderId: order.id, stars: 5, ...overrides });
}
