import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { IconDisc } from '@/components/ui/IconDisc';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStaff, type Staff } from '@/hooks/useStaff';
import { InviteSheet } from './InviteSheet';
import { InvitationRow, MemberRow } from './StaffRows';

const ACCESS_ROWS = [
  { name: 'orders', isAllowed: true },
  { name: 'availability', isAllowed: true },
  { name: 'payouts', isAllowed: false },
  { name: 'settings', isAllowed: false },
] as const;

function AccessCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="panel" title={t('staff.accessTitle')} className="wide:w-80">
      {ACCESS_ROWS.map(({ name, isAllowed }) => (
        <View key={name} className="flex-row items-center gap-3">
          <IconDisc icon={isAllowed ? Check : Lock} tone={isAllowed ? 'success' : 'neutral'} size={32} />
          <Text variant="small" tone="body" className="flex-1">
            {t(`staff.access.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function StaffLists({ members, invitations }: Staff): ReactNode {
  const { t } = useTranslation();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <View className="gap-4 wide:flex-1">
      <Card title={t('staff.membersTitle')}>
        <View>
          {members.map((member) => (
            <MemberRow key={member.userId} member={member} />
          ))}
        </View>
        {members.length === 1 && <Text variant="small">{t('staff.emptyMessage')}</Text>}
        <Button
          icon={UserRoundPlus}
          label={t('staff.invite')}
          onPress={() => setIsInviting(true)}
          className="wide:self-start"
        />
      </Card>
      {invitations.length > 0 && (
        <Card title={t('staff.invitationsTitle')}>
          <View>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </View>
        </Card>
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </View>
  );
}

export function StaffScreen(): ReactNode {
  const query = useStaff();
  return (
    <Screen width="wide" onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<CardsSkeleton variant="details" />}>
        {(staff) => (
          <View className="gap-4 wide:flex-row wide:items-start">
            <StaffLists {...staff} />
            <AccessCard />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
