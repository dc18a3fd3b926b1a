import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KEEP_SCROLL_OFFSET } from '@/components/ui/PagedList';
import { useDrawDistance } from '@/hooks/useDrawDistance';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScrollReset } from '@/hooks/useScrollReset';
import { useSectionNavigation } from '@/hooks/useSectionNavigation';
import type { SectionAnchor } from '@/lib/catalog-rows';
import { SectionJumpBar } from './SectionJumpBar';

interface TypedRow {
  key: string;
  type: string;
}

interface SectionedListProps<Row> extends FlashListProps<Row> {
  anchors: readonly SectionAnchor[];
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  /** The header must end with `jumpBar`. */
  renderHeader: (jumpBar: ReactNode) => ReactElement | null;
  onRefresh: () => Promise<unknown>;
}

function getRowKey(row: TypedRow): string {
  return row.key;
}

function getRowType(row: TypedRow): string {
  return row.type;
}

/** A virtualised list with a section jump bar, which stays at the top once the header has scrolled away. */
export function SectionedList<Row extends TypedRow>({
  anchors,
  scrollResetKey,
  renderHeader,
  onRefresh,
  ...listProps
}: SectionedListProps<Row>): ReactNode {
  const listRef = useScrollReset<Row>(scrollResetKey);
  const navigation = useSectionNavigation(listRef, anchors);
  const refreshControl = useRefreshControl(onRefresh);
  const drawDistance = useDrawDistance(listProps.data);
  const jumpBar = anchors.length > 0 ? <SectionJumpBar anchors={anchors} navigation={navigation} /> : null;
  const isPinned = jumpBar !== null && navigation.isBarPinned;

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        drawDistance={drawDistance}
        onScroll={navigation.handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={renderHeader(
          isPinned ? <View style={{ height: navigation.barHeight }} /> : jumpBar,
        )}
        {...listProps}
      />
      {isPinned && jumpBar}
    </View>
  );
}
