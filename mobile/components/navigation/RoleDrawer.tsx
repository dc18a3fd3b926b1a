import { Drawer } from 'expo-router/drawer';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { useIsWide } from '@/hooks/useIsWide';
import { DrawerMenu, type DrawerEntry } from './DrawerMenu';

const DRAWER_STYLE = { width: 272 };

interface RoleDrawerProps {
  title: string;
  subtitle: string;
  entries: DrawerEntry[];
  menuFooter?: ReactNode;
  /** Shown at the right of the bar on every screen. */
  headerTrailing?: ReactNode;
  /** Shown below the bar on every screen. */
  headerNotice?: ReactNode;
}

/** The merchant's and the operator's navigator: a left drawer that stays open on wide screens. */
export function RoleDrawer({ headerTrailing, headerNotice, ...menu }: RoleDrawerProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} {...menu} />}
      screenOptions={{
        drawerType: isWide ? 'permanent' : 'front',
        drawerStyle: DRAWER_STYLE,
        overlayAccessibilityLabel: t('navigation.closeMenu'),
        header: ({ navigation, options }) => (
          <>
            <HeaderBar
              title={options.title ?? menu.title}
              leading={
                !isWide && (
                  <IconButton
                    icon={Menu}
                    accessibilityLabel={t('navigation.openMenu')}
                    onPress={() => navigation.openDrawer()}
                  />
                )
              }
              trailing={headerTrailing}
            />
            {headerNotice}
          </>
        ),
      }}
    >
      {menu.entries.map(({ name, title, isAllowed = true }) => (
        <Drawer.Protected key={name} guard={isAllowed}>
          <Drawer.Screen name={name} options={{ title }} />
        </Drawer.Protected>
      ))}
    </Drawer>
  );
}
