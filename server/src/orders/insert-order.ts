import { randomInt } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { OrderInput } from '@freguesia/core/api/order-inputs';
import { PAYMENT_TIMEOUT_MS } from '@freguesia/core/durations';
import type { Transaction } from '../database/connection';
import { createPlaceholders } from '../database/placeholders';
import { prepareQuery } from '../database/queries';
import { createProviderId } from '../gateways/payment-gateway';
import { payments } from '../payments/tables';
import type { CheckedOrder } from './check-order';
import { orders, type StatusHistoryEntry } from './tables';

/** Leaves out 0, O, 1, I and L, which are misread, and the other vowels, so that no code spells a word. */
const CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
const ORDER_CODE_LENGTH = 6;

export interface NewOrder extends CheckedOrder, Pick<OrderInput, 'businessId' | 'mode' | 'paymentMethod'> {
  customerId: string;
  idempotencyKey: string;
  requestHash: string;
  commissionBasisPoints: number;
  createdAt: Date;
}

const insertOrderQuery = prepareQuery((executor) => {
  const orderInsertion = executor
    .insert(orders)
    .values({
      status: 'pending_payment',
      ...createPlaceholders(['code', 'customerId', 'businessId', 'idempotencyKey', 'requestHash', 'lines']),
      ...createPlaceholders(['mode', 'addressSnapshot', 'deliveryQuote', 'scheduledFor', 'slotCapacity']),
      ...createPlaceholders(['subtotalCents', 'deliveryFeeCents', 'totalCents', 'commissionBasisPoints']),
      ...createPlaceholders([
        'couponId',
        'couponCode',
        'couponSnapshot',
        'discountCents',
        'itemDiscountCents',
      ]),
      ...createPlaceholders(['paymentMethod', 'paymentExpiresAt', 'statusHistory', 'createdAt']),
    })
    .onConflictDoNothing({ target: orders.code })
    .returning({
      id: orders.id,
      paymentMethod: orders.paymentMethod,
      paymentExpiresAt: orders.paymentExpiresAt,
    });
  const newOrder = executor.$with('new_order').as(orderInsertion);
  const newPayment = executor.$with('new_payment', {}).as(sql`
    insert into ${payments} (id, order_id, method, reconcile_at)
    select ${sql.placeholder('paymentId')}, id, payment_method, payment_expires_at from ${newOrder}`);
  return executor
    .with(newOrder, newPayment)
    .select({ id: newOrder.id })
    .from(newOrder)
    .prepare('insert_order');
});

function generateOrderCode(): string {
  return Array.from({ length: ORDER_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );
}

/** Inserts the order and its payment, which is first reconciled at the deadline. Returns the order's id. */
export async function insertOrder(tx: Transaction, order: NewOrder): Promise<string> {
  const paymentExpiresAt = new Date(order.createdAt.getTime() + PAYMENT_TIMEOUT_MS);
  const statusHistory: StatusHistoryEntry[] = [
    { status: 'pending_payment', at: order.createdAt.toISOString(), actor: 'customer' },
  ];
  const [inserted] = await insertOrderQuery(tx).execute({
    ...order,
    code: generateOrderCode(),
    paymentId: createProviderId(),
    lines: JSON.stringify(order.lines),
    statusHistory: JSON.stringify(statusHistory),
    paymentExpiresAt,
  });
  // No row means that the code was taken.
  return inserted?.id ?? insertOrder(tx, order);
}
