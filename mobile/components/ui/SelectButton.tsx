import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from './Text';
import { FieldError } from './TextField';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
  error?: string;
  /** Shown beside the button. */
  trailing?: ReactNode;
}

/** Looks like a text field, and opens a list of values. */
export function SelectButton({
  label,
  value,
  placeholder,
  onPress,
  error,
  trailing,
}: SelectButtonProps): ReactNode {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <Touchable
          accessibilityLabel={`${label}: ${value ?? placeholder}`}
          onPress={() => onPress()}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded-field border-b border-brand bg-field px-3.5"
        >
          <Text tone={value ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {value ?? placeholder}
          </Text>
          <ChevronDown size={20} color={colors.outline} />
        </Touchable>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}
