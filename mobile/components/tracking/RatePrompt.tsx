import type { Order } from '@freguesia/core/api/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewSheet } from '@/components/reviews/ReviewSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StarsInput } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';

export function RatePrompt({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const [form, setForm] = useState<{ initialStars?: number }>();
  return (
    <>
      {order.isReviewed ? (
        <Notice tone="success" message={t('orders.rate.done')} />
      ) : (
        <Card padded={false} className="gap-1 p-4">
          <Text role="heading" aria-level={2} variant="heading" className="text-center">
            {t('orders.rate.title')}
          </Text>
          <Text variant="small" className="text-center">
            {t('orders.rate.message')}
          </Text>
          <StarsInput
            accessibilityLabel={t('orders.rate.title')}
            value={0}
            onChange={(initialStars) => setForm({ initialStars })}
          />
          <Button variant="soft" size="small" label={t('orders.rate.action')} onPress={() => setForm({})} />
        </Card>
      )}
      {form && (
        <ReviewSheet order={order} initialStars={form.initialStars} onClose={() => setForm(undefined)} />
      )}
    </>
  );
}
