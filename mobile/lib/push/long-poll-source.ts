import type { Device, PushBatch, PushMessage } from '@freguesia/core/api/notifications';
import { SECOND_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { getAccountStorageKey } from '../account-storage';
import { api, fetchJson } from '../api';
import { sessionStore } from '../session';
import type { MessageSource } from './push-gateway';

const POLL_TIMEOUT_MS = (LIMITS.pushWaitSeconds + 10) * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

type MessageListener = (message: PushMessage) => void;

/** The query client belongs to the session, so each session registers once. */
function registerDevice(): Promise<string> {
  return sessionStore.get().queryClient.ensureQueryData({
    queryKey: ['push-device'],
    queryFn: async () => (await api.post<Device>('/devices')).data.id,
    // The polling loop retries; react-query would wait for focus to do so.
    retry: false,
    networkMode: 'always',
  });
}

/** Resolves to false if the server interrupted the wait. */
async function receiveBatch(
  userId: string,
  listener: MessageListener,
  signal: AbortSignal,
): Promise<boolean> {
  const cursorKey = getAccountStorageKey(userId, 'push-cursor');
  const [deviceId, cursor] = await Promise.all([registerDevice(), AsyncStorage.getItem(cursorKey)]);
  const batch = await fetchJson<PushBatch>(`/devices/${deviceId}/messages`, {
    params: { cursor },
    timeout: POLL_TIMEOUT_MS,
    signal,
  });
  batch.items.forEach((message) => listener(message));
  await (batch.nextCursor
    ? AsyncStorage.setItem(cursorKey, batch.nextCursor)
    : AsyncStorage.removeItem(cursorKey));
  return !batch.isInterrupted;
}

/** The jitter keeps all devices from reconnecting at the same instant after a server restart. */
function waitBeforeRetry(failureCount: number, signal: AbortSignal): Promise<void> {
  const delayMs = Math.min(SECOND_MS * failureCount, MAX_RETRY_DELAY_MS) * (1 + Math.random());
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

async function pollUntilAborted(listener: MessageListener, signal: AbortSignal): Promise<void> {
  const userId = sessionStore.get().session?.user.id;
  let failureCount = 0;
  while (userId && !signal.aborted) {
    const hasSucceeded = await receiveBatch(userId, listener, signal).catch(() => false);
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (!hasSucceeded && !signal.aborted) await waitBeforeRetry(failureCount, signal);
  }
}

/** Receives messages from our own server by long poll. */
export const longPollSource: MessageSource = {
  register: () => registerDevice().catch(() => null),
  subscribe(listener) {
    let controller: AbortController | undefined;
    // A socket does not survive a network change or a suspension, and would stay silent until its timeout.
    function restartPolling(): void {
      controller?.abort();
      controller = new AbortController();
      if (onlineManager.isOnline()) void pollUntilAborted(listener, controller.signal);
    }
    const unsubscribeFromNetwork = onlineManager.subscribe(restartPolling);
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && restartPolling());
    restartPolling();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      controller?.abort();
    };
  },
};
