import { randomUUID } from 'node:crypto';
import type { Section } from '@freguesia/core/api/catalog';
import type { ItemRow } from '../catalog/tables';
import { foldName, type RowMatch } from './match-items';

const IMPORTED_COLUMNS = [
  'sectionId',
  'name',
  'description',
  'priceCents',
  'code',
  'stock',
  'available',
] as const;

export interface ItemChange {
  row: number;
  values: Omit<ItemRow, 'businessId' | 'photoId'>;
  sectionName: string;
  /** Null for a new item. */
  previousPriceCents: number | null;
}

export interface ImportPlan {
  newSections: Omit<Section, 'businessId'>[];
  changes: ItemChange[];
}

/** Finds or adds sections by name, and allocates positions at the end of each. */
class SectionAllocator {
  readonly newSections: ImportPlan['newSections'] = [];
  private readonly idsByName: Map<string, string>;
  private readonly firstFreePosition: number;
  private readonly lastItemPositions: Map<string, number>;

  /** `items` are in catalog order. */
  constructor(sections: readonly Section[], items: readonly ItemRow[]) {
    this.idsByName = new Map(sections.map((section) => [foldName(section.name), section.id]));
    this.firstFreePosition = Math.max(-1, ...sections.map((section) => section.position)) + 1;
    this.lastItemPositions = new Map(items.map((item) => [item.sectionId, item.position]));
  }

  allocatePosition(sectionName: string): { sectionId: string; position: number } {
    const key = foldName(sectionName);
    const sectionId = this.idsByName.get(key) ?? randomUUID();
    if (!this.idsByName.has(key)) {
      this.idsByName.set(key, sectionId);
      this.newSections.push({
        id: sectionId,
        name: sectionName,
        position: this.firstFreePosition + this.newSections.length,
      });
    }
    const position = (this.lastItemPositions.get(sectionId) ?? -1) + 1;
    this.lastItemPositions.set(sectionId, position);
    return { sectionId, position };
  }
}

/** Merges each row over its stored item, and keeps the ones that differ. */
export function planImport(
  matches: readonly RowMatch[],
  catalog: { sections: readonly Section[]; items: readonly ItemRow[] },
  defaultSectionName: string,
): ImportPlan {
  const allocator = new SectionAllocator(catalog.sections, catalog.items);
  const changes: ItemChange[] = [];

  for (const { row, item } of matches) {
    const sectionName = row.sectionName ?? item?.sectionName ?? defaultSectionName;
    const staysInSection = item && foldName(item.sectionName) === foldName(sectionName);
    const { sectionId, position } = staysInSection ? item : allocator.allocatePosition(sectionName);
    const values = {
      id: item?.id ?? randomUUID(),
      sectionId,
      position,
      name: row.name,
      searchName: row.searchName,
      priceCents: row.priceCents,
      description: row.description ?? item?.description ?? '',
      code: item?.code ?? row.code ?? null,
      stock: row.stock ?? item?.stock ?? null,
      available: row.available ?? item?.available ?? true,
    };
    if (item && IMPORTED_COLUMNS.every((column) => values[column] === item[column])) continue;
    changes.push({ row: row.row, values, sectionName, previousPriceCents: item?.priceCents ?? null });
  }
  return { newSections: allocator.newSections, changes };
}
