import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { HeaderColumnContext } from './HeaderBar';
import { KeyboardSafeView } from './KeyboardSafeView';
import { OfflineBanner } from './OfflineBanner';

const BACKGROUNDS = { page: 'bg-page', white: 'bg-white', pink: 'bg-pink' } as const;
const WIDTHS = { form: 'max-w-form', readable: 'max-w-readable', wide: 'max-w-wide', full: '' } as const;

interface ScreenProps {
  children: ReactNode;
  /** A `BackHeader` or `GradientHeader`, which clears the status bar. Drawer screens already have one. */
  header?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False leaves scrolling and padding to the children, such as a list. */
  scroll?: boolean;
  background?: keyof typeof BACKGROUNDS;
  width?: keyof typeof WIDTHS;
  onRefresh?: () => Promise<unknown>;
  showOfflineBanner?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  background = 'page',
  width = 'readable',
  onRefresh,
  showOfflineBanner = true,
  scrollRef,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);
  const columnClasses = `w-full self-center ${WIDTHS[width]}`;
  // KeyboardSafeView needs its distance from the top of the window, as under a drawer's bar.
  const rootRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);

  return (
    <View
      ref={rootRef}
      onLayout={() =>
        rootRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY))
      }
      className={`flex-1 ${BACKGROUNDS[background]}`}
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardSafeView keyboardVerticalOffset={topOffset} className="flex-1">
        <HeaderColumnContext value={columnClasses}>{header}</HeaderColumnContext>
        {showOfflineBanner && (
          <View className={columnClasses}>
            <OfflineBanner />
          </View>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
          >
            <View className={`grow gap-4 p-4 ${columnClasses}`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${columnClasses}`}>{children}</View>
        )}
        {footer ? (
          <View className="border-t border-divider bg-white">
            <View className={`gap-2 px-4 py-3 ${columnClasses}`}>{footer}</View>
          </View>
        ) : null}
      </KeyboardSafeView>
      <View className={footer ? 'bg-white' : 'bg-transparent'} style={{ height: bottomInset }} />
    </View>
  );
}
