import type { Order } from '@freguesia/core/api/orders';
import { IN_PROGRESS_STATUSES } from '@freguesia/core/order-states';
import { normalizeSearchText } from '@freguesia/core/search-text';

/** A string is the heading of the orders that follow it. */
export type BoardRow = Order | string;

function sortByDeadline(orders: Order[], field: 'acceptExpiresAt' | 'estimatedAt'): Order[] {
  return orders.sort((a, b) => Date.parse(a[field] ?? a.createdAt) - Date.parse(b[field] ?? b.createdAt));
}

/** The orders awaiting an answer, with the one closest to its timeout first. */
export function listNewOrders(orders: readonly Order[]): Order[] {
  return sortByDeadline(
    orders.filter((order) => order.status === 'paid'),
    'acceptExpiresAt',
  );
}

/** Sorted by the promised time, which no step changes, so a card never moves under the merchant's finger. */
export function listOrdersInProgress(orders: readonly Order[]): Order[] {
  return sortByDeadline(
    orders.filter((order) => IN_PROGRESS_STATUSES.includes(order.status) && !order.prepareAt),
    'estimatedAt',
  );
}

/** Inserts a heading wherever `getHeading` differs from that of the previous order. */
export function insertHeadings(orders: readonly Order[], getHeading: (order: Order) => string): BoardRow[] {
  let previousHeading: string | undefined;
  return orders.flatMap((order) => {
    const heading = getHeading(order);
    const rows = heading === previousHeading ? [order] : [heading, order];
    previousHeading = heading;
    return rows;
  });
}

/** Matches the code or the customer's name, ignoring case and accents. An empty `searchText` matches all. */
export function matchesOrderSearch({ code, customer }: Order, searchText: string): boolean {
  return normalizeSearchText(`${code} ${customer?.name ?? ''}`).includes(normalizeSearchText(searchText));
}
