import type { City } from '@freguesia/core/cities';
import type { Coordinates } from '@freguesia/core/distance';
import { useMutation } from '@tanstack/react-query';
import { Accuracy } from 'expo-location';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationNotice } from '@/components/city/LocationNotice';
import { LocationMap } from '@/components/map/LocationMap';
import { IS_MAP_AVAILABLE, type MapProps } from '@/components/map/map-props';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { useUser } from '@/hooks/useUser';
import { getCoordinates } from '@/lib/address-form';
import { requestPosition } from '@/lib/location';

interface PinPickerProps extends Pick<MapProps, 'pin' | 'deliveryArea' | 'shop'> {
  onPinChange: (position: Coordinates) => void;
  hasError: boolean;
  /** Defaults to the user's city. */
  city?: City;
}

/** Places an address by map or by the device's position. With no map, the city centre is the last resort. */
export function PinPicker({ hasError, city: addressCity, ...mapProps }: PinPickerProps): ReactNode {
  const { pin, onPinChange } = mapProps;
  const { t } = useTranslation();
  const user = useUser();
  const city = addressCity ?? user.city;
  const cityCenter = city && getCoordinates(city);
  const locate = useMutation({
    mutationFn: () => requestPosition(Accuracy.High),
    onSuccess: (result) => result.status === 'found' && onPinChange(result.position),
  });

  return (
    <View className="gap-2">
      <LocationMap
        // The shop may load after the map, which then reopens on its delivery area.
        key={mapProps.shop?.name}
        accessibilityLabel={t('addresses.map.label')}
        defaultCenter={cityCenter}
        className="h-56 wide:h-72"
        {...mapProps}
      />
      {hasError && (
        <FieldError
          message={t(IS_MAP_AVAILABLE ? 'addresses.pin.required' : 'addresses.pin.requiredWithoutMap')}
        />
      )}
      {IS_MAP_AVAILABLE && !hasError && (
        <Text variant="caption" className="text-center">
          {t(pin ? 'addresses.pin.adjustHint' : 'addresses.pin.placeHint')}
        </Text>
      )}
      {!IS_MAP_AVAILABLE && pin && <Notice tone="success" message={t('addresses.pin.placed')} />}
      <Button
        variant="soft"
        size="small"
        icon={LocateFixed}
        label={t('addresses.pin.useMyLocation')}
        loading={locate.isPending}
        onPress={locate.mutate}
      />
      {locate.data && locate.data.status !== 'found' && <LocationNotice status={locate.data.status} />}
      {!IS_MAP_AVAILABLE && hasError && cityCenter && (
        <Button
          variant="text"
          size="small"
          label={t('addresses.pin.useCityCenter')}
          onPress={() => onPinChange(cityCenter)}
        />
      )}
    </View>
  );
}
