import { and, eq, sql } from 'drizzle-orm';
import type { Item } from '@freguesia/core/api/catalog';
import type { Executor } from '../database/connection';
import { getOnlyRow, isInArrayParameter, prepareQuery } from '../database/queries';
import { itemJson } from './item-json';
import { items, sections } from './tables';

const isOfBusiness = eq(items.businessId, sql.placeholder('businessId'));

const allItemsQuery = prepareQuery((executor) =>
  executor
    .select({ item: itemJson })
    .from(items)
    .where(isOfBusiness)
    .orderBy(items.position, items.id)
    .prepare('load_all_items'),
);

const itemsByIdQuery = prepareQuery((executor) =>
  executor
    .select({ item: itemJson })
    .from(items)
    .where(and(isOfBusiness, isInArrayParameter(items.id, 'itemIds')))
    .prepare('load_items_by_id'),
);

const catalogJsonQuery = prepareQuery((executor) =>
  executor
    .select({ json: sql<string>`row_to_json(catalog)::text` })
    .from(
      sql`(
        select array(
          select row_to_json(section) from (
            select s.id, s.business_id as "businessId", s.name, s.position, array(
              select ${itemJson} from ${items}
              where business_id = s.business_id and section_id = s.id order by position, id
            ) as items
            from ${sections} s where s.business_id = ${sql.placeholder('businessId')} order by s.position, s.id
          ) section
        ) as sections
      ) catalog`,
    )
    .prepare('load_catalog_json'),
);

/** Returns the API's `Catalog` as JSON text, read from one snapshot. */
export async function loadCatalogJson(executor: Executor, businessId: string): Promise<string> {
  return getOnlyRow(await catalogJsonQuery(executor).execute({ businessId })).json;
}

export async function loadAllItems(executor: Executor, businessId: string): Promise<Item[]> {
  return (await allItemsQuery(executor).execute({ businessId })).map((row) => row.item);
}

/** Ids that belong to no item of this business are left out. */
export async function loadItemsById(
  executor: Executor,
  businessId: string,
  itemIds: readonly string[],
): Promise<Item[]> {
  return (await itemsByIdQuery(executor).execute({ businessId, itemIds })).map((row) => row.item);
}
