import type { Business } from '@freguesia/core/api/businesses';
import type { Coupon } from '@freguesia/core/api/coupons';
import Plus from 'lucide-react-native/icons/plus';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCoupons } from '@/hooks/useCoupons';
import { useIsWide } from '@/hooks/useIsWide';
import { useMyBusiness } from '@/hooks/useMyBusiness';
import { CouponCard } from './CouponCard';
import { CouponFormSheet } from './CouponFormSheet';

function CouponList({ business, columnCount }: { business: Business; columnCount: number }): ReactNode {
  const { t } = useTranslation();
  const coupons = useCoupons(business.id);
  const [editor, setEditor] = useState<{ coupon?: Coupon }>();
  const editCoupon = useCallback((coupon: Coupon) => setEditor({ coupon }), []);
  const renderCoupon = useCallback(
    (coupon: Coupon) => <CouponCard coupon={coupon} timeZone={business.timeZone} onEdit={editCoupon} />,
    [business.timeZone, editCoupon],
  );
  const createAction = { label: t('coupons.create'), icon: Plus, onPress: () => setEditor({}) };
  return (
    <>
      <PagedList
        query={coupons}
        renderItem={renderCoupon}
        keyExtractor={(coupon) => coupon.id}
        columnCount={columnCount}
        header={
          Boolean(coupons.items?.length) && (
            <View className="flex-row flex-wrap items-center gap-3">
              <Text variant="small" className="min-w-36 flex-1">
                {t('coupons.funding')}
              </Text>
              <Button variant="outline" size="small" {...createAction} />
            </View>
          )
        }
        empty={
          <EmptyState
            icon={TicketPercent}
            title={t('coupons.empty.title')}
            message={t('coupons.empty.message')}
            action={createAction}
          />
        }
      />
      {editor && (
        <CouponFormSheet business={business} coupon={editor.coupon} onClose={() => setEditor(undefined)} />
      )}
    </>
  );
}

export function CouponsScreen(): ReactNode {
  const business = useMyBusiness();
  const columnCount = useIsWide() ? 2 : 1;
  return (
    <Screen scroll={!business.data} width="wide">
      {business.data ? (
        <CouponList business={business.data} columnCount={columnCount} />
      ) : (
        <QueryFallback query={business} skeleton={<SkeletonList columnCount={columnCount} />} />
      )}
    </Screen>
  );
}
