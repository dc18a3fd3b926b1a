import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareBusinesses } from '@freguesia/core/business-ranking';
import { calculateDistanceKm } from '@freguesia/core/distance';
import { rankBusinesses } from '@freguesia/server/discovery/rank-businesses';
import { toUnitVector } from '@freguesia/server/discovery/unit-vector';
import type { Json } from '../../dev/server/api-client';

/** Off the grid of positions below, so that only equal positions are equally distant. */
const origin = { lat: -25.41234567, lng: -49.27654321 };

const summaryArbitrary = fc.record({
  isOpen: fc.boolean(),
  ratingAvg: fc.integer({ min: 3, max: 5 }),
  ratingCount: fc.integer({ min: 1, max: 2 }),
  lat: fc.integer({ min: -2550, max: -2530 }).map((hundredths) => hundredths / 100),
  lng: fc.integer({ min: -4940, max: -4920 }).map((hundredths) => hundredths / 100),
});

test('the top of the ranking equals the top of a full sort by haversine distance', () => {
  const sortArbitrary = fc.constantFrom('distance', 'rating');
  fc.assert(
    fc.property(
      fc.array(summaryArbitrary, { size: 'medium' }),
      sortArbitrary,
      fc.integer({ min: 1, max: 10 }),
      (values, sort, count) => {
        const summaries = values.map((value, index) => ({ ...value, id: String(index) }));
        const entries: Json[] = summaries.map((summary) => ({
          position: toUnitVector(summary),
          getSummary: () => summary,
        }));
        const expected = summaries
          .map((summary) => ({ summary, distance: calculateDistanceKm(summary, origin) }))
          .sort((a, b) => compareBusinesses(a, b, sort))
          .slice(0, count);

        const ranked = rankBusinesses(entries, { sort, origin, cursorKey: null, nowMs: 0 }, count);

        expect(ranked.map(({ summary }) => summary.id)).toEqual(expected.map(({ summary }) => summary.id));
      },
    ),
  );
});
