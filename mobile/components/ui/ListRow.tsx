import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  destructive?: boolean;
}

export function RowContent({ label, description, icon, destructive = false }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconDisc icon={icon} tone={destructive ? 'danger' : 'neutral'} />}
      <View className="flex-1">
        <Text weight="medium" tone={destructive ? 'danger' : 'ink'}>
          {label}
        </Text>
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
  accessibilityLabel?: string;
  className?: string;
}

export function ListRow({
  onPress,
  trailing,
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
        accessibilityLabel ?? [content.label, content.description].filter(Boolean).join(', ')
      }
      onPress={() => onPress()}
      className={`${ROW_CLASSES} ${className}`}
    >
      <RowContent {...content} />
      {trailing}
      <ChevronRight size={20} color={colors.outline} />
    </Touchable>
  );
}
