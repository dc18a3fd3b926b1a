import type { Photo } from '@freguesia/core/api/photos';
import { HOUR_MS } from '@freguesia/core/durations';
import type { AppContext } from '../context';
import { getOnlyRow } from '../database/queries';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';
import { encodePhoto } from './encode-photo';
import { getPhotoUrl } from './photo-url';
import { photos } from './tables';

export const PHOTO_UPLOAD_LIMIT: RateLimit = { name: 'photo-upload', maxCount: 300, windowMs: HOUR_MS };

export async function uploadPhoto(context: AppContext, userId: string, file: File): Promise<Photo> {
  await enforceRateLimit(context, PHOTO_UPLOAD_LIMIT, userId);
  const images = await encodePhoto(Buffer.from(await file.arrayBuffer()));
  const { id } = getOnlyRow(
    await context.db
      .insert(photos)
      .values({ ...images, ownerId: userId, createdAt: context.clock.now() })
      .returning({ id: photos.id }),
  );
  return { id, url: getPhotoUrl(id, 'full'), thumbnailUrl: getPhotoUrl(id, 'thumbnail') };
}
