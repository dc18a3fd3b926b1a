import type { Business } from '@freguesia/core/api/businesses';
import { getWeekday } from '@freguesia/core/hours';
import { formatMoney } from '@freguesia/core/money';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Card } from '@/components/ui/Card';
import { Text, type TextTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useIsFavorite } from '@/hooks/useFavorites';
import { useOrigin } from '@/hooks/useOrigin';
import {
  describeDayHours,
  describeDelivery,
  describeDistance,
  describeModes,
  describeOpenStatus,
} from '@/lib/business-format';
import { formatNumber } from '@/lib/format';
import { getServerNow } from '@/lib/server-time';
import { AboutSheet } from './AboutSheet';
import { BusinessCover, BusinessLogo, RatingFact } from './BusinessFacts';

function Figure({
  label,
  value,
  tone = 'body',
}: {
  label: string;
  value: string;
  tone?: TextTone;
}): ReactNode {
  return (
    <View accessible className="grow">
      <Text variant="caption">{label}</Text>
      <Text variant="label" weight="semibold" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

function HoursRow({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const weekday = getWeekday(getServerNow(), business.timeZone);
  const status = describeOpenStatus(business);
  const details = `${t('business.todayHours', { hours: describeDayHours(business.hours[weekday]) })} · ${describeModes(business)}`;
  return (
    <>
      <Touchable
        accessibilityLabel={`${t('business.about.title')}: ${status}, ${details}`}
        onPress={() => setIsAboutOpen(true)}
        className="flex-row items-center gap-3 border-t border-divider px-4 py-2.5"
      >
        <View className="flex-1">
          <Text variant="label" weight="semibold" tone={business.isOpen ? 'success' : 'danger'}>
            {status}
          </Text>
          <Text variant="caption">{details}</Text>
        </View>
        <ChevronRight size={20} color={colors.outline} />
      </Touchable>
      {isAboutOpen && (
        <AboutSheet business={business} today={weekday} onClose={() => setIsAboutOpen(false)} />
      )}
    </>
  );
}

export const BusinessSummaryCard = memo(function BusinessSummaryCard({
  business,
}: {
  business: Business;
}): ReactNode {
  const { t } = useTranslation();
  const origin = useOrigin();
  const isSaved = useIsFavorite(business.id);
  const delivery = describeDelivery(business, origin);
  const { ratingCount, minOrderCents, freeDeliveryAboveCents } = business;
  const details = [t(`common.categories.${business.category}`), describeDistance(business, origin)].filter(
    Boolean,
  );
  const chargesDelivery = business.modes.includes('delivery') && delivery.tone === 'body';

  return (
    <Card padded={false} className="mx-4 mt-3">
      <BusinessCover business={business} url={business.coverUrl} className="h-24 wide:h-44" />
      <FavoriteButton business={business} isSaved={isSaved} />
      <View className="flex-row gap-3 px-4">
        <BusinessLogo
          business={business}
          className="-ml-1 -mt-5 h-[76px] w-[76px] rounded-panel border-4 border-white"
        />
        <View className="flex-1 gap-0.5 pt-2.5">
          <Text role="heading" variant="heading" weight="bold">
            {business.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <View className="flex-row items-center gap-1">
              <RatingFact business={business} />
              {ratingCount > 0 && <Text variant="caption">{`(${formatNumber(ratingCount)})`}</Text>}
            </View>
            <Text variant="caption">{details.join(' · ')}</Text>
          </View>
        </View>
      </View>
      <View className="gap-2 px-4 py-3">
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          <Figure label={t('common.modes.delivery')} value={delivery.text} tone={delivery.tone} />
          <Figure
            label={t('business.minimumOrder')}
            value={minOrderCents > 0 ? formatMoney(minOrderCents) : t('business.none')}
          />
          <Figure
            label={t('business.preparation')}
            value={t('business.prepTime', { minutes: business.prepMinutes })}
          />
        </View>
        {chargesDelivery && freeDeliveryAboveCents !== null && (
          <Text variant="caption" weight="medium" tone="success">
            {t('business.freeDeliveryAbove', { price: formatMoney(freeDeliveryAboveCents) })}
          </Text>
        )}
      </View>
      <HoursRow business={business} />
    </Card>
  );
});
