import type { Business } from '@freguesia/core/api/businesses';
import { MINUTE_MS, SECOND_MS } from '@freguesia/core/durations';
import Power from 'lucide-react-native/icons/power';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { usePauseBusiness, useUpdateBusiness } from '@/hooks/useBusinessMutations';
import { useServerNow } from '@/hooks/useServerNow';
import { formatTime } from '@/lib/format';
import { showErrorToast } from '@/lib/toast';

const PAUSE_MINUTES = [15, 30, 60];

export function PauseSheet({ business, onClose }: { business: Business; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(10 * SECOND_MS);
  const pause = usePauseBusiness(business.id);
  const update = useUpdateBusiness(business.id);
  const callbacks = { onSuccess: onClose, onError: showErrorToast };
  const spinner = <ActivityIndicator aria-hidden color={colors.brand} />;
  return (
    <Sheet visible title={t('businessEditor.pause.title')} onClose={onClose}>
      <Text variant="small">{t('businessEditor.pause.hint')}</Text>
      <View>
        {PAUSE_MINUTES.map((minutes) => (
          <ListRow
            key={minutes}
            icon={Timer}
            label={t('businessEditor.pause.duration', { minutes })}
            description={t('businessEditor.pause.endsAt', {
              time: formatTime(now.getTime() + minutes * MINUTE_MS, business.timeZone),
            })}
            trailing={pause.isPending && pause.variables === minutes && spinner}
            onPress={() => pause.mutate(minutes, callbacks)}
          />
        ))}
        <ListRow
          destructive
          icon={Power}
          label={t('businessEditor.pause.close')}
          description={t('businessEditor.pause.closeHint')}
          trailing={update.isPending && spinner}
          onPress={() => update.mutate({ isOpenManual: false }, callbacks)}
        />
      </View>
    </Sheet>
  );
}
