import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Language } from '@freguesia/core/languages';
import { IN_PROGRESS_STATUSES } from '@freguesia/core/order-states';
import { users } from '../accounts/tables';
import { businesses, businessMembers } from '../businesses/tables';
import type { AppContext } from '../context';
import { isOneOf } from '../database/columns';
import { runTransaction } from '../database/connection';
import { lockOrder } from '../orders/locks';
import { orders } from '../orders/tables';
import { transitionOrder } from '../orders/transition-order';
import { staffInvitations } from '../staff/tables';

const CANCELLATION_REASONS: Record<Language, string> = {
  'pt-BR': 'A loja encerrou as atividades.',
  en: 'The business has closed for good.',
};

/** The condition that `businessIdColumn` names one of the businesses of `ownerId`. */
export function isBusinessOf(ownerId: string, businessIdColumn: AnyPgColumn): SQL {
  return sql`${businessIdColumn} = any(array(select id from ${businesses} where owner_id = ${ownerId}))`;
}

/** Unlists the owner's businesses and removes their staff. Idempotent. */
export async function closeBusinesses({ db, clock }: AppContext, ownerId: string): Promise<void> {
  await runTransaction(db, async (tx) => {
    await tx
      .update(businesses)
      .set({ closedAt: clock.now(), isOpenManual: false, reopenAt: null })
      .where(and(eq(businesses.ownerId, ownerId), isNull(businesses.closedAt)));
    await tx.delete(staffInvitations).where(isBusinessOf(ownerId, staffInvitations.businessId));
    await tx.delete(businessMembers).where(isBusinessOf(ownerId, businessMembers.businessId));
  });
}

/** Cancels, and so refunds, the paid orders that no one is left to fulfil. */
export async function cancelAbandonedOrders(context: AppContext, ownerId: string): Promise<void> {
  const abandonedOrders = await context.db
    .select({ id: orders.id, language: users.language })
    .from(orders)
    .leftJoin(users, eq(users.id, orders.customerId))
    .where(
      and(
        isBusinessOf(ownerId, orders.businessId),
        isOneOf(orders.status, ['paid', ...IN_PROGRESS_STATUSES]),
      ),
    );
  for (const { id, language } of abandonedOrders) {
    const reason = CANCELLATION_REASONS[language ?? 'pt-BR'];
    await runTransaction(context.db, async (tx) => {
      const order = await lockOrder(tx, id);
      const status = order.status === 'paid' ? 'rejected' : 'cancelled';
      await transitionOrder(context, tx, order, { status, actor: 'merchant', actorUserId: ownerId, reason });
    });
  }
}
