import type { ColumnMapping, ImportReport } from '@freguesia/core/api/catalog-import';
import { IMPORT_FIELDS, type ImportField } from '@freguesia/core/catalog-import';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/Choice';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

interface ColumnMappingCardProps {
  columns: ImportReport['columns'];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnMappingCard({ columns, mapping, onChange }: ColumnMappingCardProps): ReactNode {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<ImportField>();

  function getColumnLabel(column: number | undefined): string {
    if (column === undefined) return t('catalogImport.noColumn');
    return columns[column]?.header || t('catalogImport.columnNumber', { number: column + 1 });
  }

  /** A header often equals the field's name, so the example shows what will be read. */
  function describeColumn(column: number | undefined): string {
    const example = column === undefined ? undefined : columns[column]?.example;
    return [getColumnLabel(column), example && t('catalogImport.columnExample', { example })]
      .filter(Boolean)
      .join(' · ');
  }

  function selectColumn(field: ImportField, column: number | undefined): void {
    const otherEntries = Object.entries(mapping).filter(([, mappedColumn]) => mappedColumn !== column);
    onChange({ ...Object.fromEntries(otherEntries), [field]: column });
    setEditedField(undefined);
  }

  return (
    <Card title={t('catalogImport.columns')}>
      <View>
        {IMPORT_FIELDS.map((field) => (
          <ListRow
            key={field}
            label={t(`catalogImport.fields.${field}`)}
            description={describeColumn(mapping[field])}
            onPress={() => setEditedField(field)}
          />
        ))}
      </View>
      {editedField && (
        <Sheet
          visible
          title={t(`catalogImport.fields.${editedField}`)}
          onClose={() => setEditedField(undefined)}
        >
          <View>
            {columns.map(({ example }, column) => (
              <ChoiceRow
                key={column}
                label={getColumnLabel(column)}
                description={example && t('catalogImport.columnExample', { example })}
                selected={mapping[editedField] === column}
                onPress={() => selectColumn(editedField, column)}
              />
            ))}
            <ChoiceRow
              label={t('catalogImport.noColumn')}
              selected={mapping[editedField] === undefined}
              onPress={() => selectColumn(editedField, undefined)}
            />
          </View>
        </Sheet>
      )}
    </Card>
  );
}
