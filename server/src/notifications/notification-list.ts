import { and, count, desc, eq, lt, lte, not } from 'drizzle-orm';
import { z } from 'zod';
import type { NotificationPage, NotificationRecord } from '@freguesia/core/api/notifications';
import type { PageQuery } from '@freguesia/core/api/pages';
import { LIMITS } from '@freguesia/core/limits';
import type { Executor } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { requireFound } from '../http/errors';
import { createPage, decodeCursor } from '../http/pagination';
import { type NotificationRow, notifications } from './tables';

export function presentNotification({ sequence, backstopAt, ...row }: NotificationRow): NotificationRecord {
  return { ...row, sentAt: row.sentAt.toISOString() };
}

async function countUnreadNotifications(executor: Executor, userId: string): Promise<number> {
  const unread = executor
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(and(eq(notifications.userId, userId), not(notifications.read)))
    .limit(LIMITS.unreadCount)
    .as('unread');
  return getOnlyRow(await executor.select({ rowCount: count() }).from(unread)).rowCount;
}

export async function listNotifications(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<NotificationPage> {
  const isAfterCursor = cursor ? lt(notifications.sequence, decodeCursor(cursor, z.int())) : undefined;
  const rows = await executor
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isAfterCursor))
    .orderBy(desc(notifications.sequence))
    .limit(limit + 1);
  return {
    ...createPage(rows, limit, (row) => row.sequence, presentNotification),
    unreadCount: await countUnreadNotifications(executor, userId),
  };
}

/** Marks the notification `throughId` and all older ones as read. */
export async function markNotificationsRead(
  executor: Executor,
  userId: string,
  throughId: string,
): Promise<void> {
  const isOwned = eq(notifications.userId, userId);
  const [newest] = await executor
    .select({ sequence: notifications.sequence })
    .from(notifications)
    .where(and(isOwned, eq(notifications.id, throughId)));
  const { sequence } = requireFound(newest, 'Notification');
  await executor
    .update(notifications)
    .set({ read: true })
    .where(and(isOwned, not(notifications.read), lte(notifications.sequence, sequence)));
}
