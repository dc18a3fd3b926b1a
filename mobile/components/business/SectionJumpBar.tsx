import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Chip } from '@/components/ui/Chip';
import { GUTTER } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import type { SectionNavigation } from '@/hooks/useSectionNavigation';
import type { SectionAnchor } from '@/lib/catalog-rows';

/** Leaves the end of the previous chip in view. */
const ACTIVE_CHIP_INSET = 3 * GUTTER;

interface SectionJumpBarProps {
  anchors: readonly SectionAnchor[];
  navigation: SectionNavigation;
}

interface SectionChipProps {
  anchor: SectionAnchor;
  isActive: boolean;
  onPress: (anchor: SectionAnchor) => void;
  onLayout: (anchor: SectionAnchor, offset: number) => void;
}

const SectionChip = memo(function SectionChip({
  anchor,
  isActive,
  onPress,
  onLayout,
}: SectionChipProps): ReactNode {
  return (
    <View onLayout={({ nativeEvent }) => onLayout(anchor, nativeEvent.layout.x)}>
      <Chip label={anchor.name} selected={isActive} onPress={() => onPress(anchor)} />
    </View>
  );
});

export function SectionJumpBar({ anchors, navigation }: SectionJumpBarProps): ReactNode {
  const { activeSectionId = '', isBarPinned, jumpToSection, handleBarLayout } = navigation;
  const isWide = useIsWide();
  const scrollRef = useRef<ScrollView>(null);
  // Not state: each chip reports its layout separately, and each report would render every chip.
  const chipOffsetsById = useRef(new Map<string, number>());

  const scrollToActiveChip = useCallback(() => {
    const activeOffset = chipOffsetsById.current.get(activeSectionId) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, activeOffset - ACTIVE_CHIP_INSET) });
  }, [activeSectionId]);
  useEffect(scrollToActiveChip, [scrollToActiveChip]);

  const handleChipPress = useLatestCallback(jumpToSection);
  const handleChipLayout = useLatestCallback(({ id }: SectionAnchor, offset: number) => {
    chipOffsetsById.current.set(id, offset);
    if (id === activeSectionId) scrollToActiveChip();
  });

  return (
    <View
      onLayout={handleBarLayout}
      className={`border-b bg-page ${isBarPinned ? 'absolute inset-x-0 top-0 border-divider' : 'border-transparent'}`}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        // A mouse needs the scrollbar.
        showsHorizontalScrollIndicator={isWide}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1.5"
      >
        {anchors.map((anchor) => (
          <SectionChip
            key={anchor.id}
            anchor={anchor}
            isActive={anchor.id === activeSectionId}
            onPress={handleChipPress}
            onLayout={handleChipLayout}
          />
        ))}
      </ScrollView>
    </View>
  );
}
