import { sql } from 'drizzle-orm';
import type { ItemMatch } from '@freguesia/core/api/discovery';
import { items } from '../catalog/tables';
import type { Executor } from '../database/connection';
import { getOnlyRow, prepareQuery } from '../database/queries';
import { getPhotoUrl } from '../photos/photo-url';
import type { TextQuery } from './build-text-query';

const MAX_MATCHES_PER_BUSINESS = 10;

interface MatchRow extends Omit<ItemMatch, 'businessId' | 'photoUrl' | 'thumbnailUrl'> {
  photoId: string | null;
  isNameMatch: boolean;
}

// A parameter inside a subquery is hidden from the planner, which then plans each statement only once.
const tsquery = sql`(select ${sql.placeholder('tsquery')}::tsquery)`;
const isMatch = sql`search_vector @@ ${tsquery} and available and stock is distinct from 0`;

const sellersQuery = prepareQuery((executor) =>
  executor
    .select({ businessIds: sql<string[] | null>`json_agg(business_id)` })
    .from(sql`(select distinct business_id from ${items} where ${isMatch}) as sellers`)
    .prepare('list_sellers'),
);

/** For "leite", "Leite integral" ranks above "Doce de leite". */
const isFirstWordMatch = sql`split_part(search_name, ' ', 1) = any((select ${sql.placeholder('words')}::text[])::text[])`;

/** OFFSET 0 keeps the planner from scanning the city-wide index once for each business. */
const bestMatches = sql`
  select id, section_id as "sectionId", name, description, price_cents as "priceCents", photo_id as "photoId",
    available, position,
    array_to_tsvector(string_to_array(search_name, ' ')) @@ ${tsquery} as "isNameMatch"
  from (select * from ${items} where business_id = candidate.id offset 0) as catalog
  where ${isMatch}
  order by "isNameMatch" desc, ${isFirstWordMatch} desc, length(search_vector), position, id
  limit ${sql.raw(String(MAX_MATCHES_PER_BUSINESS))}`;

const matchesQuery = prepareQuery((executor) =>
  executor
    .select({
      businessId: sql<string>`candidate.id`,
      matches: sql<MatchRow[]>`matches`,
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

/** Items that match only through their section's name are shown when no item's own name matches. */
function presentMatches(businessId: string, matches: MatchRow[]): ItemMatch[] {
  const nameMatches = matches.filter((match) => match.isNameMatch);
  return (nameMatches.length > 0 ? nameMatches : matches).map((match) => ({
    businessId,
    photoUrl: getPhotoUrl(match.photoId, 'full'),
    thumbnailUrl: getPhotoUrl(match.photoId, 'thumbnail'),
    ...match,
  }));
}

/** The ids of all businesses, in any city, that have a matching item on sale. */
export async function listSellerIds(executor: Executor, textQuery: TextQuery): Promise<Set<string>> {
  const { businessIds } = getOnlyRow(await sellersQuery(executor).execute({ ...textQuery }));
  return new Set(businessIds);
}

/** Reads the catalogs of `businessIds` in order, and stops once `businessCount` of them have matched. */
export async function matchItems(
  executor: Executor,
  textQuery: TextQuery,
  businessIds: readonly string[],
  businessCount: number,
): Promise<Map<string, ItemMatch[]>> {
  if (businessIds.length === 0) return new Map();
  const rows = await matchesQuery(executor).execute({ ...textQuery, businessIds, businessCount });
  return new Map(rows.map(({ businessId, matches }) => [businessId, presentMatches(businessId, matches)]));
}
