import type { HoursSlot } from '@freguesia/core/hours';
import { LIMITS } from '@freguesia/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RepeatedFields } from '@/components/form/RepeatedFields';
import { TextField } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';
import { isOvernightSlot, normalizeTime } from '@/lib/business-editor/hours-form';

const EMPTY_SLOT: HoursSlot = ['', ''];

function TimeField({ name, ...props }: { name: string; label: string; hint?: string }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string>(name);
  return (
    <TextField
      inputMode="numeric"
      placeholder="00:00"
      selectTextOnFocus
      value={value}
      error={error && t('businessEditor.hours.invalidTime')}
      onChangeText={setValue}
      onBlur={() => normalizeTime(value) !== value && setValue(normalizeTime(value))}
      className="flex-1"
      {...props}
    />
  );
}

export function SlotFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <RepeatedFields
      name="slots"
      emptyRow={EMPTY_SLOT}
      minCount={1}
      maxCount={LIMITS.slotsPerDay}
      addLabel={t('businessEditor.hours.addSlot')}
      getRowLabel={(number) => t('businessEditor.hours.slot', { number })}
    >
      {(path, slot) => (
        <>
          <TimeField name={`${path}.0`} label={t('businessEditor.hours.opens')} />
          <TimeField
            name={`${path}.1`}
            label={t('businessEditor.hours.closes')}
            hint={isOvernightSlot(slot) ? t('businessEditor.hours.nextDay') : undefined}
          />
        </>
      )}
    </RepeatedFields>
  );
}
