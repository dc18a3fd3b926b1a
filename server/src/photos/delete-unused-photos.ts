import { and, eq, inArray, lte, notExists } from 'drizzle-orm';
import { DAY_MS, HOUR_MS } from '@freguesia/core/durations';
import { businesses } from '../businesses/tables';
import { items } from '../catalog/tables';
import type { AppContext } from '../context';
import type { Worker } from '../jobs/scheduler';
import { photos } from './tables';

/** A photo is uploaded before its form is saved, so a new one is unreferenced for a while. */
const GRACE_PERIOD_MS = DAY_MS;
const REFERENCING_COLUMNS = [items.photoId, businesses.logoPhotoId, businesses.coverPhotoId];

async function deleteUnusedPhotos({ db, clock }: AppContext): Promise<void> {
  const unusedPhotoIds = db
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        lte(photos.createdAt, new Date(clock.now().getTime() - GRACE_PERIOD_MS)),
        ...REFERENCING_COLUMNS.map((column) =>
          notExists(db.select({ column }).from(column.table).where(eq(column, photos.id))),
        ),
      ),
    )
    .for('update', { skipLocked: true });
  await db.delete(photos).where(inArray(photos.id, unusedPhotoIds));
}

export const photoCleanupWorker: Worker = {
  name: 'photo-cleanup',
  intervalMs: HOUR_MS,
  run: deleteUnusedPhotos,
};
