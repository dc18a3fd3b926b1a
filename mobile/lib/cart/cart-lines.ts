import type { Choice, Item } from '@freguesia/core/api/catalog';
import { selectChoices } from '@freguesia/core/options';
import { calculateLineCents, type GroupPricing } from '@freguesia/core/pricing';

/** What the customer picks in the Item sheet. */
export interface ItemSelection {
  choiceIds: string[];
  qty: number;
  note: string;
}

/** What the server's re-check found. `previousCents` is the price of one unit with its choices. */
export type LineChange =
  | { reason: 'price_changed'; previousCents: number }
  | { reason: 'insufficient_stock'; stock: number }
  | { reason: 'unavailable' | 'options_changed' };

/** Holds the prices that the customer saw, so the cart displays without the catalog. */
export interface CartLine {
  key: string;
  itemId: string;
  name: string;
  thumbnailUrl: string | null;
  unitCents: number;
  groups: { pricing: GroupPricing; choices: Omit<Choice, 'available'>[] }[];
  qty: number;
  note: string;
  change?: LineChange;
}

/** Equal for lines that differ only in quantity. */
export function getLineKey(itemId: string, choiceIds: readonly string[], note: string): string {
  return JSON.stringify([itemId, [...choiceIds].sort(), note.trim()]);
}

export function createCartLine(item: Item, { choiceIds, qty, note }: ItemSelection): CartLine {
  return {
    key: getLineKey(item.id, choiceIds, note),
    itemId: item.id,
    name: item.name,
    thumbnailUrl: item.thumbnailUrl,
    unitCents: item.priceCents,
    groups: selectChoices(item.optionGroups, choiceIds).map(({ pricing, choices }) => ({ pricing, choices })),
    qty,
    note: note.trim(),
  };
}

export function listLineChoices(line: CartLine): Omit<Choice, 'available'>[] {
  return line.groups.flatMap((group) => group.choices);
}

export function getLineSelection(line: CartLine): ItemSelection {
  return { choiceIds: listLineChoices(line).map((choice) => choice.id), qty: line.qty, note: line.note };
}

export function calculateCartLineCents(line: CartLine, qty = line.qty): number {
  return calculateLineCents(line.unitCents, line.groups, qty);
}

export function countUnits(lines: readonly { qty: number }[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}
