import type { AddressInput } from '@freguesia/core/api/addresses';
import { requireCity } from '../addresses/require-city';
import type { BusinessRow } from './tables';

/** The columns copied from a business's address, so that listing and placement need no join. */
export function deriveLocation({
  cityId,
  lat,
  lng,
}: AddressInput): Pick<BusinessRow, 'cityId' | 'lat' | 'lng' | 'timeZone'> {
  return { cityId, lat, lng, timeZone: requireCity(cityId, 'address.cityId').timeZone };
}
