import type { Item, OptionGroup } from '@freguesia/core/api/catalog';
import { LIMITS } from '@freguesia/core/limits';
import { useState } from 'react';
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

/** What the customer has picked for `item`. `initialSelection` is the cart line being edited, if any. */
export function useItemSelection(item: Item, initialSelection?: ItemSelection): ItemSelectionState {
  const [draft, setDraft] = useState(initialSelection ?? DEFAULT_SELECTION);
  const cartLines = useCart()?.lines.filter((line) => line.itemId === item.id) ?? [];
  const otherLinesQty = countUnits(cartLines) - (initialSelection?.qty ?? 0);
  const maxQty = Math.max(0, Math.min(LIMITS.lineQuantity, (item.stock ?? Infinity) - otherLinesQty));

  // The catalog can change while the sheet is open, so the draft is checked against it on every render.
  const choiceIds = item.optionGroups
    .flatMap((group) => group.choices)
    .filter((choice) => choice.available && draft.choiceIds.includes(choice.id))
    .map((choice) => choice.id);
  const selection = { choiceIds, qty: Math.max(1, Math.min(draft.qty, maxQty)), note: draft.note };

  function toggleChoice(group: OptionGroup, choiceId: string): void {
    const clearedIds = group.max === 1 ? group.choices.map((choice) => choice.id) : [choiceId];
    const keptIds = choiceIds.filter((id) => !clearedIds.includes(id));
    const isRequiredRadio = group.max === 1 && group.min === 1;
    const isDeselecting = choiceIds.includes(choiceId) && !isRequiredRadio;
    setDraft({ ...selection, choiceIds: isDeselecting ? keptIds : [...keptIds, choiceId] });
  }

  return {
    selection,
    maxQty,
    toggleChoice,
    setQty: (qty) => setDraft({ ...selection, qty }),
    setNote: (note) => setDraft({ ...selection, note }),
  };
}
