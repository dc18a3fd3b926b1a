import { stringify } from 'csv-stringify/sync';
import { formatDecimal } from '@freguesia/core/money';

export const CSV_MEDIA_TYPE = 'text/csv';

/** A string is text, a number is a count, and `{ cents }` is money. */
export type OutputCell = string | number | { cents: number } | null;

/** Spreadsheet programs evaluate a cell that starts with one of these characters. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/** Reverses the apostrophe that `createCsvResponse` puts before formula-like text. */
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

/** A CSV download as Brazilian Excel expects it: byte order mark, semicolons and decimal commas. */
export function createCsvResponse(fileName: string, rows: readonly OutputCell[][]): Response {
  const content = stringify(
    rows.map((row) => row.map(formatCell)),
    { bom: true, delimiter: ';', record_delimiter: 'windows', quoted_match: /[\r\n]/ },
  );
  return createDownloadResponse(fileName, `${CSV_MEDIA_TYPE}; charset=utf-8`, content);
}
