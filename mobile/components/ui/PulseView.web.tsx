import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PulseViewProps } from './PulseView';

/** A CSS animation, because Animated renders through React on every frame in a browser. */
export function PulseView(props: PulseViewProps): ReactNode {
  return <View {...props} className="web:animate-pulse" />;
}
