import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { IMPORT_LIMITS } from '@freguesia/core/catalog-import';
import { unescapeFormula } from '../spreadsheets/write-csv';
import { scoreTable } from './headers';
import { FileProblemError } from './problems';
import { normalizeCellText, HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, type TableRow } from './table';

/** In order of preference: a comma is also the decimal separator. */
const DELIMITERS = [';', '\t', '|', ','];
const DETECTION_OPTIONS = {
  includeEncodings: ['utf-8', 'cp1252', 'utf-16', 'utf-16-le', 'utf-16-be'],
  maxBytes: IMPORT_LIMITS.fileBytes,
};

/** Returns up to `maxRowCount` rows that are not blank, and the row at which parsing failed, if it did. */
function splitRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { rows: TableRow[]; failedRow?: number } {
  const rows: TableRow[] = [];
  let quotedLineBreakCount = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      ltrim: delimiter !== '\t',
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      ignore_last_delimiters: MAX_COLUMN_COUNT,
      to: maxRowCount,
      on_record: (record, { lines }) => {
        // A line break inside a quoted cell starts a new line but no new row.
        quotedLineBreakCount += record.join('').split('\n').length - 1;
        rows.push({
          number: lines - quotedLineBreakCount,
          cells: record.map((cell) => unescapeFormula(normalizeCellText(cell))),
        });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, failedRow: (rows.at(-1)?.number ?? 0) + 1 };
  }
  return { rows };
}

/** Prefers the delimiter that reveals a known header, then one that splits most rows. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { rows } = splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    const splitsMostRows = rows.filter((row) => row.cells.length > 1).length > rows.length / 2;
    return scoreTable(rows) * 2 + (splitsMostRows ? 1 : 0);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ';';
}

export function readCsv(bytes: Buffer): TableRow[] {
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  if (encoding === null) throw new FileProblemError('unreadable_file');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');

  const maxRowCount = IMPORT_LIMITS.rowCount + HEADER_SEARCH_ROW_COUNT + 1;
  const { rows, failedRow } = splitRows(text, detectDelimiter(text), maxRowCount);
  if (failedRow) throw new FileProblemError('unclosed_quote', failedRow);
  return rows;
}
