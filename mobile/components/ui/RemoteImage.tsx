import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface RemoteImageProps {
  url: string;
  /** Null for a decorative picture. */
  accessibilityLabel: string | null;
  contentFit: 'cover' | 'contain';
  onError: () => void;
}

/** Fills its parent. */
export function RemoteImage({ url, accessibilityLabel, contentFit, onError }: RemoteImageProps): ReactNode {
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessible={accessibilityLabel !== null}
      accessibilityLabel={accessibilityLabel ?? ''}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
