import type { Order } from '@freguesia/core/api/orders';
import type { Executor } from '../database/connection';
import { loadOrder, presentOrder } from './load-orders';
import { requireOrderAccess } from './order-access';

export async function readOrder(executor: Executor, userId: string, orderId: string): Promise<Order> {
  const order = await loadOrder(executor, orderId);
  // Customers poll this route, so their case costs no membership query.
  if (order.customerId === userId) return presentOrder(order, 'customer');
  const { audience } = await requireOrderAccess(executor, userId, order);
  return presentOrder(order, audience);
}
