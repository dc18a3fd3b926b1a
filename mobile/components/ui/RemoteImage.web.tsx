import type { ReactNode } from 'react';
import type { RemoteImageProps } from './RemoteImage';

const CONTENT_FITS = { cover: 'object-cover', contain: 'object-contain' } as const;

/** A plain element, because expo-image forces a layout on every render in a browser. */
export function RemoteImage({ url, accessibilityLabel, contentFit, onError }: RemoteImageProps): ReactNode {
  return (
    <img
      // The key stops a recycled row from showing its previous picture while the next one loads.
      key={url}
      src={url}
      alt={accessibilityLabel ?? ''}
      decoding="async"
      onError={onError}
      className={`absolute inset-0 h-full w-full ${CONTENT_FITS[contentFit]}`}
    />
  );
}
