import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AlarmState } from '@freguesia/core/api/counter';
import { isBusinessOpen } from '@freguesia/core/hours';
import { businesses, businessMembers } from '../businesses/tables';
import type { AppContext } from '../context';
import { isOneOf } from '../database/columns';
import { isInArrayParameter, prepareQuery } from '../database/queries';
import { orders } from '../orders/tables';

const businessesQuery = prepareQuery((executor) => {
  const { id, name, hours, timeZone, isOpenManual, reopenAt, isAutoPaused } = businesses;
  return executor
    .select({ id, name, hours, timeZone, isOpenManual, reopenAt, isAutoPaused, role: businessMembers.role })
    .from(businessMembers)
    .innerJoin(businesses, eq(id, businessMembers.businessId))
    .where(eq(businessMembers.userId, sql.placeholder('userId')))
    .orderBy(businessMembers.createdAt)
    .prepare('list_alarm_businesses');
});

/** Not a join: with statistics from a quiet hour, the planner would read every active order in the city. */
const ordersQuery = prepareQuery((executor) => {
  const { id, code, businessId, status } = orders;
  const deadline = sql`case when ${status} = 'paid' then ${orders.acceptExpiresAt} else ${orders.scheduledFor} end`;
  return executor
    .select({ id, code, businessId, status, deadline: deadline.mapWith(orders.createdAt) })
    .from(orders)
    .where(
      and(
        isInArrayParameter(businessId, 'businessIds'),
        isOneOf(status, ['paid', 'accepted']),
        isNull(orders.prepareAt),
        sql`${deadline} is not null`,
      ),
    )
    .orderBy(deadline, id)
    .prepare('list_alarm_orders');
});

export async function readAlarmState({ db, clock }: AppContext, userId: string): Promise<AlarmState> {
  const businessRows = await businessesQuery(db).execute({ userId });
  const orderRows = await ordersQuery(db).execute({ businessIds: businessRows.map(({ id }) => id) });
  const alerts = orderRows.map((order) => ({ ...order, deadline: order.deadline.toISOString() }));
  return {
    waitingOrders: alerts.filter((order) => order.status === 'paid'),
    dueOrders: alerts.filter((order) => order.status === 'accepted'),
    businesses: businessRows.map((business) => ({
      ...business,
      isOpen: isBusinessOpen(business, clock.now()),
    })),
  };
}
