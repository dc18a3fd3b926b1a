import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useCartUnitCount } from '@/hooks/useCart';

export interface TabEntry {
  /** The route file's or group's name. */
  name: string;
  title: string;
  icon: LucideIcon;
  /** For a tab that holds a stack: where pressing the tab again leads. */
  rootHref?: Href;
  hasCartBadge?: boolean;
}

interface TabButtonProps extends TabEntry, Pick<BottomTabBarProps, 'navigation'> {
  isSelected: boolean;
  badgeCount: number;
}

const TabButton = memo(function TabButton({
  name,
  title,
  icon: Icon,
  rootHref,
  navigation,
  isSelected,
  badgeCount,
}: TabButtonProps): ReactNode {
  return (
    <Touchable
      role="tab"
      accessibilityLabel={badgeCount > 0 ? `${title}, ${badgeCount}` : title}
      aria-selected={isSelected}
      onPress={() => (isSelected && rootHref ? router.dismissTo(rootHref) : navigation.navigate(name))}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-panel ${isSelected ? 'bg-brand-soft' : 'bg-white'}`}
      >
        <Icon size={22} color={isSelected ? colors.brand : colors.outline} />
        <CountBadge count={badgeCount} className="absolute -top-1 left-8" />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        tone={isSelected ? 'brand' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </Touchable>
  );
});

export function TabBar({
  entries,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { entries: TabEntry[] }): ReactNode {
  // Read here and not in the layout, where each change would render every open tab again.
  const cartUnitCount = useCartUnitCount();
  const currentName = state.routes[state.index]?.name;
  return (
    <View className="border-t border-divider bg-white" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-readable flex-row self-center">
        {entries.map((entry) => (
          <TabButton
            key={entry.name}
            {...entry}
            navigation={navigation}
            isSelected={entry.name === currentName}
            badgeCount={entry.hasCartBadge ? cartUnitCount : 0}
          />
        ))}
      </View>
    </View>
  );
}
