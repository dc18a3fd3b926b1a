import type { RefundReason } from '@freguesia/core/api/orders';
import type { Executor, Transaction } from '../database/connection';
import { getOnlyRow } from '../database/queries';
import type { OrderRow } from '../orders/tables';
import { calculateUnclaimedCents, type CaptureTotals, readCaptureTotals } from '../payments/capture-totals';
import { type RefundRow, refunds } from './tables';

type NewRefund = Pick<RefundRow, 'orderId' | 'captureId' | 'amountCents' | 'reason'> & {
  idempotencyKey?: string;
};

export interface RefundRequest {
  reason: RefundReason;
  maxAmountCents: number;
  idempotencyKey?: string;
}

/** Records a refund as owed and due at once. The caller holds the order's lock and posts the ledger entries. */
export async function insertRefund(tx: Transaction, refund: NewRefund, now: Date): Promise<RefundRow> {
  return getOnlyRow(
    await tx
      .insert(refunds)
      .values({ ...refund, dueAt: now, createdAt: now })
      .returning(),
  );
}

async function findAppliedCapture(executor: Executor, orderId: string): Promise<CaptureTotals | undefined> {
  return (await readCaptureTotals(executor, orderId)).find((capture) => capture.outcome === 'applied');
}

/** What remains of the order's payment after refunds, pending ones included, and reversals. */
export async function readRefundableCents(executor: Executor, orderId: string): Promise<number> {
  const capture = await findAppliedCapture(executor, orderId);
  return capture ? Math.max(0, calculateUnclaimedCents(capture)) : 0;
}

/** Refunds `maxAmountCents` of the order's payment, or what remains of it. Returns null if that is nothing. */
export async function refundAppliedCapture(
  tx: Transaction,
  order: OrderRow,
  { maxAmountCents, ...request }: RefundRequest,
  now: Date,
): Promise<RefundRow | null> {
  const capture = await findAppliedCapture(tx, order.id);
  if (!capture) throw new Error(`Order ${order.id} has no applied capture to refund`);
  const amountCents = Math.min(maxAmountCents, calculateUnclaimedCents(capture));
  if (amountCents <= 0) return null;
  return insertRefund(tx, { ...request, orderId: order.id, captureId: capture.id, amountCents }, now);
}
