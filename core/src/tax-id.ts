import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';

export const CPF_LENGTH = 11;

/** Punctuates a stored CPF, or a numeric or alphanumeric CNPJ. */
export function formatTaxId(taxId: string): string {
  return taxId.length === CPF_LENGTH ? formatCpf(taxId) : formatCnpj(taxId, { version: 2 });
}
