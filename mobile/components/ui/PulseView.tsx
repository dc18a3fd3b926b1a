import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';

const TIMING = { duration: 700, useNativeDriver: true };

export type PulseViewProps = Omit<ViewProps, 'className' | 'style'>;

export function PulseView(props: PulseViewProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const animation = Animated.loop(
      Animated.sequence([0.45, 1].map((toValue) => Animated.timing(opacity, { ...TIMING, toValue }))),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return <Animated.View {...props} style={{ opacity }} />;
}
