import { and, eq, inArray, isNotNull, lt, ne, sql } from 'drizzle-orm';
import type { Device, PushMessage } from '@freguesia/core/api/notifications';
import { DAY_MS, HOUR_MS } from '@freguesia/core/durations';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { AppContext } from '../context';
import { createPlaceholders } from '../database/placeholders';
import { getOnlyRow, isInArrayParameter, prepareQuery } from '../database/queries';
import type { Worker } from '../jobs/scheduler';
import { presentNotification } from './notification-list';
import { devices, notifications, pushDeliveries } from './tables';

export const PUSH_BATCH_SIZE = 20;
/** An older message is delivered silently, so that a phone that was off does not ring for past orders. */
const MAX_ALERT_AGE_MS = HOUR_MS;
const MAX_DELIVERY_AGE_MS = 7 * DAY_MS;

/** A device, together with the session that must own it. */
export type DeviceKey = { deviceId: string; sessionId: string };

const isOwnedDevice = and(
  eq(devices.id, sql.placeholder('deviceId')),
  eq(devices.sessionId, sql.placeholder('sessionId')),
);

const pendingMessagesQuery = prepareQuery((executor) =>
  executor
    .select({ notification: notifications, notificationsEnabled: users.notificationsEnabled })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .leftJoin(pushDeliveries, eq(pushDeliveries.deviceId, devices.id))
    .leftJoin(notifications, eq(notifications.id, pushDeliveries.notificationId))
    .where(isOwnedDevice)
    .orderBy(notifications.sequence)
    .limit(PUSH_BATCH_SIZE)
    .prepare('list_pending_messages'),
);

const registerQuery = prepareQuery((executor) =>
  executor
    .insert(devices)
    .values(createPlaceholders(['sessionId', 'userId', 'createdAt']))
    .onConflictDoUpdate({ target: devices.sessionId, set: createPlaceholders(['userId']) })
    .returning({ id: devices.id })
    .prepare('register_device'),
);

const acknowledgeQuery = prepareQuery((executor) => {
  const ownedDevice = executor.select({ id: devices.id }).from(devices).where(isOwnedDevice);
  const acknowledged = executor.$with('acknowledged').as(
    executor
      .delete(pushDeliveries)
      .where(
        and(
          inArray(pushDeliveries.deviceId, ownedDevice),
          isInArrayParameter(pushDeliveries.notificationId, 'notificationIds'),
        ),
      )
      .returning({ notificationId: pushDeliveries.notificationId }),
  );
  return executor
    .with(acknowledged)
    .update(notifications)
    .set({ backstopAt: null })
    .where(
      and(
        inArray(notifications.id, executor.select().from(acknowledged)),
        isNotNull(notifications.backstopAt),
        ne(notifications.kind, 'new_order'),
      ),
    )
    .prepare('acknowledge_messages');
});

/** Idempotent: a session has one device. */
export async function registerDevice({ db, clock }: AppContext, user: SessionUser): Promise<Device> {
  const device = { sessionId: user.sessionId, userId: user.id, createdAt: clock.now() };
  return getOnlyRow(await registerQuery(db).execute(device));
}

/** The device's oldest unacknowledged messages; null if the session has no such device. */
export async function listPendingMessages(
  { db, clock }: AppContext,
  key: DeviceKey,
): Promise<PushMessage[] | null> {
  const rows = await pendingMessagesQuery(db).execute(key);
  if (rows.length === 0) return null;
  const staleBeforeMs = clock.now().getTime() - MAX_ALERT_AGE_MS;
  return rows.flatMap(({ notification, notificationsEnabled }) => {
    if (!notification) return [];
    const isSilent =
      !notificationsEnabled || notification.read || notification.sentAt.getTime() < staleBeforeMs;
    return { ...presentNotification(notification), isSilent };
  });
}

/** Removes the messages from the device's queue and cancels their backstop, except a merchant's. */
export async function acknowledgeMessages(
  { db }: AppContext,
  key: DeviceKey,
  notificationIds: string[],
): Promise<void> {
  await acknowledgeQuery(db).execute({ ...key, notificationIds });
}

export const pushDeliveryCleanupWorker: Worker = {
  name: 'push-delivery-cleanup',
  intervalMs: HOUR_MS,
  run: ({ db, clock }) =>
    db
      .delete(pushDeliveries)
      .where(lt(pushDeliveries.createdAt, new Date(clock.now().getTime() - MAX_DELIVERY_AGE_MS))),
};
