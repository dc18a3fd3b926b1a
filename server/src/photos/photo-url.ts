/** Relative to the API's address, which differs between phones, browsers and deployments. */
export function getPhotoUrl(photoId: string | null, size: 'full' | 'thumbnail'): string | null {
  return photoId && `/photos/${photoId}/${size}`;
}
