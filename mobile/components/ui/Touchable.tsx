import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { runPressHandler } from '@/lib/run-press-handler';

export interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
}

/** The base of every control: a labelled button with a pressed state. */
export function Touchable({
  accessibilityLabel,
  onPress,
  className = '',
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress && ((event) => runPressHandler(onPress, event))}
      className={`active:opacity-70 ${className}`}
      {...props}
    />
  );
}
