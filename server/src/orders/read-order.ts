import type { Order } from '@freguesia/core/api/orders';
import type { AppContext } from '../context';
import { requireFound } from '../http/errors';
import { loadOrderInBatch, presentOrder } from './load-orders';
import { requireOrderAccess } from './order-access';

export async function readOrder(context: AppContext, userId: string, orderId: string): Promise<Order> {
  const order = requireFound(await loadOrderInBatch(context, orderId), 'Order');
  // Customers poll this route, so their case costs no membership query.
  if (order.customerId === userId) return presentOrder(order, 'customer');
  const { audience } = await requireOrderAccess(context.db, userId, order);
  return presentOrder(order, audience);
}
