/** Formats centavos without the currency sign: 123456 gives "1.234,56". */
export function formatDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const reais = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.');
  return `${cents < 0 ? '-' : ''}${reais},${digits.slice(-2)}`;
}

/** Formats centavos as "R$ 12,50", in every language. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '-' : ''}R$ ${formatDecimal(Math.abs(cents))}`;
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export type MoneyParseResult =
  { ok: true; cents: number } | { ok: false; reason: 'blank' | 'ambiguous' | 'invalid' };

/** One separator followed by exactly three digits could mark thousands or decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_COMMA_PATTERN = /^(\d{0,12}|[1-9]\d{0,2}(?:[. ]\d{3}){1,3})(?:,(\d{0,2})0*)?$/;
const DECIMAL_POINT_PATTERN = /^(\d{0,12}|[1-9]\d{0,2}(?:[, ]\d{3}){1,3})(?:\.(\d{0,2})0*)?$/;

/** Parses a non-negative amount as people type it ("19,90", "R$ 1.234,56", "12.50"), without floats. */
export function parseMoney(text: string): MoneyParseResult {
  const amount = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(R ?\$|BRL) ?| ?(R\$|BRL|reais)$/gi, '');
  if (amount === '') return { ok: false, reason: 'blank' };
  if (AMBIGUOUS_PATTERN.test(amount)) return { ok: false, reason: 'ambiguous' };

  const match = DECIMAL_COMMA_PATTERN.exec(amount) ?? DECIMAL_POINT_PATTERN.exec(amount);
  if (!match || !/\d/.test(amount)) return { ok: false, reason: 'invalid' };
  const [, reais = '', centavos = ''] = match;
  return { ok: true, cents: Number(reais.replace(/\D/g, '') + centavos.padEnd(2, '0')) };
}
