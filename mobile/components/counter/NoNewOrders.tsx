import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import orderAlarm from '@/assets/order-alarm.wav';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSound } from '@/hooks/useSound';

/** The idle counter, with a button to check the device's volume, which the app cannot read. */
export function NoNewOrders({ isOpen = true }: { isOpen?: boolean }): ReactNode {
  const { t } = useTranslation();
  const sound = useSound(orderAlarm);
  return (
    <EmptyState
      icon={ConciergeBell}
      tone={isOpen ? 'brand' : 'neutral'}
      title={t('counter.empty.new.title')}
      message={t(isOpen ? 'counter.empty.new.message' : 'counter.empty.new.closed')}
      action={{
        label: t('counter.alarm.test'),
        icon: Volume2,
        variant: 'outline',
        size: 'small',
        onPress: sound.play,
      }}
    />
  );
}
