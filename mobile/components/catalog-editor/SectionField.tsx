import type { Section } from '@freguesia/core/api/catalog';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { SelectButton } from '@/components/ui/SelectButton';
import { Sheet } from '@/components/ui/Sheet';
import { useFormField } from '@/hooks/useFormField';
import { SectionSheet } from './SectionSheet';

export function SectionField({ sections }: { sections: Section[] }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string | null>('sectionId');
  const [openSheet, setOpenSheet] = useState<'list' | 'new' | null>(null);
  const label = t('catalogEditor.item.section');
  const hasSections = sections.length > 0;

  function selectSection(section: Section): void {
    setValue(section.id);
    setOpenSheet(null);
  }

  return (
    <>
      <SelectButton
        label={label}
        value={sections.find((section) => section.id === value)?.name}
        placeholder={t(hasSections ? 'catalogEditor.item.chooseSection' : 'catalogEditor.item.createSection')}
        error={error}
        onPress={() => setOpenSheet(hasSections ? 'list' : 'new')}
        trailing={
          <IconButton
            icon={Plus}
            variant="soft"
            accessibilityLabel={t('catalogEditor.sections.new')}
            onPress={() => setOpenSheet('new')}
          />
        }
      />
      <Sheet visible={openSheet === 'list'} title={label} onClose={() => setOpenSheet(null)}>
        <View role="radiogroup" aria-label={label}>
          {sections.map((section) => (
            <ChoiceRow
              key={section.id}
              label={section.name}
              selected={section.id === value}
              onPress={() => selectSection(section)}
            />
          ))}
        </View>
      </Sheet>
      {openSheet === 'new' && <SectionSheet onSaved={selectSection} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
