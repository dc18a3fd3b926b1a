import { openSettings } from 'expo-linking';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useUpdateUser, useUser } from '@/hooks/useUser';
import type { PushPermission } from '@/lib/push/push-gateway';
import { showErrorToast } from '@/lib/toast';

function PermissionNotice({ permission }: { permission: Exclude<PushPermission, 'allowed'> }): ReactNode {
  const { t } = useTranslation();
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web')
    return <Notice tone="warning" message={t(`profile.permission.browser.${permission}`)} className="mb-2" />;
  return (
    <Notice tone="warning" message={t('profile.permission.device')} className="mb-2">
      <Button
        label={t('city.location.openSettings')}
        variant="outline"
        size="small"
        onPress={openSettings}
        className="mt-1 self-start"
      />
    </Notice>
  );
}

/** The switch stays usable while the permission is blocked, because it also controls the backstop. */
export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const { notificationsEnabled } = useUser();
  const { mutate, isPending, variables } = useUpdateUser();
  const permission = usePushPermission();
  const isEnabled = isPending ? variables.notificationsEnabled === true : notificationsEnabled;
  const isBlocked = isEnabled && permission !== 'allowed';
  return (
    <>
      <SwitchRow
        icon={isBlocked ? BellOff : Bell}
        label={t('profile.notifications')}
        warning={isBlocked ? t('profile.permission.blocked') : undefined}
        description={t(isBlocked ? 'profile.permission.hint' : 'profile.notificationsHint')}
        value={isEnabled}
        onChange={(value) => mutate({ notificationsEnabled: value }, { onError: showErrorToast })}
      />
      {isBlocked && <PermissionNotice permission={permission} />}
    </>
  );
}
