import type { Invitation } from '@freguesia/core/api/staff';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import { useAnswerInvitation, useLeaveStaff, useMyInvitations } from '@/hooks/useWorkplaces';
import { confirm } from '@/lib/confirm';
import { getRoleHref } from '@/lib/navigation';
import { savePreferences } from '@/lib/preferences';

function InvitationCard({
  invitation: { id, businessId, businessName },
}: {
  invitation: Invitation;
}): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { mutate: answer, isPending, variables: pendingAnswer } = useAnswerInvitation(id);

  function openBusiness(): void {
    void savePreferences(user.id, { role: 'merchant', businessId });
    router.dismissTo(getRoleHref('merchant'));
  }

  return (
    <Card variant="highlighted" title={t('staff.invitedTitle', { name: businessName })}>
      <Text variant="small" tone="body">
        {t('staff.invitedMessage')}
      </Text>
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          size="small"
          label={t('staff.decline')}
          loading={isPending && pendingAnswer === 'decline'}
          onPress={() => answer('decline')}
          className="flex-1"
        />
        <Button
          size="small"
          label={t('staff.accept')}
          loading={isPending && pendingAnswer === 'accept'}
          onPress={() => answer('accept', { onSuccess: openBusiness })}
          className="flex-1"
        />
      </View>
    </Card>
  );
}

function WorkplaceCard({
  businessId,
  businessName,
}: {
  businessId: string;
  businessName: string;
}): ReactNode {
  const { t } = useTranslation();
  const leaveStaff = useLeaveStaff(businessId);

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('staff.leaveTitle', { name: businessName }),
      message: t('staff.leaveMessage'),
      confirmLabel: t('staff.leave'),
      destructive: true,
    });
    if (isConfirmed) leaveStaff.mutate();
  }

  return (
    <Card padded={false} className="py-1 pl-4 pr-1">
      <ListRow
        icon={Store}
        label={businessName}
        description={t('staff.workplace')}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('staff.leave')}
            accessibilityLabel={t('staff.leaveNamed', { name: businessName })}
            loading={leaveStaff.isPending}
            onPress={confirmLeaving}
          />
        }
      />
    </Card>
  );
}

/** Profile's cards for staff invitations, and for the businesses where the user is on the staff. */
export function Workplaces(): ReactNode {
  const { memberships } = useUser();
  const { data: invitations } = useMyInvitations();
  return (
    <>
      {invitations?.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {memberships
        .filter(({ role }) => role === 'staff')
        .map(({ businessId, businessName }) => (
          <WorkplaceCard key={businessId} businessId={businessId} businessName={businessName} />
        ))}
    </>
  );
}
