import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  default: {
    selected: { container: 'border-brand bg-brand', tone: 'white' },
    idle: { container: 'border-divider bg-white', tone: 'body' },
  },
  onBrand: {
    selected: { container: 'border-white bg-white', tone: 'brand' },
    idle: { container: 'border-transparent bg-white/15', tone: 'white' },
  },
} as const;

// Browsers allow `aria-selected` only on tabs and options; phones have no `aria-pressed`.
const SELECTED_ATTRIBUTE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  disabled,
  icon: Icon,
  variant = 'default',
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { container, tone } = VARIANTS[variant][selected ? 'selected' : 'idle'];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 justify-center ${disabled ? 'opacity-40' : ''}`}
      {...{ [SELECTED_ATTRIBUTE]: selected }}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border ${Icon ? 'pl-2.5 pr-3' : 'px-3.5'} ${container}`}
      >
        {Icon && <Icon size={16} color={colors[tone]} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls its children sideways, across the gutters of a padded parent. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
