import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCardPayment } from '@/hooks/useOrder';

export function CardPrompt({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const { payByCard, isOpening } = useCardPayment();
  const isOnline = useIsOnline();
  return (
    <Card>
      <Button
        icon={CreditCard}
        label={t('checkout.card.open')}
        loading={isOpening}
        disabled={!isOnline}
        onPress={() => payByCard(orderId)}
      />
      <Text variant="small" className="text-center">
        {t('checkout.card.instructions')}
      </Text>
    </Card>
  );
}
