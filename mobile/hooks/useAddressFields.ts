import { postalCodeSchema } from '@freguesia/core/api/addresses';
import type { GeocodeResult } from '@freguesia/core/api/streets';
import { calculateDistanceKm, type Coordinates } from '@freguesia/core/distance';
import { containsAllWords, normalizeSearchText } from '@freguesia/core/search-text';
import { getIn, setIn, useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { getCoordinates, type AddressFormValues } from '@/lib/address-form';
import { formatStreetLine } from '@/lib/address-format';
import { fetchGeocodeResults, fetchNearbyStreets } from './useStreets';

const MAX_PIN_TO_STREET_KM = 0.08;

interface AddressFieldsState {
  address: AddressFormValues;
  updateAddress: (changes: Partial<AddressFormValues>) => void;
  selectResult: (result: GeocodeResult) => void;
  /** Fixes the pin where the user put it, and names its street if none is typed yet. */
  placePin: (position: Coordinates) => Promise<void>;
  /** Looks up the typed address with `changes` applied, to move the pin and fill blank fields. */
  locateTypedAddress: (changes?: Partial<AddressFormValues>) => Promise<void>;
}

async function findTypedAddress(address: AddressFormValues): Promise<GeocodeResult | undefined> {
  const postalCode = postalCodeSchema.safeParse(address.postalCode).data;
  const street = normalizeSearchText(address.street);
  if (street) {
    const results = await fetchGeocodeResults(address.cityId, formatStreetLine(address));
    return (
      results.find(
        (result) =>
          result.postalCode === postalCode &&
          containsAllWords(normalizeSearchText(result.street), street.split(' ')),
      ) ?? results.find((result) => normalizeSearchText(result.street) === street)
    );
  }
  if (!postalCode) return undefined;
  const results = await fetchGeocodeResults(address.cityId, postalCode);
  // A small town has one postal code for all its streets.
  return results.every((result) => result.street === results[0]?.street) ? results[0] : undefined;
}

function fillBlankFields(
  address: AddressFormValues,
  source: Pick<GeocodeResult, 'street' | 'district' | 'postalCode'>,
): AddressFormValues {
  return {
    ...address,
    street: address.street || source.street,
    district: address.district || source.district,
    postalCode: address.postalCode || source.postalCode,
  };
}

/** Keeps the pin and the typed fields of the address `name` in step. A failed lookup leaves manual entry as it is. */
export function useAddressFields(name: string): AddressFieldsState {
  const { values, setValues } = useFormikContext<object>();
  const address: AddressFormValues = getIn(values, name);
  const isPinFixed = useRef(false);
  // A saved pin may have been placed by hand, so it is kept for the street and number it was saved with.
  const [savedAddress] = useState(address);
  const latestLookupId = useRef(0);

  function setAddress(getNext: (current: AddressFormValues) => AddressFormValues): void {
    void setValues((current: object) => setIn(current, name, getNext(getIn(current, name))));
  }

  function updateAddress(changes: Partial<AddressFormValues>): void {
    setAddress((current) => ({ ...current, ...changes }));
  }

  function selectResult(result: GeocodeResult): void {
    latestLookupId.current += 1;
    isPinFixed.current = false;
    updateAddress({ ...result, number: result.number ?? '' });
  }

  async function placePin(position: Coordinates): Promise<void> {
    const lookupId = ++latestLookupId.current;
    isPinFixed.current = true;
    updateAddress(position);
    const [street] = await fetchNearbyStreets(position).catch(() => []);
    const point = street?.points[0];
    if (lookupId !== latestLookupId.current || !point) return;
    if (calculateDistanceKm(position, point) > MAX_PIN_TO_STREET_KM) return;
    setAddress((current) => (current.street ? current : fillBlankFields(current, street)));
  }

  async function locateTypedAddress(changes?: Partial<AddressFormValues>): Promise<void> {
    const lookupId = ++latestLookupId.current;
    const typedAddress = { ...address, ...changes };
    const savedPin =
      formatStreetLine(typedAddress) === formatStreetLine(savedAddress) ? getCoordinates(savedAddress) : null;
    const result = await findTypedAddress(typedAddress).catch(() => undefined);
    if (lookupId !== latestLookupId.current || !result) return;
    const position = isPinFixed.current ? {} : (savedPin ?? getCoordinates(result));
    setAddress((current) => ({
      ...(current.street ? current : fillBlankFields(current, result)),
      ...position,
    }));
  }

  return { address, updateAddress, selectResult, placePin, locateTypedAddress };
}
