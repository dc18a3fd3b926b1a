import type { Item } from '@freguesia/core/api/catalog';
import { LIMITS } from '@freguesia/core/limits';
import { formatMoney } from '@freguesia/core/money';
import { calculateSelectionCents, findSelectionProblem, isItemOrderable } from '@freguesia/core/options';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useItemSelection } from '@/hooks/useItemSelection';
import type { ItemSelection } from '@/lib/cart/cart-lines';
import { i18n } from '@/lib/i18n';
import { ItemPrice } from './ItemPrice';
import { OptionGroupPicker } from './OptionGroupPicker';
import { StockBadge } from './StockBadge';

interface ItemSheetProps {
  item: Item;
  /** The cart line being edited. */
  initialSelection?: ItemSelection;
  /** Disables the button and says why, such as that the business is closed. */
  disabledReason?: string;
  onSubmit: (selection: ItemSelection) => unknown;
  onClose: () => void;
}

/** Why `selection` cannot go in the cart, or null when it can. */
function describeBlocker(item: Item, { choiceIds }: ItemSelection, maxQty: number): string | null {
  if (!isItemOrderable(item)) return i18n.t('business.item.soldOut');
  if (maxQty === 0) return i18n.t('business.item.stockInCart');
  const problem = findSelectionProblem(item.optionGroups, choiceIds);
  if (!problem || problem.reason === 'choice_unavailable') return null;
  const group = item.optionGroups.find(({ id }) => id === problem.groupId);
  return i18n.t(`business.item.${problem.reason}`, { name: group?.name, min: group?.min, max: group?.max });
}

const ItemOverview = memo(function ItemOverview({ item }: { item: Item }): ReactNode {
  return (
    <View className="gap-3">
      {item.photoUrl && (
        <Photo url={item.photoUrl} accessibilityLabel={null} className="aspect-video w-full rounded-panel" />
      )}
      {item.description ? <Text tone="body">{item.description}</Text> : null}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ItemPrice item={item} variant="heading" />
        <StockBadge item={item} />
      </View>
    </View>
  );
});

/** Render it only while it is open: its state starts from `initialSelection`. */
export function ItemSheet({
  item,
  initialSelection,
  disabledReason,
  onSubmit,
  onClose,
}: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { selection, maxQty, toggleChoice, setQty, setNote } = useItemSelection(item, initialSelection);
  const blocker = disabledReason ?? describeBlocker(item, selection, maxQty);
  const isAtStockLimit = selection.qty === maxQty && maxQty < LIMITS.lineQuantity;
  const hint = blocker ?? (isAtStockLimit ? t('business.item.stockLimit') : null);
  const totalCents = calculateSelectionCents(item, selection.choiceIds, selection.qty);

  const footer = (
    <>
      {hint && (
        <Text
          aria-live="polite"
          variant="small"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {hint}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <Stepper
          accessibilityLabel={t('business.item.quantity')}
          value={selection.qty}
          onChange={setQty}
          min={1}
          max={maxQty}
        />
        <Button
          size="small"
          label={t(initialSelection ? 'business.item.update' : 'common.add')}
          detail={totalCents > 0 ? formatMoney(totalCents) : undefined}
          disabled={blocker !== null}
          onPress={() => onSubmit(selection)}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <Sheet
      visible
      title={item.name}
      onClose={onClose}
      footer={footer}
      hasUnsavedChanges={selection.note !== (initialSelection?.note ?? '')}
    >
      <ItemOverview item={item} />
      {item.optionGroups.map((group) => (
        <OptionGroupPicker
          key={group.id}
          group={group}
          choiceIds={selection.choiceIds}
          hasBasePrice={item.priceCents > 0}
          onToggle={toggleChoice}
        />
      ))}
      <TextField
        multiline
        label={t('business.item.note')}
        placeholder={t('business.item.notePlaceholder')}
        maxLength={LIMITS.noteLength}
        value={selection.note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}
