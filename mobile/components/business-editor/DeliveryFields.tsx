import { LIMITS } from '@freguesia/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { RepeatedFields } from '@/components/form/RepeatedFields';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import type { DeliveryBandValues } from '@/lib/business-editor/business-form';

const EMPTY_BAND: DeliveryBandValues = { upToKm: null, feeCents: null };

function DistanceField(props: { name: string; label: string }): ReactNode {
  return (
    <NumberField
      inputMode="decimal"
      trailing={<Text variant="small">km</Text>}
      className="flex-1"
      {...props}
    />
  );
}

export function DeliveryFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('common.modes.delivery')}>
      <View className="flex-row gap-3">
        <DistanceField name="deliveryRadiusKm" label={t('businessEditor.delivery.radius')} />
        <MoneyField name="deliveryFeeCents" label={t('businessEditor.delivery.fee')} className="flex-1" />
      </View>
      <MoneyField
        name="freeDeliveryAboveCents"
        label={t('businessEditor.delivery.freeAbove')}
        hint={t('businessEditor.delivery.freeAboveHint')}
        placeholder=""
      />
      <Divider />
      <View>
        <Text weight="medium">{t('businessEditor.delivery.bands')}</Text>
        <Text variant="small">{t('businessEditor.delivery.bandsHint')}</Text>
      </View>
      <RepeatedFields
        name="deliveryBands"
        emptyRow={EMPTY_BAND}
        minCount={0}
        maxCount={LIMITS.deliveryBands}
        addLabel={t('businessEditor.delivery.addBand')}
        getRowLabel={(number) => t('businessEditor.delivery.band', { number })}
      >
        {(path) => (
          <>
            <DistanceField name={`${path}.upToKm`} label={t('businessEditor.delivery.bandDistance')} />
            <MoneyField
              name={`${path}.feeCents`}
              label={t('businessEditor.delivery.bandFee')}
              className="flex-1"
            />
          </>
        )}
      </RepeatedFields>
    </Card>
  );
}
