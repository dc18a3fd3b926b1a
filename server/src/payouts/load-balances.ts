import { and, eq, gt, inArray, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { type Balance, type Payee, PAYOUT_BLOCKERS, type PayoutBlocker } from '@freguesia/core/api/payouts';
import { users } from '../accounts/tables';
import { businesses } from '../businesses/tables';
import type { AppContext } from '../context';
import { isOneOf } from '../database/columns';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { ledgerEntries } from '../ledger/tables';
import {
  changesMerchantOwed,
  getHoldCutoff,
  isOrderDisputed,
  isOrderUndisputed,
  owedChangeCents,
} from './ledger-conditions';
import { merchantBalances, payoutKeys, payouts } from './tables';

export interface LoadedBalance extends Balance {
  /** Null while the key or a legal detail is missing. */
  payee: Payee | null;
}

export const isPendingPayoutOfBalance = and(
  eq(payouts.businessId, merchantBalances.businessId),
  isOneOf(payouts.status, ['pending']),
);
/** Requires `merchantBalances`, and `payouts` joined on `isPendingPayoutOfBalance`. */
export const isBalanceUnsettled = or(ne(merchantBalances.owedCents, 0), isNotNull(payouts.id));

/**
 * A subquery for what each business's orders earned in the matching entries. An order whose matching entries
 * are only debits counts as zero, so that a refund of an older order lowers the available amount at once.
 */
function selectEarnings(...conditions: (SQL | undefined)[]): SQL {
  return sql`(
    select business_id, sum(greatest(cents, 0)) as cents from (
      select business_id, sum(${owedChangeCents}) as cents from ${ledgerEntries}
      where ${and(changesMerchantOwed, ...conditions)} group by business_id, order_id
    ) order_earnings
    group by business_id
  )`;
}

/** Loads the balances of `businessIds`, or every unsettled balance. One statement, hence one snapshot. */
export async function loadBalances(
  context: AppContext,
  executor: Executor,
  businessIds?: string[],
): Promise<LoadedBalance[]> {
  const isOwnEntry = businessIds && inArray(ledgerEntries.businessId, businessIds);
  const held = selectEarnings(
    isOwnEntry,
    isOrderUndisputed,
    gt(ledgerEntries.createdAt, getHoldCutoff(context)),
  );
  const rows = await executor
    .select({
      businessId: businesses.id,
      businessName: businesses.name,
      legalName: businesses.legalName,
      taxId: businesses.taxId,
      contactEmail: businesses.contactEmail,
      key: { type: payoutKeys.type, value: payoutKeys.value },
      isSuspended: sql<boolean>`${businesses.suspendedAt} is not null
        or ${businesses.ownerId} in (select id from ${users} where suspended_at is not null)`,
      isClosed: sql<boolean>`${businesses.closedAt} is not null`,
      owedCents: sql`coalesce(${merchantBalances.owedCents}, 0)`.mapWith(Number),
      paidOutCents: sql`coalesce(${merchantBalances.paidOutCents}, 0)`.mapWith(Number),
      heldCents: sql`coalesce(held.cents, 0)`.mapWith(Number),
      disputedCents: sql`coalesce(disputed.cents, 0)`.mapWith(Number),
      pendingCents: sql`coalesce(${payouts.amountCents}, 0)`.mapWith(Number),
    })
    .from(businesses)
    .leftJoin(merchantBalances, eq(merchantBalances.businessId, businesses.id))
    .leftJoin(payoutKeys, eq(payoutKeys.businessId, businesses.id))
    .leftJoin(payouts, isPendingPayoutOfBalance)
    .leftJoin(sql`${held} held`, sql`held.business_id = ${businesses.id}`)
    .leftJoin(
      sql`${selectEarnings(isOwnEntry, isOrderDisputed)} disputed`,
      sql`disputed.business_id = ${businesses.id}`,
    )
    .where(businessIds ? inArray(businesses.id, businessIds) : isBalanceUnsettled);

  return rows.map(({ key, legalName, taxId, contactEmail, isSuspended, ...balance }) => {
    const isBlockedBy: Record<PayoutBlocker, boolean> = {
      missing_legal_details: !legalName || !taxId || !contactEmail,
      missing_key: !key,
      suspended: isSuspended,
      payout_pending: balance.pendingCents > 0,
    };
    return {
      ...balance,
      availableCents: balance.owedCents - balance.heldCents - balance.disputedCents - balance.pendingCents,
      holdDays: context.settings.payoutHoldDays,
      blockers: PAYOUT_BLOCKERS.filter((blocker) => isBlockedBy[blocker]),
      payee: key && legalName && taxId ? { key, legalName, taxId } : null,
    };
  });
}

export async function loadBalance(context: AppContext, businessId: string): Promise<LoadedBalance> {
  const [balance] = await loadBalances(context, context.db, [businessId]);
  return requireFound(balance, 'Business');
}
