import { SECOND_MS } from '@freguesia/core/durations';
import { createStore } from './store';

/** Server time minus device time, in milliseconds. */
export const clockOffsetStore = createStore(0);

export function recordServerTime(epochMs: number): void {
  const offsetMs = epochMs - Date.now();
  // Smaller differences are network latency and would make countdowns stutter.
  if (Math.abs(offsetMs - clockOffsetStore.get()) > SECOND_MS) clockOffsetStore.set(offsetMs);
}

export function getServerNow(): Date {
  return new Date(Date.now() + clockOffsetStore.get());
}
