import { sql } from 'drizzle-orm';
import type { Language } from '@freguesia/core/languages';
import type { NotificationKind } from '@freguesia/core/notification-kinds';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { devices, notifications, pushDeliveries } from './tables';

export interface NotificationText {
  title: string;
  body: string;
}
export type LocalizedTexts = Record<Language, NotificationText>;

export interface NewNotification extends NotificationText {
  userId: string;
  kind: NotificationKind;
  orderId?: string | null;
  businessId?: string | null;
  backstopDelayMs?: number;
}

/** Inserts the records and queues each one for its user's devices, in one statement. */
export async function insertNotifications(
  context: AppContext,
  executor: Executor,
  newNotifications: readonly NewNotification[],
): Promise<void> {
  if (newNotifications.length === 0) return;
  const sentAt = context.clock.now();
  const rows = newNotifications.map(({ backstopDelayMs, ...notification }) => ({
    ...notification,
    sentAt,
    backstopAt: backstopDelayMs === undefined ? null : new Date(sentAt.getTime() + backstopDelayMs),
  }));
  const insertion = executor
    .insert(notifications)
    .values(rows)
    .returning({ id: notifications.id, userId: notifications.userId });

  // FOR KEY SHARE skips a device that a concurrent sign-out deletes, instead of violating the foreign key.
  await executor.execute(sql`
    with inserted as (${insertion.getSQL()})
    insert into ${pushDeliveries} (device_id, notification_id, created_at)
    select ${devices.id}, inserted.id, ${sentAt}
    from inserted join ${devices} on ${devices.userId} = inserted.user_id
    for key share of ${devices}`);
}
