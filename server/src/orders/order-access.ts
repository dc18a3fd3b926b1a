import { hasPermission } from '@freguesia/core/permissions';
import { findMemberRole } from '../businesses/access';
import type { Executor } from '../database/connection';
import { ApiError } from '../http/errors';
import type { OrderAudience } from './load-orders';
import type { OrderRow } from './tables';

export type OrderRole = 'customer' | 'merchant';

export interface OrderAccess {
  /** Both, when someone orders from their own shop. */
  roles: OrderRole[];
  audience: OrderAudience;
}

/** Throws 404 unless the user placed the order, or handles orders at its business and it has been paid. */
export async function requireOrderAccess(
  executor: Executor,
  userId: string,
  order: OrderRow,
): Promise<OrderAccess> {
  const memberRole = order.paidAt ? await findMemberRole(executor, userId, order.businessId) : undefined;
  const isMerchant = memberRole !== undefined && hasPermission(memberRole, 'handle_orders');
  const roles: OrderRole[] = [];
  if (order.customerId === userId) roles.push('customer');
  if (isMerchant) roles.push('merchant');
  if (roles.length === 0) throw new ApiError('not_found', 'Order not found');
  return { roles, audience: isMerchant ? 'merchant' : 'customer' };
}
