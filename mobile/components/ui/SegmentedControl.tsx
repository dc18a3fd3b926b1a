import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  pill: {
    track: 'rounded-sheet bg-divider/60',
    segment: 'rounded-full border',
    selected: 'border-brand bg-white',
  },
  underline: { track: 'border-b border-divider', segment: 'border-b-2', selected: 'border-brand' },
} as const;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof VARIANTS;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  variant = 'pill',
}: SegmentedControlProps<Value>): ReactNode {
  const classes = VARIANTS[variant];
  return (
    <View role="tablist" aria-label={accessibilityLabel} className={`flex-row flex-wrap ${classes.track}`}>
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'brand' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-11 grow flex-row items-center justify-center gap-1.5 px-2 py-1 ${options.length > 2 ? 'min-w-11' : 'min-w-[49%]'} ${classes.segment} ${isSelected ? classes.selected : 'border-transparent'} ${option.disabled ? 'opacity-40' : ''}`}
          >
            {Icon && <Icon size={16} color={colors[tone]} />}
            <Text variant="label" weight="semibold" tone={tone} className="shrink text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
