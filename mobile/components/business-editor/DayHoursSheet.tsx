import { daySlotsSchema } from '@freguesia/core/api/businesses';
import { WEEKDAYS, type HoursSlot, type Weekday } from '@freguesia/core/hours';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useFormField } from '@/hooks/useFormField';
import { DAY_MODES, DEFAULT_SLOT, getDayMode, toDaySlots } from '@/lib/business-editor/hours-form';
import { SlotFields } from './SlotFields';

const dayFormSchema = z.object({ slots: daySlotsSchema });

function CopyTargetsField({ sourceWeekday }: { sourceWeekday: Weekday }): ReactNode {
  const { t } = useTranslation();
  const { value: targets, setValue } = useFormField<Weekday[]>('copyTargets');
  const otherWeekdays = WEEKDAYS.filter((weekday) => weekday !== sourceWeekday);
  const areAllSelected = targets.length === otherWeekdays.length;
  return (
    <View className="gap-0.5">
      <Text variant="label">{t('businessEditor.hours.copyTo')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          label={t('businessEditor.hours.everyDay')}
          selected={areAllSelected}
          onPress={() => setValue(areAllSelected ? [] : otherWeekdays)}
        />
        {otherWeekdays.map((weekday) => (
          <Chip
            key={weekday}
            label={t(`businessEditor.hours.weekdays.${weekday}`)}
            selected={targets.includes(weekday)}
            onPress={() =>
              setValue(
                targets.includes(weekday)
                  ? targets.filter((target) => target !== weekday)
                  : [...targets, weekday],
              )
            }
          />
        ))}
      </View>
    </View>
  );
}

interface DayHoursSheetProps {
  weekday: Weekday;
  slots: HoursSlot[];
  /** `weekdays` holds `weekday` and the days that it is copied to. */
  onApply: (slots: HoursSlot[], weekdays: Weekday[]) => void;
  onClose: () => void;
}

export function DayHoursSheet({ weekday, slots, onApply, onClose }: DayHoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const initialMode = getDayMode(slots);
  const form = useForm({
    initialValues: {
      mode: initialMode,
      slots: initialMode === 'slots' ? slots : [DEFAULT_SLOT],
      copyTargets: [] as Weekday[],
    },
    schema: dayFormSchema,
    toInput: (values) => ({ slots: toDaySlots(values.mode, values.slots) }),
    onSubmit: (output): void => onApply(output.slots, [weekday, ...form.values.copyTargets]),
  });
  return (
    <FormikProvider value={form}>
      <Sheet
        visible
        title={t(`businessEditor.hours.weekdays.${weekday}`)}
        hasUnsavedChanges={form.dirty}
        onClose={onClose}
        footer={<SubmitButton label={t('businessEditor.hours.apply')} />}
      >
        <SegmentedControl
          accessibilityLabel={t('businessEditor.hours.title')}
          options={DAY_MODES.map((value) => ({ value, label: t(`businessEditor.hours.modes.${value}`) }))}
          value={form.values.mode}
          onChange={(mode) => form.setFieldValue('mode', mode)}
        />
        {form.values.mode === 'slots' && <SlotFields />}
        <CopyTargetsField sourceWeekday={weekday} />
      </Sheet>
    </FormikProvider>
  );
}
