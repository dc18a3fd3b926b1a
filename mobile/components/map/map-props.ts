import type { Coordinates } from '@freguesia/core/distance';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** On Android the map needs a key at build time. */
export const IS_MAP_AVAILABLE =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

const BRAZIL: MapArea = { center: { lat: -14.2, lng: -51.9 }, radiusKm: 2000 };
const CITY_RADIUS_KM = 0.4;
const PIN_RADIUS_KM = 0.15;

export interface MapArea {
  center: Coordinates;
  radiusKm: number;
}

export interface MapProps {
  accessibilityLabel: string;
  pin: Coordinates | null;
  /** Lets the user pan the map and place the pin by tapping or dragging. */
  onPinChange?: (position: Coordinates) => void;
  /** Where the map opens when there is neither a pin nor a delivery area. */
  defaultCenter?: Coordinates | null;
  deliveryArea?: MapArea;
  shop?: Coordinates & { name: string };
}

export function getInitialArea({ pin, deliveryArea, defaultCenter }: Partial<MapProps>): MapArea {
  if (pin) return { center: pin, radiusKm: PIN_RADIUS_KM };
  return deliveryArea ?? (defaultCenter ? { center: defaultCenter, radiusKm: CITY_RADIUS_KM } : BRAZIL);
}
