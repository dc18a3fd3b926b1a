export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Relative to the API's address, which differs between phones, browsers and deployments. */
export function getPhotoUrl(photoId: string, size: PhotoSize): string;
export function getPhotoUrl(photoId: string | null, size: PhotoSize): string | null;
export function getPhotoUrl(photoId: string | null, size: PhotoSize): string | null {
  return photoId && `/photos/${photoId}/${size}`;
}
