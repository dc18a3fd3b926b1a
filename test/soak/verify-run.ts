import type pg from 'pg';
import { sumCents } from '@freguesia/core/money';
import { COMPLETED_STATUSES, isFinalStatus } from '@freguesia/core/order-states';
import type { Json } from '../../dev/server/api-client';
import { getProvider, type OrderRecord, type SoakRun } from './run-state';

interface OrderOutcome extends OrderRecord {
  isLost: boolean;
  isCompleted: boolean;
}

async function loadOutcomes(run: SoakRun, pool: pg.Pool) {
  const { rows } = await pool.query(
    "select id, status, jsonb_path_query_array(status_history, '$[*].status') as statuses from orders",
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const outcomes = run.records.map((record): OrderOutcome => {
    const row = rowsById.get(record.order.id);
    const hasEveryStep = [...record.acknowledgedStatuses].every((status) => row?.statuses.includes(status));
    return {
      ...record,
      isLost: !row || !isFinalStatus(row.status) || !hasEveryStep,
      isCompleted: COMPLETED_STATUSES.includes(row?.status),
    };
  });
  const knownIds = new Set(run.records.map(({ order }) => order.id));
  return { outcomes, duplicateOrderIds: [...rowsById.keys()].filter((id) => !knownIds.has(id)) };
}

/** What the customer should end up paying, from what the clients were told. */
function calculateExpectedCents({ order, isCompleted, removedLine, operatorRefundCents }: OrderOutcome) {
  if (!isCompleted) return 0;
  const removedCents = removedLine ? removedLine.totalCents / removedLine.qty : 0;
  const removalRefundCents = Math.floor(
    (removedCents * (order.subtotalCents - order.itemDiscountCents)) / order.subtotalCents,
  );
  return order.totalCents - removalRefundCents - operatorRefundCents;
}

/** Compares the expected amount with the provider's own record of the charge. */
function findMoneyFault(run: SoakRun, outcome: OrderOutcome) {
  const { order } = outcome;
  const provider = getProvider(run, order);
  if (!provider.findCharge(order.paymentId)) return outcome.isCompleted ? 'excess_refund' : null;
  const { receivedCents, refundedCents, reversedCents } = provider.getTotals(order.paymentId);
  const keptCents = receivedCents - refundedCents - reversedCents;
  const expectedCents = Math.max(0, calculateExpectedCents(outcome) - reversedCents);
  if (keptCents > order.totalCents) return 'double_charge';
  if (keptCents > expectedCents) return 'missing_refund';
  return keptCents < expectedCents ? 'excess_refund' : null;
}

async function compareBooks({ standIns }: SoakRun, pool: pg.Pool) {
  const { rows } = await pool.query(`
    select account, sum(cents)::float as cents from ledger_entries,
      lateral (values (to_account, amount_cents), (from_account, -amount_cents)) side (account, cents)
    group by account`);
  const ledgerCents = Object.fromEntries(rows.map(({ account, cents }) => [account, Math.abs(cents)]));
  const providerTotals = [standIns.bank.getTotals(), standIns.cardGateway.getTotals()];
  const providerCents = {
    captured: sumCents(providerTotals.map((totals) => totals.receivedCents)),
    refunded: sumCents(providerTotals.map((totals) => totals.refundedCents)),
    reversed: sumCents(providerTotals.map((totals) => totals.reversedCents)),
  };
  const differences = Object.entries({ ...providerCents, refund_owed: 0, in_progress: 0 })
    .filter(([account, cents]) => (ledgerCents[account] ?? 0) !== cents)
    .map(([account, cents]) => `${account} is ${ledgerCents[account]}, expected ${cents}`);
  return { providerCents, differences };
}

/** A completed order consumes all its units; any other, only the unit that was missing. */
function countConsumedUnits({ order, isCompleted, removedLine }: OrderOutcome, itemId: string) {
  if (isCompleted) return order.lines.find((line: Json) => line.itemId === itemId)?.qty ?? 0;
  return removedLine?.itemId === itemId ? 1 : 0;
}

async function listStockErrors(run: SoakRun, pool: pg.Pool, outcomes: OrderOutcome[]) {
  const { rows } = await pool.query('select id, stock from items where stock is not null');
  const initialItems = run.fixtures.shops.flatMap((shop) => shop.items);
  return rows.flatMap(({ id, stock }) => {
    const initialStock = initialItems.find((item) => item.id === id).stock;
    const expectedStock = outcomes.reduce(
      (count, outcome) => count - countConsumedUnits(outcome, id),
      initialStock,
    );
    return stock === expectedStock ? [] : `Item ${id} has stock ${stock}, expected ${expectedStock}`;
  });
}

function listExceededLimits(run: SoakRun, outcomes: OrderOutcome[]) {
  return run.fixtures.shops.flatMap((shop) => {
    const orders = outcomes
      .filter((outcome) => outcome.shop === shop && outcome.isCompleted)
      .map(({ order }) => order);
    const countOrders = (field: string, value: string) =>
      orders.filter((order) => order[field] === value).length;
    return [
      ...shop.coupons
        .filter(({ code, maxUses }) => countOrders('couponCode', code) > (maxUses ?? Infinity))
        .map(({ id }) => `Coupon ${id}`),
      ...run.slots
        .filter((slot) => countOrders('scheduledFor', slot.toISOString()) > shop.slotCapacity)
        .map((slot) => `Slot ${slot.toISOString()} of business ${shop.business.id}`),
    ];
  });
}

/** Checks the database against two independent sources: the clients' replies and the providers' books. */
export async function verifyRun(run: SoakRun, pool: pg.Pool) {
  const { outcomes, duplicateOrderIds } = await loadOutcomes(run, pool);
  const { providerCents, differences } = await compareBooks(run, pool);
  const listOrderIds = (matches: (outcome: OrderOutcome) => boolean) =>
    outcomes.filter(matches).map(({ order }) => order.id);
  const failures: Record<string, string[]> = {
    'Orders lost': listOrderIds((outcome) => outcome.isLost),
    'Orders duplicated': duplicateOrderIds,
    'Double charges': listOrderIds((outcome) => findMoneyFault(run, outcome) === 'double_charge'),
    'Missing refunds': listOrderIds((outcome) => findMoneyFault(run, outcome) === 'missing_refund'),
    'Excess refunds': listOrderIds((outcome) => findMoneyFault(run, outcome) === 'excess_refund'),
    'Ledger differences': differences,
    'Stock errors': await listStockErrors(run, pool, outcomes),
    'Limits exceeded': listExceededLimits(run, outcomes),
    'Unexpected replies': run.unexpectedReplies,
    'Crashes and 500s': run.cluster.crashes,
  };
  return { providerCents, failures };
}
