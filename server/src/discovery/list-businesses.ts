import type { BusinessListQuery, ListedBusiness } from '@freguesia/core/api/discovery';
import type { Page } from '@freguesia/core/api/pages';
import { containsAllWords, splitSearchWords } from '@freguesia/core/search-text';
import type { AppContext } from '../context';
import { loadCityListing } from './city-listing';
import type { ListingEntry } from './listing-entry';
import { createBusinessPage, createRanking, rankBusinesses } from './rank-businesses';

/** A `searchText` with no Latin letter or digit, such as "%" or "寿司", is matched literally. */
function filterByName(entries: ListingEntry[], searchText: string): ListingEntry[] {
  const words = splitSearchWords(searchText);
  return words.length > 0
    ? entries.filter((entry) => containsAllWords(entry.searchName, words))
    : entries.filter((entry) => entry.name.includes(searchText));
}

export async function listBusinesses(
  context: AppContext,
  query: BusinessListQuery,
): Promise<Page<ListedBusiness>> {
  const ranking = createRanking(query, context.clock.now());
  let entries = await loadCityListing(context, query.cityId);
  if (query.category) entries = entries.filter((entry) => entry.category === query.category);
  if (query.q) entries = filterByName(entries, query.q);
  return createBusinessPage(rankBusinesses(entries, ranking, query.limit + 1), ranking, query.limit);
}
