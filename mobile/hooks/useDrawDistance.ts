import { useDeferredValue } from 'react';

/** FlashList's default on phones. */
const DRAW_DISTANCE = 250;

/** A list's `drawDistance`: 0 until its visible rows are on screen, so that they do not wait for the others. */
export function useDrawDistance(rows: readonly unknown[] | null | undefined): number {
  return useDeferredValue(rows?.length ? DRAW_DISTANCE : 0, 0);
}
