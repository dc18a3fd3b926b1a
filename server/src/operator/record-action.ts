import type { AppContext } from '../context';
import type { Transaction } from '../database/connection';
import { operatorActions } from './tables';

export interface ActionRequest<Body = { reason: string }, Headers = unknown> {
  context: AppContext;
  tx: Transaction;
  operatorId: string;
  /** The id in the route's path. */
  id: string;
  body: Body;
  headers: Headers;
}

type ActionRecord = Omit<typeof operatorActions.$inferInsert, 'id' | 'operatorId' | 'createdAt'>;

/** What to record, or null if the request repeated an earlier one and changed nothing. */
export type ActionResult = ActionRecord | null;

export async function recordAction(
  tx: Transaction,
  operatorId: string | null,
  createdAt: Date,
  action: ActionRecord,
): Promise<void> {
  await tx.insert(operatorActions).values({ ...action, operatorId, createdAt });
}
