import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { getOnlyRow, prepareQuery } from '../database/queries';
import { createPlaceholders } from '../database/placeholders';
import { orderAdjustments, type OrderRow, orders } from '../orders/tables';
import { captureTotalsOfOrder } from '../payments/capture-totals';
import { calculateOrderBalances, fillMissingBalances, listTransfers } from './order-balances';
import { selectBalances } from './read-balances';
import { ledgerEntries } from './tables';

const factsQuery = prepareQuery((executor) =>
  executor
    .select({
      captures: captureTotalsOfOrder,
      removedCents: sql<number>`(
        select coalesce(sum(removed_cents), 0)::int from ${orderAdjustments} where order_id = ${orders}.id
      )`,
      balances: selectBalances(sql`order_id = ${orders}.id`),
    })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('read_order_ledger_facts'),
);

const insertEntryQuery = prepareQuery((executor) =>
  executor
    .insert(ledgerEntries)
    .values(
      createPlaceholders(['businessId', 'orderId', 'fromAccount', 'toAccount', 'amountCents', 'createdAt']),
    )
    .prepare('insert_ledger_entry'),
);

/**
 * Posts the difference between an order's ledger balances and what its captures, refunds, reversals and
 * status call for. Call it under the order's lock after changing any of those; a second call posts nothing.
 */
export async function postOrderEntries(tx: Transaction, order: OrderRow, now: Date): Promise<void> {
  const { balances, ...facts } = getOnlyRow(await factsQuery(tx).execute({ orderId: order.id }));
  const transfers = listTransfers(fillMissingBalances(balances), calculateOrderBalances({ ...facts, order }));
  for (const transfer of transfers) {
    await insertEntryQuery(tx).execute({
      ...transfer,
      businessId: order.businessId,
      orderId: order.id,
      createdAt: now,
    });
  }
}
