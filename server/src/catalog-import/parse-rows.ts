import type { ImportOptions, ImportProblem } from '@freguesia/core/api/catalog-import';
import type { ImportField } from '@freguesia/core/catalog-import';
import { LIMITS } from '@freguesia/core/limits';
import { normalizeSearchText } from '@freguesia/core/search-text';
import type { Header } from './headers';
import {
  type CellResult,
  parseAvailability,
  parseCode,
  parsePrice,
  parseStock,
  parseText,
} from './parse-cells';
import { createProblem } from './problems';
import { type Cell, countFilledCells, type TableRow } from './table';

/** One item of the file. A field whose cell is blank or absent is undefined, and is left as it is. */
export interface ImportRow {
  row: number;
  name: string;
  searchName: string;
  priceCents: number;
  description?: string;
  sectionName?: string;
  code?: string;
  stock?: number;
  available?: boolean;
}

interface Separators {
  price: ImportOptions['decimalSeparator'];
  stock: ImportOptions['decimalSeparator'];
}

const TOTAL_LABEL_PATTERN = /^(sub-?|grand )?total( geral| de (itens|produtos))?(:.*)?$/i;

function getCell({ mapping }: Header, row: TableRow, field: ImportField): Cell {
  return row.cells[mapping[field] ?? -1] ?? '';
}

/** A report's repeated header, or its total line: a label with nothing but numbers beside it. */
function isReportDecoration(header: Header, row: TableRow): boolean {
  if (header.cells.length > 0 && header.cells.every((title, column) => title === row.cells[column]))
    return true;
  const labels = row.cells.map(String).filter((text) => /[a-z]{2}/i.test(text));
  return labels.length === 1 && labels.every((label) => TOTAL_LABEL_PATTERN.test(label));
}

/** Catches an unquoted separator, above all the comma of `Pão,4,20`, which would read as R$ 4,00. */
function hasExtraCells({ cells: titles, mapping }: Header, { cells }: TableRow): boolean {
  if (titles.length === 0 || cells.length <= titles.length) return false;
  const [price, nextCell] = cells.slice(mapping.price);
  return (
    cells.slice(titles.length).some((cell) => cell !== '') || /^[^.,]*\d,\d\d?$/.test(`${price},${nextCell}`)
  );
}

/** The decimal separator that the file's prices use, which tells what a stock of "1.200" means. */
function inferDecimalSeparator(header: Header): ImportOptions['decimalSeparator'] {
  const usedSeparators = header.dataRows.map((row) => {
    const price = getCell(header, row, 'price');
    return typeof price === 'string' ? /([.,])\d\d?$/.exec(price)?.[1] : undefined;
  });
  const candidates = ([',', '.'] as const).filter((separator) => usedSeparators.includes(separator));
  return candidates.length === 1 ? candidates[0] : undefined;
}

function parseRow(
  header: Header,
  row: TableRow,
  sectionCell: Cell,
  separators: Separators,
): ImportRow | ImportProblem {
  if (hasExtraCells(header, row)) return createProblem(row.number, 'extra_cells');

  const problems: ImportProblem[] = [];
  function readField<Value>(
    field: ImportField,
    parseCell: (cell: Cell) => CellResult<Value>,
  ): Value | undefined {
    const cell = field === 'section' ? sectionCell : getCell(header, row, field);
    if (cell === '') return undefined;
    const result = parseCell(cell);
    if ('value' in result) return result.value;
    problems.push(createProblem(row.number, result.problem, field, cell));
    return undefined;
  }

  const name = readField('name', (cell) => parseText(cell, LIMITS.nameLength));
  const priceCents = readField('price', (cell) => parsePrice(cell, separators.price));
  const optionalFields = {
    description: readField('description', (cell) => parseText(cell, LIMITS.descriptionLength)),
    sectionName: readField('section', (cell) => parseText(cell, LIMITS.nameLength)),
    code: readField('code', parseCode),
    stock: readField('stock', (cell) => parseStock(cell, separators.stock)),
    available: readField('available', parseAvailability),
  };
  if (problems[0]) return problems[0];
  if (name === undefined) return createProblem(row.number, 'blank', 'name');
  if (priceCents === undefined) return createProblem(row.number, 'blank', 'price');
  return { row: row.number, name, searchName: normalizeSearchText(name), priceCents, ...optionalFields };
}

/** Gives each data row either an item or its first problem. */
export function parseRows(
  header: Header,
  { decimalSeparator }: ImportOptions,
): { rows: ImportRow[]; problems: ImportProblem[] } {
  const separators = { price: decimalSeparator, stock: decimalSeparator ?? inferDecimalSeparator(header) };
  const rows: ImportRow[] = [];
  const problems: ImportProblem[] = [];
  let sectionCell: Cell = '';

  for (const row of header.dataRows) {
    if (isReportDecoration(header, row)) continue;
    // A section may be named only on its first row, or on a row of its own.
    const ownSectionCell = getCell(header, row, 'section');
    if (ownSectionCell !== '') sectionCell = ownSectionCell;
    if (ownSectionCell !== '' && countFilledCells(row) === 1) continue;

    const result = parseRow(header, row, sectionCell, separators);
    if ('message' in result) problems.push(result);
    else rows.push(result);
  }
  return { rows, problems };
}
