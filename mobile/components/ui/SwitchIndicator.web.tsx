import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SwitchIndicatorProps } from './SwitchIndicator';

const TRACKS = { brand: 'bg-brand', success: 'bg-success' };

/** Drawn with views: react-native-web's Switch holds an input, which must not be nested in a control. */
export function SwitchIndicator({ value, tone = 'brand' }: SwitchIndicatorProps): ReactNode {
  return (
    <View className={`h-7 w-12 rounded-full p-0.5 transition-colors ${value ? TRACKS[tone] : 'bg-outline'}`}>
      <View
        className={`h-6 w-6 rounded-full bg-white transition-transform ${value ? 'translate-x-5' : ''}`}
      />
    </View>
  );
}
