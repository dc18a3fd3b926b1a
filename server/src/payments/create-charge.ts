import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, sql } from 'drizzle-orm';
import type { CardSheetQuery } from '@freguesia/core/api/order-inputs';
import type { CardSheet, PixChargeReply } from '@freguesia/core/api/orders';
import type { PaymentMethod } from '@freguesia/core/order-states';
import type { SessionUser } from '../accounts/sessions';
import { type AppContext, definePerServer } from '../context';
import { getOnlyRow, prepareQuery } from '../database/queries';
import type { NewCharge } from '../gateways/payment-gateway';
import { ApiError, requireFound } from '../http/errors';
import { loadOrder, presentOrder } from '../orders/load-orders';
import { createOrderConflict } from '../orders/order-conflict';
import { orders } from '../orders/tables';
import { POLL_INTERVAL_MS } from './reconcile-schedule';
import { requirePaymentGateway } from './require-gateway';
import { payments } from './tables';

interface ChargeRequest {
  customerId: string;
  orderId: string;
  method: PaymentMethod;
  /** Creates the charge at the provider and returns the PIX code or the card page's URL. */
  createInstructions(charge: NewCharge): Promise<string>;
}

const payableOrderQuery = prepareQuery((executor) =>
  executor
    .select({
      code: orders.code,
      status: orders.status,
      totalCents: orders.totalCents,
      expiresAt: orders.paymentExpiresAt,
      paymentId: payments.id,
      method: payments.method,
      instructions: payments.instructions,
    })
    .from(orders)
    .innerJoin(payments, eq(payments.orderId, orders.id))
    .where(
      and(eq(orders.id, sql.placeholder('orderId')), eq(orders.customerId, sql.placeholder('customerId'))),
    )
    .prepare('load_payable_order'),
);

/** Also starts polling, so the charge is closed even if its order failed during the provider's call. */
const saveInstructionsQuery = prepareQuery((executor) =>
  executor
    .update(payments)
    .set({
      instructions: sql`coalesce(${payments.instructions}, ${sql.placeholder('instructions')})`,
      status: sql`case ${payments.status} when 'not_created' then 'open' else ${payments.status} end`,
      reconcileAt: sql`least(${payments.reconcileAt}, ${sql.placeholder('reconcileAt')})`,
    })
    .from(orders)
    .where(and(eq(payments.id, sql.placeholder('paymentId')), eq(orders.id, payments.orderId)))
    .returning({ instructions: sql<string>`${payments.instructions}`, orderStatus: orders.status })
    .prepare('save_payment_instructions'),
);

const getPendingCalls = definePerServer(() => new Map<string, Promise<string>>());

/** Concurrent requests for one charge share one call, so no customer can exhaust the provider's rate limit. */
function requestInstructions(
  context: AppContext,
  request: ChargeRequest,
  charge: NewCharge,
): Promise<string> {
  const pendingCalls = getPendingCalls(context);
  const call =
    pendingCalls.get(charge.id) ??
    request.createInstructions(charge).finally(() => pendingCalls.delete(charge.id));
  pendingCalls.set(charge.id, call);
  return call;
}

async function createNotPayableError({ db }: AppContext, orderId: string): Promise<ApiError> {
  return createOrderConflict(
    presentOrder(await loadOrder(db, orderId), 'customer'),
    'The order is no longer awaiting payment',
  );
}

/** Idempotent: the provider's key is the payment's id, and the first instructions saved are the only ones returned. */
async function createCharge(
  context: AppContext,
  request: ChargeRequest,
): Promise<{ instructions: string; expiresAt: Date }> {
  const { customerId, orderId } = request;
  const [row] = await payableOrderQuery(context.db).execute({ customerId, orderId });
  const { paymentId, expiresAt, ...order } = requireFound(row, 'Order');
  if (order.method !== request.method)
    throw new ApiError('payment_method_unavailable', `The order's paymentMethod is ${order.method}`);
  if (order.status !== 'pending_payment' || expiresAt <= context.clock.now())
    throw await createNotPayableError(context, orderId);
  if (order.instructions !== null) return { instructions: order.instructions, expiresAt };

  const description = `Freguesia - pedido ${order.code}`;
  const instructions = await requestInstructions(context, request, {
    id: paymentId,
    amountCents: order.totalCents,
    expiresAt,
    description,
  });
  const reconcileAt = addMilliseconds(context.clock.now(), POLL_INTERVAL_MS);
  const saved = getOnlyRow(
    await saveInstructionsQuery(context.db).execute({ paymentId, instructions, reconcileAt }),
  );
  if (saved.orderStatus !== 'pending_payment') throw await createNotPayableError(context, orderId);
  return { instructions: saved.instructions, expiresAt };
}

export async function createPixCharge(
  context: AppContext,
  customerId: string,
  orderId: string,
): Promise<PixChargeReply> {
  const { instructions, expiresAt } = await createCharge(context, {
    customerId,
    orderId,
    method: 'pix',
    createInstructions: async (charge) =>
      (await requirePaymentGateway(context, 'pix').createCharge(charge)).code,
  });
  return { code: instructions, pixExpiresAt: expiresAt.toISOString() };
}

export async function createCardCharge(
  context: AppContext,
  customer: SessionUser,
  orderId: string,
  { returnTo }: CardSheetQuery,
): Promise<CardSheet> {
  const { appUrl, publicUrl } = context.settings;
  const { language } = customer;
  const returnUrl =
    returnTo === 'web' ? `${appUrl}/order/${orderId}` : `${publicUrl}/card-return/${language}/${orderId}`;
  const { instructions } = await createCharge(context, {
    customerId: customer.id,
    orderId,
    method: 'card',
    createInstructions: async (charge) =>
      (await requirePaymentGateway(context, 'card').createCharge({ ...charge, returnUrl, language })).url,
  });
  return { url: instructions };
}
