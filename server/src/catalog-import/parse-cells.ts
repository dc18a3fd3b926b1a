import type { ImportOptions, ImportProblem } from '@freguesia/core/api/catalog-import';
import { LIMITS } from '@freguesia/core/limits';
import { parseMoney } from '@freguesia/core/money';
import { normalizeSearchText } from '@freguesia/core/search-text';
import { isStorableText } from '@freguesia/core/storable-text';
import type { Cell } from './table';

export type CellResult<Value> = { value: Value } | { problem: ImportProblem['code'] };
type DecimalSeparator = ImportOptions['decimalSeparator'];

const FLOAT_TOLERANCE = 1e-4;
const SCIENTIFIC_PATTERN = /^\d(?:[.,](\d+))?e([+-]\d+)$/i;
const AVAILABLE_PATTERN =
  /^(s|sim|y|yes|true|verdadeiro|v|1|x|ok|ativ[oa]|active|disponivel|available|em estoque|in stock)$/;
const UNAVAILABLE_PATTERN =
  /^(n|nao|no|false|falso|f|0|inativ[oa]|inactive|indisponivel|unavailable|esgotad[oa]|pausad[oa]|sem estoque|sold out|out of stock)$/;

/** True for scientific notation that omits some of the value's first `decimalCount` decimals, as 1.23E+03 does. */
function isRounded(cell: Cell, decimalCount: number): boolean {
  const [, fraction = '', exponent] = (typeof cell === 'string' && SCIENTIFIC_PATTERN.exec(cell)) || [];
  return exponent !== undefined && fraction.length - Number(exponent) < decimalCount;
}

/** Parses a non-negative number with up to two decimals, as hundredths. */
function parseHundredths(cell: Cell, decimalSeparator: DecimalSeparator): CellResult<number> {
  if (typeof cell === 'number') {
    const value = Math.round(cell * 100);
    return value >= 0 && Math.abs(cell * 100 - value) < FLOAT_TOLERANCE ? { value } : { problem: 'invalid' };
  }
  if (SCIENTIFIC_PATTERN.test(cell)) return parseHundredths(Number(cell.replace(',', '.')), decimalSeparator);
  const result = parseMoney(cell);
  if (result.ok) return { value: result.cents };
  if (result.reason !== 'ambiguous') return { problem: result.reason };
  if (!decimalSeparator) return { problem: 'ambiguous_number' };
  const digits = Number(cell.replace(/\D/g, ''));
  return parseHundredths(cell.includes(decimalSeparator) ? digits / 1000 : digits, decimalSeparator);
}

export function parsePrice(cell: Cell, decimalSeparator: DecimalSeparator): CellResult<number> {
  if (isRounded(cell, 2)) return { problem: 'rounded_number' };
  const result = parseHundredths(cell, decimalSeparator);
  return 'value' in result && result.value > LIMITS.amountCents ? { problem: 'invalid' } : result;
}

export function parseStock(cell: Cell, decimalSeparator: DecimalSeparator): CellResult<number> {
  if (isRounded(cell, 0)) return { problem: 'rounded_number' };
  const result = parseHundredths(
    typeof cell === 'string' ? cell.replace(/(?<=\d) ?un\w*\.?$/i, '') : cell,
    decimalSeparator,
  );
  if ('problem' in result) return result;
  const value = result.value / 100;
  return Number.isInteger(value) && value <= LIMITS.stockCount ? { value } : { problem: 'invalid' };
}

export function parseAvailability(cell: Cell): CellResult<boolean> {
  const word = normalizeSearchText(String(cell));
  if (AVAILABLE_PATTERN.test(word)) return { value: true };
  return UNAVAILABLE_PATTERN.test(word) ? { value: false } : { problem: 'invalid' };
}

export function parseText(cell: Cell, maxLength: number): CellResult<string> {
  const value = String(cell);
  if (value.length > maxLength) return { problem: 'too_long' };
  return isStorableText(value) ? { value } : { problem: 'invalid' };
}

export function parseCode(cell: Cell): CellResult<string> {
  // Some programs write ="007" to make Excel keep the leading zeros.
  const code = String(cell).replace(/^="(.*)"$/, '$1');
  if (/^\d([.,]\d+)?e\+\d+$/i.test(code)) return { problem: 'rounded_code' };
  return parseText(code, LIMITS.itemCodeLength);
}
