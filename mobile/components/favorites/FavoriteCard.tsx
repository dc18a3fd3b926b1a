import type { Favorite } from '@freguesia/core/api/favorites';
import { formatMoney } from '@freguesia/core/money';
import { Fragment, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusinessCard } from '@/components/business/BusinessCard';
import { ReorderButton } from '@/components/orders/ReorderButton';
import { Text } from '@/components/ui/Text';
import type { Origin } from '@/lib/business-format';
import { formatDay } from '@/lib/format';
import { summarizeLines } from '@/lib/orders/order-texts';
import { FavoriteButton } from './FavoriteButton';

export const FavoriteCard = memo(function FavoriteCard({
  favorite,
  origin,
}: {
  favorite: Favorite;
  origin: Origin | null;
}): ReactNode {
  const { t } = useTranslation();
  const { lastOrder } = favorite;
  return (
    <BusinessCard business={favorite} origin={origin} isWide>
      {/* The key drops pending mutations' state when the list recycles this card. */}
      <Fragment key={favorite.id}>
        <FavoriteButton business={favorite} isSaved />
        {lastOrder && (
          <View className="gap-3 border-t border-divider p-3">
            <View className="flex-row items-center gap-3">
              <View className="flex-1 gap-0.5">
                <Text variant="caption">
                  {t('favorites.lastOrder', { day: formatDay(lastOrder.createdAt) })}
                </Text>
                <Text variant="label" tone="ink" numberOfLines={2}>
                  {summarizeLines(lastOrder.lines)}
                </Text>
              </View>
              <Text variant="label" weight="semibold" tone="ink">
                {formatMoney(lastOrder.totalCents)}
              </Text>
            </View>
            <ReorderButton order={lastOrder} size="small" variant={favorite.isOpen ? 'primary' : 'outline'} />
          </View>
        )}
      </Fragment>
    </BusinessCard>
  );
});
