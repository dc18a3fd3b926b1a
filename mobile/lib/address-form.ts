import type { AddressFields } from '@freguesia/core/api/addresses';
import type { Coordinates } from '@freguesia/core/distance';
import { formatWithMask, Masks } from 'react-native-mask-input';

/** "Sem número": what a Brazilian address says in place of a house number. */
export const NO_NUMBER = 's/n';

/** The coordinates are null until the pin is placed. */
export type AddressFormValues = Omit<AddressFields, 'lat' | 'lng'> & {
  lat: number | null;
  lng: number | null;
};

export function createEmptyAddress(cityId: string): AddressFormValues {
  return {
    label: '',
    street: '',
    number: '',
    complement: '',
    district: '',
    cityId,
    postalCode: '',
    lat: null,
    lng: null,
    reference: '',
  };
}

export function getCoordinates({ lat, lng }: Pick<AddressFormValues, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function maskPostalCode(text: string): string {
  return formatWithMask({ text: text.replace(/\D/g, ''), mask: Masks.ZIP_CODE }).masked;
}
