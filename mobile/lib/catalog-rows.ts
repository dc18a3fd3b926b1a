import type { Catalog, Item } from '@freguesia/core/api/catalog';
import { createSearchMatcher, normalizeSearchText } from '@freguesia/core/search-text';

type CatalogSection = Catalog['sections'][number];

export type CatalogRow =
  | { type: 'heading'; key: string; name: string }
  | { type: 'cards'; key: string; items: Item[]; columnCount: number }
  | { type: 'line'; key: string; item: Item };

export interface SectionAnchor {
  id: string;
  name: string;
  rowIndex: number;
}

/** Filled by the first search, so that opening a catalog does not pay for it. */
const normalizedTexts = new WeakMap<Item, string>();

function getNormalizedText(item: Item): string {
  const text = normalizedTexts.get(item) ?? normalizeSearchText(`${item.name} ${item.description}`);
  normalizedTexts.set(item, text);
  return text;
}

/** Keeps the items that match `searchText` by name, description or section, and drops empty sections. */
export function searchCatalog({ sections }: Catalog, searchText: string): CatalogSection[] {
  const matchesSearch = createSearchMatcher(searchText);
  return sections
    .map((section) => {
      if (searchText === '') return section;
      const sectionText = normalizeSearchText(section.name);
      const items = section.items.filter((item) =>
        matchesSearch(item.name, `${getNormalizedText(item)} ${sectionText}`),
      );
      return { ...section, items };
    })
    .filter((section) => section.items.length > 0);
}

function buildItemRows(items: Item[], columnCount: number): CatalogRow[] {
  // An imported catalog has few photos, and a grid of placeholders is slow to read.
  const photoCount = items.filter((item) => item.thumbnailUrl).length;
  if (columnCount === 1 || photoCount * 2 < items.length)
    return items.map((item) => ({ type: 'line', key: item.id, item }));

  return items.flatMap((item, index) =>
    index % columnCount === 0
      ? [{ type: 'cards', key: item.id, items: items.slice(index, index + columnCount), columnCount }]
      : [],
  );
}

/** Flattens `sections` for a virtualised list. */
export function buildCatalogRows(sections: readonly CatalogSection[], columnCount: number): CatalogRow[] {
  return sections.flatMap(({ id, name, items }) => [
    { type: 'heading', key: id, name },
    ...buildItemRows(items, columnCount),
  ]);
}

export function listSectionAnchors(rows: readonly CatalogRow[]): SectionAnchor[] {
  return rows.flatMap((row, rowIndex) =>
    row.type === 'heading' ? [{ id: row.key, name: row.name, rowIndex }] : [],
  );
}
