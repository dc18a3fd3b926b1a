import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useReorder } from '@/hooks/useReorder';
import type { RepeatableOrder } from '@/lib/cart/reorder';

interface ReorderButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'icon' | 'className'> {
  order: RepeatableOrder;
}

export function ReorderButton({ order, ...props }: ReorderButtonProps): ReactNode {
  const { t } = useTranslation();
  const reorder = useReorder();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const openPath = isInsideTabs ? router.navigate : router.dismissTo;
  return (
    <Button
      label={t('orders.reorder')}
      accessibilityLabel={t('orders.reorderFrom', { business: order.business.name })}
      icon={RotateCcw}
      loading={reorder.isPending}
      onPress={() => reorder.mutate(order, { onSuccess: (isFilled) => isFilled && openPath('/cart') })}
      {...props}
    />
  );
}
