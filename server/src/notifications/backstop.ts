import { and, eq, isNotNull } from 'drizzle-orm';
import { SECOND_MS } from '@freguesia/core/durations';
import { users } from '../accounts/tables';
import type { AppContext } from '../context';
import { runTransaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import { processDueRows } from '../jobs/due-rows';
import type { Worker } from '../jobs/scheduler';
import { enqueueMessage, messageWorker } from '../messages/message-queue';
import { orders } from '../orders/tables';
import { notifications } from './tables';

const LEASE_MS = 10 * SECOND_MS;

/** A customer's backstop is never due if a device acknowledged the notification, which clears `backstopAt`. */
async function sendBackstop(context: AppContext, notificationId: string): Promise<void> {
  await runTransaction(context.db, async (tx) => {
    const [notification] = await tx
      .update(notifications)
      .set({ backstopAt: null })
      .where(and(eq(notifications.id, notificationId), isNotNull(notifications.backstopAt)))
      .returning();
    if (!notification?.orderId) return;

    const { user, orderStatus } = getOnlyRow(
      await tx
        .select({ user: users, orderStatus: orders.status })
        .from(users)
        .innerJoin(orders, eq(orders.id, notification.orderId))
        .where(eq(users.id, notification.userId)),
    );
    const isRequired = notification.kind === 'new_order' ? orderStatus === 'paid' : user.notificationsEnabled;
    if (!isRequired) return;
    await enqueueMessage(context, tx, user, {
      purpose: 'backstop',
      subject: notification.title,
      text: `Freguesia: ${notification.body}`,
    });
  });
  context.jobs.wake(messageWorker.name);
}

/** Repeats urgent notifications by SMS or mail, because a long poll cannot reach a suspended app. */
export const backstopWorker: Worker = {
  name: 'backstop',
  intervalMs: SECOND_MS,
  run: (context) =>
    processDueRows(context, {
      table: notifications,
      dueAt: notifications.backstopAt,
      leaseMs: LEASE_MS,
      handle: sendBackstop,
    }),
};
