import { Tabs } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabEntry } from '@/components/navigation/TabBar';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const entries: TabEntry[] = [
    { name: '(home)', title: t('navigation.home'), icon: House, rootHref: '/' },
    { name: '(saved)', title: t('navigation.favorites'), icon: Heart, rootHref: '/favorites' },
    { name: 'orders', title: t('navigation.orders'), icon: ReceiptText },
    { name: 'cart', title: t('navigation.cart'), icon: ShoppingBag, hasCartBadge: true },
    { name: 'profile', title: t('navigation.profile'), icon: UserRound },
  ];
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} entries={entries} />}
    >
      {entries.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
