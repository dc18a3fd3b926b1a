import type { Order } from '@freguesia/core/api/orders';
import {
  COMPLETED_STATUSES,
  isFinalStatus,
  listFulfilmentSteps,
  type OrderStatus,
} from '@freguesia/core/order-states';

export interface TimelineStep {
  status: OrderStatus;
  state: 'done' | 'failed' | 'upcoming';
  at?: string;
  actorName?: string;
}

/** The steps taken since placement, followed by those still to come while the order is live. */
export function listTimelineSteps(order: Pick<Order, 'status' | 'mode' | 'statusHistory'>): TimelineStep[] {
  const takenSteps = order.statusHistory
    .filter(({ status }) => status !== 'pending_payment')
    .map(({ status, at, actorName }): TimelineStep => {
      const hasFailed = isFinalStatus(status) && !COMPLETED_STATUSES.includes(status);
      return { status, at, actorName, state: hasFailed ? 'failed' : 'done' };
    });
  if (isFinalStatus(order.status)) return takenSteps;
  const upcomingSteps = listFulfilmentSteps(order.mode)
    .slice(takenSteps.length)
    .map((status): TimelineStep => ({ status, state: 'upcoming' }));
  return [...takenSteps, ...upcomingSteps];
}
