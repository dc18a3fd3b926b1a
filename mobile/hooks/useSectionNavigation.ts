import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { SectionAnchor } from '@/lib/catalog-rows';

/** Absorbs the rounding of scroll offsets to device pixels. */
const OFFSET_TOLERANCE = 2;

export interface SectionNavigation {
  activeSectionId: string | undefined;
  /** True once the bar at the end of the list's header has reached the top. */
  isBarPinned: boolean;
  barHeight: number;
  jumpToSection: (anchor: SectionAnchor) => void;
  handleBarLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Keeps the section jump bar and a list's scroll offset in step. */
export function useSectionNavigation<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  anchors: readonly SectionAnchor[],
): SectionNavigation {
  const [activeSectionId, setActiveSectionId] = useState<string>();
  const [isBarPinned, setIsBarPinned] = useState(false);
  const [barHeight, setBarHeight] = useState(0);
  const jumpTarget = useRef<SectionAnchor>(undefined);

  function jumpToSection(anchor: SectionAnchor): void {
    jumpTarget.current = anchor;
    setActiveSectionId(anchor.id);
    void listRef.current?.scrollToIndex({ index: anchor.rowIndex, viewOffset: -barHeight, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    if (!list) return;
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // Relative to the first row, like the rows' layouts.
    const barBottom = contentOffset.y + barHeight + OFFSET_TOLERANCE - list.getFirstItemOffset();
    const passedAnchors = anchors.filter(
      ({ rowIndex }) => (list.getLayout(rowIndex)?.y ?? Infinity) <= barBottom,
    );
    // The last sections can be too short to reach the bar; the one that was pressed then stays active.
    const isAtEnd = contentOffset.y + layoutMeasurement.height + OFFSET_TOLERANCE >= contentSize.height;
    const unreachedTarget = anchors
      .slice(passedAnchors.length)
      .find((anchor) => isAtEnd && anchor === jumpTarget.current);

    setIsBarPinned(barBottom > 0);
    setActiveSectionId((unreachedTarget ?? passedAnchors.at(-1))?.id);
  }

  return {
    activeSectionId: activeSectionId ?? anchors[0]?.id,
    isBarPinned,
    barHeight,
    jumpToSection,
    handleScroll,
    handleBarLayout: ({ nativeEvent }) => setBarHeight(nativeEvent.layout.height),
  };
}
