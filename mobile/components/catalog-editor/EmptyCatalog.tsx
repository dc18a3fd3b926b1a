import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyCatalog({ canEdit }: { canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="my-auto w-full max-w-form self-center pb-10">
      <EmptyState
        icon={BookOpen}
        title={t('catalogEditor.empty.title')}
        message={t(canEdit ? 'catalogEditor.empty.message' : 'catalogEditor.empty.staffMessage')}
      />
      {canEdit && (
        <View className="gap-2 px-6">
          <Button
            icon={Plus}
            label={t('catalogEditor.empty.action')}
            onPress={() => router.push('/merchant/item/new')}
          />
          <Button
            variant="outline"
            icon={FileSpreadsheet}
            label={t('catalogEditor.empty.import')}
            onPress={() => router.push('/merchant/import')}
          />
        </View>
      )}
    </View>
  );
}
