import sharp from 'sharp';
import { LIMITS } from '@freguesia/core/limits';
import { ApiError } from '../http/errors';
import type { PhotoSize } from './photo-url';

export const PHOTO_MEDIA_TYPE = 'image/webp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_SIDE_PIXELS: Record<PhotoSize, number> = { full: LIMITS.photoSidePixels, thumbnail: 400 };

// No upload is decoded twice, so libvips's operation cache would only hold memory.
sharp.cache(false);

function refuseImage(): never {
  throw new ApiError('invalid_image', 'The file is not a complete JPEG, PNG or WebP image');
}

/** sharp writes no metadata unless asked, so the location and the other EXIF tags are dropped. */
function resizeImage(image: Buffer, size: PhotoSize): Promise<Buffer> {
  const side = MAX_SIDE_PIXELS[size];
  return sharp(image, { autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

/** Re-encodes an upload in both sizes, or throws 400. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (upload.length === 0) refuseImage();
  // Reads the header only, so the pixel limit is checked before anything is decoded.
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseImage);
  if (!ACCEPTED_FORMATS.includes(header.format)) refuseImage();
  if (header.width * header.height > LIMITS.photoPixels) {
    throw new ApiError(
      'invalid_image',
      `The image is ${header.width} × ${header.height}, over the limit of ${LIMITS.photoPixels} pixels`,
    );
  }

  const full = await resizeImage(upload, 'full').catch(refuseImage);
  return { full, thumbnail: await resizeImage(full, 'thumbnail') };
}
