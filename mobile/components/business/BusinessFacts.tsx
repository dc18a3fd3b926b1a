import type { BusinessSummary } from '@freguesia/core/api/businesses';
import Bike from 'lucide-react-native/icons/bike';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/category-icons';
import { colors } from '@/constants/theme';
import { describeDelivery, type Origin } from '@/lib/business-format';
import { formatNumber } from '@/lib/format';

interface BusinessPictureProps {
  business: BusinessSummary;
  className: string;
}

export function BusinessLogo({ business, className }: BusinessPictureProps): ReactNode {
  return (
    <Photo
      url={business.logoUrl}
      accessibilityLabel={null}
      fallbackIcon={CATEGORY_ICONS[business.category]}
      className={className}
    />
  );
}

/** Without a photo, draws the category's icon as a watermark, clear of the logo and the favorite button. */
export function BusinessCover({
  business,
  url = business.coverThumbnailUrl,
  className,
}: BusinessPictureProps & { url?: string | null }): ReactNode {
  if (url)
    return (
      <Photo
        url={url}
        accessibilityLabel={null}
        fallbackIcon={CATEGORY_ICONS[business.category]}
        className={className}
      />
    );
  const Icon = CATEGORY_ICONS[business.category];
  return (
    <View className={`overflow-hidden bg-brand-soft ${className}`}>
      <View className="absolute -bottom-3 left-[42%] -rotate-12">
        <Icon size={80} strokeWidth={1.25} color={colors.pink} />
      </View>
    </View>
  );
}

export function RatingFact({ business }: { business: BusinessSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Star size={14} color={colors.star} fill={colors.starFill} />
      <Text variant="caption" weight="semibold" tone="warning">
        {business.ratingCount > 0 ? formatNumber(business.ratingAvg, 1) : t('business.new')}
      </Text>
    </View>
  );
}

export function DeliveryFact({
  business,
  origin,
}: {
  business: BusinessSummary;
  origin: Origin | null;
}): ReactNode {
  const { text, tone } = describeDelivery(business, origin);
  const Icon = business.modes.includes('delivery') ? Bike : ShoppingBag;
  return (
    <View className="flex-row items-center gap-1">
      <Icon size={14} color={colors[tone]} />
      <Text variant="caption" weight="medium" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
