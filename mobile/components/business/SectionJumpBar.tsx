import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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

export function SectionJumpBar({ anchors, navigation }: SectionJumpBarProps): ReactNode {
  const { activeSectionId = '', isBarPinned, jumpToSection, handleBarLayout } = navigation;
  const isWide = useIsWide();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsetsById, setChipOffsetsById] = useState<Record<string, number>>({});
  const activeOffset = chipOffsetsById[activeSectionId] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, activeOffset - ACTIVE_CHIP_INSET) });
  }, [activeOffset]);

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
          <View
            key={anchor.id}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsetsById((offsets) => ({ ...offsets, [anchor.id]: layout.x }))
            }
          >
            <Chip
              label={anchor.name}
              selected={anchor.id === activeSectionId}
              onPress={() => jumpToSection(anchor)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
