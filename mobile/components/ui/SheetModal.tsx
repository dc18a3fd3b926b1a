import BottomSheet from '@gorhom/bottom-sheet';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Modal, Platform, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { confirmDiscard } from '@/lib/confirm';
import { KeyboardSafeView } from './KeyboardSafeView';
import { OverlayHost } from './OverlayHost';
import {
  SheetBackdrop,
  SheetBackground,
  SheetBody,
  SheetContentContext,
  SheetFooter,
  SheetFrameContext,
  SheetHeader,
} from './SheetParts';

const MAX_WIDTH = 560;
const TOP_MARGIN = 24;
const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: 250 };

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Called after the user dismisses the sheet; it must set `visible` to false. */
  onClose: () => void;
  /** Called once the sheet is in place. Focus an input here, so that the keyboard rises after it. */
  onOpen?: () => void;
  /** Scrolls when taller than the screen. Unmounted while the sheet is closed. */
  children: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Fills the screen instead of fitting the content, for results that change while typing. */
  fullHeight?: boolean;
  /** Asks before dismissing. */
  hasUnsavedChanges?: boolean;
}

interface SheetFrameProps extends Required<Omit<SheetProps, 'visible' | 'children' | 'footer'>> {
  hasFooter: boolean;
}

/** Memoized, so that typing or choosing inside the sheet renders only its content again. */
const SheetFrame = memo(function SheetFrame({
  title,
  onClose,
  onOpen,
  hasFooter,
  fullHeight,
  hasUnsavedChanges,
}: SheetFrameProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const requestClose = useCallback(async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) sheetRef.current?.forceClose();
  }, [hasUnsavedChanges]);
  const frame = useMemo(() => ({ title, requestClose }), [title, requestClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={requestClose}
    >
      {/* The modal covers the whole window, so its insets may differ from the screen's. */}
      <SafeAreaProvider>
        <SheetFrameContext value={frame}>
          <KeyboardSafeView className="flex-1">
            <GestureHandlerRootView>
              <BottomSheet
                ref={sheetRef}
                // Otherwise the container clips, and a browser scrolls it when focus enters the rising sheet.
                detached
                enableOverDrag={false}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={ANIMATION}
                topInset={insets.top + TOP_MARGIN}
                snapPoints={fullHeight ? FULL_HEIGHT : undefined}
                enableDynamicSizing={!fullHeight}
                enablePanDownToClose={!hasUnsavedChanges}
                // In a browser the gesture would take over text selection and touch scrolling.
                enableContentPanningGesture={Platform.OS !== 'web'}
                backdropComponent={SheetBackdrop}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHeader}
                footerComponent={hasFooter ? SheetFooter : undefined}
                onChange={(index) => index === 0 && onOpen()}
                onClose={onClose}
                style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
              >
                <SheetBody />
              </BottomSheet>
            </GestureHandlerRootView>
          </KeyboardSafeView>
        </SheetFrameContext>
      </SafeAreaProvider>
      <OverlayHost />
    </Modal>
  );
});

/** A native modal hosts the sheet, so React context reaches its content and focus stays inside it. */
export function SheetModal({
  visible,
  title,
  onClose,
  onOpen,
  children,
  footer,
  fullHeight = false,
  hasUnsavedChanges = false,
}: SheetProps): ReactNode {
  // The library's own footer adjustment has no effect in a browser.
  const [footerHeight, setFooterHeight] = useState(0);
  const handleClose = useLatestCallback(onClose);
  const handleOpen = useLatestCallback(() => onOpen?.());
  if (!visible) return null;
  return (
    <SheetContentContext value={{ children, footer, footerHeight, setFooterHeight }}>
      <SheetFrame
        title={title}
        onClose={handleClose}
        onOpen={handleOpen}
        hasFooter={Boolean(footer)}
        fullHeight={fullHeight}
        hasUnsavedChanges={hasUnsavedChanges}
      />
    </SheetContentContext>
  );
}
