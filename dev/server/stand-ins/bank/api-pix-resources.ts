import { createHash } from 'node:crypto';
import { formatPixAmount } from '@freguesia/server/gateways/pix/api-pix-schemas';
import type { PaymentRecord, RefundRecord, ReversalRecord } from '../books';
import type { BankCharge } from './bank';
import { BANK_ACCOUNT } from './bank-account';

const REFUND_STATUSES = { pending: 'EM_PROCESSAMENTO', succeeded: 'DEVOLVIDO', failed: 'NAO_REALIZADO' };

export function getLocation(txid: string): string {
  return `pix.example.com/qr/v2/${txid}`;
}

export function serializeCharge(charge: BankCharge): object {
  return {
    txid: charge.id,
    revisao: charge.revision,
    status: charge.status,
    calendario: { criacao: charge.createdAt, expiracao: charge.lifetimeSeconds },
    location: getLocation(charge.id),
    valor: { original: formatPixAmount(charge.amountCents) },
    chave: BANK_ACCOUNT.pixKey,
    solicitacaoPagador: charge.description,
    pixCopiaECola: charge.code,
    pix:
      charge.payments.length > 0
        ? charge.payments.map((payment) => serializePayment(charge, payment))
        : undefined,
  };
}

export function serializePayment(charge: BankCharge, payment: PaymentRecord): object {
  const refunds = [...payment.refunds.map(serializeRefund), ...payment.reversals.map(serializeReversal)];
  return {
    endToEndId: payment.reference,
    txid: charge.id,
    valor: formatPixAmount(payment.amountCents),
    chave: BANK_ACCOUNT.pixKey,
    horario: payment.paidAt,
    devolucoes: refunds.length > 0 ? refunds : undefined,
  };
}

export function serializeRefund({ id, amountCents, status, requestedAt }: RefundRecord): object {
  return {
    id,
    rtrId: `D${createHash('sha256').update(id).digest('hex').slice(0, 31)}`,
    valor: formatPixAmount(amountCents),
    natureza: 'ORIGINAL',
    horario: { solicitacao: requestedAt, liquidacao: status === 'succeeded' ? requestedAt : undefined },
    status: REFUND_STATUSES[status],
    motivo: status === 'failed' ? 'Saldo insuficiente.' : undefined,
  };
}

function serializeReversal({ id, amountCents, reversedAt }: ReversalRecord): object {
  return {
    ...serializeRefund({ id, amountCents, status: 'succeeded', requestedAt: reversedAt }),
    natureza: 'MED_FRAUDE',
  };
}

/** An RFC 7807 response with one of the error types that API Pix defines. */
export function createProblem(status: number, type: string, detail: string): Response {
  return new Response(
    JSON.stringify({ type: `https://pix.bcb.gov.br/api/v2/error/${type}`, title: type, status, detail }),
    {
      status,
      headers: { 'content-type': 'application/problem+json' },
    },
  );
}
