import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useDrawDistance } from '@/hooks/useDrawDistance';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { Button } from './Button';
import { QueryFallback } from './QueryState';
import { SkeletonList } from './Skeleton';

// Each cell has 6 points of padding, which makes gaps of 12 and gutters of 16.
const CONTENT_STYLE = { padding: 10, flexGrow: 1 };
// Otherwise a new first row would be inserted above the visible area.
export const KEEP_SCROLL_OFFSET = { disabled: true };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Keep its identity stable, so that unchanged rows are not rendered again. */
  renderItem: (item: Item, index: number) => ReactElement;
  keyExtractor: (item: Item) => string;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  columnCount?: number;
  /** Also retries after an error. Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} className="py-4" />;
  }
  if (!query.isFetchNextPageError) return null;
  return <Button variant="text" label={t('common.loadMore')} onPress={query.loadMore} />;
}

/** An endless list with its own gutters and states. Use it in `<Screen scroll={false}>`. */
export function PagedList<Item>({
  query,
  renderItem,
  keyExtractor,
  empty,
  header,
  footer,
  columnCount = 1,
  skeleton = <SkeletonList columnCount={columnCount} />,
  onRefresh = query.refetch,
  ref,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const drawDistance = useDrawDistance(query.items);
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <View className="grow p-1.5">{renderItem(item, index)}</View>,
    [renderItem],
  );
  return (
    <FlashList
      // FlashList keeps a grid's row heights when the column count changes.
      key={columnCount}
      ref={ref}
      data={query.items}
      renderItem={renderCell}
      keyExtractor={keyExtractor}
      numColumns={columnCount}
      drawDistance={drawDistance}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header ? <View className="gap-3 p-1.5">{header}</View> : null}
      ListEmptyComponent={
        <View className="grow p-1.5">
          {query.items ? (
            empty
          ) : (
            <QueryFallback query={{ error: query.error, refetch: onRefresh }} skeleton={skeleton} />
          )}
        </View>
      }
      ListFooterComponent={
        <View className="gap-3 p-1.5">
          <NextPageStatus query={query} />
          {footer}
        </View>
      }
    />
  );
}
