import type { BusinessSort } from '@freguesia/core/api/discovery';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Origin } from '@/lib/business-format';

const SORTS = ['distance', 'rating'] as const;

interface SortBarProps {
  origin: Origin;
  sort: BusinessSort;
  onChange: (sort: BusinessSort) => void;
}

export const SortBar = memo(function SortBar({ origin, sort, onChange }: SortBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption" className="min-w-28 flex-1">
        {t(`home.origins.${origin.source}`)}
      </Text>
      <View className="flex-row gap-2">
        {SORTS.map((option) => (
          <Chip
            key={option}
            label={t(`home.sorts.${option}`)}
            accessibilityLabel={t(`home.sortLabels.${option}`)}
            selected={option === sort}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
});
