import type { Business } from '@freguesia/core/api/businesses';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Text, type TextTone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUpdateBusiness } from '@/hooks/useBusinessMutations';
import { formatTime } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { PauseSheet } from './PauseSheet';

function describeStatus(business: Business): { label: string; detail?: string; tone: TextTone } {
  if (business.isOpen) return { label: i18n.t('businessEditor.status.open'), tone: 'success' };
  if (business.reopenAt) {
    const time = formatTime(business.reopenAt, business.timeZone);
    return {
      label: i18n.t('businessEditor.status.paused'),
      detail: i18n.t('businessEditor.status.until', { time }),
      tone: 'warning',
    };
  }
  const label = i18n.t('businessEditor.status.closed');
  return business.isOpenManual
    ? { label, detail: i18n.t('businessEditor.status.outsideHours'), tone: 'muted' }
    : { label, tone: 'danger' };
}

/** Switching on reopens at once; switching off asks for how long. */
export function OpenSwitch({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { mutate: updateBusiness, isPending } = useUpdateBusiness(business.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, detail, tone } = describeStatus(business);

  function toggleSwitch(): void {
    if (business.isOpenManual) setIsSheetVisible(true);
    else updateBusiness({ isOpenManual: true }, { onError: showErrorToast });
  }

  return (
    <>
      <Touchable
        role="switch"
        accessibilityLabel={[t('businessEditor.status.switch'), label, detail].filter(Boolean).join(', ')}
        aria-checked={business.isOpenManual}
        aria-busy={isPending}
        disabled={isPending}
        onPress={toggleSwitch}
        className={`min-h-11 flex-row items-center gap-2 pl-1 ${isPending ? 'opacity-60' : ''}`}
      >
        <View className="items-end">
          <Text variant="label" weight="semibold" tone={tone} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
          {detail ? (
            <Text variant="caption" maxFontSizeMultiplier={1.2}>
              {detail}
            </Text>
          ) : null}
        </View>
        <SwitchIndicator tone="success" value={business.isOpenManual} />
      </Touchable>
      {isSheetVisible && <PauseSheet business={business} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
