import type { ImportOptions, ImportReport } from '@freguesia/core/api/catalog-import';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useApplyImport, useImportPreview } from '@/hooks/useCatalogImport';
import type { LocalFile } from '@/lib/file-form';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { ChangesCard } from './ChangesCard';
import { ColumnMappingCard } from './ColumnMappingCard';
import { ImportProblems } from './ImportProblems';

interface ImportPreviewScreenProps {
  file: LocalFile;
  onChangeFile: () => unknown;
}

export function ImportPreviewScreen({ file, onChangeFile }: ImportPreviewScreenProps): ReactNode {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const { skipInvalidRows, ...previewOptions } = options;
  const preview = useImportPreview(file, previewOptions);
  const applyImport = useApplyImport(file);

  const currentReport = preview.isPlaceholderData ? undefined : preview.data;
  const canApply =
    currentReport &&
    currentReport.created + currentReport.updated > 0 &&
    (currentReport.problemCount === 0 || skipInvalidRows);

  function finishImport({ created, updated, unchanged }: ImportReport): void {
    showToast(t('catalogImport.applied', { created, changed: updated - unchanged }), 'success');
    goBack('/merchant/catalog');
  }

  return (
    <Screen
      header={<BackHeader title={t('catalogImport.title')} fallbackHref="/merchant/catalog" />}
      footer={
        <Button
          label={t('catalogImport.apply')}
          loading={preview.isFetching || applyImport.isPending}
          disabled={!canApply}
          onPress={() => applyImport.mutate(options, { onSuccess: finishImport })}
        />
      }
    >
      <ListRow
        icon={FileSpreadsheet}
        label={file.name}
        trailing={
          <Button label={t('catalogImport.changeFile')} variant="text" size="small" onPress={onChangeFile} />
        }
      />
      <QueryState query={preview}>
        {(report) => (
          <>
            {report.sheetNames.length > 0 && (
              <ChipRow>
                {report.sheetNames.map((sheetName) => (
                  <Chip
                    key={sheetName}
                    label={sheetName}
                    selected={sheetName === options.sheetName}
                    onPress={() => setOptions({ sheetName })}
                  />
                ))}
              </ChipRow>
            )}
            <ImportProblems report={report} options={options} onChange={setOptions} />
            {report.created + report.updated > 0 && <ChangesCard report={report} />}
            {report.columns.length > 0 && (
              <ColumnMappingCard
                columns={report.columns}
                mapping={options.mapping ?? report.mapping}
                onChange={(mapping) => setOptions({ ...previewOptions, mapping })}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
