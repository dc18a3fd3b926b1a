import type { Item, OptionGroup } from '@freguesia/core/api/catalog';
import { LIMITS } from '@freguesia/core/limits';
import { useCallback, useMemo, useState } from 'react';
import { countUnits, type ItemSelection } from '@/lib/cart/cart-lines';
import { useCart } from './useCart';

const DEFAULT_SELECTION: ItemSelection = { choiceIds: [], qty: 1, note: '' };

interface ItemSelectionState {
  selection: ItemSelection;
  /** 0 when the cart's other lines already hold the whole stock. */
  maxQty: number;
  toggleChoice: (group: OptionGroup, choiceId: string) => void;
  setQty: (qty: number) => void;
  setNote: (note: string) => void;
}

/** The catalog can change while the sheet is open, so a draft's choices are checked against it. */
function listAvailableChoiceIds(item: Item, choiceIds: readonly string[]): string[] {
  return item.optionGroups
    .flatMap((group) => group.choices)
    .filter((choice) => choice.available && choiceIds.includes(choice.id))
    .map((choice) => choice.id);
}

/** What the customer has picked for `item`. `initialSelection` is the cart line being edited, if any. */
export function useItemSelection(item: Item, initialSelection?: ItemSelection): ItemSelectionState {
  const [draft, setDraft] = useState(initialSelection ?? DEFAULT_SELECTION);
  const cartLines = useCart()?.lines.filter((line) => line.itemId === item.id) ?? [];
  const otherLinesQty = countUnits(cartLines) - (initialSelection?.qty ?? 0);
  const maxQty = Math.max(0, Math.min(LIMITS.lineQuantity, (item.stock ?? Infinity) - otherLinesQty));

  const choiceIds = useMemo(() => listAvailableChoiceIds(item, draft.choiceIds), [item, draft.choiceIds]);
  const selection = { choiceIds, qty: Math.max(1, Math.min(draft.qty, maxQty)), note: draft.note };

  const toggleChoice = useCallback(
    (group: OptionGroup, choiceId: string) => {
      setDraft((current) => {
        const currentIds = listAvailableChoiceIds(item, current.choiceIds);
        const clearedIds = group.max === 1 ? group.choices.map((choice) => choice.id) : [choiceId];
        const keptIds = currentIds.filter((id) => !clearedIds.includes(id));
        const isRequiredRadio = group.max === 1 && group.min === 1;
        const isDeselecting = currentIds.includes(choiceId) && !isRequiredRadio;
        return { ...current, choiceIds: isDeselecting ? keptIds : [...keptIds, choiceId] };
      });
    },
    [item],
  );

  return {
    selection,
    maxQty,
    toggleChoice,
    setQty: (qty) => setDraft({ ...draft, qty }),
    setNote: (note) => setDraft({ ...draft, note }),
  };
}
