import { WEEKDAYS, type Hours, type HoursSlot, type Weekday } from '@freguesia/core/hours';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useFormField } from '@/hooks/useFormField';
import { getDayMode } from '@/lib/business-editor/hours-form';
import { DayHoursSheet } from './DayHoursSheet';

export function HoursFields(): ReactNode {
  const { t } = useTranslation();
  const { value: hours, setValue } = useFormField<Hours>('hours');
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);

  function describeSlots(slots: HoursSlot[]): string[] {
    const mode = getDayMode(slots);
    return mode === 'slots' ? slots.map((slot) => slot.join('–')) : [t(`businessEditor.hours.modes.${mode}`)];
  }

  function applySlots(slots: HoursSlot[], weekdays: Weekday[]): void {
    setValue({ ...hours, ...Object.fromEntries(weekdays.map((weekday) => [weekday, slots])) });
    setEditedWeekday(null);
  }

  return (
    <Card title={t('businessEditor.hours.title')}>
      <View className="-mb-2">
        {WEEKDAYS.map((weekday) => (
          <Touchable
            key={weekday}
            accessibilityLabel={[
              t(`businessEditor.hours.weekdays.${weekday}`),
              ...describeSlots(hours[weekday]),
            ].join(', ')}
            onPress={() => setEditedWeekday(weekday)}
            className="min-h-12 flex-row items-center gap-2 border-t border-divider py-2"
          >
            <Text weight="medium" className="flex-1">
              {t(`businessEditor.hours.weekdays.${weekday}`)}
            </Text>
            <Text variant={hours[weekday].length > 0 ? 'label' : 'small'} className="text-right">
              {describeSlots(hours[weekday]).join('\n')}
            </Text>
            <ChevronRight size={20} color={colors.outline} />
          </Touchable>
        ))}
      </View>
      {WEEKDAYS.every((weekday) => hours[weekday].length === 0) && (
        <Notice tone="warning" message={t('businessEditor.hours.neverOpen')} />
      )}
      {editedWeekday !== null && (
        <DayHoursSheet
          weekday={editedWeekday}
          slots={hours[editedWeekday]}
          onApply={applySlots}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </Card>
  );
}
