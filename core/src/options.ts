import type { Item, OptionGroup } from './api/catalog';
import { calculateLineCents } from './pricing';

export type SelectionProblem =
  | { reason: 'choice_unavailable'; choiceId: string }
  | { reason: 'too_few_choices' | 'too_many_choices'; groupId: string };

/** Returns each group with only the choices whose ids are in `choiceIds`. */
export function selectChoices(groups: readonly OptionGroup[], choiceIds: readonly string[]): OptionGroup[] {
  return groups.map((group) => ({
    ...group,
    choices: group.choices.filter((choice) => choiceIds.includes(choice.id)),
  }));
}

/** Returns the first reason why `choiceIds` is not a valid selection, or null when it is valid. */
export function findSelectionProblem(
  groups: readonly OptionGroup[],
  choiceIds: readonly string[],
): SelectionProblem | null {
  const selectedGroups = selectChoices(groups, choiceIds);
  const selectedChoices = selectedGroups.flatMap((group) => group.choices);
  for (const choiceId of choiceIds) {
    const isAvailable = selectedChoices.some((choice) => choice.id === choiceId && choice.available);
    if (!isAvailable) return { reason: 'choice_unavailable', choiceId };
  }
  for (const group of selectedGroups) {
    if (group.choices.length < group.min) return { reason: 'too_few_choices', groupId: group.id };
    if (group.choices.length > group.max) return { reason: 'too_many_choices', groupId: group.id };
  }
  return null;
}

/** The total of `qty` units of `item` with `choiceIds`, at the catalog's current prices. */
export function calculateSelectionCents(
  item: Pick<Item, 'priceCents' | 'optionGroups'>,
  choiceIds: readonly string[],
  qty: number,
): number {
  return calculateLineCents(item.priceCents, selectChoices(item.optionGroups, choiceIds), qty);
}

/** False when the item is switched off, out of stock, or a required group has too few available choices. */
export function isItemOrderable(item: Pick<Item, 'available' | 'stock' | 'optionGroups'>): boolean {
  return (
    item.available &&
    item.stock !== 0 &&
    item.optionGroups.every((group) => group.choices.filter((choice) => choice.available).length >= group.min)
  );
}

/** The price of one unit with the cheapest available choices that each required group needs. */
export function calculateStartingCents(item: Pick<Item, 'priceCents' | 'optionGroups'>): number {
  const cheapestGroups = item.optionGroups.map(({ pricing, choices, min }) => ({
    pricing,
    choices: [...choices]
      .sort((a, b) => Number(b.available) - Number(a.available) || a.extraCents - b.extraCents)
      .slice(0, min),
  }));
  return calculateLineCents(item.priceCents, cheapestGroups, 1);
}
