import type { OrderStatus } from '@freguesia/core/order-states';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ORDER_STATUS_STYLES } from './order-status-styles';

export function OrderStatusBadge({
  status,
  className,
}: {
  status: OrderStatus;
  className?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.orderStatuses.${status}`)}
      tone={ORDER_STATUS_STYLES[status].tone}
      className={className}
    />
  );
}
