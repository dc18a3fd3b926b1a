import { and, eq, type SQL, sql } from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '@freguesia/core/durations';
import { IN_PROGRESS_STATUSES } from '@freguesia/core/order-states';
import { users } from '../accounts/tables';
import { businessMembers } from '../businesses/tables';
import type { AppContext } from '../context';
import { isOneOf } from '../database/columns';
import { runTransaction } from '../database/connection';
import type { Worker } from '../jobs/scheduler';
import { enqueueMessage } from '../messages/message-queue';
import type { LocalizedTexts } from '../notifications/insert-notifications';
import { notifyUser } from '../notifications/notify-user';
import { notifications } from '../notifications/tables';
import { lockOrder } from '../orders/locks';
import { orders } from '../orders/tables';

const STUCK_AFTER_MS = HOUR_MS;

/** The condition that an accepted order is still unfinished `STUCK_AFTER_MS` after its estimate. */
export function isOrderStuck(now: Date): SQL {
  return sql`${isOneOf(orders.status, IN_PROGRESS_STATUSES)}
    and ${orders.estimatedAt} < ${new Date(now.getTime() - STUCK_AFTER_MS)}`;
}

function needsReminder(now: Date): SQL {
  return sql`${isOrderStuck(now)}
    and not exists (select from ${notifications} where order_id = ${orders}.id and kind = 'order_stuck')`;
}

function buildReminderTexts(code: string): LocalizedTexts {
  return {
    'pt-BR': {
      title: 'Pedido ainda em aberto',
      body: `O pedido ${code} continua em aberto. Se o cliente já recebeu, conclua o pedido para receber o valor.`,
    },
    en: {
      title: 'Order still open',
      body: `Order ${code} is still open. If the customer has received it, finish the order to be paid for it.`,
    },
  };
}

function remindMembers(context: AppContext, orderId: string): Promise<void> {
  return runTransaction(context.db, async (tx) => {
    const { businessId, code } = await lockOrder(tx, orderId);
    // Before the lock, the merchant may have finished the order or another process sent the reminder.
    if ((await tx.$count(orders, and(eq(orders.id, orderId), needsReminder(context.clock.now())))) === 0)
      return;

    const texts = buildReminderTexts(code);
    const members = await tx
      .select({ user: users, role: businessMembers.role })
      .from(businessMembers)
      .innerJoin(users, eq(users.id, businessMembers.userId))
      .where(eq(businessMembers.businessId, businessId));
    for (const { user, role } of members) {
      await notifyUser(context, tx, { userId: user.id, kind: 'order_stuck', orderId, businessId, texts });
      if (role !== 'owner') continue;
      const { title, body } = texts[user.language];
      await enqueueMessage(context, tx, user, {
        purpose: 'reminder',
        subject: title,
        text: `Freguesia: ${body}`,
      });
    }
  });
}

/** Reminds a business once of each stuck order, since only it can finish the order and so be paid. */
export const stuckOrderWorker: Worker = {
  name: 'stuck-orders',
  intervalMs: MINUTE_MS,
  async run(context) {
    const rows = await context.db
      .select({ id: orders.id })
      .from(orders)
      .where(needsReminder(context.clock.now()));
    for (const { id } of rows) {
      if (context.shutdownSignal.aborted) return;
      await remindMembers(context, id);
    }
  },
};
