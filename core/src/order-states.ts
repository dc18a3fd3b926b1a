export const FULFILMENT_MODES = ['pickup', 'delivery'] as const;
export type FulfilmentMode = (typeof FULFILMENT_MODES)[number];

export const PAYMENT_METHODS = ['pix', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
  'delivered',
  'picked_up',
  'payment_failed',
  'rejected',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_ACTORS = ['customer', 'merchant', 'operator', 'system'] as const;
export type OrderActor = (typeof ORDER_ACTORS)[number];

/** Merchants never see orders in these statuses. */
export const UNPAID_STATUSES: readonly OrderStatus[] = ['pending_payment', 'payment_failed'];
export const IN_PROGRESS_STATUSES: readonly OrderStatus[] = [
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
];
export const COMPLETED_STATUSES: readonly OrderStatus[] = ['delivered', 'picked_up'];
/** Entering one of these refunds the order in full. */
export const REFUNDED_STATUSES: readonly OrderStatus[] = ['rejected', 'cancelled'];
/** The merchant may remove missing items in these statuses. */
export const ADJUSTABLE_STATUSES: readonly OrderStatus[] = ['paid', 'accepted', 'preparing'];

export interface Transition {
  from: OrderStatus;
  to: OrderStatus;
  actors: readonly OrderActor[];
  /** Restricts the transition to one fulfilment mode. */
  mode?: FulfilmentMode;
  requiresReason?: boolean;
}

export const TRANSITIONS: readonly Transition[] = [
  { from: 'pending_payment', to: 'paid', actors: ['system'] },
  { from: 'pending_payment', to: 'payment_failed', actors: ['system'] },
  { from: 'paid', to: 'accepted', actors: ['merchant'] },
  { from: 'paid', to: 'rejected', actors: ['merchant'], requiresReason: true },
  { from: 'paid', to: 'rejected', actors: ['system'] },
  { from: 'paid', to: 'cancelled', actors: ['customer'] },
  { from: 'paid', to: 'cancelled', actors: ['operator'], requiresReason: true },
  { from: 'accepted', to: 'preparing', actors: ['merchant'] },
  { from: 'preparing', to: 'ready', actors: ['merchant'] },
  { from: 'ready', to: 'out_for_delivery', actors: ['merchant'], mode: 'delivery' },
  { from: 'ready', to: 'picked_up', actors: ['merchant'], mode: 'pickup' },
  { from: 'out_for_delivery', to: 'delivered', actors: ['merchant'], mode: 'delivery' },
  ...IN_PROGRESS_STATUSES.map((from): Transition => ({
    from,
    to: 'cancelled',
    actors: ['merchant', 'operator'],
    requiresReason: true,
  })),
];

export interface OrderState {
  status: OrderStatus;
  mode: FulfilmentMode;
}

export function listTransitions(order: OrderState, actor: OrderActor): Transition[] {
  return TRANSITIONS.filter(
    ({ from, actors, mode = order.mode }) =>
      from === order.status && mode === order.mode && actors.includes(actor),
  );
}

export function findTransition(
  order: OrderState,
  to: OrderStatus,
  actor: OrderActor,
): Transition | undefined {
  return listTransitions(order, actor).find((transition) => transition.to === to);
}

/** The merchant's next forward step, if there is one. */
export function getNextStatus(order: OrderState): OrderStatus | undefined {
  return listTransitions(order, 'merchant').find(({ to }) => !REFUNDED_STATUSES.includes(to))?.to;
}

/** The statuses of a successful order, from `paid` to completion. */
export function listFulfilmentSteps(mode: FulfilmentMode): OrderStatus[] {
  const steps: OrderStatus[] = [];
  for (let status: OrderStatus | undefined = 'paid'; status; status = getNextStatus({ status, mode })) {
    steps.push(status);
  }
  return steps;
}

export function isFinalStatus(status: OrderStatus): boolean {
  return !TRANSITIONS.some((transition) => transition.from === status);
}
