import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { ROW_CLASSES, RowContent } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  selected: boolean;
  onPress: () => unknown;
  description?: string;
  /** Shown before the tick, such as a price. */
  detail?: string;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  className?: string;
}

export function ChoiceRow({
  selected,
  onPress,
  detail,
  role = 'radio',
  disabled,
  className = '',
  ...content
}: ChoiceProps): ReactNode {
  return (
    <Touchable
      role={role}
      accessibilityLabel={[content.label, content.description, detail].filter(Boolean).join(', ')}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`${ROW_CLASSES} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      <RowContent {...content} />
      {detail ? <Text variant="label">{detail}</Text> : null}
      <View
        className={`h-6 w-6 items-center justify-center border-2 ${role === 'radio' ? 'rounded-full' : 'rounded-md'} ${selected ? 'border-brand bg-brand' : 'border-outline'}`}
      >
        {selected && <Check size={14} strokeWidth={3.5} color={colors.white} />}
      </View>
    </Touchable>
  );
}

export function ChoiceCard({ className = '', ...props }: ChoiceProps): ReactNode {
  const stateClasses = props.selected ? 'border-brand' : 'border-divider';
  return (
    <ChoiceRow
      {...props}
      className={`rounded-card border-2 bg-white px-4 py-3 ${stateClasses} ${className}`}
    />
  );
}
