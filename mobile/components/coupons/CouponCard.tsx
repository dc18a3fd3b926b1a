import type { Coupon } from '@freguesia/core/api/coupons';
import { formatMoney } from '@freguesia/core/money';
import type { TFunction } from 'i18next';
import Pencil from 'lucide-react-native/icons/pencil';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StatusTone } from '@/constants/theme';
import { useSaveCoupon } from '@/hooks/useCoupons';
import { getLastValidInstant } from '@/lib/coupon-form';
import { describeCouponBenefit } from '@/lib/coupons';
import { formatDate } from '@/lib/format';
import { showErrorToast } from '@/lib/toast';

const STATUS_TONES: Record<Coupon['status'], StatusTone> = {
  active: 'success',
  not_started: 'info',
  exhausted: 'warning',
  expired: 'neutral',
  disabled: 'neutral',
};

interface CouponCardProps {
  coupon: Coupon;
  timeZone: string;
  onEdit: (coupon: Coupon) => void;
}

function describeConditions(t: TFunction, coupon: Coupon, timeZone: string): string {
  const { minOrderCents, startsAt, endsAt, maxUsesPerCustomer, firstOrderOnly } = coupon;
  const conditions = [
    minOrderCents > 0 && t('coupons.conditions.minimum', { amount: formatMoney(minOrderCents) }),
    startsAt && t('coupons.conditions.from', { date: formatDate(startsAt, timeZone) }),
    endsAt && t('coupons.conditions.until', { date: formatDate(getLastValidInstant(endsAt), timeZone) }),
    maxUsesPerCustomer && t('coupons.conditions.perCustomer', { count: maxUsesPerCustomer }),
    firstOrderOnly && t('coupons.form.firstOrderOnly'),
  ];
  return conditions.filter(Boolean).join(' · ') || t('coupons.conditions.none');
}

export const CouponCard = memo(function CouponCard({ coupon, timeZone, onEdit }: CouponCardProps): ReactNode {
  const { t } = useTranslation();
  const saveCoupon = useSaveCoupon(coupon.businessId, coupon.id);
  const { code, status, useCount: count, maxUses, isActive } = coupon;
  return (
    <Card padded={false} role="group" aria-label={code} className="grow">
      <View className="grow gap-2 p-4">
        <View className="flex-row items-center gap-3">
          <IconDisc icon={TicketPercent} tone={status === 'active' ? 'brand' : 'neutral'} size={44} />
          <View className="flex-1">
            <Text selectable variant="subheading">
              {code}
            </Text>
            <Text variant="label" tone={status === 'active' ? 'brand' : 'muted'}>
              {describeCouponBenefit(coupon)}
            </Text>
          </View>
          <IconButton
            icon={Pencil}
            variant="neutral"
            accessibilityLabel={t('coupons.editNamed', { code })}
            onPress={() => onEdit(coupon)}
          />
        </View>
        <Text variant="small">{describeConditions(t, coupon, timeZone)}</Text>
      </View>
      <View className="flex-row items-center gap-3 border-t border-divider px-4 py-1">
        <Badge label={t(`coupons.statuses.${status}`)} tone={STATUS_TONES[status]} />
        <Text variant="label" className="flex-1">
          {maxUses === null
            ? t('coupons.uses', { count })
            : t('coupons.usesOfMaximum', { used: count, count: maxUses })}
        </Text>
        <Touchable
          role="switch"
          aria-checked={isActive}
          accessibilityLabel={t('coupons.enabled', { code })}
          disabled={saveCoupon.isPending}
          onPress={() => saveCoupon.mutate({ isActive: !isActive }, { onError: showErrorToast })}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <SwitchIndicator
            tone="success"
            value={saveCoupon.isPending ? saveCoupon.variables.isActive === true : isActive}
          />
        </Touchable>
      </View>
    </Card>
  );
});
