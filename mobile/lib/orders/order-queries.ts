import type { Order } from '@freguesia/core/api/orders';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The prefix of every list of the customer's orders. */
export const ORDERS_QUERY_KEY = ['orders'];

/** Shared by everything that sends POST /orders, so that only one request is in flight. */
export const PLACEMENT_MUTATION_KEY = ['place-order'];

export function getOrderQueryKey(orderId: string | undefined): QueryKey {
  return ['order', orderId];
}

/** Stores the order that a mutation returned, in place of any older copy that is still in flight. */
export async function cacheOrder(queryClient: QueryClient, order: Order): Promise<void> {
  const queryKey = getOrderQueryKey(order.id);
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, order);
  void queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY });
}
