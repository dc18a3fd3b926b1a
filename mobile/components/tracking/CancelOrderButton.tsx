import type { Order } from '@freguesia/core/api/orders';
import { formatMoney } from '@freguesia/core/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useCancelOrder } from '@/hooks/useOrder';
import { confirm } from '@/lib/confirm';

export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const cancelOrder = useCancelOrder(order.id);

  async function confirmAndCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('orders.cancel.title'),
      message: t('orders.cancel.message', { amount: formatMoney(order.totalCents) }),
      confirmLabel: t('orders.cancel.action'),
      cancelLabel: t('orders.cancel.keep'),
      destructive: true,
    });
    if (isConfirmed) cancelOrder.mutate();
  }

  return (
    <Button
      variant="outline"
      label={t('orders.cancel.action')}
      loading={cancelOrder.isPending}
      onPress={confirmAndCancel}
    />
  );
}
