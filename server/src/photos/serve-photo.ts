import { eq } from 'drizzle-orm';
import type { Executor } from '../database/connection';
import { requireFound } from '../http/errors';
import { PHOTO_MEDIA_TYPE } from './encode-photo';
import type { PhotoSize } from './photo-url';
import { photos } from './tables';

/** A photo never changes: a replacement gets a new id. */
const CACHE_CONTROL = 'public, max-age=31536000, immutable';

export async function servePhoto(executor: Executor, photoId: string, size: PhotoSize): Promise<Response> {
  const [photo] = await executor.select({ image: photos[size] }).from(photos).where(eq(photos.id, photoId));
  return new Response(requireFound(photo, 'Photo').image, {
    headers: { 'Content-Type': PHOTO_MEDIA_TYPE, 'Cache-Control': CACHE_CONTROL },
  });
}
