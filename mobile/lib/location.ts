import type { Coordinates } from '@freguesia/core/distance';
import { SECOND_MS } from '@freguesia/core/durations';
import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** `blocked` means that only the device's settings can grant the permission. */
export type LocationFailure = 'denied' | 'blocked' | 'unavailable';
export type PositionResult = { status: 'found'; position: Coordinates } | { status: LocationFailure };

/** Null when location is switched off or gives no fix in time. */
function readPosition(accuracy: Location.Accuracy): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Asks for the permission if need be, then reads the device's position. */
export async function requestPosition(accuracy = Location.Accuracy.Balanced): Promise<PositionResult> {
  // Rejects in a browser without the Permissions API.
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  if (!permission) return { status: 'unavailable' };
  if (!permission.granted) return { status: permission.canAskAgain ? 'denied' : 'blocked' };
  const position = await readPosition(accuracy);
  return position ? { status: 'found', position } : { status: 'unavailable' };
}

/** The device's position if the permission is already granted. Never prompts. */
export async function readKnownPosition(): Promise<Coordinates | null> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => null);
  return permission?.granted ? readPosition(Location.Accuracy.Balanced) : null;
}
