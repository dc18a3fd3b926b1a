import type { ImportProblem } from '@freguesia/core/api/catalog-import';
import { IMPORT_LIMITS, type ImportField } from '@freguesia/core/catalog-import';
import type { Cell } from './table';

const MAX_QUOTED_LENGTH = 60;

const MESSAGES: Record<ImportProblem['code'], string> = {
  unreadable_file: 'The file is not a readable CSV or XLSX file',
  legacy_format: 'The file is an XLS or password-protected workbook; save it as XLSX or CSV',
  unclosed_quote: 'A quoted cell is never closed',
  too_many_rows: `The file has more than ${IMPORT_LIMITS.rowCount} rows`,
  too_large: `The file is too large to read; the limit is ${IMPORT_LIMITS.unpackedBytes} bytes unpacked`,
  no_rows: 'The file has no item rows',
  multiple_sheets: 'Several sheets hold items; choose one with options.sheetName',
  missing_column: 'matches no column header, or several; choose its column with options.mapping',
  blank: 'is blank',
  invalid: 'is not a valid value',
  too_long: 'is too long',
  ambiguous_number: 'is ambiguous: its separator could mark thousands or decimals',
  zero_price: 'is zero, which would make the item free',
  rounded_code: 'was rounded to scientific notation; format the column as text',
  rounded_number: 'is in scientific notation and may have lost digits; format the column as a number',
  extra_cells: 'The row has more cells than the header; a separator inside a value needs quotes',
  duplicate: 'repeats an earlier row',
  ambiguous_name: 'matches several items; add a code or section column',
};

export function createProblem(
  row: number,
  code: ImportProblem['code'],
  field?: ImportField,
  cell: Cell = '',
): ImportProblem {
  const value = String(cell).slice(0, MAX_QUOTED_LENGTH);
  const message = [field, value && JSON.stringify(value), MESSAGES[code]].filter(Boolean).join(' ');
  return { row, code, field, value, message };
}

/** Stops the reading of a file. */
export class FileProblemError extends Error {
  readonly problem: ImportProblem;

  constructor(code: ImportProblem['code'], row = 1) {
    super(MESSAGES[code]);
    this.problem = createProblem(row, code);
  }
}
