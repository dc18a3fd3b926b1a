import { sql } from 'drizzle-orm';
import type { Language } from '@freguesia/core/languages';
import type { NotificationKind } from '@freguesia/core/notification-kinds';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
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

const insertQuery = prepareQuery((executor) => {
  const inserted = executor.$with('inserted', {}).as(sql`
    insert into ${notifications} (user_id, order_id, business_id, kind, title, body, backstop_at, sent_at)
    select * from json_to_recordset(${sql.placeholder('rows')}) new_rows (
      "userId" uuid, "orderId" uuid, "businessId" uuid, kind text, title text, body text,
      "backstopAt" timestamptz, "sentAt" timestamptz
    )
    returning id, user_id, sent_at`);
  // FOR KEY SHARE skips a device that a concurrent sign-out deletes, instead of violating the foreign key.
  const deliveries = sql`
    select device.id, inserted.id, inserted.sent_at
    from inserted, lateral (select id from ${devices} where user_id = inserted.user_id for key share) device`;
  return executor.with(inserted).insert(pushDeliveries).select(deliveries).prepare('insert_notifications');
});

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
  await insertQuery(executor).execute({ rows: JSON.stringify(rows) });
}
