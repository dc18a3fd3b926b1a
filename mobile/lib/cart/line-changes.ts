import type { Catalog, Item } from '@freguesia/core/api/catalog';
import type { ChangedLine } from '@freguesia/core/api/orders';
import { findSelectionProblem } from '@freguesia/core/options';
import type { Cart } from './cart';
import {
  calculateCartLineCents,
  type CartLine,
  countUnits,
  createCartLine,
  getLineSelection,
} from './cart-lines';

export function indexCatalogItems(catalog: Catalog): Map<string, Item> {
  return new Map(catalog.sections.flatMap((section) => section.items).map((item) => [item.id, item]));
}

function markPriceChange(previousLine: CartLine, line: CartLine): CartLine {
  const previousCents = calculateCartLineCents(previousLine, 1);
  return previousCents === calculateCartLineCents(line, 1)
    ? line
    : { ...line, change: { reason: 'price_changed', previousCents } };
}

function applyChangedLine(line: CartLine, { reason, stock = 0, ...prices }: ChangedLine): CartLine {
  if (reason === 'insufficient_stock') return { ...line, change: { reason, stock } };
  if (reason !== 'price_changed') return { ...line, change: { reason } };
  const extraCentsById = new Map(prices.choices?.map((choice) => [choice.id, choice.extraCents]));
  return markPriceChange(line, {
    ...line,
    unitCents: prices.unitCents ?? line.unitCents,
    groups: line.groups.map((group) => ({
      ...group,
      choices: group.choices.map((choice) => ({
        ...choice,
        extraCents: extraCentsById.get(choice.id) ?? choice.extraCents,
      })),
    })),
  });
}

/** Applies the `changedLines` of a 409 and clears the marks of any earlier one. */
export function applyChangedLines(cart: Cart, changedLines: readonly ChangedLine[]): Cart {
  const lines = cart.lines.map(({ change, ...line }, index) => {
    const changedLine = changedLines.find(
      ({ lineIndex, itemId }) => lineIndex === index && itemId === line.itemId,
    );
    return changedLine ? applyChangedLine(line, changedLine) : line;
  });
  return { ...cart, lines };
}

/** Rebuilds lines from `catalog`. A group's new pricing rule changes the total without any changed line. */
export function repriceLines(cart: Cart, catalog: Catalog): Cart {
  const itemsById = indexCatalogItems(catalog);
  const lines = cart.lines.map((line) => {
    const item = itemsById.get(line.itemId);
    const selection = getLineSelection(line);
    if (!item || findSelectionProblem(item.optionGroups, selection.choiceIds)) return line;
    return markPriceChange(line, createCartLine(item, selection));
  });
  return { ...cart, lines };
}

/** True while the customer must edit, reduce or remove `line` before ordering. Lines of one item share its stock. */
export function isLineBlocked({ lines }: Cart, { change, itemId }: CartLine): boolean {
  if (!change || change.reason === 'price_changed') return false;
  if (change.reason !== 'insufficient_stock') return true;
  return countUnits(lines.filter((line) => line.itemId === itemId)) > change.stock;
}
