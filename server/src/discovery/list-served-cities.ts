import { count, desc } from 'drizzle-orm';
import type { ServedCity } from '@freguesia/core/api/discovery';
import type { Page } from '@freguesia/core/api/pages';
import { findCity } from '@freguesia/core/cities';
import { isBusinessListed } from '../businesses/access';
import { businesses } from '../businesses/tables';
import type { Executor } from '../database/connection';

/** Largest first, on one page: the bundled city list bounds its size. */
export async function listServedCities(executor: Executor): Promise<Page<ServedCity>> {
  const rows = await executor
    .select({ cityId: businesses.cityId, businessCount: count() })
    .from(businesses)
    .where(isBusinessListed)
    .groupBy(businesses.cityId)
    .orderBy(desc(count()), businesses.cityId);
  const items = rows.flatMap(({ cityId, businessCount }) => {
    const city = findCity(cityId);
    return city ? [{ ...city, businessCount }] : [];
  });
  return { items, nextCursor: null };
}
