import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { OperatorAction } from '@freguesia/core/api/operator';
import type { Page, PageQuery } from '@freguesia/core/api/pages';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import type { Executor } from '../database/connection';
import { createPage, getTimeCursorKey, isBeforeTimeCursor } from '../http/pagination';
import { orders } from '../orders/tables';
import { operatorActions } from './tables';

const operators = alias(users, 'operators');

/** Newest first. */
export async function listActions(
  executor: Executor,
  { cursor, limit, orderId }: PageQuery & { orderId?: string },
): Promise<Page<OperatorAction>> {
  const rows = await executor
    .select({
      ...getTableColumns(operatorActions),
      operator: { name: operators.name, email: operators.email },
      orderCode: orders.code,
      businessName: businesses.name,
      accountName: users.name,
    })
    .from(operatorActions)
    .leftJoin(operators, eq(operators.id, operatorActions.operatorId))
    .leftJoin(orders, eq(orders.id, operatorActions.orderId))
    .leftJoin(businesses, eq(businesses.id, operatorActions.businessId))
    .leftJoin(users, eq(users.id, operatorActions.accountId))
    .where(
      and(
        orderId ? eq(operatorActions.orderId, orderId) : undefined,
        isBeforeTimeCursor(operatorActions, cursor),
      ),
    )
    .orderBy(desc(operatorActions.createdAt), desc(operatorActions.id))
    .limit(limit + 1);
  return createPage(rows, limit, getTimeCursorKey, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
