import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useExportCatalog } from '@/hooks/useCatalogImport';

const FORMATS = [
  { format: 'xlsx', labelKey: 'catalogImport.exportXlsx' },
  { format: 'csv', labelKey: 'catalogImport.exportCsv' },
] as const;

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const exportCatalog = useExportCatalog();
  return (
    <Card title={t('catalogImport.exportTitle')}>
      <Text variant="small">{t('catalogImport.exportHint')}</Text>
      {FORMATS.map(({ format, labelKey }) => (
        <Button
          key={format}
          label={t(labelKey)}
          icon={Download}
          variant="outline"
          loading={exportCatalog.isPending && exportCatalog.variables === format}
          onPress={() => exportCatalog.mutate(format)}
        />
      ))}
    </Card>
  );
}
