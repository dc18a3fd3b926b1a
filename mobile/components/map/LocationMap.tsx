import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IS_MAP_AVAILABLE, type MapProps } from './map-props';
import { PlatformMap } from './PlatformMap';

/** A rounded map; `className` gives its height. Renders nothing where the platform has no map. */
export function LocationMap({ className = 'h-48', ...props }: MapProps & { className?: string }): ReactNode {
  if (!IS_MAP_AVAILABLE) return null;
  return (
    <View className={`overflow-hidden rounded-panel border border-divider bg-panel ${className}`}>
      <PlatformMap {...props} />
    </View>
  );
}
