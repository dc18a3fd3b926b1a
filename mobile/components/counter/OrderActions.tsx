import type { Order } from '@freguesia/core/api/orders';
import { LIMITS } from '@freguesia/core/limits';
import { getNextStatus } from '@freguesia/core/order-states';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useChangeOrderStatus } from '@/hooks/useBusinessOrders';
import { ReasonSheet } from './ReasonSheet';

const ESTIMATE_STEP_MINUTES = 5;
const MERCHANT_STEPS = [
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
  'delivered',
  'picked_up',
] as const;

/** A card stacks its estimate and buttons; a wide screen's footer has room for both on one line. */
const SIZES = {
  small: { container: '', buttons: '' },
  large: { container: 'wide:flex-row wide:items-center wide:justify-end wide:gap-8', buttons: 'wide:w-96' },
} as const;

interface OrderActionsProps {
  order: Order;
  /** The business's default estimate; undefined until it has loaded. */
  prepMinutes: number | undefined;
  size: keyof typeof SIZES;
  /** Icon buttons shown before the step's button. */
  children?: ReactNode;
}

/** Accept and Reject for a new order; afterwards one button for the next step. */
export function OrderActions({ order, prepMinutes, size, children }: OrderActionsProps): ReactNode {
  const { t } = useTranslation();
  const changeStatus = useChangeOrderStatus(order.id);
  const [chosenMinutes, setChosenMinutes] = useState<number>();
  const [isRejecting, setIsRejecting] = useState(false);
  const status = MERCHANT_STEPS.find((step) => step === getNextStatus(order));
  if (!status) return null;

  const isNew = order.status === 'paid';
  const estimateMinutes = isNew && !order.scheduledFor ? (chosenMinutes ?? prepMinutes) : undefined;
  const stepVariant = order.prepareAt ? 'outline' : 'primary';
  return (
    <View className={`gap-2 ${SIZES[size].container}`}>
      {estimateMinutes !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{t(`counter.estimate.${order.mode}`)}</Text>
          <Stepper
            accessibilityLabel={t('counter.estimate.label')}
            value={estimateMinutes}
            onChange={setChosenMinutes}
            min={ESTIMATE_STEP_MINUTES}
            max={LIMITS.prepMinutes}
            step={ESTIMATE_STEP_MINUTES}
            formatValue={(minutes) => t('counter.estimate.minutes', { minutes })}
          />
        </View>
      )}
      <View className={`flex-row flex-wrap items-center gap-2 ${SIZES[size].buttons}`}>
        {children}
        {isNew && (
          <Button
            variant="outline"
            size={size}
            label={t('counter.rejected.action')}
            disabled={changeStatus.isPending}
            onPress={() => setIsRejecting(true)}
          />
        )}
        <Button
          variant={isNew ? 'success' : stepVariant}
          size={size}
          label={t(`counter.steps.${status}`)}
          loading={changeStatus.isPending}
          onPress={() => changeStatus.mutate({ status, estimateMinutes: isNew ? chosenMinutes : undefined })}
          className="min-w-24 flex-1"
        />
      </View>
      {isNew && isRejecting && (
        <ReasonSheet order={order} status="rejected" onClose={() => setIsRejecting(false)} />
      )}
    </View>
  );
}
