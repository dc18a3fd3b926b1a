import { SECOND_MS } from '@freguesia/core/durations';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { clockOffsetStore, getServerNow } from '@/lib/server-time';

/** The server's time. Updates every `intervalMs` and on return from the background, where timers stop. */
export function useServerNow(intervalMs = SECOND_MS): Date {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    const unsubscribeFromOffset = clockOffsetStore.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFromOffset();
    };
  }, [intervalMs]);
  return now;
}
