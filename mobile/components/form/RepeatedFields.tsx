import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FieldError } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { useFormField } from '@/hooks/useFormField';

interface RepeatedFieldsProps<Row> {
  name: string;
  emptyRow: Row;
  minCount: number;
  maxCount: number;
  addLabel: string;
  /** Names a row for screen readers. `rowNumber` counts from 1. */
  getRowLabel: (rowNumber: number) => string;
  /** Renders a row's labelled fields, whose names start with `path`. */
  children: (path: string, row: Row) => ReactNode;
}

/** Edits the array `name` of the surrounding form as rows that can be added and removed. */
export function RepeatedFields<Row>({
  name,
  emptyRow,
  minCount,
  maxCount,
  addLabel,
  getRowLabel,
  children,
}: RepeatedFieldsProps<Row>): ReactNode {
  const { t } = useTranslation();
  const { value: rows, error, setValue } = useFormField<Row[]>(name);
  return (
    <View className="gap-3">
      {rows.map((row, index) => (
        <View
          key={index}
          role="group"
          aria-label={getRowLabel(index + 1)}
          className="flex-row items-start gap-2"
        >
          {children(`${name}.${index}`, row)}
          {rows.length > minCount && (
            <IconButton
              icon={Trash}
              color={colors.muted}
              accessibilityLabel={t('common.removeNamed', { name: getRowLabel(index + 1) })}
              onPress={() => setValue(rows.filter((_, rowIndex) => rowIndex !== index))}
              className="-mx-1 mt-7"
            />
          )}
        </View>
      ))}
      <FieldError message={error} />
      {rows.length < maxCount && (
        <Button
          variant="soft"
          size="small"
          icon={Plus}
          label={addLabel}
          onPress={() => setValue([...rows, emptyRow])}
          className="self-start"
        />
      )}
    </View>
  );
}
