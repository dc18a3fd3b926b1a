import { parseJson } from '@freguesia/server/gateways/http-client';
import { Hono, type MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { Operation } from '../request-interceptors';
import { CARD_ACCOUNT } from './card-account';
import type { CardChargeRecord, CardSwitch } from './card-switch';
import { createErrorResponse, serializePayment, serializeRefund } from './hyperswitch-resources';

const idSchema = z.string().length(30);
const paymentIdSchema = z.object({ payment_id: idSchema });
const newPaymentSchema = paymentIdSchema.extend({
  profile_id: z.literal(CARD_ACCOUNT.profileId),
  amount: z.int().positive(),
  currency: z.literal('BRL'),
  description: z.string().max(255).default(''),
  payment_link: z.literal(true),
  confirm: z.literal(false).optional(),
  return_url: z.url().max(2048),
  session_expiry: z.int().min(60).max(7_890_000).default(900),
});
const newRefundSchema = paymentIdSchema.extend({ refund_id: idSchema, amount: z.int().min(100).optional() });

const requireApiKey: MiddlewareHandler = async (context, next) =>
  context.req.header('api-key') === CARD_ACCOUNT.apiKey
    ? next()
    : createErrorResponse(401, 'IR_01', 'The api-key header is missing or invalid.');

/** The part of Hyperswitch's API that the real client uses. Card page links start with `publicUrl`. */
export function createHyperswitchRoutes(cardSwitch: CardSwitch, publicUrl: string): Hono {
  function intercept(operation: Operation): MiddlewareHandler {
    return cardSwitch.requests.createMiddleware(
      operation,
      ({ paymentId, refundId = '' }, body) =>
        paymentId ??
        cardSwitch.findRefund(refundId)?.charge.id ??
        paymentIdSchema.safeParse(body).data?.payment_id,
    );
  }

  return new Hono()
    .use('/payments/*', requireApiKey)
    .use('/refunds/*', requireApiKey)
    .post('/payments', intercept('createCharge'), async ({ req }) =>
      createPayment(cardSwitch, parseJson(await req.text()), publicUrl),
    )
    .get('/payments/:paymentId', intercept('getCharge'), ({ req }) => {
      const charge = cardSwitch.findCharge(req.param('paymentId'));
      return charge ? Response.json(serializePayment(charge)) : createNotFoundResponse('payment_id');
    })
    .post('/payments/:paymentId/cancel', intercept('closeCharge'), ({ req }) =>
      cancelPayment(cardSwitch, req.param('paymentId')),
    )
    .post('/refunds', intercept('createRefund'), async ({ req }) =>
      createRefund(cardSwitch, parseJson(await req.text())),
    )
    .get('/refunds/:refundId', intercept('getRefund'), ({ req }) => {
      const match = cardSwitch.findRefund(req.param('refundId'));
      return match
        ? Response.json(serializeRefund(match.charge, match.refund))
        : createNotFoundResponse('refund_id');
    });
}

async function createPayment(cardSwitch: CardSwitch, body: unknown, publicUrl: string): Promise<Response> {
  const { data, error } = newPaymentSchema.safeParse(body);
  if (error) return createErrorResponse(400, 'IR_06', z.prettifyError(error));
  if (cardSwitch.findCharge(data.payment_id))
    return createErrorResponse(400, 'HE_01', 'payment_id is already in use.');
  const now = cardSwitch.clock.now().toISOString();
  const charge: CardChargeRecord = {
    id: data.payment_id,
    status: 'requires_payment_method',
    amountCents: data.amount,
    description: data.description,
    createdAt: now,
    updatedAt: now,
    lifetimeSeconds: data.session_expiry,
    returnUrl: data.return_url,
    declineCode: null,
    payments: [],
  };
  await cardSwitch.saveCharge(charge);
  const link = `${publicUrl}/payment_link/${CARD_ACCOUNT.merchantId}/${charge.id}?locale=en`;
  return Response.json({
    ...serializePayment(charge),
    payment_link: { link, payment_link_id: `plink_${charge.id}` },
  });
}

async function cancelPayment(cardSwitch: CardSwitch, paymentId: string): Promise<Response> {
  const charge = cardSwitch.findCharge(paymentId);
  if (!charge) return createNotFoundResponse('payment_id');
  if (!['requires_payment_method', 'requires_customer_action', 'requires_capture'].includes(charge.status)) {
    return createErrorResponse(400, 'IR_16', `A payment with status ${charge.status} cannot be cancelled.`);
  }
  await cardSwitch.cancel(charge);
  return Response.json(serializePayment(charge));
}

async function createRefund(cardSwitch: CardSwitch, body: unknown): Promise<Response> {
  const { data, error } = newRefundSchema.safeParse(body);
  if (error) return createErrorResponse(400, 'IR_06', z.prettifyError(error));
  const charge = cardSwitch.findCharge(data.payment_id);
  if (!charge) return createNotFoundResponse('payment_id');
  const [payment] = charge.payments;
  if (!payment)
    return createErrorResponse(400, 'IR_14', `A payment with status ${charge.status} cannot be refunded.`);
  if (cardSwitch.findRefund(data.refund_id))
    return createErrorResponse(400, 'HE_01', 'refund_id is already in use.');
  const refund = await cardSwitch.acceptRefund(
    charge,
    payment,
    data.refund_id,
    data.amount ?? payment.amountCents,
  );
  if (!refund) return createErrorResponse(400, 'IR_13', 'The refunds would exceed the amount paid.');
  return Response.json(serializeRefund(charge, refund));
}

function createNotFoundResponse(parameter: string): Response {
  return createErrorResponse(404, 'HE_02', `Unknown ${parameter}.`);
}
