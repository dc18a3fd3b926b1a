import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Item, OptionGroup } from '@freguesia/core/api/catalog';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { getPhotoUrl } from '../photos/photo-url';
import { type ItemRow, items, optionChoices, optionGroups } from './tables';

/** Selects an item with its groups and choices in one statement, hence from one snapshot. */
export const itemWithOptionsColumns = {
  ...getTableColumns(items),
  optionGroups: sql<OptionGroup[]>`(
    select coalesce(json_agg(json_build_object(
      'id', g.id, 'itemId', g.item_id, 'name', g.name, 'min', g.min, 'max', g.max, 'pricing', g.pricing,
      'choices', (
        select coalesce(json_agg(json_build_object(
          'id', c.id, 'name', c.name, 'extraCents', c.extra_cents, 'available', c.available
        ) order by c.position), '[]')
        from ${optionChoices} c where c.group_id = g.id
      )
    ) order by g.position), '[]')
    from ${optionGroups} g where g.item_id = ${items}.id
  )`,
};

const isOfBusiness = eq(items.businessId, sql.placeholder('businessId'));

const allItemsQuery = prepareQuery((executor) =>
  executor
    .select(itemWithOptionsColumns)
    .from(items)
    .where(isOfBusiness)
    .orderBy(items.position, items.id)
    .prepare('load_all_items'),
);

const itemsByIdQuery = prepareQuery((executor) =>
  executor
    .select(itemWithOptionsColumns)
    .from(items)
    .where(and(isOfBusiness, sql`${items.id} = any(${sql.placeholder('itemIds')})`))
    .prepare('load_items_by_id'),
);

export function presentItem(item: ItemRow & { optionGroups: OptionGroup[] }): Item {
  return {
    ...item,
    available: item.available && item.stock !== 0,
    photoUrl: getPhotoUrl(item.photoId, 'full'),
    thumbnailUrl: getPhotoUrl(item.photoId, 'thumbnail'),
  };
}

export async function loadAllItems(executor: Executor, businessId: string): Promise<Item[]> {
  return (await allItemsQuery(executor).execute({ businessId })).map(presentItem);
}

/** Ids that belong to no item of this business are left out. */
export async function loadItemsById(
  executor: Executor,
  businessId: string,
  itemIds: readonly string[],
): Promise<Item[]> {
  return (await itemsByIdQuery(executor).execute({ businessId, itemIds })).map(presentItem);
}
