import type { Catalog } from '@freguesia/core/api/catalog';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDrawDistance } from '@/hooks/useDrawDistance';
import { useSetAvailability } from '@/hooks/useItemMutations';
import { usePermission } from '@/hooks/useMyBusiness';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { findItem } from '@/lib/catalog-editor/catalog-updates';
import { buildEditorRows, type EditorRow, type ItemFilter } from '@/lib/catalog-editor/editor-rows';
import { showToast } from '@/lib/toast';
import { ChoiceAvailabilitySheet } from './ChoiceAvailabilitySheet';
import { EditorListRow } from './EditorListRow';
import type { ItemActions } from './ItemEditorCard';
import { StockSheet } from './StockSheet';

// Each cell has 6 points of padding, which makes gutters of 16.
const CONTENT_STYLE = { paddingHorizontal: 10, paddingBottom: 10 };
const KEEP_SCROLL_OFFSET = { disabled: true };

interface OpenSheet {
  kind: 'stock' | 'choices';
  itemId: string;
}

function useItemActions(openSheet: (sheet: OpenSheet) => void): ItemActions {
  const { t } = useTranslation();
  const canEdit = usePermission('edit_catalog');
  const setAvailability = useSetAvailability();
  return useMemo(
    (): ItemActions => ({
      editItem: canEdit ? ({ id }) => router.push(`/merchant/item/${id}`) : undefined,
      editStock: ({ id }) => openSheet({ kind: 'stock', itemId: id }),
      editChoices: ({ id }) => openSheet({ kind: 'choices', itemId: id }),
      toggleAvailability: ({ id, stock, available }) => {
        // An item with no stock stays sold out whatever its switch says.
        if (stock !== 0) setAvailability({ itemId: id, available: !available });
        else if (canEdit) openSheet({ kind: 'stock', itemId: id });
        else showToast(t('catalogEditor.stock.ownerOnly'), 'info');
      },
    }),
    [canEdit, openSheet, setAvailability, t],
  );
}

interface EditorListProps {
  catalog: Catalog;
  query: string;
  filter: ItemFilter;
  columnCount: number;
  onRefresh: () => Promise<unknown>;
}

export const EditorList = memo(function EditorList({
  catalog,
  query,
  filter,
  columnCount,
  onRefresh,
}: EditorListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<EditorRow>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const [sheet, setSheet] = useState<OpenSheet>();
  const actions = useItemActions(setSheet);
  const sheetItem = sheet && findItem(catalog, sheet.itemId);
  const ItemSheet = sheet?.kind === 'stock' ? StockSheet : ChoiceAvailabilitySheet;
  const rows = useMemo(
    () => buildEditorRows(catalog.sections, { query, filter, columnCount }),
    [catalog, query, filter, columnCount],
  );
  const drawDistance = useDrawDistance(rows);
  const renderRow = useCallback<ListRenderItem<EditorRow>>(
    ({ item: row }) => <EditorListRow row={row} columnCount={columnCount} actions={actions} />,
    [columnCount, actions],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        drawDistance={drawDistance}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        ListEmptyComponent={
          query || filter === 'all' ? (
            <EmptyState
              icon={SearchX}
              title={t('catalogEditor.noMatches.title')}
              message={t('catalogEditor.noMatches.message')}
            />
          ) : (
            <EmptyState icon={PackageCheck} tone="success" title={t(`catalogEditor.noMatches.${filter}`)} />
          )
        }
      />
      {sheetItem && <ItemSheet item={sheetItem} onClose={() => setSheet(undefined)} />}
    </>
  );
});
