import type { Item } from '@freguesia/core/api/catalog';
import { formatMoney } from '@freguesia/core/money';
import { calculateStartingCents, isItemOrderable } from '@freguesia/core/options';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/lib/i18n';

function isPricedByChoices({ optionGroups }: Item): boolean {
  return optionGroups.some(({ min, choices }) => min > 0 && choices.some((choice) => choice.extraCents > 0));
}

/** "R$ 12,00", or "From R$ 12,00" when a required choice affects the price. */
export function describeItemPrice(item: Item): string {
  const price = formatMoney(calculateStartingCents(item));
  return isPricedByChoices(item) ? `${i18n.t('business.from')} ${price}` : price;
}

export function ItemPrice({ item, variant }: { item: Item; variant: 'label' | 'heading' }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
      {isPricedByChoices(item) && <Text variant="caption">{t('business.from')}</Text>}
      <Text variant={variant} weight="bold" tone={isItemOrderable(item) ? 'brand' : 'muted'}>
        {formatMoney(calculateStartingCents(item))}
      </Text>
    </View>
  );
}
