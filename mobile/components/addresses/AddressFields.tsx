import type { BusinessSummary } from '@freguesia/core/api/businesses';
import type { City } from '@freguesia/core/cities';
import { LIMITS } from '@freguesia/core/limits';
import { useFormikContext } from 'formik';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { Field } from '@/components/form/Field';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useAddressFields } from '@/hooks/useAddressFields';
import { getCoordinates, maskPostalCode, NO_NUMBER } from '@/lib/address-form';
import { isOutsideDeliveryArea } from './delivery-area';
import { PinPicker } from './PinPicker';
import { StreetSearch } from './StreetSearch';

interface AddressFieldsProps {
  /** The path of an `AddressFormValues` in the surrounding form. */
  name: string;
  /** For a business's own address: draws this delivery radius around the pin. */
  radiusKm?: number | null;
  /** Where the map starts. Defaults to the user's city. */
  city?: City;
  /** For a customer's address: draws this business and its delivery area. */
  business?: BusinessSummary;
}

export function AddressFields({ name, radiusKm, city, business }: AddressFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { submitCount } = useFormikContext();
  const { address, updateAddress, selectResult, placePin, locateTypedAddress } = useAddressFields(name);
  const numberRef = useRef<TextInput>(null);
  const pin = getCoordinates(address);
  const hasNoNumber = address.number === NO_NUMBER;
  const ownArea = pin && radiusKm ? { center: pin, radiusKm } : undefined;

  return (
    <View className="gap-4">
      <StreetSearch
        cityId={address.cityId}
        onSelect={(result) => {
          selectResult(result);
          if (result.number) Keyboard.dismiss();
          else numberRef.current?.focus();
        }}
      />
      <PinPicker
        pin={pin}
        city={city}
        onPinChange={placePin}
        shop={business}
        deliveryArea={business ? { center: business, radiusKm: business.deliveryRadiusKm } : ownArea}
        hasError={submitCount > 0 && !pin}
      />
      {business && pin && isOutsideDeliveryArea(business, pin) && (
        <Notice tone="warning" message={t('addresses.outsideArea', { name: business.name })} />
      )}
      <Field
        name={`${name}.street`}
        label={t('addresses.fields.street')}
        autoCapitalize="words"
        onBlur={() => locateTypedAddress()}
      />
      <Field
        ref={numberRef}
        name={`${name}.number`}
        label={t('addresses.fields.number')}
        keyboardType="numbers-and-punctuation"
        onChangeText={(number) => locateTypedAddress({ number })}
        trailing={
          <Chip
            label={t('addresses.fields.noNumber')}
            selected={hasNoNumber}
            onPress={() => updateAddress({ number: hasNoNumber ? '' : NO_NUMBER })}
          />
        }
      />
      <Field
        name={`${name}.complement`}
        label={t('addresses.fields.complement')}
        placeholder={t('addresses.fields.complementExample')}
      />
      <View className="flex-row flex-wrap gap-3">
        <Field
          name={`${name}.district`}
          label={t('addresses.fields.district')}
          autoCapitalize="words"
          className="min-w-36 flex-[3]"
        />
        <Field
          name={`${name}.postalCode`}
          label={t('addresses.fields.postalCode')}
          placeholder="00000-000"
          inputMode="numeric"
          autoComplete="postal-code"
          formatText={maskPostalCode}
          onChangeText={(postalCode) => locateTypedAddress({ postalCode })}
          className="min-w-32 flex-[2]"
        />
      </View>
      <Field
        name={`${name}.reference`}
        label={t('addresses.fields.reference')}
        placeholder={t('addresses.fields.referenceExample')}
        maxLength={LIMITS.noteLength}
      />
    </View>
  );
}
