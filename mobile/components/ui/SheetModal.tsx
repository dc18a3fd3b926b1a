import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, Platform, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/constants/theme';
import { confirmDiscard } from '@/lib/confirm';
import { KeyboardSafeView } from './KeyboardSafeView';
import { OverlayHost } from './OverlayHost';
import { SheetBackdrop, SheetBackground, SheetContext, SheetFooter, SheetHeader } from './SheetParts';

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
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // The library's own footer adjustment has no effect in a browser.
  const [footerHeight, setFooterHeight] = useState(0);
  if (!visible) return null;

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) sheetRef.current?.forceClose();
  }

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
        <SheetContext value={{ title, footer, requestClose, setFooterHeight }}>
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
                footerComponent={footer ? SheetFooter : undefined}
                onChange={(index) => index === 0 && onOpen?.()}
                onClose={onClose}
                style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
              >
                <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                  <View
                    className="gap-4 px-4 pt-1"
                    style={{ paddingBottom: GUTTER + (footer ? footerHeight : 0) }}
                  >
                    {children}
                  </View>
                  {!footer && <SafeAreaView edges={['bottom']} />}
                </BottomSheetScrollView>
              </BottomSheet>
            </GestureHandlerRootView>
          </KeyboardSafeView>
        </SheetContext>
      </SafeAreaProvider>
      <OverlayHost />
    </Modal>
  );
}
