import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsWide } from '@/hooks/useIsWide';

function openImport(): void {
  router.push('/merchant/import');
}

/** The owner's actions on the whole catalog. */
export function CatalogToolbar(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        size="small"
        icon={Plus}
        label={t('catalogEditor.item.new')}
        onPress={() => router.push('/merchant/item/new')}
        className="grow"
      />
      <Button
        variant="neutral"
        size="small"
        icon={ListOrdered}
        label={t('catalogEditor.sections.title')}
        onPress={() => router.push('/merchant/sections')}
      />
      {isWide ? (
        <Button
          variant="neutral"
          size="small"
          icon={FileSpreadsheet}
          label={t('catalogImport.title')}
          onPress={openImport}
        />
      ) : (
        <IconButton
          variant="neutral"
          icon={FileSpreadsheet}
          accessibilityLabel={t('catalogImport.title')}
          onPress={openImport}
        />
      )}
    </View>
  );
}
