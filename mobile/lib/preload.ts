import { SECOND_MS } from '@freguesia/core/durations';

/** Leaves the network to the first screen. */
const PRELOAD_DELAY_MS = 3 * SECOND_MS;

/** Downloads a script ahead of its first use, which must retry a failed download. */
export function schedulePreload(loadScript: () => Promise<unknown>): void {
  setTimeout(() => loadScript().catch(() => undefined), PRELOAD_DELAY_MS);
}
