import { SECOND_MS } from '@freguesia/core/durations';
import { hasPermission } from '@freguesia/core/permissions';
import BookOpen from 'lucide-react-native/icons/book-open';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenSwitch } from '@/components/business-editor/OpenSwitch';
import { SuspensionNotice } from '@/components/business-editor/SuspensionNotice';
import { BusinessSwitcher } from '@/components/navigation/BusinessSwitcher';
import { RoleDrawer } from '@/components/navigation/RoleDrawer';
import { useMembership, useMyBusiness } from '@/hooks/useMyBusiness';

const ENTRIES = [
  { name: 'orders', icon: ConciergeBell, permission: 'handle_orders' },
  { name: 'catalog', icon: BookOpen, permission: 'set_availability' },
  { name: 'business', icon: Store, permission: 'edit_business' },
  { name: 'reviews', icon: Star, permission: 'reply_to_reviews' },
  { name: 'payouts', icon: Wallet, permission: 'manage_payouts' },
  { name: 'coupons', icon: TicketPercent, permission: 'manage_coupons' },
  { name: 'staff', icon: UsersRound, permission: 'manage_staff' },
  { name: 'profile', icon: UserRound, permission: null },
] as const;

export default function MerchantDrawerLayout(): ReactNode {
  const { t } = useTranslation();
  const { role, businessName } = useMembership();
  // Opening hours, pauses and other members change the status shown in the bar.
  const { data: business } = useMyBusiness({ refetchInterval: 20 * SECOND_MS });
  return (
    <RoleDrawer
      title={business?.name ?? businessName}
      subtitle={t(`navigation.memberRoles.${role}`)}
      menuFooter={<BusinessSwitcher />}
      headerTrailing={business && !business.isSuspended && <OpenSwitch business={business} />}
      headerNotice={business?.isSuspended && <SuspensionNotice />}
      entries={ENTRIES.map(({ name, icon, permission }) => ({
        name,
        icon,
        title: t(`navigation.merchant.${name}`),
        isAllowed: permission === null || hasPermission(role, permission),
      }))}
    />
  );
}
