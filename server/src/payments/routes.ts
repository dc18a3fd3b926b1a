import { z } from 'zod';
import { idParamsSchema } from '@freguesia/core/api/fields';
import { cardSheetQuerySchema } from '@freguesia/core/api/order-inputs';
import { cardSheetSchema, pixChargeSchema } from '@freguesia/core/api/orders';
import { LANGUAGES } from '@freguesia/core/languages';
import type { PaymentMethod } from '@freguesia/core/order-states';
import { defineRoute, type Route } from '../http/route';
import { renderCardReturnPage } from './card-return-page';
import { createCardCharge, createPixCharge } from './create-charge';
import { receiveWebhook } from './receive-webhook';
import { BANK_WEBHOOK_PATH } from './webhook-registration';

/** Providers expect 200, not 204. */
const acknowledgementSchema = z.object({});

function defineWebhookRoute(path: string, method: PaymentMethod): Route {
  return defineRoute({
    method: 'post',
    path,
    summary: `Receive the ${method} provider's webhook, and read the charges that it names`,
    access: 'public',
    body: z.string(),
    bodyFormat: 'text',
    response: acknowledgementSchema,
    async handle({ context, body, hono }) {
      await receiveWebhook(context, method, { body, headers: hono.req.raw.headers });
      return {};
    },
  });
}

export const paymentRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/orders/:id/pix',
    summary: "Create the order's PIX charge; a repeated request returns the same code",
    access: 'user',
    params: idParamsSchema,
    response: pixChargeSchema,
    handle: ({ context, user, params }) => createPixCharge(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/card',
    summary: "Create the order's card charge; a repeated request returns the same payment sheet",
    access: 'user',
    params: idParamsSchema,
    query: cardSheetQuerySchema,
    response: cardSheetSchema,
    handle: ({ context, user, params, query }) => createCardCharge(context, user, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/card-return/:language/:id',
    summary: 'The page that returns the payer from the payment sheet to the phone app',
    access: 'public',
    params: idParamsSchema.extend({ language: z.enum(LANGUAGES) }),
    responseMediaType: 'text/html',
    handle: ({ params }) => renderCardReturnPage(params.language, params.id),
  }),
  defineRoute({
    method: 'post',
    path: BANK_WEBHOOK_PATH,
    summary: 'Answer the probe that some banks send when the webhook is registered',
    access: 'public',
    response: acknowledgementSchema,
    handle: () => ({}),
  }),
  defineWebhookRoute(`${BANK_WEBHOOK_PATH}/pix`, 'pix'),
  defineWebhookRoute('/webhooks/card', 'card'),
];
