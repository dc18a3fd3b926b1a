import type { ItemMatch } from '@freguesia/core/api/discovery';
import { formatMoney } from '@freguesia/core/money';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BusinessMatches } from '@/hooks/useBusinessList';
import type { Origin } from '@/lib/business-format';
import { BusinessRow } from './BusinessRow';

function MatchTile({ item, className }: { item: ItemMatch; className: string }): ReactNode {
  const { t } = useTranslation();
  // An item costs nothing by itself when its choices carry the price.
  const price = item.priceCents > 0 ? formatMoney(item.priceCents) : t('home.seeOptions');
  return (
    <Touchable
      accessibilityLabel={`${item.name}, ${price}`}
      onPress={() => router.navigate(`/business/${item.businessId}?itemId=${item.id}`)}
      className={`min-h-16 flex-row items-center gap-1 rounded-card bg-page p-2 ${className}`}
    >
      {item.thumbnailUrl && (
        <Photo url={item.thumbnailUrl} accessibilityLabel={null} className="h-16 w-16 rounded-field" />
      )}
      <View className="flex-1 gap-0.5 px-1.5">
        <Text variant="label" tone="ink" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="label" weight="bold" tone="brand">
          {price}
        </Text>
      </View>
    </Touchable>
  );
}

export const ItemMatchesCard = memo(function ItemMatchesCard({
  business,
  items,
  origin,
}: BusinessMatches & { origin: Origin | null }): ReactNode {
  // Subscribes the memoised card to language changes.
  useTranslation();
  const [firstItem] = items;
  return (
    <Card padded={false}>
      <BusinessRow business={business} origin={origin} />
      {firstItem && items.length === 1 ? (
        <MatchTile item={firstItem} className="mx-3 mb-3" />
      ) : (
        // The key resets the scroll offset when the list recycles this card.
        <ScrollView
          key={business.id}
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-3 pb-3"
        >
          {items.map((item) => (
            <MatchTile key={item.id} item={item} className={item.thumbnailUrl ? 'w-56' : 'w-44'} />
          ))}
        </ScrollView>
      )}
    </Card>
  );
});
