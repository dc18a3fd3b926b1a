import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { OPERATOR_ACTION_TYPES } from '@freguesia/core/api/operator';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import { instant, isOneOf } from '../database/columns';
import { orders } from '../orders/tables';

/** Who did what, when and why. Each row commits with the change that it describes. */
export const operatorActions = pgTable(
  'operator_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for an action taken on the command line. */
    operatorId: uuid().references(() => users.id),
    /** The operating-system user who ran the command. */
    systemUserName: text(),
    type: text({ enum: OPERATOR_ACTION_TYPES }).notNull(),
    reason: text().notNull(),
    amountCents: bigint({ mode: 'number' }),
    orderId: uuid().references(() => orders.id),
    businessId: uuid().references(() => businesses.id),
    accountId: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('operator_actions_time').on(table.createdAt, table.id),
    index('operator_actions_order').on(table.orderId),
    index('operator_actions_business').on(table.businessId),
    index('operator_actions_account').on(table.accountId),
    check('operator_actions_type', isOneOf(table.type, OPERATOR_ACTION_TYPES)),
  ],
);
