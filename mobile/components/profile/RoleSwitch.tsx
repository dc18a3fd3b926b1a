import { router, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUser } from '@/hooks/useUser';
import { getRoleHref } from '@/lib/navigation';
import { savePreferences, type Role } from '@/lib/preferences';

export function RoleSwitch(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const [firstSegment] = useSegments();
  const roles: Role[] = user.roles.includes('operator')
    ? ['customer', 'merchant', 'operator']
    : ['customer', 'merchant'];
  const currentRole = roles.find((role) => role === firstSegment) ?? 'customer';

  function switchRole(role: Role): void {
    if (role === currentRole) return;
    void savePreferences(user.id, { role });
    if (role === 'merchant' && user.memberships.length === 0) router.push('/merchant/setup');
    else router.dismissTo(getRoleHref(role));
  }

  return (
    <SegmentedControl
      accessibilityLabel={t('profile.roleSwitch')}
      options={roles.map((role) => ({ value: role, label: t(`profile.roles.${role}`) }))}
      value={currentRole}
      onChange={switchRole}
    />
  );
}
