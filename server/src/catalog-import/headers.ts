import type { ColumnMapping } from '@freguesia/core/api/catalog-import';
import { IMPORT_FIELDS, type ImportField } from '@freguesia/core/catalog-import';
import { parseMoney } from '@freguesia/core/money';
import { splitSearchWords } from '@freguesia/core/search-text';
import { type Cell, countFilledCells, HEADER_SEARCH_ROW_COUNT, type TableRow } from './table';

/** Dropped from headers, so that "Preço de venda (R$)" reads as "preco venda". */
const FILLER_WORDS = new Set([
  'de',
  'do',
  'da',
  'em',
  'of',
  'r',
  'rs',
  'brl',
  'reais',
  'atual',
  'un',
  'unit',
  'unitario',
]);

/** For each field, patterns from most to least specific. Cost and wholesale prices match none. */
const HEADER_PATTERNS: Record<ImportField, RegExp[]> = {
  name: [
    /^((product |item )?name|nome( produto| item| prato| servico)?)$/,
    /^(produtos?|products?|mercadoria|prato|servico|titulo|title)$/,
    /^(item|itens|items|artigo|sabor)$/,
  ],
  price: [
    /^(((preco|pr|valor|vlr?) )?(venda|varejo)|preco final|(sales?|selling|retail|regular) price)$/,
    /^(precos?|prices?|preco (produto|item)|(product|item|variant) price)$/,
    /^(valor|vlr?|valor (produto|item))$/,
  ],
  description: [
    /^((descricao|descr?)( produto| item| mercadoria)?|(product |item )?description)$/,
    /^(detalhes?|details|ingredientes|ingredients)$/,
  ],
  section: [
    /^((nome )?(secao|seccao|sessao|categorias?)( produto)?|section|(product )?category|categories)$/,
    /^(departamento|department|setor)$/,
    /^(grupo|group)$/,
    /^(tipo|type)$/,
  ],
  code: [
    /^((codigo|cod)( produto| item| interno| pdv)?|(product |item )?code)$/,
    /^(codigo |variant )?sku$/,
    /^((codigo|cod) (barras?|ean)|bar ?code|ean ?(13)?|gtin)$/,
    /^(referencia|ref|plu|id)$/,
  ],
  stock: [
    /^(((qtde?|quantidade|saldo) )?estoque( disponivel)?|stock( quantity| qty| count)?|inventory)$/,
    /^(quantidade|qtde?|quant|saldo|quantity|qty)( disponivel)?$/,
  ],
  available: [
    /^(disponivel|disponibilidade|available|availability)$/,
    /^(ativo|active)$/,
    /^(status|situacao)$/,
  ],
};

export interface Header {
  /** Empty when the file starts with data. */
  cells: Cell[];
  mapping: ColumnMapping;
  dataRows: TableRow[];
}

/** Two columns that match equally well, such as two sale prices, leave the field for the merchant to map. */
function findColumn(titles: readonly string[], field: ImportField): number | undefined {
  for (const pattern of HEADER_PATTERNS[field]) {
    const columns = titles.flatMap((title, column) => (pattern.test(title) ? [column] : []));
    if (columns.length > 0) return columns.length === 1 ? columns[0] : undefined;
  }
  return undefined;
}

function normalizeTitles(row: TableRow): string[] {
  return row.cells.map((cell) =>
    splitSearchWords(String(cell).slice(0, 100))
      .filter((word) => !FILLER_WORDS.has(word))
      .join(' '),
  );
}

/** The number of fields that have a recognised title in `row`. */
function countKnownFields(row: TableRow): number {
  const titles = normalizeTitles(row);
  return IMPORT_FIELDS.filter((field) =>
    HEADER_PATTERNS[field].some((pattern) => titles.some((title) => pattern.test(title))),
  ).length;
}

/** The highest `countKnownFields` among the rows that could be the header. */
export function scoreTable(rows: readonly TableRow[]): number {
  return Math.max(0, ...rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countKnownFields));
}

function mapColumns(headerRow: TableRow, dataRows: readonly TableRow[]): ColumnMapping {
  const titles = normalizeTitles(headerRow);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) mapping[field] = findColumn(titles, field);

  // Reports often title a column of line numbers or codes "Item" or "Produto".
  const { name: nameColumn } = mapping;
  const hasNames =
    nameColumn !== undefined && dataRows.some(({ cells }) => /\D/.test(String(cells[nameColumn] ?? '')));
  if (hasNames || mapping.description === undefined) return mapping;
  return { ...mapping, name: mapping.description, description: undefined };
}

function containsAmount(row: TableRow): boolean {
  return row.cells.some((cell) => parseMoney(String(cell)).ok);
}

/** Maps a file that has no header if it is a name beside a price. Whole numbers could be stock counts. */
function mapPriceList(rows: readonly TableRow[]): ColumnMapping {
  const isPriceList =
    rows.every(({ cells }) => cells.length <= 2 && /\p{L}/u.test(String(cells[0]))) &&
    rows.some(({ cells }) => /\d[.,]\d\d?$/.test(String(cells[1])));
  return isPriceList ? { name: 0, price: 1 } : {};
}

/** Finds the header below any title rows. Unrecognised titles give an empty mapping. */
export function findHeader(rows: readonly TableRow[]): Header {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).filter((row) => countFilledCells(row) >= 2);
  const bestScore = scoreTable(candidates);
  const row =
    candidates.find((candidate) => bestScore < 2 || countKnownFields(candidate) === bestScore) ?? rows[0];
  if (!row) return { cells: [], mapping: {}, dataRows: [] };

  const rowIndex = rows.indexOf(row);
  if (bestScore < 2 && containsAmount(row)) {
    const itemRows = rows.slice(rowIndex);
    return { cells: [], mapping: mapPriceList(itemRows), dataRows: itemRows };
  }
  const dataRows = rows.slice(rowIndex + 1);
  return { cells: row.cells, mapping: mapColumns(row, dataRows), dataRows };
}
