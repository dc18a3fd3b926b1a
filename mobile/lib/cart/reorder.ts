import type { Catalog } from '@freguesia/core/api/catalog';
import type { Order } from '@freguesia/core/api/orders';
import { findSelectionProblem } from '@freguesia/core/options';
import { addLines, type Cart, createCart } from './cart';
import { type CartLine, countUnits, createCartLine } from './cart-lines';
import { indexCatalogItems } from './line-changes';

export type RepeatableOrder = Pick<Order, 'businessId' | 'business' | 'mode' | 'lines'>;

export interface Reorder {
  cart: Cart;
  /** Lines whose item or choices can no longer be ordered. */
  skippedNames: string[];
  /** Lines lowered to the stock that is left. */
  reducedNames: string[];
}

/** Builds a cart from the lines of `order` that are still available, at the prices in `catalog`. */
export function buildReorder(order: RepeatableOrder, catalog: Catalog): Reorder {
  const itemsById = indexCatalogItems(catalog);
  const lines: CartLine[] = [];
  const skippedNames: string[] = [];
  const reducedNames: string[] = [];

  for (const { itemId, name, choices, qty: orderedQty, note } of order.lines) {
    const item = itemsById.get(itemId);
    const choiceIds = choices.map((choice) => choice.id);
    const takenQty = countUnits(lines.filter((line) => line.itemId === itemId));
    const qty = Math.min(orderedQty, (item?.stock ?? Infinity) - takenQty);
    if (!item?.available || qty === 0 || findSelectionProblem(item.optionGroups, choiceIds)) {
      skippedNames.push(name);
      continue;
    }
    if (qty < orderedQty) reducedNames.push(name);
    lines.push(createCartLine(item, { choiceIds, qty, note: note ?? '' }));
  }

  const cart = addLines(createCart({ id: order.businessId, name: order.business.name }), lines);
  return { cart: { ...cart, mode: order.mode }, skippedNames, reducedNames };
}
