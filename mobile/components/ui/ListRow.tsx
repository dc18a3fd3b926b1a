import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Badge } from './Badge';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  destructive?: boolean;
  /** A badge beside the label. */
  warning?: string;
}

export function RowContent({
  label,
  description,
  icon,
  warning,
  destructive = false,
}: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconDisc icon={icon} tone={destructive ? 'danger' : 'neutral'} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text
            weight="medium"
            tone={destructive ? 'danger' : 'ink'}
            maxFontSizeMultiplier={1.8}
            className="max-w-full"
          >
            {label}
          </Text>
          {warning ? <Badge tone="warning" label={warning} /> : null}
        </View>
        {description ? <Text variant="small">{description}</Text> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button with a chevron. */
  onPress?: () => unknown;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  loading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function ListRow({
  onPress,
  trailing,
  loading = false,
  accessibilityLabel,
  className = '',
  ...content
}: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View className={`${ROW_CLASSES} ${className}`}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={
        accessibilityLabel ?? [content.label, content.description, content.warning].filter(Boolean).join(', ')
      }
      aria-busy={loading}
      disabled={loading}
      onPress={() => void onPress()}
      className={`${ROW_CLASSES} ${className}`}
    >
      <RowContent {...content} />
      {trailing}
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.brand} />
      ) : (
        <ChevronRight size={20} color={colors.outline} />
      )}
    </Touchable>
  );
}
