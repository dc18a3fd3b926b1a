import type { BusinessSummary } from '@freguesia/core/api/businesses';
import type { BusinessListQuery } from '@freguesia/core/api/discovery';
import { createSearchMatcher } from '@freguesia/core/search-text';
import type { AppContext } from '../context';
import { memoizeByObject } from '../memoize';
import { loadCityListing } from './city-listing';
import { createRankedPage, createRanking, rankBusinesses } from './rank-businesses';

/** A summary has passed its schema and is cached, so it is serialised once. */
const serializeSummary = memoizeByObject((summary: BusinessSummary) => JSON.stringify(summary));

function serializeBusiness(summary: BusinessSummary, distanceKm: number | null): string {
  return `{"distanceKm":${distanceKm},${serializeSummary(summary).slice(1)}`;
}

export async function listBusinesses(context: AppContext, query: BusinessListQuery): Promise<Response> {
  const ranking = createRanking(query, context.clock.now());
  const listing = await loadCityListing(context, query.cityId, query.category);
  const matchesSearch = createSearchMatcher(query.q);
  const entries = query.q ? listing.filter((entry) => matchesSearch(entry.name, entry.searchName)) : listing;
  const ranked = rankBusinesses(entries, ranking, query.limit + 1);
  const { items, nextCursor } = createRankedPage(ranked, ranking, query.limit, serializeBusiness);
  return new Response(`{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`, {
    headers: { 'Content-Type': 'application/json' },
  });
}
