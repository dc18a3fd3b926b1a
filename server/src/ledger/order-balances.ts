import { sumCents } from '@freguesia/core/money';
import { REFUNDED_STATUSES } from '@freguesia/core/order-states';
import { calculateCommissionCents, calculateRemovalRefundCents } from '@freguesia/core/pricing';
import type { OrderRow } from '../orders/tables';
import type { CaptureTotals } from '../payments/capture-totals';
import { LEDGER_ACCOUNTS, type LedgerAccount } from './tables';

/** Transfers in less transfers out, so `captured` and `list_price` are negative and the sum is zero. */
export type Balances = Record<LedgerAccount, number>;

export interface OrderFacts {
  order: Pick<
    OrderRow,
    | 'status'
    | 'paidAt'
    | 'completedAt'
    | 'subtotalCents'
    | 'discountCents'
    | 'itemDiscountCents'
    | 'commissionBasisPoints'
  >;
  captures: readonly Omit<CaptureTotals, 'id' | 'outcome'>[];
  /** Missing items, at list price. */
  removedCents: number;
}

export interface Transfer {
  fromAccount: LedgerAccount;
  toAccount: LedgerAccount;
  amountCents: number;
}

export function fillMissingBalances(balances: Partial<Balances>): Balances {
  return Object.fromEntries(LEDGER_ACCOUNTS.map((account) => [account, balances[account] ?? 0])) as Balances;
}

function calculateDiscountCents({ order, removedCents }: OrderFacts): number {
  if (order.paidAt === null || REFUNDED_STATUSES.includes(order.status)) return 0;
  const removedDiscountCents = removedCents - calculateRemovalRefundCents(order, removedCents);
  return order.discountCents - removedDiscountCents;
}

/** Where an order's money belongs, given everything that has happened to it. */
export function calculateOrderBalances(facts: OrderFacts): Balances {
  const { order } = facts;
  const discountCents = calculateDiscountCents(facts);
  const balances = fillMissingBalances({ discount: discountCents });
  balances.list_price -= discountCents;
  balances.captured -= sumCents(facts.captures.map((capture) => capture.amountCents));

  let retainedCents = 0;
  for (const capture of facts.captures) {
    const heldCents = capture.amountCents - capture.refundedCents - capture.reversedCents;
    const owedCents = Math.min(capture.pendingRefundCents, Math.max(0, heldCents));
    balances.refunded += capture.refundedCents;
    balances.reversed += capture.reversedCents;
    balances.refund_owed += owedCents;
    // A dispute lost after a refund takes more than was captured. That loss is the operator's.
    if (heldCents < 0) balances.commission += heldCents;
    else retainedCents += heldCents - owedCents;
  }

  if (order.completedAt === null) {
    balances.in_progress = retainedCents;
  } else {
    const commissionCents = calculateCommissionCents(retainedCents, order.commissionBasisPoints);
    balances.commission += commissionCents;
    balances.merchant_owed = retainedCents - commissionCents;
  }
  return balances;
}

/**
 * The transfers that turn `current` into `target`. Accounts are paired in `LEDGER_ACCOUNTS` order, and the
 * money accounts net to zero before the two discount accounts, so no transfer crosses those groups.
 */
export function listTransfers(current: Balances, target: Balances): Transfer[] {
  const changes = LEDGER_ACCOUNTS.map((account) => ({ account, cents: target[account] - current[account] }));
  const transfers: Transfer[] = [];
  for (const source of changes) {
    for (const destination of changes) {
      const amountCents = Math.min(-source.cents, destination.cents);
      if (amountCents <= 0) continue;
      transfers.push({ fromAccount: source.account, toAccount: destination.account, amountCents });
      source.cents += amountCents;
      destination.cents -= amountCents;
    }
  }
  return transfers;
}
