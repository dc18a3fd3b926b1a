import type { OperatorActionType } from '@freguesia/core/api/operator';
import { createContext } from 'react';

export type ActionField = 'reason' | 'bankReference' | 'answer';

interface ActionDefinition {
  /** Under /operator. */
  path: string;
  field: ActionField;
  isDestructive?: boolean;
}

/** The actions that ask for one text and nothing else. */
const TEXT_ACTIONS = {
  cancel_order: { path: 'orders/:id/cancel', field: 'reason', isDestructive: true },
  dismiss_payment_flag: { path: 'orders/:id/dismiss-payment-flag', field: 'reason' },
  retry_refund: { path: 'refunds/:id/retry', field: 'reason' },
  take_over_refund: { path: 'refunds/:id/take-over', field: 'reason' },
  hand_back_refund: { path: 'refunds/:id/hand-back', field: 'reason', isDestructive: true },
  settle_refund: { path: 'refunds/:id/settle', field: 'bankReference' },
  answer_problem_report: { path: 'problem-reports/:id/answer', field: 'answer' },
  hide_review: { path: 'reviews/:id/hide', field: 'reason', isDestructive: true },
  keep_review: { path: 'reviews/:id/keep', field: 'reason' },
  suspend_business: { path: 'businesses/:id/suspend', field: 'reason', isDestructive: true },
  restore_business: { path: 'businesses/:id/restore', field: 'reason' },
  suspend_account: { path: 'accounts/:id/suspend', field: 'reason', isDestructive: true },
  restore_account: { path: 'accounts/:id/restore', field: 'reason' },
  mark_payout_paid: { path: 'payouts/:id/mark-paid', field: 'bankReference' },
  cancel_payout: { path: 'payouts/:id/cancel', field: 'reason', isDestructive: true },
} satisfies Partial<Record<OperatorActionType, ActionDefinition>>;

export type TextActionType = keyof typeof TEXT_ACTIONS;

export interface TextAction {
  type: TextActionType;
  id: string;
  /** Names what the action applies to. */
  subject: string;
  /** The customer's words that the action responds to. */
  quote?: string | null;
}

export interface RefundAction {
  type: 'refund_order';
  id: string;
  subject: string;
  refundableCents: number;
}

export interface BatchAction {
  type: 'create_payout_batch';
  subject: string;
  businessId?: string;
}

export type ConsoleAction = TextAction | RefundAction | BatchAction;

/** Opens an action's form. `ActionHost` provides it. */
export const OpenActionContext = createContext<((action: ConsoleAction) => void) | null>(null);

export function getActionDefinition(type: TextActionType): ActionDefinition {
  return TEXT_ACTIONS[type];
}
