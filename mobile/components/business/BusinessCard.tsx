import type { BusinessSummary } from '@freguesia/core/api/businesses';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import {
  describeBusiness,
  describeDistance,
  describeMinimum,
  describeNextOpening,
  type Origin,
} from '@/lib/business-format';
import { BusinessCover, BusinessLogo, DeliveryFact, RatingFact } from './BusinessFacts';
import { openBusiness } from './open-business';

interface BusinessCardProps {
  business: BusinessSummary;
  origin: Origin | null;
  /** Sets the facts in a row, for a card as wide as the screen. */
  isWide?: boolean;
  /** Further controls. They are siblings of the card's own button, because controls must not nest. */
  children?: ReactNode;
}

export const BusinessCard = memo(function BusinessCard({
  business,
  origin,
  isWide = false,
  children,
}: BusinessCardProps): ReactNode {
  const { t } = useTranslation();
  const distance = describeDistance(business, origin);
  const nextOpening = describeNextOpening(business);
  return (
    <Card padded={false} className="grow">
      <Touchable
        accessibilityLabel={describeBusiness(business, origin)}
        onPress={() => openBusiness(business.id)}
        className="grow"
      >
        <BusinessCover
          business={business}
          className={`h-20 ${business.isOpen ? 'opacity-100' : 'opacity-40'}`}
        />
        <View className="gap-1 px-3 pb-3">
          <View className="flex-row items-end justify-between gap-2">
            <BusinessLogo
              business={business}
              className="-ml-0.5 -mt-6 h-12 w-12 rounded-card border-2 border-white"
            />
            <View className="flex-row items-center gap-1">
              <View className={`h-1.5 w-1.5 rounded-full ${business.isOpen ? 'bg-success' : 'bg-maroon'}`} />
              <Text variant="caption" weight="semibold" tone={business.isOpen ? 'success' : 'maroon'}>
                {t(business.isOpen ? 'business.open' : 'business.closed')}
              </Text>
            </View>
          </View>
          <Text variant={isWide ? 'subheading' : 'label'} weight="semibold" tone="ink" numberOfLines={2}>
            {business.name}
          </Text>
          <View className={isWide ? 'flex-row flex-wrap gap-x-3 gap-y-1' : 'gap-1'}>
            <View className="flex-row flex-wrap items-center gap-x-1">
              <RatingFact business={business} />
              {distance && <Text variant="caption">{`· ${distance}`}</Text>}
            </View>
            <DeliveryFact business={business} origin={origin} />
            <View className="flex-row items-center gap-1">
              <Wallet size={14} color={colors.muted} />
              <Text variant="caption" className="shrink">
                {describeMinimum(business)}
              </Text>
            </View>
            {nextOpening && (
              <View className="flex-row items-center gap-1">
                <Clock size={14} color={colors.maroon} />
                <Text variant="caption" weight="medium" tone="maroon" className="shrink">
                  {nextOpening}
                </Text>
              </View>
            )}
          </View>
        </View>
      </Touchable>
      {children}
    </Card>
  );
});
