import { IMPORT_LIMITS } from '@freguesia/core/catalog-import';
import { getDocumentAsync } from 'expo-document-picker';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { LocalFile } from '@/lib/file-form';
import { showToast } from '@/lib/toast';
import { ExportCard } from './ExportCard';
import { ImportPreviewScreen } from './ImportPreviewScreen';

export function CatalogImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<LocalFile>();

  async function chooseFile(): Promise<void> {
    // No type filter: Android apps label CSV files with many different media types.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return;
    if ((asset.size ?? 0) > IMPORT_LIMITS.fileBytes) showToast(t('catalogImport.fileTooLarge'), 'danger');
    else setFile({ uri: asset.uri, name: asset.name, mimeType: 'application/octet-stream' });
  }

  if (file) return <ImportPreviewScreen key={file.uri} file={file} onChangeFile={chooseFile} />;
  return (
    <Screen header={<BackHeader title={t('catalogImport.title')} fallbackHref="/merchant/catalog" />}>
      <Card className="items-center">
        <IconDisc icon={FileSpreadsheet} tone="brand" size={64} />
        <Text variant="heading" className="text-center">
          {t('catalogImport.introTitle')}
        </Text>
        <Text variant="small" className="text-center">
          {t('catalogImport.intro')}
        </Text>
        <Button
          label={t('catalogImport.chooseFile')}
          icon={Upload}
          onPress={chooseFile}
          className="self-stretch"
        />
      </Card>
      <Notice message={t('catalogImport.updateHint')} />
      <ExportCard />
    </Screen>
  );
}
