import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** White on a crimson background. */
  inverted?: boolean;
  className?: string;
}

export function CountBadge({ count, inverted = false, className = '' }: CountBadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={`h-5 min-w-5 items-center justify-center rounded-full px-1 ${inverted ? 'bg-white' : 'bg-brand'} ${className}`}
    >
      <Text variant="caption" weight="bold" tone={inverted ? 'brand' : 'white'} maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
