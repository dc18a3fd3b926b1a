import type { BusinessSummary } from '@freguesia/core/api/businesses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';

export function RatingSummary({ business }: { business: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  if (business.ratingCount === 0) return null;
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="figure">{formatNumber(business.ratingAvg, 1)}</Text>
      <View className="gap-0.5">
        <Stars value={business.ratingAvg} />
        <Text variant="caption">{t('reviews.count', { count: business.ratingCount })}</Text>
      </View>
    </View>
  );
}
