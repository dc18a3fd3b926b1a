import {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, GUTTER, radii } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetContent {
  children?: ReactNode;
  footer?: ReactNode;
  footerHeight: number;
  setFooterHeight?: (height: number) => void;
}

// The library takes these parts as component types; the contexts update them without remounting.
export const SheetFrameContext = createContext<{ title?: string; requestClose?: () => void }>({});
export const SheetContentContext = createContext<SheetContent>({ footerHeight: 0 });

const BACKGROUND_STYLE = {
  backgroundColor: colors.white,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, BACKGROUND_STYLE]} />;
}

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const { requestClose } = use(SheetFrameContext);
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp') }),
    [animatedIndex],
  );
  return (
    <Animated.View style={[style, fadeStyle]}>
      {/* Not a button: keyboards and screen readers use the header's. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={requestClose}
        className="flex-1 bg-ink/50"
      />
    </Animated.View>
  );
}

export function SheetHeader(): ReactNode {
  const { t } = useTranslation();
  const { title, requestClose } = use(SheetFrameContext);
  return (
    <View className="pb-1 pl-4 pr-2 pt-2">
      <View className="mr-2 h-1 w-10 self-center rounded-full bg-divider" />
      <View className="flex-row items-center gap-2 pt-1">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={4}
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {title}
        </Text>
        <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={requestClose} />
      </View>
    </View>
  );
}

export function SheetBody(): ReactNode {
  const { children, footer, footerHeight } = use(SheetContentContext);
  return (
    <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <View className="gap-4 px-4 pt-1" style={{ paddingBottom: GUTTER + (footer ? footerHeight : 0) }}>
        {children}
      </View>
      {!footer && <SafeAreaView edges={['bottom']} />}
    </BottomSheetScrollView>
  );
}

export function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const { footer, setFooterHeight } = use(SheetContentContext);
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={(event) => setFooterHeight?.(event.nativeEvent.layout.height)}
        className="gap-2 border-t border-divider bg-white px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}
