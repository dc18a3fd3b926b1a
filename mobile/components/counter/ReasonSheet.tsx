import type { Order } from '@freguesia/core/api/orders';
import { LIMITS } from '@freguesia/core/limits';
import { formatMoney, sumCents } from '@freguesia/core/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useChangeOrderStatus } from '@/hooks/useBusinessOrders';

const SUGGESTED_REASONS = {
  rejected: ['soldOut', 'tooBusy', 'closing', 'noCourier'],
  cancelled: ['customerAsked', 'customerAbsent', 'soldOut', 'noCourier'],
} as const;

interface ReasonSheetProps {
  order: Order;
  status: keyof typeof SUGGESTED_REASONS;
  onClose: () => void;
}

/** Asks why, then rejects or cancels the order. */
export function ReasonSheet({ order, status, onClose }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const changeStatus = useChangeOrderStatus(order.id);
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isBlank = reason.trim() === '';
  const refundCents = order.totalCents - sumCents(order.refunds.map((refund) => refund.amountCents));
  const suggestions: string[] = SUGGESTED_REASONS[status]
    .filter((key) => key !== 'noCourier' || order.mode === 'delivery')
    .map((key) => t(`counter.reasons.${key}`));

  function submitReason(): void {
    setHasSubmitted(true);
    if (!isBlank) changeStatus.mutate({ status, reason }, { onSuccess: onClose });
  }

  return (
    <Sheet
      visible
      title={t(`counter.${status}.title`, { code: order.code })}
      onClose={onClose}
      hasUnsavedChanges={!isBlank && !suggestions.includes(reason)}
      footer={
        <Button
          variant="danger"
          label={t(`counter.${status}.confirm`)}
          loading={changeStatus.isPending}
          onPress={submitReason}
        />
      }
    >
      <Text variant="small">{t('counter.reasons.hint', { amount: formatMoney(refundCents) })}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            selected={suggestion === reason}
            onPress={() => setReason(suggestion)}
          />
        ))}
      </View>
      <TextField
        label={t('counter.reasons.label')}
        value={reason}
        onChangeText={setReason}
        multiline
        maxLength={LIMITS.reasonLength}
        error={hasSubmitted && isBlank ? t('counter.reasons.required') : undefined}
      />
    </Sheet>
  );
}
