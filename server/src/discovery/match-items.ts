import { sql } from 'drizzle-orm';
import type { ItemMatch } from '@freguesia/core/api/discovery';
import { items, toSearchVector } from '../catalog/tables';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { getPhotoUrl } from '../photos/photo-url';

const MAX_MATCHES_PER_BUSINESS = 10;

// A parameter inside a subquery is hidden from the planner, which then plans each statement only once.
const isMatch = sql`${toSearchVector(sql`search_name`)} @@ (select ${sql.placeholder('textQuery')}::tsquery)
  and available and stock is distinct from 0`;

const sellersQuery = prepareQuery((executor) =>
  executor
    .selectDistinct({ businessId: items.businessId })
    .from(items)
    .where(isMatch)
    .prepare('list_sellers'),
);

/** OFFSET 0 keeps the planner from scanning the city-wide index once for each business. */
const bestMatches = sql`
  select id, name, price_cents as "priceCents", photo_id as "photoId"
  from (select * from ${items} where business_id = candidate.id offset 0) as catalog
  where ${isMatch}
  order by search_name <-> ${sql.placeholder('phrase')}, id
  limit ${sql.raw(String(MAX_MATCHES_PER_BUSINESS))}`;

const matchesQuery = prepareQuery((executor) =>
  executor
    .select({
      businessId: sql<string>`candidate.id`,
      matches: sql<{ id: string; name: string; priceCents: number; photoId: string | null }[]>`matches`,
    })
    .from(
      sql`unnest((select ${sql.placeholder('businessIds')}::uuid[])) with ordinality as candidate (id, rank),
        lateral (select json_agg(best) as matches from (${bestMatches}) as best) as aggregated`,
    )
    .where(sql`matches is not null`)
    .orderBy(sql`candidate.rank`)
    .limit(sql.placeholder('businessCount'))
    .prepare('match_items'),
);

export interface ItemCriteria {
  /** From `buildTextQuery`. */
  textQuery: string;
  /** The normalised words as typed. Within a business, the names most similar to it come first. */
  phrase: string;
}

/** The ids of all businesses, in any city, that have a matching item on sale. */
export async function listSellerIds(executor: Executor, { textQuery }: ItemCriteria): Promise<Set<string>> {
  const rows = await sellersQuery(executor).execute({ textQuery });
  return new Set(rows.map((row) => row.businessId));
}

/** Reads the catalogs of `businessIds` in order, and stops once `businessCount` of them have matched. */
export async function matchItems(
  executor: Executor,
  criteria: ItemCriteria,
  businessIds: readonly string[],
  businessCount: number,
): Promise<Map<string, ItemMatch[]>> {
  if (businessIds.length === 0) return new Map();
  const rows = await matchesQuery(executor).execute({ ...criteria, businessIds, businessCount });
  return new Map(
    rows.map(({ businessId, matches }) => [
      businessId,
      matches.map(({ id, name, priceCents, photoId }) => ({
        id,
        businessId,
        name,
        priceCents,
        thumbnailUrl: getPhotoUrl(photoId, 'thumbnail'),
      })),
    ]),
  );
}
