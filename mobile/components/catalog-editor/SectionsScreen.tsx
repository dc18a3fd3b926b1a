import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useMyCatalog } from '@/hooks/useMyCatalog';
import { useReorderSections } from '@/hooks/useSectionMutations';
import type { CatalogSection } from '@/lib/catalog-editor/catalog-updates';
import { moveElement } from '@/lib/catalog-editor/move-element';
import { ReorderableRow } from './ReorderableRow';
import { SectionSheet } from './SectionSheet';

export function SectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const catalogQuery = useMyCatalog();
  const reorderSections = useReorderSections();
  const [sheet, setSheet] = useState<{ section?: CatalogSection }>();
  const sections = catalogQuery.data?.sections ?? [];
  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title={t('catalogEditor.sections.title')}
          subtitle={t('catalogEditor.sections.orderHint')}
          fallbackHref="/merchant/catalog"
        />
      }
      footer={
        catalogQuery.data && (
          <Button icon={Plus} label={t('catalogEditor.sections.new')} onPress={() => setSheet({})} />
        )
      }
    >
      <FlatList
        data={sections}
        contentContainerClassName="grow gap-2 p-4"
        renderItem={({ item: section, index }) => (
          <ReorderableRow
            name={section.name}
            description={t('catalogEditor.itemCount', { count: section.items.length })}
            index={index}
            rowCount={sections.length}
            onEdit={() => setSheet({ section })}
            onMove={(toIndex) =>
              reorderSections({ sections: moveElement(sections, index, toIndex), previousSections: sections })
            }
          />
        )}
        ListEmptyComponent={
          <QueryState query={catalogQuery}>
            {() => (
              <EmptyState
                icon={ListOrdered}
                title={t('catalogEditor.sections.empty')}
                message={t('catalogEditor.sections.nameHint')}
              />
            )}
          </QueryState>
        }
      />
      {sheet && <SectionSheet section={sheet.section} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
