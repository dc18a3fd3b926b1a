import { DAY_MS } from '@freguesia/core/durations';
import { parseJson } from '@freguesia/server/gateways/http-client';
import { pixAmountSchema } from '@freguesia/server/gateways/pix/api-pix-schemas';
import { buildBrCode } from '@freguesia/server/gateways/pix/br-code';
import { Hono, type MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { Operation } from '../request-interceptors';
import { createProblem, getLocation, serializeCharge, serializeRefund } from './api-pix-resources';
import type { Bank, BankCharge } from './bank';
import { BANK_ACCOUNT } from './bank-account';
import { requireScope } from './oauth-routes';

const REFUND_WINDOW_MS = 90 * DAY_MS;

const positiveAmountSchema = pixAmountSchema.pipe(z.number().positive());
const newChargeSchema = z.object({
  calendario: z.object({ expiracao: z.int32().positive().default(86_400) }),
  valor: z.object({ original: positiveAmountSchema }),
  chave: z.literal(BANK_ACCOUNT.pixKey),
  solicitacaoPagador: z
    .string()
    .refine((text) => [...text].length <= 140)
    .optional(),
});
const revisionSchema = newChargeSchema
  .partial()
  .extend({ status: z.literal('REMOVIDA_PELO_USUARIO_RECEBEDOR').optional() });
const newRefundSchema = z.object({ valor: positiveAmountSchema });
const webhookSchema = z.object({ webhookUrl: z.url() });

/** The part of Banco Central's API Pix that the real client uses. */
export function createApiPixRoutes(bank: Bank): Hono {
  function intercept(operation: Operation): MiddlewareHandler {
    return bank.requests.createMiddleware(
      operation,
      ({ txid, e2eid = '' }) => txid ?? bank.findPayment(e2eid)?.charge.id,
    );
  }

  return new Hono()
    .use('/cob/*', requireScope(bank, 'cob'))
    .use('/pix/*', requireScope(bank, 'pix'))
    .use('/webhook/*', requireScope(bank, 'webhook'))
    .put('/cob/:txid', intercept('createCharge'), async ({ req }) =>
      putCharge(bank, req.param('txid'), parseJson(await req.text())),
    )
    .patch('/cob/:txid', intercept('closeCharge'), async ({ req }) =>
      reviseCharge(bank, req.param('txid'), parseJson(await req.text()), 200),
    )
    .get('/cob/:txid', intercept('getCharge'), ({ req }) => {
      const charge = bank.findCharge(req.param('txid'));
      return charge
        ? Response.json(serializeCharge(charge))
        : createProblem(404, 'CobNaoEncontrado', 'Unknown txid.');
    })
    .put('/pix/:e2eid/devolucao/:id', intercept('createRefund'), async ({ req }) =>
      putRefund(bank, req.param('e2eid'), req.param('id'), parseJson(await req.text())),
    )
    .get('/pix/:e2eid/devolucao/:id', intercept('getRefund'), ({ req }) => {
      const refund = bank
        .findPayment(req.param('e2eid'))
        ?.payment.refunds.find(({ id }) => id === req.param('id'));
      if (!refund) return createProblem(404, 'PixDevolucaoNaoEncontrada', 'Unknown e2eid or id.');
      return Response.json(serializeRefund(refund));
    })
    .put('/webhook/:chave', intercept('registerWebhook'), async ({ req }) => {
      const webhook = webhookSchema.safeParse(parseJson(await req.text())).data;
      if (!webhook || req.param('chave') !== BANK_ACCOUNT.pixKey) {
        return createProblem(400, 'WebhookOperacaoInvalida', 'Invalid chave or webhookUrl.');
      }
      bank.registerWebhook(webhook.webhookUrl);
      return new Response(null);
    });
}

async function putCharge(bank: Bank, txid: string, body: unknown): Promise<Response> {
  const { data, error } = newChargeSchema.safeParse(body);
  if (error) return refuseCharge(z.prettifyError(error));
  if (bank.findCharge(txid)) return reviseCharge(bank, txid, body, 201);
  const code = /^[a-zA-Z0-9]{26,35}$/.test(txid) && buildBrCode(getLocation(txid), BANK_ACCOUNT.receiver);
  if (!code) return refuseCharge('txid must be 26 to 35 alphanumeric characters.');
  const charge: BankCharge = {
    id: txid,
    code,
    status: 'ATIVA',
    revision: 0,
    amountCents: data.valor.original,
    description: data.solicitacaoPagador ?? '',
    createdAt: bank.clock.now().toISOString(),
    lifetimeSeconds: data.calendario.expiracao,
    payments: [],
  };
  await bank.saveCharge(charge);
  return Response.json(serializeCharge(charge), { status: 201 });
}

async function reviseCharge(
  bank: Bank,
  txid: string,
  body: unknown,
  successStatus: number,
): Promise<Response> {
  const charge = bank.findCharge(txid);
  if (!charge) return createProblem(404, 'CobNaoEncontrado', 'Unknown txid.');
  const { data, error } = revisionSchema.safeParse(body);
  if (error) return refuseCharge(z.prettifyError(error));
  if (charge.status !== 'ATIVA') return refuseCharge(`The charge is ${charge.status}, not ATIVA.`);
  if (data.status && Object.keys(data).length > 1)
    return refuseCharge('A removal must change no other field.');
  charge.status = data.status ?? charge.status;
  charge.lifetimeSeconds = data.calendario?.expiracao ?? charge.lifetimeSeconds;
  charge.amountCents = data.valor?.original ?? charge.amountCents;
  charge.description = data.solicitacaoPagador ?? charge.description;
  charge.revision += 1;
  await bank.saveCharge(charge);
  return Response.json(serializeCharge(charge), { status: successStatus });
}

async function putRefund(bank: Bank, endToEndId: string, id: string, body: unknown): Promise<Response> {
  const match = bank.findPayment(endToEndId);
  if (!match) return createProblem(404, 'PixNaoEncontrado', 'Unknown e2eid.');
  const { charge, payment } = match;
  const { data, error } = newRefundSchema.safeParse(body);
  if (error) return refuseRefund(z.prettifyError(error));
  if (!/^[a-zA-Z0-9]{1,35}$/.test(id)) return refuseRefund('id must be 1 to 35 alphanumeric characters.');
  if (payment.refunds.some((refund) => refund.id === id)) return refuseRefund('id is already in use.');
  if (bank.clock.now().getTime() - Date.parse(payment.paidAt) > REFUND_WINDOW_MS) {
    return refuseRefund('The payment is more than 90 days old.');
  }
  const refund = await bank.acceptRefund(charge, payment, id, data.valor);
  if (!refund) return refuseRefund('The refunds would exceed the amount paid.');
  return Response.json(serializeRefund(refund), { status: 201 });
}

function refuseCharge(detail: string): Response {
  return createProblem(400, 'CobOperacaoInvalida', detail);
}

function refuseRefund(detail: string): Response {
  return createProblem(400, 'PixDevolucaoInvalida', detail);
}
