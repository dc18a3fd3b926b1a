import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { QueryFallback } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchPill } from '@/components/ui/SearchPill';
import { usePermission } from '@/hooks/useMyBusiness';
import { useMyCatalog } from '@/hooks/useMyCatalog';
import type { ItemFilter } from '@/lib/catalog-editor/editor-rows';
import { CatalogEditorSkeleton } from './CatalogEditorSkeleton';
import { CatalogToolbar } from './CatalogToolbar';
import { EditorList } from './EditorList';
import { EmptyCatalog } from './EmptyCatalog';
import { FilterChips } from './FilterChips';

const WINDOW_WIDTH_PER_COLUMN = 250;
const MAX_COLUMN_COUNT = 6;
const LARGE_FONT_SCALE = 1.5;

function useEditorColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / fontScale / WINDOW_WIDTH_PER_COLUMN);
  return Math.min(Math.max(fittingCount, fontScale >= LARGE_FONT_SCALE ? 1 : 2), MAX_COLUMN_COUNT);
}

export function CatalogEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_catalog');
  const catalogQuery = useMyCatalog();
  const columnCount = useEditorColumnCount();
  const [filter, setFilter] = useState<ItemFilter>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const catalog = catalogQuery.data;

  if (!catalog) {
    return (
      <Screen width="wide">
        <QueryFallback query={catalogQuery} skeleton={<CatalogEditorSkeleton columnCount={columnCount} />} />
      </Screen>
    );
  }
  if (catalog.sections.length === 0) {
    return (
      <Screen onRefresh={catalogQuery.refetch}>
        <EmptyCatalog canEdit={canEdit} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} width="wide">
      <View className="gap-1 px-4 pt-3">
        <View className="gap-2 wide:flex-row-reverse wide:items-center">
          {canEdit && <CatalogToolbar />}
          <SearchPill
            accessibilityLabel={t('catalogEditor.search')}
            value={query}
            onChangeText={setQuery}
            className="wide:flex-1"
          />
        </View>
        <FilterChips catalog={catalog} value={filter} onChange={setFilter} />
      </View>
      <EditorList
        catalog={catalog}
        query={deferredQuery}
        filter={filter}
        columnCount={columnCount}
        onRefresh={catalogQuery.refetch}
      />
    </Screen>
  );
}
