import type { Socket } from 'node:net';
import { z } from 'zod';
import { idSchema } from '@freguesia/core/api/fields';
import type { PushBatch, PushMessage, PushQuery } from '@freguesia/core/api/notifications';
import { SECOND_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import type { AppContext } from '../context';
import { ApiError, requireFound } from '../http/errors';
import { decodeCursor, encodeCursor } from '../http/pagination';
import { getDeviceEvents } from './device-events';
import { acknowledgeMessages, type DeviceKey, listPendingMessages, PUSH_BATCH_SIZE } from './push-deliveries';

/**
 * The cursor lists the ids of the previous batch. A high-water mark would skip a notification
 * whose transaction commits after one that was inserted later.
 */
const cursorKeySchema = z.array(idSchema).max(PUSH_BATCH_SIZE);

interface DeviceSubscription {
  /** True after an event since the previous call; false once the timeout passes or the client disconnects. */
  waitForEvent(): Promise<boolean>;
  close(): void;
}

function subscribeToDevice(
  context: AppContext,
  deviceId: string,
  timeoutMs: number,
  socket: Socket,
): DeviceSubscription {
  const events = getDeviceEvents(context);
  if (events.listenerCount(deviceId) >= LIMITS.pushPollsPerDevice) {
    throw new ApiError('rate_limited', `A device may hold ${LIMITS.pushPollsPerDevice} polls open`, {
      retryAfterSeconds: LIMITS.pushWaitSeconds,
    });
  }
  let hasEvent = false;
  let isClosed = socket.destroyed;
  let resume: (() => void) | undefined;

  function handleEvent(): void {
    hasEvent = true;
    resume?.();
  }

  function close(): void {
    isClosed = true;
    clearTimeout(timer);
    socket.off('close', close);
    events.off(deviceId, handleEvent);
    resume?.();
  }

  async function waitForEvent(): Promise<boolean> {
    if (!hasEvent && !isClosed) await new Promise<void>((resolve) => (resume = resolve));
    hasEvent = false;
    return !isClosed;
  }

  const timer = setTimeout(close, timeoutMs);
  socket.on('close', close);
  events.on(deviceId, handleEvent);
  return { waitForEvent, close };
}

function createBatch(items: PushMessage[], isInterrupted: boolean): PushBatch {
  const nextCursor = items.length > 0 ? encodeCursor(items.map((message) => message.id)) : null;
  return { items, nextCursor, isInterrupted };
}

/**
 * Acknowledges `cursor`, then waits for messages without holding a database connection. It watches `socket`
 * for a disconnect, because the request's AbortSignal would cost every waiting device 2 KB.
 */
export async function pollMessages(
  context: AppContext,
  key: DeviceKey,
  { cursor, waitSeconds }: PushQuery,
  socket: Socket,
): Promise<PushBatch> {
  const { shutdownSignal } = context;
  if (cursor) await acknowledgeMessages(context, key, decodeCursor(cursor, cursorKeySchema));

  // Subscribing before the first query leaves no gap in which a commit could go unnoticed.
  const subscription = subscribeToDevice(context, key.deviceId, waitSeconds * SECOND_MS, socket);
  try {
    let messages: PushMessage[] | null = requireFound(await listPendingMessages(context, key), 'Device');
    while (messages?.length === 0 && !shutdownSignal.aborted && (await subscription.waitForEvent())) {
      if (!shutdownSignal.aborted) messages = await listPendingMessages(context, key);
    }
    return createBatch(messages ?? [], messages === null || shutdownSignal.aborted);
  } finally {
    subscription.close();
  }
}
