import type { Item } from '@freguesia/core/api/catalog';
import { containsAllWords, normalizeSearchText, splitSearchWords } from '@freguesia/core/search-text';
import type { CatalogSection } from './catalog-updates';

const LOW_STOCK_COUNT = 5;

export function isLowOnStock(item: Item): boolean {
  return item.stock !== null && item.stock <= LOW_STOCK_COUNT;
}

export function countSoldOutChoices(item: Item): number {
  return item.optionGroups.flatMap((group) => group.choices).filter((choice) => !choice.available).length;
}

export const ITEM_FILTERS = {
  all: (): boolean => true,
  soldOut: (item: Item): boolean => !item.available || countSoldOutChoices(item) > 0,
  lowStock: isLowOnStock,
};
export type ItemFilter = keyof typeof ITEM_FILTERS;

export type EditorRow = { key: string } & (
  | { type: 'section'; id: string; name: string; itemCount: number }
  | { type: 'cards'; items: Item[] }
  | { type: 'stock'; item: Item }
);

const searchTexts = new WeakMap<Item, string>();

/** Cached, since normalizing thousands of names on each keystroke would drop frames. */
function getSearchText(item: Item): string {
  const text = searchTexts.get(item) ?? normalizeSearchText(`${item.name} ${item.code ?? ''}`);
  searchTexts.set(item, text);
  return text;
}

function buildSectionRows({ id, name, items }: CatalogSection, columnCount: number): EditorRow[] {
  const rows: EditorRow[] = [{ type: 'section', key: id, id, name, itemCount: items.length }];
  for (let index = 0; index < items.length; index += columnCount)
    rows.push({ type: 'cards', key: `${id}:${index}`, items: items.slice(index, index + columnCount) });
  return rows;
}

/** Cards grouped by section or, for the `lowStock` filter, one row per item with the scarcest first. */
export function buildEditorRows(
  sections: readonly CatalogSection[],
  { query, filter, columnCount }: { query: string; filter: ItemFilter; columnCount: number },
): EditorRow[] {
  const words = splitSearchWords(query);
  if (filter === 'all' && words.length === 0)
    return sections.flatMap((section) => buildSectionRows(section, columnCount));

  const matches = sections.map((section) => {
    const sectionText = normalizeSearchText(section.name);
    const itemWords = words.filter((word) => !sectionText.includes(word));
    const items = section.items.filter(
      (item) => ITEM_FILTERS[filter](item) && containsAllWords(getSearchText(item), itemWords),
    );
    return { ...section, items };
  });
  if (filter === 'lowStock') {
    return matches
      .flatMap((section) => section.items)
      .sort((a, b) => (a.stock ?? 0) - (b.stock ?? 0))
      .map((item) => ({ type: 'stock', key: item.id, item }));
  }
  return matches
    .filter((section) => section.items.length > 0)
    .flatMap((section) => buildSectionRows(section, columnCount));
}
