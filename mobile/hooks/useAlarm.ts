import type { AlarmState } from '@freguesia/core/api/counter';
import { SECOND_MS } from '@freguesia/core/durations';
import { focusManager, useQuery } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import attentionChime from '@/assets/attention-chime.wav';
import orderAlarm from '@/assets/order-alarm.wav';
import { fetchJson } from '@/lib/api';
import { COUNTER_POLL_INTERVAL_MS, COUNTER_QUERY_KEY } from '@/lib/counter/counter-queries';
import { soundBlockedStore } from '@/lib/counter/sound-state';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { useServerNow } from './useServerNow';
import { useSound } from './useSound';
import { useStore } from './useStore';
import { refreshUser, useOptionalUser } from './useUser';

const POLL_TIMEOUT_MS = 10 * SECOND_MS;
/** Longer than one poll interval, so that a single failed request raises no warning. */
const DISCONNECTION_DEBOUNCE_MS = COUNTER_POLL_INTERVAL_MS + SECOND_MS;
const DISCONNECTION_CHIME_INTERVAL_MS = 30 * SECOND_MS;
const KEEP_AWAKE_TAG = 'order-alarm';

export interface Alarm extends AlarmState {
  isDisconnected: boolean;
  isSoundBlocked: boolean;
  playChime: () => unknown;
}

function useAlarmState(): { state: AlarmState | undefined; isDisconnected: boolean } {
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: [...COUNTER_QUERY_KEY, 'alarm'],
    queryFn: ({ signal }) => fetchJson<AlarmState>('/me/alarm', { signal, timeout: POLL_TIMEOUT_MS }),
    refetchInterval: COUNTER_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
    // react-query resumes a retry or an offline fetch only with focus, which a background tab never gets.
    retry: false,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  const isFailing = !isOnline || errorUpdatedAt > dataUpdatedAt;
  const hasBeenFailing = useDebouncedValue(isFailing, DISCONNECTION_DEBOUNCE_MS);
  return { state: data, isDisconnected: isFailing && hasBeenFailing };
}

/** Refetches the user when the poll shows that they left a business, so that the guards close its screens. */
function useStaleUserRefresh(state: AlarmState | undefined): void {
  const memberships = useOptionalUser()?.memberships;
  const isUserStale = state !== undefined && state.businesses.length !== memberships?.length;
  useEffect(() => {
    if (isUserStale) void refreshUser();
  }, [isUserStale]);
}

/** Calls `callback` at once and then every `intervalMs`, while `isActive`. */
function useRepeatedCall(callback: () => unknown, intervalMs: number, isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return undefined;
    callback();
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  }, [callback, intervalMs, isActive]);
}

function useScreenWakeLock(isRequired: boolean): void {
  // Browsers release the lock when the tab is hidden, so it is requested again on each return.
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useEffect(() => {
    if (!isRequired || !isFocused) return undefined;
    // A browser may refuse, such as in battery saver mode. The alarm rings regardless.
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).then(
      () => true,
      () => false,
    );
    return () => void activation.then((isHeld) => (isHeld ? deactivateKeepAwake(KEEP_AWAKE_TAG) : undefined));
  }, [isRequired, isFocused]);
}

/** Watches all of the user's businesses, plays the sounds and keeps the screen awake. Mounted once. */
export function useAlarm(): Alarm {
  const { state, isDisconnected } = useAlarmState();
  useStaleUserRefresh(state);
  const now = useServerNow(COUNTER_POLL_INTERVAL_MS);
  const alarm = useSound(orderAlarm, { isLooping: true });
  const chime = useSound(attentionChime);
  const isSoundBlocked = useStore(soundBlockedStore);

  // Without a connection the list goes stale; an order past its deadline has been rejected by then.
  const waitingOrders = state?.waitingOrders.filter((order) => new Date(order.deadline) > now) ?? [];
  const isRinging = waitingOrders.length > 0;
  const isExpectingOrders =
    isRinging || (state?.businesses.some((business) => business.isOpen) ?? isDisconnected);

  // Repeating the call restarts an alarm that a phone call or a media key paused.
  useRepeatedCall(alarm.play, SECOND_MS, isRinging);
  useEffect(() => (isRinging ? alarm.stop : undefined), [alarm, isRinging]);
  useRepeatedCall(chime.play, DISCONNECTION_CHIME_INTERVAL_MS, isDisconnected && isExpectingOrders);
  useScreenWakeLock(isExpectingOrders);

  const announcedIds = useRef<string[]>([]);
  useEffect(() => {
    const dueIds = state?.dueOrders.map((order) => order.id) ?? [];
    if (dueIds.some((id) => !announcedIds.current.includes(id))) void chime.play();
    announcedIds.current = dueIds;
  }, [chime, state?.dueOrders]);

  return {
    waitingOrders,
    dueOrders: state?.dueOrders ?? [],
    businesses: state?.businesses ?? [],
    isDisconnected: isDisconnected && isExpectingOrders,
    isSoundBlocked: isSoundBlocked && isExpectingOrders,
    playChime: chime.play,
  };
}
