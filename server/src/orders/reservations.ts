import { type SQL, sql } from 'drizzle-orm';
import { orders } from './tables';

/**
 * The condition for orders that hold a coupon use and a slot reservation. Both are counted from
 * orders, so the transition that fails, rejects or cancels an order also releases them.
 */
export const holdsReservation: SQL = sql`${orders.status} not in ('payment_failed', 'rejected', 'cancelled')`;

/** `holdsReservation` without the unpaid orders of `customerId`, which their next attempt replaces. */
export function holdsReservationAgainst(customerId: string): SQL {
  return sql`${holdsReservation} and (${orders.status} <> 'pending_payment' or ${orders.customerId} is distinct from ${customerId})`;
}
