import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

const VARIANTS = {
  white: 'border-divider bg-white',
  panel: 'border-panel bg-panel',
  highlighted: 'border-panel-outline bg-panel',
} as const;

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite the title. */
  action?: ReactNode;
  variant?: keyof typeof VARIANTS;
  /** False removes the padding and the gap, for rows and pictures that reach the edges. */
  padded?: boolean;
}

export function Card({
  title,
  action,
  variant = 'white',
  padded = true,
  className = '',
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-card border ${VARIANTS[variant]} ${padded ? 'gap-3 p-4' : ''} ${className}`}
      {...props}
    >
      {title ? (
        <View className={`flex-row items-center gap-3 ${padded ? '' : 'px-4 pb-1 pt-4'}`}>
          <Text role="heading" aria-level={2} variant="subheading" className="flex-1">
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      {children}
    </View>
  );
}
