import type { Item } from '@freguesia/core/api/catalog';
import { isItemOrderable } from '@freguesia/core/options';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useItemUnitCount } from '@/hooks/useCart';
import { describeItemPrice, ItemPrice } from './ItemPrice';
import { describeStock, StockBadge } from './StockBadge';

const LAYOUTS = {
  card: {
    container: 'grow',
    photo: 'aspect-[4/3] w-full',
    marker: 'absolute right-2 top-2',
    idleMarker: 'bg-white',
  },
  line: {
    container: 'flex-row items-center',
    photo: 'my-3 ml-3 h-16 w-16 rounded-field',
    marker: 'mr-3',
    idleMarker: 'bg-brand-soft',
  },
} as const;

/** One element for every tile, so that recycling a tile does not render the icon again. */
const PLUS_ICON = <Plus size={18} strokeWidth={2.5} color={colors.brand} />;

interface ItemTileProps {
  item: Item;
  layout: keyof typeof LAYOUTS;
  onPress: (itemId: string) => void;
}

export const ItemTile = memo(function ItemTile({ item, layout, onPress }: ItemTileProps): ReactNode {
  const { t } = useTranslation();
  const cartQty = useItemUnitCount(item.id);
  const isOrderable = isItemOrderable(item);
  const price = describeItemPrice(item);
  const classes = LAYOUTS[layout];
  const label = [
    item.name,
    price,
    describeStock(item),
    cartQty > 0 && t('business.inCart', { count: cartQty }),
  ];

  return (
    <Touchable
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={() => onPress(item.id)}
      className={`overflow-hidden rounded-card border border-divider bg-white ${classes.container}`}
    >
      {(layout === 'card' || item.thumbnailUrl !== null) && (
        <Photo
          url={item.thumbnailUrl}
          accessibilityLabel={null}
          className={`${classes.photo} ${isOrderable ? 'opacity-100' : 'opacity-40'}`}
        />
      )}
      <View className="shrink grow gap-0.5 p-3">
        <Text variant="label" weight="semibold" tone={isOrderable ? 'ink' : 'muted'} numberOfLines={2}>
          {item.name}
        </Text>
        {item.description ? (
          <Text variant="caption" numberOfLines={2}>
            {item.description}
          </Text>
        ) : null}
        <View className="mt-auto flex-row flex-wrap-reverse items-center gap-x-2 gap-y-1 pt-1">
          <ItemPrice item={item} variant="label" />
          <StockBadge item={item} />
        </View>
      </View>
      {isOrderable && (
        <View
          className={`h-8 w-8 items-center justify-center rounded-full ${classes.marker} ${cartQty > 0 ? 'bg-brand' : classes.idleMarker}`}
        >
          {cartQty > 0 ? (
            <Text variant="label" weight="bold" tone="white" maxFontSizeMultiplier={1.2}>
              {cartQty}
            </Text>
          ) : (
            PLUS_ICON
          )}
        </View>
      )}
    </Touchable>
  );
});
