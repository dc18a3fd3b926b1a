import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '@/components/addresses/AddressFields';
import { Card } from '@/components/ui/Card';
import type { BusinessFormValues } from '@/lib/business-editor/business-form';

export function LocationFields(): ReactNode {
  const { t } = useTranslation();
  const { modes, deliveryRadiusKm } = useFormikContext<BusinessFormValues>().values;
  return (
    <Card title={t('businessEditor.address')}>
      <AddressFields name="address" radiusKm={modes.includes('delivery') ? deliveryRadiusKm : null} />
    </Card>
  );
}
