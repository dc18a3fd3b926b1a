import { z } from 'zod';
import type { Charge, ChargeStatus, Refund, RefundKey, RefundStatus, Reversal } from '../payment-gateway';

/** Parses a decimal string in reais, such as `"12.50"`, to centavos. */
export const pixAmountSchema = z
  .string()
  .regex(/^\d{1,10}\.\d{2}$/)
  .transform((amount) => Number(amount.replace('.', '')));

export function formatPixAmount(amountCents: number): string {
  const digits = String(amountCents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const timestampSchema = z.string().pipe(z.coerce.date());

export const refundResponseSchema = z.object({
  id: z.string(),
  valor: pixAmountSchema,
  status: z.string(),
  natureza: z.string().nullish(),
  motivo: z.string().nullish(),
});

const paymentResponseSchema = z.object({
  endToEndId: z.string(),
  valor: pixAmountSchema,
  horario: timestampSchema,
  devolucoes: z.array(refundResponseSchema).nullish(),
});

export const chargeResponseSchema = z.object({
  txid: z.string(),
  status: z.string(),
  revisao: z.number().nullish(),
  calendario: z.object({ criacao: timestampSchema }),
  location: z.string().nullish(),
  loc: z.object({ location: z.string().nullish() }).nullish(),
  pixCopiaECola: z.string().nullish(),
  // Sicoob's and Banco do Brasil's names for pixCopiaECola.
  brcode: z.string().nullish(),
  textoImagemQRcode: z.string().nullish(),
  pix: z.array(paymentResponseSchema).nullish(),
});

export type ChargeResponse = z.output<typeof chargeResponseSchema>;

/** The standard names an error in the last segment of `type`; Efí names it in `nome`. */
export const errorCodeSchema = z
  .object({ type: z.string().optional(), nome: z.string().optional() })
  .transform(({ type, nome }) => type?.split('/').at(-1) ?? nome);

/** A transfer made straight to the key has no txid. */
export const webhookSchema = z.object({ pix: z.array(z.object({ txid: z.string().nullish() })) });

const CHARGE_STATUSES: Record<string, ChargeStatus> = {
  ATIVA: 'open',
  // Becomes `paid` once the bank lists the payment.
  CONCLUIDA: 'processing',
  REMOVIDA_PELO_USUARIO_RECEBEDOR: 'closed',
  REMOVIDA_PELO_PSP: 'closed',
};

const REFUND_STATUSES: Record<string, RefundStatus> = {
  EM_PROCESSAMENTO: 'pending',
  DEVOLVIDO: 'succeeded',
  NAO_REALIZADO: 'failed',
};

export function toCharge(response: ChargeResponse): Charge {
  const payments = response.pix ?? [];
  return {
    id: response.txid,
    status: payments.length > 0 ? 'paid' : (CHARGE_STATUSES[response.status] ?? 'needs_review'),
    providerStatus: response.status,
    payments: payments.map((payment) => ({
      reference: payment.endToEndId,
      amountCents: payment.valor,
      paidAt: payment.horario,
    })),
    reversals: payments.flatMap(toReversals),
    declineCode: null,
  };
}

function toReversals({ endToEndId, devolucoes }: z.output<typeof paymentResponseSchema>): Reversal[] {
  return (devolucoes ?? []).flatMap(({ id, valor, status, natureza }) =>
    natureza?.startsWith('MED_') && status === 'DEVOLVIDO'
      ? [
          {
            reference: `${endToEndId}/${id}`,
            paymentReference: endToEndId,
            amountCents: valor,
            reason: natureza,
          },
        ]
      : [],
  );
}

export function toRefund(key: RefundKey, response: z.output<typeof refundResponseSchema>): Refund {
  const status = REFUND_STATUSES[response.status] ?? 'needs_review';
  return {
    id: key.id,
    paymentReference: key.paymentReference,
    amountCents: response.valor,
    status,
    failureReason: status === 'failed' ? (response.motivo ?? response.status) : null,
  };
}
