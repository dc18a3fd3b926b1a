import type { Invitation, Member } from '@freguesia/core/api/staff';
import { formatPhone } from '@freguesia/core/phone';
import Crown from 'lucide-react-native/icons/crown';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useRemoveMember, useRevokeInvitation } from '@/hooks/useStaff';
import { confirm } from '@/lib/confirm';
import { formatDate } from '@/lib/format';
import { showErrorToast } from '@/lib/toast';

export function MemberRow({ member: { userId, name, role, createdAt } }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const removeMember = useRemoveMember();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('staff.removeTitle', { name }),
      message: t('staff.removeMessage'),
      confirmLabel: t('staff.remove'),
      destructive: true,
    });
    if (isConfirmed) removeMember.mutate(userId, { onError: showErrorToast });
  }

  if (role === 'owner')
    return <ListRow icon={Crown} label={name} description={t('navigation.memberRoles.owner')} />;
  return (
    <ListRow
      icon={UserRound}
      label={name}
      description={t('staff.memberSince', { date: formatDate(createdAt) })}
      trailing={
        <Button
          variant="text"
          size="small"
          label={t('staff.remove')}
          accessibilityLabel={t('staff.removeNamed', { name })}
          loading={removeMember.isPending}
          onPress={confirmRemoval}
          className="-mr-3"
        />
      }
    />
  );
}

export function InvitationRow({
  invitation: { id, phone, email, expiresAt },
}: {
  invitation: Invitation;
}): ReactNode {
  const { t } = useTranslation();
  const revokeInvitation = useRevokeInvitation();
  const contact = phone ? formatPhone(phone) : (email ?? '');
  return (
    <ListRow
      icon={phone ? Smartphone : Mail}
      label={contact}
      description={t('staff.expires', { date: formatDate(expiresAt) })}
      trailing={
        <IconButton
          icon={X}
          color={colors.muted}
          accessibilityLabel={t('staff.revoke', { contact })}
          disabled={revokeInvitation.isPending}
          onPress={() => revokeInvitation.mutate(id, { onError: showErrorToast })}
          className="-mr-2"
        />
      }
    />
  );
}
