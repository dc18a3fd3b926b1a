import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/constants/theme';

export function BrandGradient({ className = '', children, ...props }: ViewProps): ReactNode {
  return (
    <View className={`overflow-hidden bg-gradient-start ${className}`} {...props}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={[0, 0]}
        end={[1, 0]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
