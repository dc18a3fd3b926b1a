import { and, eq, sql } from 'drizzle-orm';
import { MINUTE_MS } from '@freguesia/core/durations';
import { formatMoney } from '@freguesia/core/money';
import { REFUNDED_STATUSES } from '@freguesia/core/order-states';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
import type { OrderRow } from '../orders/tables';
import { insertNotifications, type NewNotification } from './insert-notifications';
import { listOrderRecipients, type OrderRecipient } from './order-recipients';
import type { OrderTextKind, StandaloneRefundReason } from './order-texts';
import { notifications } from './tables';

const CUSTOMER_BACKSTOP_DELAY_MS = MINUTE_MS;
const MERCHANT_BACKSTOP_DELAY_MS = 2 * MINUTE_MS;

export type OrderEvent =
  | { type: 'status_changed' }
  | { type: 'item_removed'; itemName: string; removedQty: number; refundCents: number }
  | { type: 'refund'; reason: StandaloneRefundReason; amountCents: number }
  | { type: 'preparation_due' };

type NotificationContent = Omit<NewNotification, 'userId'>;

function needsCustomerBackstop({ status, mode }: OrderRow): boolean {
  return (
    REFUNDED_STATUSES.includes(status) ||
    status === 'out_for_delivery' ||
    (status === 'ready' && mode === 'pickup')
  );
}

function buildCustomerContent(
  { texts, values }: OrderRecipient,
  order: OrderRow,
  event: OrderEvent,
): NotificationContent | null {
  switch (event.type) {
    case 'status_changed': {
      if (order.status === 'pending_payment') return null;
      const backstopDelayMs = needsCustomerBackstop(order) ? CUSTOMER_BACKSTOP_DELAY_MS : undefined;
      return { kind: order.status, backstopDelayMs, ...texts[order.status](values) };
    }
    case 'item_removed': {
      const refund = event.refundCents > 0 ? formatMoney(event.refundCents) : null;
      return {
        kind: event.type,
        ...texts.item_removed(values, `${event.removedQty}× ${event.itemName}`, refund),
      };
    }
    case 'refund':
      return { kind: event.type, ...texts.refund(values, event.reason, formatMoney(event.amountCents)) };
    case 'preparation_due':
      return null;
  }
}

/** Members are notified only of events that none of them caused. */
function getMemberKind(order: OrderRow, event: OrderEvent): OrderTextKind | null {
  if (event.type === 'preparation_due') return event.type;
  if (event.type !== 'status_changed' || order.statusHistory.at(-1)?.actor === 'merchant') return null;
  if (order.status === 'paid') return 'new_order';
  if (order.status === 'cancelled') return 'order_cancelled';
  return order.status === 'rejected' ? 'order_timed_out' : null;
}

function buildMemberContent(
  { texts, values, memberRole }: OrderRecipient,
  order: OrderRow,
  event: OrderEvent,
): NotificationContent | null {
  const kind = getMemberKind(order, event);
  if (!kind) return null;
  const backstopDelayMs =
    kind === 'new_order' && memberRole === 'owner' ? MERCHANT_BACKSTOP_DELAY_MS : undefined;
  return { kind, backstopDelayMs, ...texts[kind](values) };
}

/** Marks the `new_order` notifications read, so that a device that reconnects later does not announce them. */
const dismissNewOrderQuery = prepareQuery((executor) =>
  executor
    .update(notifications)
    .set({ read: true, backstopAt: null })
    .where(and(eq(notifications.orderId, sql.placeholder('orderId')), eq(notifications.kind, 'new_order')))
    .prepare('dismiss_new_order_notifications'),
);

/** Notifies the customer and the members of `event`, in the caller's transaction. `order` is the updated row. */
export async function createOrderNotifications(
  context: AppContext,
  executor: Executor,
  order: OrderRow,
  event: OrderEvent = { type: 'status_changed' },
): Promise<void> {
  const hasLeftPaidStatus = event.type === 'status_changed' && order.statusHistory.at(-2)?.status === 'paid';
  if (hasLeftPaidStatus) await dismissNewOrderQuery(executor).execute({ orderId: order.id });

  const recipients = await listOrderRecipients(executor, order);
  const newNotifications = recipients.flatMap((recipient) =>
    [
      recipient.isCustomer ? buildCustomerContent(recipient, order, event) : null,
      recipient.memberRole ? buildMemberContent(recipient, order, event) : null,
    ]
      .filter((content) => content !== null)
      .map((content) => ({
        ...content,
        userId: recipient.userId,
        orderId: order.id,
        businessId: order.businessId,
      })),
  );
  await insertNotifications(context, executor, newNotifications);
}
