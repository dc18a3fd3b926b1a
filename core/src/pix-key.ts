import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { formatPhone, normalizePhone } from './phone';
import { formatTaxId } from './tax-id';

/** `evp` is the random key. */
export const PIX_KEY_TYPES = ['cnpj', 'cpf', 'phone', 'email', 'evp'] as const;
export type PixKeyType = (typeof PIX_KEY_TYPES)[number];

export interface PixKey {
  type: PixKeyType;
  value: string;
}

function removeFormatting({ type, value }: PixKey): string {
  const text = value.replace(/[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');
  if (type === 'phone') return normalizePhone(text) ?? '';
  return type === 'cpf' || type === 'cnpj' ? text.replace(/[./-]/g, '') : text;
}

/**
 * Returns the key as Banco Central's directory stores it, or null if it is not a valid key of its `type`.
 * The type is never inferred, because eleven digits can be both a CPF and a mobile number.
 */
export function normalizePixKey(key: PixKey): string | null {
  const info = getPixKeyInfo(removeFormatting(key));
  return info?.type === key.type ? info.value : null;
}

/** The punctuation also stops a spreadsheet from reading the key as a number and dropping its zeros. */
export function formatPixKey({ type, value }: PixKey): string {
  if (type === 'phone') return formatPhone(value);
  return type === 'cpf' || type === 'cnpj' ? formatTaxId(value) : value;
}
