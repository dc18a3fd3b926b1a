import { z } from 'zod';
import type { BusinessSummary } from '@freguesia/core/api/businesses';
import type { BusinessListQuery, BusinessSort } from '@freguesia/core/api/discovery';
import type { Page } from '@freguesia/core/api/pages';
import { type BusinessSortKey, compareBusinesses } from '@freguesia/core/business-ranking';
import { calculateDistanceKm, type Coordinates } from '@freguesia/core/distance';
import { requireCity } from '../addresses/require-city';
import { createPage, decodeCursor } from '../http/pagination';
import type { ListingEntry } from './listing-entry';
import { calculateSquaredChord, toUnitVector } from './unit-vector';

const sortKeySchema = z.object({
  summary: z.object({ id: z.string(), isOpen: z.boolean(), ratingAvg: z.number(), ratingCount: z.number() }),
  distance: z.number(),
});

export interface RankedBusiness extends BusinessSortKey {
  summary: BusinessSummary;
}

export interface Ranking {
  sort: BusinessSort;
  origin: Coordinates | null;
  /** The last business of the previous page. */
  cursorKey: BusinessSortKey | null;
  nowMs: number;
}

/** Without coordinates the origin is the city centre; without a centre either, rating is the only order. */
export function createRanking(
  query: Pick<BusinessListQuery, 'cityId' | 'lat' | 'lng' | 'sort' | 'cursor'>,
  now: Date,
): Ranking {
  const city = requireCity(query.cityId);
  const { lat = city.lat, lng = city.lng, sort = 'distance' } = query;
  const origin = lat === null || lng === null ? null : { lat, lng };
  return {
    sort: origin ? sort : 'rating',
    origin,
    cursorKey: query.cursor ? decodeCursor(query.cursor, sortKeySchema) : null,
    nowMs: now.getTime(),
  };
}

/** The first `count` businesses after the cursor. A bounded insertion avoids sorting the whole city. */
export function rankBusinesses(
  entries: readonly ListingEntry[],
  { sort, origin, cursorKey, nowMs }: Ranking,
  count: number,
): RankedBusiness[] {
  const originVector = origin && toUnitVector(origin);
  const ranked: RankedBusiness[] = [];
  for (const entry of entries) {
    const distance = originVector ? calculateSquaredChord(originVector, entry.position) : 0;
    const last = ranked[count - 1];
    // Rejects most of a large city without reading its summaries.
    if (sort === 'distance' && last?.summary.isOpen && distance > last.distance) continue;

    const candidate = { summary: entry.getSummary(nowMs), distance };
    if (last && compareBusinesses(candidate, last, sort) >= 0) continue;
    if (cursorKey && compareBusinesses(candidate, cursorKey, sort) <= 0) continue;

    insertInOrder(ranked, candidate, sort);
    if (ranked.length > count) ranked.pop();
  }
  return ranked;
}

function insertInOrder(ranked: RankedBusiness[], candidate: RankedBusiness, sort: BusinessSort): void {
  const index = ranked.findIndex((other) => compareBusinesses(candidate, other, sort) < 0);
  ranked.splice(index === -1 ? ranked.length : index, 0, candidate);
}

/** `ranked` holds up to `limit + 1` businesses. */
export function createRankedPage<Item>(
  ranked: readonly RankedBusiness[],
  { origin }: Ranking,
  limit: number,
  toItem: (summary: BusinessSummary, distanceKm: number | null) => Item,
): Page<Item> {
  return createPage(
    ranked,
    limit,
    (business) => sortKeySchema.parse(business),
    ({ summary }) => toItem(summary, origin && calculateDistanceKm(summary, origin)),
  );
}
