import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { requireFound } from '../http/errors';
import { photos } from './tables';

/** Throws 404 if `photoId` is set and is not an upload of `userId`. The lock blocks the cleanup worker. */
export async function requireOwnPhoto(
  tx: Transaction,
  userId: string,
  photoId: string | null | undefined,
): Promise<void> {
  if (!photoId) return;
  const [photo] = await tx
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.id, photoId), eq(photos.ownerId, userId)))
    .for('key share');
  requireFound(photo, 'Photo');
}
