import { HOUR_MS } from '@freguesia/core/durations';
import { SLOT_DURATION_MS } from '@freguesia/core/scheduling';
import type { Json } from '../../dev/server/api-client';
import { createShop, createUser } from './factories';
import { createPaidOrder } from './order-factories';
import type { TestServer } from './test-server';

/** A shop, a customer, and shortcuts for the orders between them. */
export async function createCounter(
  server: TestServer,
  businessOverrides: Json = {},
  itemOverrides: Json = {},
) {
  const [shop, customer] = await Promise.all([
    createShop(server, businessOverrides, itemOverrides),
    createUser(server),
  ]);
  const payOrder = (overrides: Json = {}) => createPaidOrder(server, customer, shop, overrides);
  return {
    shop,
    owner: shop.owner,
    customer,
    payOrder,
    /** Pays an order for the first slot that is at least `hoursAhead` away. */
    payScheduledOrder(hoursAhead: number) {
      const earliestMs = server.getContext().clock.now().getTime() + hoursAhead * HOUR_MS;
      const slot = new Date(Math.ceil(earliestMs / SLOT_DURATION_MS) * SLOT_DURATION_MS);
      return payOrder({ scheduledFor: slot.toISOString() });
    },
    setStatus: (order: Json, status: string, reason?: string) =>
      shop.owner.api.patch(`/orders/${order.id}/status`, { status, reason }),
  };
}
