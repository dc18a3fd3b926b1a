import type { BusinessSummary } from '@freguesia/core/api/businesses';
import type { BusinessSort } from '@freguesia/core/api/discovery';
import { compareBusinesses } from '@freguesia/core/business-ranking';
import type { Category } from '@freguesia/core/categories';
import { calculateDistanceKm } from '@freguesia/core/distance';
import { createSearchMatcher, normalizeSearchText } from '@freguesia/core/search-text';
import type { Origin } from './business-format';

export interface BusinessFilters {
  cityId: string | null;
  category: Category | undefined;
  searchText: string;
  sort: BusinessSort;
  origin: Origin | null;
}

/** Keeps the last copy of each id, at the index of its first. */
export function deduplicateById<Value extends { id: string }>(values: readonly Value[]): Value[] {
  return [...new Map(values.map((value) => [value.id, value])).values()];
}

/** Filters and sorts as GET /businesses does. */
export function filterBusinesses(
  businesses: readonly BusinessSummary[],
  { cityId, category, searchText, sort, origin }: BusinessFilters,
): BusinessSummary[] {
  const matchesSearch = createSearchMatcher(searchText);
  return deduplicateById(businesses)
    .filter((business) => business.cityId === cityId && (!category || business.category === category))
    .filter(({ name }) => matchesSearch(name, normalizeSearchText(name)))
    .map((summary) => ({ summary, distance: origin ? calculateDistanceKm(summary, origin) : 0 }))
    .sort((a, b) => compareBusinesses(a, b, sort))
    .map(({ summary }) => summary);
}
