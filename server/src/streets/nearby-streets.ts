import { and, between, eq, sql } from 'drizzle-orm';
import type { NearbyStreet } from '@freguesia/core/api/streets';
import type { Coordinates } from '@freguesia/core/distance';
import type { Executor } from '../database/connection';
import { streetNumbers, streets } from './tables';

/** About 550 m. */
const SEARCH_RADIUS_DEGREES = 0.005;
const MAX_POINT_COUNT = 1500;

/** The imported streets around a position, nearest first. */
export async function listNearbyStreets(
  executor: Executor,
  { lat, lng }: Coordinates,
): Promise<NearbyStreet[]> {
  const rows = await executor
    .select({
      street: streets.name,
      district: streets.district,
      postalCode: streets.postalCode,
      point: { lat: streetNumbers.lat, lng: streetNumbers.lng },
    })
    .from(streetNumbers)
    .innerJoin(streets, eq(streets.id, streetNumbers.streetId))
    .where(
      and(
        between(streetNumbers.lat, lat - SEARCH_RADIUS_DEGREES, lat + SEARCH_RADIUS_DEGREES),
        between(streetNumbers.lng, lng - SEARCH_RADIUS_DEGREES, lng + SEARCH_RADIUS_DEGREES),
      ),
    )
    .orderBy(sql`point(${streetNumbers.lat}, ${streetNumbers.lng}) <-> point(${lat}, ${lng})`)
    .limit(MAX_POINT_COUNT);

  const streetsByName = new Map<string, NearbyStreet>();
  for (const { point, ...row } of rows) {
    const street = streetsByName.get(row.street) ?? { ...row, points: [] };
    street.points.push(point);
    streetsByName.set(row.street, street);
  }
  return [...streetsByName.values()];
}
