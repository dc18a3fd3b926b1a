import type { Item } from '@freguesia/core/api/catalog';
import { formatMoney } from '@freguesia/core/money';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { countSoldOutChoices, isLowOnStock } from '@/lib/catalog-editor/editor-rows';

const FOOTER_CLASSES = 'min-h-11 flex-row items-center gap-1 border-t border-divider px-2.5';

export interface ItemActions {
  /** Undefined for staff, who change availability only. */
  editItem?: (item: Item) => void;
  editStock: (item: Item) => void;
  editChoices: (item: Item) => void;
  toggleAvailability: (item: Item) => void;
}

interface ItemEditorCardProps {
  item: Item;
  /** False when no item in the row has a photo, which keeps an imported catalog compact. */
  showPhoto: boolean;
  actions: ItemActions;
}

export const ItemEditorCard = memo(function ItemEditorCard({
  item,
  showPhoto,
  actions,
}: ItemEditorCardProps): ReactNode {
  const { t } = useTranslation();
  const { editItem } = actions;
  const soldOutCount = countSoldOutChoices(item);
  const isPricedByOptions = item.priceCents === 0 && item.optionGroups.length > 0;
  const price = isPricedByOptions ? t('catalogEditor.pricedByOptions') : formatMoney(item.priceCents);
  const summary = (
    <>
      {showPhoto && (
        <Photo
          url={item.thumbnailUrl}
          accessibilityLabel={null}
          className={`h-28 ${item.available ? '' : 'opacity-40'}`}
        />
      )}
      <View className="grow justify-between gap-1 p-2.5">
        <Text variant="label" tone="ink" numberOfLines={3}>
          {item.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" weight="bold" tone={item.available ? 'brand' : 'muted'}>
            {price}
          </Text>
          {item.stock !== null && (
            <Text variant="caption" weight="medium" tone={isLowOnStock(item) ? 'warning' : 'muted'}>
              {t('catalogEditor.stock.units', { count: item.stock })}
            </Text>
          )}
        </View>
      </View>
    </>
  );

  return (
    <View className="grow overflow-hidden rounded-card border border-divider bg-white">
      {editItem ? (
        <Touchable
          accessibilityLabel={`${t('catalogEditor.editNamed', { name: item.name })}, ${price}`}
          onPress={() => editItem(item)}
          className="grow"
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {item.optionGroups.length > 0 && (
        <Touchable
          accessibilityLabel={t('catalogEditor.choices.open', { name: item.name })}
          onPress={() => actions.editChoices(item)}
          className={FOOTER_CLASSES}
        >
          <Text
            variant="caption"
            weight="semibold"
            tone={soldOutCount > 0 ? 'danger' : 'body'}
            className="flex-1"
          >
            {soldOutCount > 0
              ? t('catalogEditor.choices.soldOut', { count: soldOutCount })
              : t('catalogEditor.groups.title')}
          </Text>
          <ChevronRight size={16} color={colors.outline} />
        </Touchable>
      )}
      <Touchable
        role="switch"
        accessibilityLabel={t('catalogEditor.availableNamed', { name: item.name })}
        aria-checked={item.available}
        onPress={() => actions.toggleAvailability(item)}
        className={FOOTER_CLASSES}
      >
        <Text
          variant="caption"
          weight="semibold"
          tone={item.available ? 'success' : 'danger'}
          className="flex-1"
        >
          {t(item.available ? 'catalogEditor.available' : 'catalogEditor.soldOut')}
        </Text>
        {/* The key stops a recycled card from animating to the next item's state. */}
        <SwitchIndicator key={item.id} tone="success" value={item.available} />
      </Touchable>
    </View>
  );
});
