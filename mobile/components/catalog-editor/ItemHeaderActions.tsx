import type { Item } from '@freguesia/core/api/catalog';
import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { useDeleteItem, useDuplicateItem } from '@/hooks/useItemMutations';
import { confirm, confirmDiscard } from '@/lib/confirm';
import { goBack } from '@/lib/navigation';
import { showErrorToast, showToast } from '@/lib/toast';

interface ItemHeaderActionsProps {
  item: Item;
  hasUnsavedChanges: boolean;
  allowLeaving: () => void;
}

export function ItemHeaderActions({
  item,
  hasUnsavedChanges,
  allowLeaving,
}: ItemHeaderActionsProps): ReactNode {
  const { t } = useTranslation();
  const duplication = useDuplicateItem(item.id);
  const deletion = useDeleteItem(item.id);

  async function duplicateItem(): Promise<void> {
    if (hasUnsavedChanges && !(await confirmDiscard())) return;
    const copy = await duplication.mutateAsync();
    allowLeaving();
    showToast(t('catalogEditor.item.duplicated'), 'success');
    router.replace(`/merchant/item/${copy.id}`);
  }

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('catalogEditor.deleteNamed', { name: item.name }),
      message: t('catalogEditor.item.deleteWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync();
    allowLeaving();
    showToast(t('catalogEditor.item.deleted'), 'success');
    goBack('/merchant/catalog');
  }

  return (
    <>
      <Button
        variant="neutral"
        size="small"
        icon={CopyPlus}
        label={t('catalogEditor.item.duplicate')}
        loading={duplication.isPending}
        onPress={() => duplicateItem().catch(showErrorToast)}
      />
      <IconButton
        icon={Trash}
        color={colors.danger}
        accessibilityLabel={t('catalogEditor.item.delete')}
        disabled={deletion.isPending}
        onPress={() => deleteItem().catch(showErrorToast)}
      />
    </>
  );
}
