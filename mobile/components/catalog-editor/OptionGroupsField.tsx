import type { OptionGroupInput } from '@freguesia/core/api/catalog-inputs';
import { LIMITS } from '@freguesia/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormField } from '@/hooks/useFormField';
import { moveElement } from '@/lib/catalog-editor/move-element';
import { OptionGroupSheet } from './OptionGroupSheet';
import { ReorderableRow } from './ReorderableRow';

export function OptionGroupsField(): ReactNode {
  const { t } = useTranslation();
  const { value: groups, setValue } = useFormField<OptionGroupInput[]>('optionGroups');
  // An index past the last group stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceGroup(index: number, replacements: OptionGroupInput[]): void {
    setValue([...groups.slice(0, index), ...replacements, ...groups.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Card title={t('catalogEditor.groups.title')}>
      {groups.length === 0 && <Text variant="small">{t('catalogEditor.groups.hint')}</Text>}
      {groups.map((group, index) => (
        <ReorderableRow
          key={group.id ?? index}
          name={group.name}
          description={t(group.min > 0 ? 'catalogEditor.groups.required' : 'catalogEditor.groups.optional', {
            count: group.choices.length,
          })}
          index={index}
          rowCount={groups.length}
          onEdit={() => setEditedIndex(index)}
          onMove={(toIndex) => setValue(moveElement(groups, index, toIndex))}
        />
      ))}
      {groups.length < LIMITS.optionGroupsPerItem && (
        <Button
          variant="soft"
          size="small"
          icon={Plus}
          label={t('catalogEditor.groups.add')}
          onPress={() => setEditedIndex(groups.length)}
          className="self-start"
        />
      )}
      {editedIndex !== null && (
        <OptionGroupSheet
          group={groups[editedIndex]}
          onApply={(group) => replaceGroup(editedIndex, [group])}
          onRemove={() => replaceGroup(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
