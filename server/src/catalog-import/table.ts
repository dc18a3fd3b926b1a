/** Trimmed text, or the value of a numeric XLSX cell. A blank cell is "". */
export type Cell = string | number;

export interface TableRow {
  /** As the spreadsheet program numbers it. */
  number: number;
  cells: Cell[];
}

export const MAX_COLUMN_COUNT = 200;
/** How many rows may precede the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export function normalizeCellText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\ufeff]/g, '')
    .trim();
}

export function countFilledCells(row: TableRow): number {
  return row.cells.filter((cell) => cell !== '').length;
}
