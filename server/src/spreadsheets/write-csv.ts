import { stringify } from 'csv-stringify/sync';
import { formatDecimal } from '@freguesia/core/money';

export const CSV_MEDIA_TYPE = 'text/csv';

/** A string is text, a number is a count, and `{ cents }` is money. */
export type OutputCell = string | number | { cents: number } | null;

/** Spreadsheet programs evaluate a cell that starts with one of these characters. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/** Reverses the apostrophe that `formatCsvRows` puts before formula-like text. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function formatCell(cell: OutputCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'string') return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return formatDecimal(cell.cents).replaceAll('.', '');
}

/** `fileName` must be ASCII and must not come from a user. */
export function createDownloadResponse(
  fileName: string,
  contentType: string,
  content: string | Buffer,
): Response {
  return new Response(content, {
    headers: { 'Content-Type': contentType, 'Content-Disposition': `attachment; filename="${fileName}"` },
  });
}

/** CSV as Brazilian Excel expects it: semicolons and decimal commas. */
export function formatCsvRows(rows: readonly OutputCell[][]): string {
  return stringify(
    rows.map((row) => row.map(formatCell)),
    { delimiter: ';', record_delimiter: 'windows', quoted_match: /[\r\n]/ },
  );
}

/** `content` comes from `formatCsvRows`. Without the byte order mark, Excel misreads accents. */
export function createCsvResponse(fileName: string, content: string): Response {
  return createDownloadResponse(fileName, `${CSV_MEDIA_TYPE}; charset=utf-8`, `\ufeff${content}`);
}
