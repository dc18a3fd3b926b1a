import type { ImportProblem } from '@freguesia/core/api/catalog-import';
import type { ImportRow } from './parse-rows';
import { createProblem } from './problems';
import type { StoredItem } from './stored-items';

export interface RowMatch {
  row: ImportRow;
  /** Undefined for a new item. */
  item: StoredItem | undefined;
}

type Identity = { name: string; sectionName?: string; code?: string | null };
type GetKey = (identity: Identity) => string | null | undefined;

/** Ignores case, accents and spacing. Punctuation counts: "S21" and "S21+" are different products. */
export function foldName(name: string): string {
  return name.normalize('NFD').replace(/\p{M}/gu, '').replace(/\s+/g, ' ').toLowerCase();
}

const getCode: GetKey = ({ code }) => code;
const getName: GetKey = ({ name }) => foldName(name);
const getSectionAndName: GetKey = ({ name, sectionName }) =>
  sectionName && `${foldName(sectionName)}\n${foldName(name)}`;
/** Excel drops a code's leading zeros when it opens a CSV file and saves it again. */
const getUnpaddedCodeAndName: GetKey = ({ name, code }) =>
  code && `${code.replace(/^0+/, '')}\n${foldName(name)}`;

/** Pairs rows with stored items, each item at most once. */
class Matcher {
  readonly itemsByRow = new Map<ImportRow, StoredItem>();
  readonly ambiguousRows = new Set<ImportRow>();
  private readonly matchedItems = new Set<StoredItem>();

  /** With several items of one key, `in_order` pairs them by position and `refuse` marks the row ambiguous. */
  match(rows: ImportRow[], items: StoredItem[], getKey: GetKey, onTie: 'in_order' | 'refuse'): void {
    const itemsByKey = new Map<string, StoredItem[]>();
    for (const item of items.toReversed()) {
      const key = !this.matchedItems.has(item) && getKey(item);
      if (!key) continue;
      const group = itemsByKey.get(key) ?? [];
      group.push(item);
      itemsByKey.set(key, group);
    }
    if (itemsByKey.size === 0) return;

    for (const row of rows) {
      if (this.itemsByRow.has(row)) continue;
      const candidates = itemsByKey.get(getKey(row) ?? '') ?? [];
      if (candidates.length > 1 && onTie === 'refuse') {
        this.ambiguousRows.add(row);
        continue;
      }
      const item = candidates.pop();
      if (!item) continue;
      this.itemsByRow.set(row, item);
      this.matchedItems.add(item);
    }
  }
}

function pairRows(rows: ImportRow[], items: StoredItem[]): Matcher {
  const matcher = new Matcher();
  matcher.match(rows, items, getCode, 'in_order');
  matcher.match(rows, items, getUnpaddedCodeAndName, 'in_order');
  // Equal names with different codes are different products, so a name matches only if one side has no code.
  const itemsWithoutCode = items.filter((item) => !item.code);
  const rowsWithoutCode = rows.filter((row) => !row.code);
  matcher.match(rows, itemsWithoutCode, getSectionAndName, 'in_order');
  matcher.match(rowsWithoutCode, items, getSectionAndName, 'refuse');
  matcher.match(rowsWithoutCode, items, getName, 'refuse');
  matcher.match(
    rows.filter((row) => row.code),
    itemsWithoutCode,
    getName,
    'refuse',
  );
  return matcher;
}

/** Matches each row by code, else by name, and reports the rows that cannot be applied. */
export function matchItems(
  rows: ImportRow[],
  items: StoredItem[],
): { matches: RowMatch[]; problems: ImportProblem[] } {
  const { itemsByRow, ambiguousRows } = pairRows(rows, items);
  const matches: RowMatch[] = [];
  const problems: ImportProblem[] = [];
  const seenKeys = new Set<string>();

  for (const row of rows) {
    const item = itemsByRow.get(row);
    const key = row.code ? `code ${row.code}` : `name ${getSectionAndName(row) ?? getName(row)}`;
    const mayCostZero = item !== undefined && (item.priceCents === 0 || item.hasRequiredOptions);
    // An item that has no code takes the row's, so it needs a code that no earlier row used.
    const needsUniqueKey = row.code ? !item?.code : !item;
    if (needsUniqueKey && seenKeys.has(key))
      problems.push(createProblem(row.row, 'duplicate', row.code ? 'code' : 'name', row.code ?? row.name));
    else if (ambiguousRows.has(row))
      problems.push(createProblem(row.row, 'ambiguous_name', 'name', row.name));
    else if (row.priceCents === 0 && !mayCostZero)
      problems.push(createProblem(row.row, 'zero_price', 'price'));
    else matches.push({ row, item });
    seenKeys.add(key);
  }
  return { matches, problems };
}
