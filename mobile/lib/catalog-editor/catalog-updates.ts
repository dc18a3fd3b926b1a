import type { Catalog, Item } from '@freguesia/core/api/catalog';

export type CatalogSection = Catalog['sections'][number];

export interface AvailabilityChange {
  itemId: string;
  /** Set to change one choice instead of the whole item. */
  choiceId?: string;
  available: boolean;
}

export function findItem(catalog: Catalog, itemId: string): Item | undefined {
  return catalog.sections.flatMap((section) => section.items).find((item) => item.id === itemId);
}

function mapItemLists(catalog: Catalog, mapItems: (section: CatalogSection) => Item[]): Catalog {
  return { sections: catalog.sections.map((section) => ({ ...section, items: mapItems(section) })) };
}

export function removeItem(catalog: Catalog, itemId: string): Catalog {
  return mapItemLists(catalog, ({ items }) => items.filter((item) => item.id !== itemId));
}

/** Replaces `item` in its section, or inserts it at its `position` if it is new there. */
export function upsertItem(catalog: Catalog, item: Item): Catalog {
  return mapItemLists(catalog, ({ id: sectionId, items }) => {
    if (sectionId !== item.sectionId) return items.filter(({ id }) => id !== item.id);
    if (items.some(({ id }) => id === item.id))
      return items.map((other) => (other.id === item.id ? item : other));
    return [
      ...items.filter(({ position }) => position < item.position),
      item,
      ...items.filter(({ position }) => position >= item.position),
    ];
  });
}

export function applyAvailability(
  catalog: Catalog,
  { itemId, choiceId, available }: AvailabilityChange,
): Catalog {
  const item = findItem(catalog, itemId);
  if (!item) return catalog;
  if (!choiceId) return upsertItem(catalog, { ...item, available });
  const optionGroups = item.optionGroups.map((group) => ({
    ...group,
    choices: group.choices.map((choice) => (choice.id === choiceId ? { ...choice, available } : choice)),
  }));
  return upsertItem(catalog, { ...item, optionGroups });
}
