import { FULFILMENT_MODES, type FulfilmentMode } from '@freguesia/core/order-states';
import Bike from 'lucide-react-native/icons/bike';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { SwitchField } from '@/components/form/SwitchField';
import { Card } from '@/components/ui/Card';
import { ChoiceCard } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';
import { DeliveryFields } from './DeliveryFields';

const MODE_ICONS = { pickup: Store, delivery: Bike };

export function OrderingFields(): ReactNode {
  const { t } = useTranslation();
  const { value: modes, error, setValue: setModes } = useFormField<FulfilmentMode[]>('modes');
  const { value: acceptsScheduled } = useFormField<boolean>('acceptsScheduled');

  function toggleMode(mode: FulfilmentMode): void {
    setModes(modes.includes(mode) ? modes.filter((other) => other !== mode) : [...modes, mode]);
  }

  return (
    <>
      <Card title={t('businessEditor.ordering.title')}>
        {FULFILMENT_MODES.map((mode) => (
          <ChoiceCard
            key={mode}
            role="checkbox"
            icon={MODE_ICONS[mode]}
            label={t(`common.modes.${mode}`)}
            description={t(`businessEditor.ordering.modeHints.${mode}`)}
            selected={modes.includes(mode)}
            onPress={() => toggleMode(mode)}
          />
        ))}
        <FieldError message={error && t('businessEditor.ordering.modeRequired')} />
        <View className="flex-row gap-3">
          <MoneyField name="minOrderCents" label={t('businessEditor.ordering.minOrder')} className="flex-1" />
          <NumberField
            name="prepMinutes"
            label={t('businessEditor.ordering.prepTime')}
            trailing={<Text variant="small">min</Text>}
            className="flex-1"
          />
        </View>
        <SwitchField
          name="acceptsScheduled"
          label={t('businessEditor.ordering.scheduled')}
          description={t('businessEditor.ordering.scheduledHint')}
        />
        {acceptsScheduled && (
          <NumberField
            name="slotCapacity"
            label={t('businessEditor.ordering.slotCapacity')}
            hint={t('businessEditor.ordering.slotCapacityHint')}
          />
        )}
      </Card>
      {modes.includes('delivery') && <DeliveryFields />}
    </>
  );
}
