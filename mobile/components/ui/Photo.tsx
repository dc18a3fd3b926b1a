import type { LucideIcon } from 'lucide-react-native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { colors } from '@/constants/theme';
import { resolveServerUrl } from '@/lib/api';
import { RemoteImage } from './RemoteImage';

interface PhotoProps extends Pick<ViewProps, 'className' | 'style'> {
  /** Absolute, or relative to the API. */
  url: string | null | undefined;
  /** Null for a decorative picture, such as one beside its own name. */
  accessibilityLabel: string | null;
  fallbackIcon?: LucideIcon;
  contentFit?: 'cover' | 'contain';
}

/** Takes its size and corner radius from `className` or `style`. */
export function Photo({
  url,
  accessibilityLabel,
  fallbackIcon: FallbackIcon = ShoppingBag,
  contentFit = 'cover',
  className = '',
  style,
}: PhotoProps): ReactNode {
  // Holds the URL, not a flag, because lists recycle this component for other rows.
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View className={`overflow-hidden bg-field ${className}`} style={style}>
      {url && url !== failedUrl ? (
        <RemoteImage
          url={resolveServerUrl(url)}
          accessibilityLabel={accessibilityLabel}
          contentFit={contentFit}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <View className="absolute inset-0 items-center justify-center bg-brand-soft">
          <FallbackIcon size={26} strokeWidth={1.5} color={colors.brand} />
        </View>
      )}
    </View>
  );
}
