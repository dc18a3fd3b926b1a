import { eq, getTableColumns, sql } from 'drizzle-orm';
import { type ItemRow, items, optionGroups, sections } from '../catalog/tables';
import type { Executor } from '../database/connection';

export interface StoredItem extends ItemRow {
  sectionName: string;
  hasRequiredOptions: boolean;
}

/** A business's items in catalog order, with the merchant's own availability switch. */
export function loadStoredItems(executor: Executor, businessId: string): Promise<StoredItem[]> {
  return executor
    .select({
      ...getTableColumns(items),
      sectionName: sections.name,
      hasRequiredOptions: sql<boolean>`(select count(*) > 0 from ${optionGroups} where ${optionGroups.itemId} = ${items.id} and ${optionGroups.min} > 0)`,
    })
    .from(items)
    .innerJoin(sections, eq(sections.id, items.sectionId))
    .where(eq(items.businessId, businessId))
    .orderBy(sections.position, sections.id, items.position, items.id);
}
