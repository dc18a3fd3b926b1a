import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/ui/CountBadge';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { unsavedChangesStore } from '@/hooks/useUnsavedChangesGuard';
import { confirmDiscard } from '@/lib/confirm';

export interface DrawerEntry {
  /** The route file's name. */
  name: string;
  title: string;
  icon: LucideIcon;
  /** False removes the entry and guards its route. */
  isAllowed?: boolean;
  badgeCount?: number;
}

interface DrawerMenuProps extends DrawerContentComponentProps {
  title: string;
  subtitle: string;
  entries: DrawerEntry[];
  /** Shown below the entries. */
  menuFooter?: ReactNode;
}

export function DrawerMenu({
  title,
  subtitle,
  entries,
  menuFooter,
  state,
  navigation,
}: DrawerMenuProps): ReactNode {
  const insets = useSafeAreaInsets();
  const currentName = state.routes[state.index]?.name;

  async function openEntry(name: string): Promise<void> {
    const unsavedChanges = unsavedChangesStore.get();
    navigation.closeDrawer();
    if (name === currentName || (unsavedChanges && !(await confirmDiscard()))) return;
    unsavedChanges?.discard();
    navigation.navigate(name);
  }

  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <View className="flex-row items-center gap-3 px-5 py-5">
        <Logo size={44} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </View>
      <View className="gap-1 px-3">
        {entries
          .filter(({ name }) => state.routeNames.includes(name))
          .map(({ name, title: label, icon: Icon, badgeCount = 0 }) => (
            <Touchable
              key={name}
              accessibilityLabel={label}
              accessibilityState={{ selected: name === currentName }}
              aria-current={name === currentName && 'page'}
              onPress={() => openEntry(name)}
              className={`min-h-12 flex-row items-center gap-3 rounded-full px-4 ${name === currentName ? 'bg-brand-soft' : 'bg-white'}`}
            >
              <Icon size={20} color={name === currentName ? colors.brand : colors.muted} />
              <Text weight="medium" tone={name === currentName ? 'brand' : 'body'} className="flex-1">
                {label}
              </Text>
              <CountBadge count={badgeCount} />
            </Touchable>
          ))}
        {menuFooter}
      </View>
    </ScrollView>
  );
}
