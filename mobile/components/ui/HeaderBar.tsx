import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';

/** The classes of a `Screen`'s content column, with which the bar's content aligns in a wide window. */
export const HeaderColumnContext = createContext('');

export interface HeaderBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The slim white bar. */
export function HeaderBar({ title, subtitle, leading, trailing }: HeaderBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const columnClasses = use(HeaderColumnContext);
  return (
    <View className="border-b border-divider bg-white" style={{ paddingTop: insets.top }}>
      <View
        className={`min-h-14 flex-row items-center gap-1 py-1 pr-3 ${leading ? 'pl-1.5' : 'pl-4'} ${columnClasses}`}
      >
        {leading}
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}
