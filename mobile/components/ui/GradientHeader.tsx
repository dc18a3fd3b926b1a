import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from './BrandGradient';
import { LightStatusBar } from './LightStatusBar';
import { Text } from './Text';

interface GradientHeaderProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the title. Controls take `variant="onBrand"`. */
  children?: ReactNode;
}

export function GradientHeader({ title, leading, trailing, children }: GradientHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient className="rounded-b-sheet" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <View className="w-full max-w-readable gap-2 self-center px-4 py-3">
        {title !== undefined && (
          <View className="min-h-11 flex-row items-center gap-3">
            {leading}
            <Text
              role="heading"
              variant="title"
              tone="white"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              className="flex-1"
            >
              {title}
            </Text>
            {trailing}
          </View>
        )}
        {children}
      </View>
    </BrandGradient>
  );
}
