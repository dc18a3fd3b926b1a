import { and, eq, gt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Category } from '@freguesia/core/categories';
import { isBusinessListed } from '../businesses/access';
import { businesses } from '../businesses/tables';
import { type AppContext, definePerServer } from '../context';
import { defineBatchLoader } from '../database/batch-loader';
import type { Executor } from '../database/connection';
import { prepareQuery } from '../database/queries';
import { ListingEntry } from './listing-entry';
import { listingVersions } from './tables';

const MAX_CACHED_CITIES = 1000;

interface CityListing {
  cityId: string;
  version: number;
  entriesById: Map<string, ListingEntry>;
  pendingRefresh: Promise<void> | null;
}

const getListingCache = definePerServer(
  () =>
    new LRUCache<string, CityListing>({
      max: MAX_CACHED_CITIES,
      memoMethod: (cityId) => ({ cityId, version: 0, entriesById: new Map(), pendingRefresh: null }),
    }),
);

const isInCity = eq(listingVersions.cityId, sql.placeholder('cityId'));

const latestVersionsQuery = prepareQuery((executor) =>
  executor
    .select({
      cityId: sql<string>`city.id`,
      version:
        sql`(select coalesce(max(version), 0) from ${listingVersions} where city_id = city.id)`.mapWith(
          Number,
        ),
    })
    .from(sql`unnest((select ${sql.placeholder('cityIds')}::text[])) as city (id)`)
    .prepare('read_listing_versions'),
);

const loadLatestVersion = defineBatchLoader(
  ({ db }, cityIds) => latestVersionsQuery(db).execute({ cityIds }),
  (row) => row.cityId,
);

async function refreshListing(executor: Executor, listing: CityListing): Promise<void> {
  const changes = await executor
    .select({
      businessId: listingVersions.businessId,
      version: listingVersions.version,
      business: businesses,
    })
    .from(listingVersions)
    .leftJoin(
      businesses,
      and(
        eq(businesses.id, listingVersions.businessId),
        eq(businesses.cityId, listing.cityId),
        isBusinessListed,
      ),
    )
    .where(and(isInCity, gt(listingVersions.version, listing.version)))
    .execute({ cityId: listing.cityId });

  for (const { businessId, version, business } of changes) {
    if (business) listing.entriesById.set(businessId, new ListingEntry(business));
    else listing.entriesById.delete(businessId);
    listing.version = Math.max(listing.version, version);
  }
}

/**
 * The listed businesses of a city, with every change committed before this call. They are cached
 * per process: each call reads the city's version, and loads only the rows that changed since.
 */
export async function loadCityListing(
  context: AppContext,
  cityId: string,
  category?: Category,
): Promise<ListingEntry[]> {
  const version = (await loadLatestVersion(context, cityId))?.version;
  if (!version) return [];

  const listing = getListingCache(context).memo(cityId);
  // A refresh in progress may have started before `version` was committed, hence the loop.
  while (listing.version < version) {
    listing.pendingRefresh ??= refreshListing(context.db, listing).finally(() => {
      listing.pendingRefresh = null;
    });
    await listing.pendingRefresh;
  }
  const entries = [...listing.entriesById.values()];
  return category ? entries.filter((entry) => entry.category === category) : entries;
}
