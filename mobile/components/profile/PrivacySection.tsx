import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useUser } from '@/hooks/useUser';
import { deleteAccount, downloadAccountData } from '@/lib/account';
import { confirm } from '@/lib/confirm';
import { fetchDeletionMessage } from '@/lib/deletion-message';
import { showErrorToast, showToast } from '@/lib/toast';
import { ProfileSection } from './ProfileSection';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const download = useMutation({ mutationFn: downloadAccountData, onError: showErrorToast });
  const deletionMessage = useMutation({ mutationFn: fetchDeletionMessage, onError: showErrorToast });
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('profile.deleted')),
    onError: showErrorToast,
  });

  async function confirmDeletion(message: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.deleteTitle'),
      message,
      confirmLabel: t('profile.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ProfileSection title={t('profile.privacy')}>
      <ListRow
        icon={Download}
        label={t('profile.download')}
        loading={download.isPending}
        onPress={() => download.mutate()}
      />
      <ListRow
        destructive
        icon={Trash}
        label={t('profile.delete')}
        loading={deletionMessage.isPending || deletion.isPending}
        onPress={() =>
          deletionMessage.mutate(user, { onSuccess: (message) => void confirmDeletion(message) })
        }
      />
    </ProfileSection>
  );
}
