import type { Language } from '@freguesia/core/languages';
import { formatPixKey, type PixKeyType } from '@freguesia/core/pix-key';
import { formatTaxId } from '@freguesia/core/tax-id';
import type { Executor } from '../database/connection';
import { createCsvResponse, formatCsvRows } from '../spreadsheets/write-csv';
import { readBatch } from './load-batches';
import { listPendingPayouts } from './load-payouts';

const TEXTS: Record<Language, { header: string[]; keyTypes: Record<PixKeyType, string> }> = {
  'pt-BR': {
    header: ['Loja', 'Favorecido', 'CPF/CNPJ', 'Tipo de chave', 'Chave PIX', 'Valor', 'Identificador'],
    keyTypes: { cnpj: 'CNPJ', cpf: 'CPF', phone: 'Celular', email: 'E-mail', evp: 'Aleatória' },
  },
  en: {
    header: ['Business', 'Payee', 'CPF/CNPJ', 'Key type', 'PIX key', 'Amount', 'Payout id'],
    keyTypes: { cnpj: 'CNPJ', cpf: 'CPF', phone: 'Mobile', email: 'E-mail', evp: 'Random' },
  },
};

/** Holds only the pending payouts, so that a file downloaded again cannot repeat one that is marked paid. */
export async function exportBatch(
  executor: Executor,
  batchId: string,
  language: Language,
): Promise<Response> {
  const { header, keyTypes } = TEXTS[language];
  const batch = await readBatch(executor, batchId);
  const pendingPayouts = await listPendingPayouts(executor, batchId);
  const rows = pendingPayouts.flatMap(({ id, businessName, payee, amountCents }) => {
    // A payout with no payee is settled outside the bank file.
    if (!payee) return [];
    const { legalName, taxId, key } = payee;
    const payeeCells = [legalName, formatTaxId(taxId), keyTypes[key.type], formatPixKey(key)];
    return [[businessName, ...payeeCells, { cents: amountCents }, id]];
  });
  return createCsvResponse(`payout-batch-${batch.number}.csv`, formatCsvRows([header, ...rows]));
}
