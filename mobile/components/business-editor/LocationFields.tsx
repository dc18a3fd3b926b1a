import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '@/components/addresses/AddressFields';
import { CitySearchSheet } from '@/components/city/CitySearchSheet';
import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryState';
import { SelectButton } from '@/components/ui/SelectButton';
import { useCityList } from '@/hooks/useCityList';
import { useFormField } from '@/hooks/useFormField';
import type { BusinessFormValues } from '@/lib/business-editor/business-form';
import { formatCity } from '@/lib/format';

export function LocationFields(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<BusinessFormValues>();
  const { value: cityId, error } = useFormField<string>('address.cityId');
  const [isSearching, setIsSearching] = useState(false);
  const cityList = useCityList();
  const city = cityList.data?.findCity(cityId);

  function selectCity(selectedId: string): void {
    // The pin belongs to the previous city.
    if (selectedId !== cityId)
      void setFieldValue('address', { ...values.address, cityId: selectedId, lat: null, lng: null });
    setIsSearching(false);
  }

  return (
    <Card title={t('businessEditor.address')}>
      <SelectButton
        label={t('businessEditor.city')}
        value={city && formatCity(city)}
        placeholder={t('city.search')}
        error={error}
        onPress={() => setIsSearching(true)}
      />
      {!cityList.data && <QueryFallback query={cityList} />}
      {city && (
        <AddressFields
          key={city.id}
          name="address"
          city={city}
          radiusKm={values.modes.includes('delivery') ? values.deliveryRadiusKm : null}
        />
      )}
      {isSearching && <CitySearchSheet onSelect={selectCity} onClose={() => setIsSearching(false)} />}
    </Card>
  );
}
