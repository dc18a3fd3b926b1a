import type { Section } from '@freguesia/core/api/catalog';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useFormField } from '@/hooks/useFormField';
import { SectionSheet } from './SectionSheet';

export function SectionField({ sections }: { sections: Section[] }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string | null>('sectionId');
  const [openSheet, setOpenSheet] = useState<'list' | 'new' | null>(null);
  const selectedName = sections.find((section) => section.id === value)?.name;
  const label = t('catalogEditor.item.section');
  const text =
    selectedName ??
    t(sections.length > 0 ? 'catalogEditor.item.chooseSection' : 'catalogEditor.item.createSection');

  function selectSection(section: Section): void {
    setValue(section.id);
    setOpenSheet(null);
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <Touchable
          accessibilityLabel={`${label}: ${text}`}
          onPress={() => setOpenSheet(sections.length > 0 ? 'list' : 'new')}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded-field border-b border-brand bg-field px-3.5"
        >
          <Text tone={selectedName ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {text}
          </Text>
          <ChevronDown size={20} color={colors.outline} />
        </Touchable>
        <IconButton
          icon={Plus}
          variant="soft"
          accessibilityLabel={t('catalogEditor.sections.new')}
          onPress={() => setOpenSheet('new')}
        />
      </View>
      <FieldError message={error} />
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
    </View>
  );
}
