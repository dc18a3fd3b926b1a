import type { BusinessSummary } from './api/businesses';
import type { BusinessSort } from './api/discovery';

export interface BusinessSortKey {
  summary: Pick<BusinessSummary, 'id' | 'isOpen' | 'ratingAvg' | 'ratingCount'>;
  /** Any measure that increases with the distance from the customer. */
  distance: number;
}

/** The order of every list of businesses: open ones first, then by `sort`, then by distance and id. */
export function compareBusinesses(
  first: BusinessSortKey,
  second: BusinessSortKey,
  sort: BusinessSort,
): number {
  const { summary: a } = first;
  const { summary: b } = second;
  if (a.isOpen !== b.isOpen) return a.isOpen ? -1 : 1;
  if (sort === 'rating' && a.ratingAvg !== b.ratingAvg) return b.ratingAvg - a.ratingAvg;
  if (sort === 'rating' && a.ratingCount !== b.ratingCount) return b.ratingCount - a.ratingCount;
  if (first.distance !== second.distance) return first.distance - second.distance;
  if (a.id !== b.id) return a.id < b.id ? -1 : 1;
  return 0;
}
