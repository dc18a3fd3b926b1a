/**
 * The lock order. Every transaction takes its locks in this order, skipping those that it does not need,
 * so no two transactions can wait for each other:
 *
 * 1. the customer's placement lock;
 * 2. one order, then its payment. The order's lock guards its captures, refunds and ledger entries;
 * 3. the business, which guards its stock, slots and timeout count;
 * 4. a coupon and items;
 * 5. the business's balance, by the ledger's trigger;
 * 6. the devices that are notified.
 *
 * Row locks are FOR NO KEY UPDATE, which does not block the foreign key checks of other transactions.
 */
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Transaction } from '../database/connection';
import { getOnlyRow, prepareQuery } from '../database/queries';
import { requireFound } from '../http/errors';
import { type PaymentRow, payments } from '../payments/tables';
import { type OrderRow, orders } from './tables';

export interface OrderWithPayment {
  order: OrderRow;
  payment: PaymentRow;
}

const placementLockQuery = prepareQuery((executor) =>
  executor
    .select({ lock: sql`pg_advisory_xact_lock(hashtextextended('placement:' || ${users.id}, 0))` })
    .from(users)
    .where(eq(users.id, sql.placeholder('customerId')))
    .prepare('lock_customer_placements'),
);

const orderLockQuery = prepareQuery((executor) =>
  executor
    .select()
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId')))
    .for('no key update')
    .prepare('lock_order'),
);

const orderWithPaymentLockQuery = prepareQuery((executor) =>
  executor
    .select({ order: orders, payment: payments })
    .from(orders)
    .innerJoin(payments, eq(payments.orderId, orders.id))
    .where(eq(orders.id, sql.placeholder('orderId')))
    .for('no key update', { of: [orders, payments] })
    .prepare('lock_order_with_payment'),
);

/** Serialises one customer's placements, so that idempotency keys and per-customer limits hold. */
export async function lockCustomerPlacements(tx: Transaction, customerId: string): Promise<void> {
  await placementLockQuery(tx).execute({ customerId });
}

export async function lockOrder(tx: Transaction, orderId: string): Promise<OrderRow> {
  const [order] = await orderLockQuery(tx).execute({ orderId });
  return requireFound(order, 'Order');
}

export async function lockOrderWithPayment(tx: Transaction, orderId: string): Promise<OrderWithPayment> {
  return getOnlyRow(await orderWithPaymentLockQuery(tx).execute({ orderId }));
}
