import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { NOTIFICATION_KINDS } from '@freguesia/core/notification-kinds';
import { sessions, users } from '../accounts/tables';
import { instant, isOneOf, timeOrderedUuid } from '../database/columns';
import { orders } from '../orders/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().default(timeOrderedUuid),
    /** Insertion order, which may differ from commit order: good for sorting, not for a push cursor. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    orderId: uuid().references(() => orders.id),
    /** Tells the app which business to open. A foreign key would lock that row at every order step. */
    businessId: uuid(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    /** When to consider repeating the notification by SMS or mail. */
    backstopAt: instant(),
    sentAt: instant().notNull(),
  },
  (table) => [
    index('notifications_user').on(table.userId, table.sequence),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index('notifications_order').on(table.orderId),
    index('notifications_backstop_due')
      .on(table.backstopAt)
      .where(sql`${table.backstopAt} is not null`),
    check('notifications_kind', isOneOf(table.kind, NOTIFICATION_KINDS)),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

/** A session that receives push messages. Revoking the session deletes it, which ends its long poll. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .unique('devices_session')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [index('devices_user').on(table.userId)],
);

/** Each device's queue of unacknowledged notifications. A trigger sends NOTIFY for every new row. */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.notificationId] }),
    index('push_deliveries_notification').on(table.notificationId),
    index('push_deliveries_age').on(table.createdAt),
  ],
);
