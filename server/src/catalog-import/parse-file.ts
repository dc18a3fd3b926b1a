import type { ImportOptions, ImportProblem, ImportReport } from '@freguesia/core/api/catalog-import';
import { IMPORT_LIMITS } from '@freguesia/core/catalog-import';
import { findHeader, type Header, scoreTable } from './headers';
import { parseRows } from './parse-rows';
import { createUnparsedFile, type ParsedFile } from './parsed-file';
import { createProblem, FileProblemError } from './problems';
import { readCsv } from './read-csv';
import { readXlsx, type Sheet } from './read-xlsx';
import { HEADER_SEARCH_ROW_COUNT } from './table';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const MAX_EXAMPLE_LENGTH = 60;

/** Detects the format by content, because file names and media types from phones are unreliable. */
async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new FileProblemError('legacy_format');
  return signature === ZIP_SIGNATURE ? readXlsx(bytes) : [{ name: '', rows: readCsv(bytes) }];
}

function listCandidateSheets(sheets: Sheet[], sheetName: string | undefined): Sheet[] {
  if (sheetName !== undefined) return sheets.filter((sheet) => sheet.name === sheetName);
  const sheetsWithHeader = sheets.filter((sheet) => scoreTable(sheet.rows) >= 2);
  return sheetsWithHeader.length > 0 ? sheetsWithHeader : sheets;
}

function describeColumns(header: Header): ImportReport['columns'] {
  const firstRows = header.dataRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const columnCount = Math.max(header.cells.length, ...firstRows.map((row) => row.cells.length));
  return Array.from({ length: columnCount }, (_, column) => ({
    header: String(header.cells[column] ?? '').slice(0, MAX_EXAMPLE_LENGTH),
    example: String(firstRows.find((row) => row.cells[column])?.cells[column] ?? '').slice(
      0,
      MAX_EXAMPLE_LENGTH,
    ),
  }));
}

function findTableProblem({ dataRows, mapping }: Header): ImportProblem | undefined {
  const firstExcessRow = dataRows[IMPORT_LIMITS.rowCount];
  if (firstExcessRow) return createProblem(firstExcessRow.number, 'too_many_rows');
  if (dataRows.length === 0) return createProblem(1, 'no_rows');
  const missingField = (['name', 'price'] as const).find((field) => mapping[field] === undefined);
  return missingField && createProblem(1, 'missing_column', missingField);
}

/** Turns a CSV or XLSX file into items and problems. It blocks for seconds on a large file. */
export async function parseCatalogFile(bytes: Buffer, options: ImportOptions): Promise<ParsedFile> {
  let sheets: Sheet[];
  try {
    sheets = await readSheets(bytes);
  } catch (error) {
    if (error instanceof FileProblemError) return createUnparsedFile(error.problem);
    throw error;
  }

  const sheetNames = sheets.length > 1 ? sheets.map((sheet) => sheet.name) : [];
  const candidateSheets = listCandidateSheets(sheets, options.sheetName);
  if (candidateSheets.length > 1)
    return { ...createUnparsedFile(createProblem(1, 'multiple_sheets')), sheetNames };

  const detectedHeader = findHeader(candidateSheets[0]?.rows ?? []);
  const header = { ...detectedHeader, mapping: options.mapping ?? detectedHeader.mapping };
  const tableProblem = findTableProblem(header);
  return {
    ...(tableProblem ? { rows: [], problems: [tableProblem] } : parseRows(header, options)),
    columns: describeColumns(header),
    mapping: header.mapping,
    sheetNames,
  };
}
