import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

const BACKGROUNDS = { brand: 'bg-brand', ink: 'bg-ink', warning: 'bg-warning' } as const;
/** The bar takes its height from every screen, so its text scales less than theirs. */
const MAX_FONT_SCALE = 1.3;

export interface AlarmBarContent {
  icon: LucideIcon;
  background: keyof typeof BACKGROUNDS;
  title: string;
  /** Not announced by screen readers, since it may change every second. */
  detail: ReactNode;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress' | 'loading'>;
  onDismiss?: () => void;
}

export function AlarmBar({ content, isLast }: { content: AlarmBarContent; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { icon: Icon, background, title, detail, action, onDismiss } = content;
  return (
    <View
      className={BACKGROUNDS[background]}
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isLast ? insets.bottom : 0,
      }}
    >
      <View className="min-h-[60px] w-full max-w-readable flex-row items-center gap-3 self-center px-4 py-2">
        <Icon size={24} color={colors.white} />
        <View className="flex-1">
          <Text
            role="alert"
            aria-live="assertive"
            variant="label"
            weight="bold"
            tone="white"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Text variant="caption" tone="white" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        </View>
        {action && <Button variant="neutral" size="small" {...action} />}
        {onDismiss && (
          <IconButton
            icon={X}
            color={colors.white}
            accessibilityLabel={t('counter.alarm.dismiss')}
            onPress={onDismiss}
            className="-mx-2"
          />
        )}
      </View>
    </View>
  );
}
