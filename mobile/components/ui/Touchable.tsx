import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
}

/** The base of every control: a labelled button with a pressed state. */
export function Touchable({ accessibilityLabel, className = '', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      className={`active:opacity-70 ${className}`}
      {...props}
    />
  );
}
