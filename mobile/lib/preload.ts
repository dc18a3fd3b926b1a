import { SECOND_MS } from '@freguesia/core/durations';
import { sessionStore } from './session';

const PRELOAD_DELAY_MS = 3 * SECOND_MS;

/**
 * Downloads a script ahead of its first use, which must retry a failed download.
 * Waits while queries are in flight, so that a slow connection serves the first screen first.
 */
export function schedulePreload(loadScript: () => Promise<unknown>, delayMs = PRELOAD_DELAY_MS): void {
  setTimeout(() => {
    if (sessionStore.get().queryClient.isFetching() > 0) schedulePreload(loadScript, SECOND_MS);
    else loadScript().catch(() => undefined);
  }, delayMs);
}
