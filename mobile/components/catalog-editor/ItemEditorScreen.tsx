import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/ui/BackHeader';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useMyCatalog } from '@/hooks/useMyCatalog';
import { findItem } from '@/lib/catalog-editor/catalog-updates';
import { ItemForm } from './ItemForm';

/** Edits the item `id` or, when `id` is `new`, creates an item in `sectionId`. */
export function ItemEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, sectionId } = useLocalSearchParams<{ id: string; sectionId?: string }>();
  const isNew = id === 'new';
  const catalogQuery = useMyCatalog();
  const catalog = catalogQuery.data;
  const currentItem = catalog && findItem(catalog, id);
  // Keeps the form on screen between the item's deletion and the end of the closing transition.
  const [initialItem] = useState(currentItem);
  const item = currentItem ?? initialItem;

  if (catalog && (item || isNew)) {
    const initialSection =
      catalog.sections.find((section) => section.id === sectionId) ?? catalog.sections[0];
    return (
      <ItemForm
        key={id}
        sections={catalog.sections}
        item={item}
        initialSectionId={initialSection?.id ?? null}
      />
    );
  }
  return (
    <Screen
      width="wide"
      header={
        <BackHeader
          title={t(isNew ? 'catalogEditor.item.new' : 'catalogEditor.item.edit')}
          fallbackHref="/merchant/catalog"
        />
      }
    >
      {catalog && !catalogQuery.isFetching ? (
        <EmptyState icon={SearchX} title={t('catalogEditor.item.notFound')} />
      ) : (
        <QueryFallback query={catalogQuery} skeleton={<CardsSkeleton variant="form" />} />
      )}
    </Screen>
  );
}
