import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Item } from '@freguesia/core/api/catalog';
import { beginCatalogChange } from '../catalog/catalog-version';
import { loadItemsById } from '../catalog/load-items';
import { items } from '../catalog/tables';
import type { Transaction } from '../database/connection';
import { orderAdjustments, type OrderRow, stockReservations } from './tables';

function isStockCounted(item: Item): boolean {
  return item.stock !== null;
}

/** The units of `itemId` over all lines, since one item may be ordered with several sets of options. */
export function countOrderedUnits(lines: readonly { itemId: string; qty: number }[], itemId: string): number {
  return lines.filter((line) => line.itemId === itemId).reduce((count, line) => count + line.qty, 0);
}

/** If any item's stock is counted, locks the catalog and reads again, so the counts hold until the commit. */
export async function loadItemsForReservation(
  tx: Transaction,
  businessId: string,
  itemIds: string[],
): Promise<Item[]> {
  const orderedItems = await loadItemsById(tx, businessId, itemIds);
  if (!orderedItems.some(isStockCounted)) return orderedItems;
  await beginCatalogChange(tx, businessId);
  return loadItemsById(tx, businessId, itemIds);
}

/** `orderedItems` must come from `loadItemsForReservation` in the same transaction. */
export async function reserveStock(
  tx: Transaction,
  order: Pick<OrderRow, 'id' | 'lines'>,
  orderedItems: Item[],
): Promise<void> {
  const reservations = orderedItems.filter(isStockCounted).map((item) => ({
    orderId: order.id,
    itemId: item.id,
    reservedQty: countOrderedUnits(order.lines, item.id),
  }));
  if (reservations.length === 0) return;
  await tx.insert(stockReservations).values(reservations);
  await tx
    .update(items)
    .set({ stock: sql`${items.stock} - ${stockReservations.reservedQty}` })
    .from(stockReservations)
    .where(and(eq(stockReservations.orderId, order.id), eq(stockReservations.itemId, items.id)));
}

/** Returns the order's reserved units to stock, once. Units removed as missing do not exist, so they stay out. */
export async function releaseStock(tx: Transaction, order: OrderRow): Promise<void> {
  const isHeld = and(eq(stockReservations.orderId, order.id), isNull(stockReservations.releasedQty));
  if ((await tx.$count(stockReservations, isHeld)) === 0) return;

  await beginCatalogChange(tx, order.businessId);
  const itemIdsByLineIndex = JSON.stringify(order.lines.map((line) => line.itemId));
  await tx.execute(sql`
    with released as (
      update ${stockReservations} set released_qty = reserved_qty - (
        select coalesce(sum(removed_qty), 0) from ${orderAdjustments}
        where order_id = ${order.id} and ${itemIdsByLineIndex}::jsonb ->> line_index = item_id::text
      )
      where ${isHeld} returning item_id, released_qty
    )
    update ${items} set stock = stock + released_qty from released where id = item_id`);
}
