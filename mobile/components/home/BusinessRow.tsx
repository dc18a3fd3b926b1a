import type { BusinessSummary } from '@freguesia/core/api/businesses';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BusinessLogo, DeliveryFact, RatingFact } from '@/components/business/BusinessFacts';
import { openBusiness } from '@/components/business/open-business';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import {
  describeBusiness,
  describeDistance,
  describeMinimum,
  describeOpenStatus,
  type Origin,
} from '@/lib/business-format';

/** The facts of a business's card in one row, for search results. */
export function BusinessRow({
  business,
  origin,
}: {
  business: BusinessSummary;
  origin: Origin | null;
}): ReactNode {
  const distance = describeDistance(business, origin);
  return (
    <Touchable
      accessibilityLabel={describeBusiness(business, origin)}
      onPress={() => openBusiness(business.id)}
      className="flex-row items-center gap-3 p-3"
    >
      <BusinessLogo business={business} className="h-14 w-14 rounded-card" />
      <View className="flex-1 gap-0.5">
        <Text variant="label" weight="semibold" tone="ink" numberOfLines={2}>
          {business.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View className="flex-row items-center gap-1">
            <RatingFact business={business} />
            {distance && <Text variant="caption">{`· ${distance}`}</Text>}
          </View>
          <DeliveryFact business={business} origin={origin} />
        </View>
        <Text variant="caption">
          <Text variant="caption" weight="medium" tone={business.isOpen ? 'success' : 'maroon'}>
            {describeOpenStatus(business)}
          </Text>
          <Text variant="caption">{` · ${describeMinimum(business)}`}</Text>
        </Text>
      </View>
      <ChevronRight size={20} color={colors.outline} />
    </Touchable>
  );
}
