import type { Item } from '@freguesia/core/api/catalog';
import type { OrderLineInput } from '@freguesia/core/api/order-inputs';
import type { ChangedLine, PlacedLine } from '@freguesia/core/api/orders';
import { calculateSelectionCents, findSelectionProblem, selectChoices } from '@freguesia/core/options';
import { ApiError } from '../http/errors';
import { countOrderedUnits } from './stock';

type LineChange = Omit<ChangedLine, 'lineIndex' | 'itemId'>;

function priceLine(line: OrderLineInput, item: Item): PlacedLine {
  const choiceIds = line.choices.map((choice) => choice.id);
  return {
    itemId: item.id,
    name: item.name,
    unitCents: item.priceCents,
    qty: line.qty,
    choices: selectChoices(item.optionGroups, choiceIds).flatMap((group) =>
      group.choices.map(({ id, name, extraCents }) => ({ id, groupName: group.name, name, extraCents })),
    ),
    note: line.note ?? null,
    totalCents: calculateSelectionCents(item, choiceIds, line.qty),
  };
}

function hasSamePrices(line: OrderLineInput, pricedLine: PlacedLine): boolean {
  return (
    line.unitCents === pricedLine.unitCents &&
    line.choices.every(({ id, extraCents }) =>
      pricedLine.choices.some((choice) => choice.id === id && choice.extraCents === extraCents),
    )
  );
}

function checkLine(
  line: OrderLineInput,
  item: Item | undefined,
  orderedUnitCount: number,
): PlacedLine | LineChange {
  if (!item?.available) return { reason: 'unavailable' };
  if (item.stock !== null && item.stock < orderedUnitCount)
    return { reason: 'insufficient_stock', stock: item.stock };
  const choiceIds = line.choices.map((choice) => choice.id);
  if (findSelectionProblem(item.optionGroups, choiceIds)) return { reason: 'options_changed' };

  const pricedLine = priceLine(line, item);
  if (hasSamePrices(line, pricedLine)) return pricedLine;
  return {
    reason: 'price_changed',
    unitCents: pricedLine.unitCents,
    choices: pricedLine.choices.map(({ id, extraCents }) => ({ id, extraCents })),
    totalCents: pricedLine.totalCents,
  };
}

/** Prices `lines` from the catalog. Throws 409 `lines_changed`, naming every line that differs from it. */
export function checkLines(lines: readonly OrderLineInput[], items: readonly Item[]): PlacedLine[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const placedLines: PlacedLine[] = [];
  const changedLines: ChangedLine[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    const result = checkLine(line, itemsById.get(line.itemId), countOrderedUnits(lines, line.itemId));
    if ('reason' in result) changedLines.push({ ...result, lineIndex, itemId: line.itemId });
    else placedLines.push(result);
  }
  if (changedLines.length > 0)
    throw new ApiError('lines_changed', 'Some lines differ from the catalog; see changedLines', {
      changedLines,
    });
  return placedLines;
}
