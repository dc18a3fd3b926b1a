import Landmark from 'lucide-react-native/icons/landmark';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleDrawer } from '@/components/navigation/RoleDrawer';
import { useOverview } from '@/hooks/useConsole';

const ENTRIES = [
  { name: 'index', icon: LayoutDashboard },
  { name: 'orders', icon: ReceiptText },
  { name: 'businesses', icon: Store },
  { name: 'accounts', icon: UsersRound },
  { name: 'balances', icon: Wallet },
  { name: 'batches', icon: Landmark },
  { name: 'log', icon: ScrollText },
  { name: 'profile', icon: UserRound },
] as const;

export default function OperatorDrawerLayout(): ReactNode {
  const { t } = useTranslation();
  const queueCounts = Object.values(useOverview().data?.queueCounts ?? {});
  const queueSize = queueCounts.reduce((total, count) => total + count, 0);
  return (
    <RoleDrawer
      title={t('common.appName')}
      subtitle={t('operator.title')}
      entries={ENTRIES.map((entry) => ({
        ...entry,
        title: t(`operator.menu.${entry.name}`),
        badgeCount: entry.name === 'index' ? queueSize : 0,
      }))}
    />
  );
}
