import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getApiError, getErrorMessage, isNetworkError } from '@/lib/errors';

export function PlacementError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const code = getApiError(error)?.code;
  const concernsOtherOrders = code === 'too_many_unpaid_orders' || code === 'idempotency_key_reused';
  return (
    <Notice tone="danger" message={isNetworkError(error) ? t('checkout.noReply') : getErrorMessage(error)}>
      {concernsOtherOrders && (
        <Button
          size="small"
          variant="outline"
          label={t('checkout.seeOrders')}
          onPress={() => router.dismissTo('/orders')}
          className="mt-1 self-start"
        />
      )}
    </Notice>
  );
}
