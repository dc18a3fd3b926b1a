import { and, eq, type SQL } from 'drizzle-orm';
import type { FavoriteState } from '@freguesia/core/api/favorites';
import { requireListedBusiness } from '../businesses/access';
import type { AppContext } from '../context';
import { favorites } from './tables';

function isFavoriteRow(userId: string, businessId: string): SQL | undefined {
  return and(eq(favorites.userId, userId), eq(favorites.businessId, businessId));
}

export async function readFavoriteState(
  { db }: AppContext,
  userId: string,
  businessId: string,
): Promise<FavoriteState> {
  return { isFavorite: (await db.$count(favorites, isFavoriteRow(userId, businessId))) > 0 };
}

export async function addFavorite(
  { db, clock }: AppContext,
  userId: string,
  businessId: string,
): Promise<void> {
  await requireListedBusiness(db, businessId);
  await db.insert(favorites).values({ userId, businessId, createdAt: clock.now() }).onConflictDoNothing();
}

export async function removeFavorite({ db }: AppContext, userId: string, businessId: string): Promise<void> {
  await db.delete(favorites).where(isFavoriteRow(userId, businessId));
}
