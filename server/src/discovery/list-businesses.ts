import type { BusinessListQuery, ListedBusiness } from '@freguesia/core/api/discovery';
import type { Page } from '@freguesia/core/api/pages';
import { createSearchMatcher } from '@freguesia/core/search-text';
import type { AppContext } from '../context';
import { loadCityListing } from './city-listing';
import { createBusinessPage, createRanking, rankBusinesses } from './rank-businesses';

export async function listBusinesses(
  context: AppContext,
  query: BusinessListQuery,
): Promise<Page<ListedBusiness>> {
  const ranking = createRanking(query, context.clock.now());
  const listing = await loadCityListing(context, query.cityId, query.category);
  const matchesSearch = createSearchMatcher(query.q);
  const entries = query.q ? listing.filter((entry) => matchesSearch(entry.name, entry.searchName)) : listing;
  return createBusinessPage(rankBusinesses(entries, ranking, query.limit + 1), ranking, query.limit);
}
