import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the value; the buttons are "Decrease <name>", "Increase <name>" and "Remove <name>". */
  accessibilityLabel: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Replaces the minus button with a bin at `min`. */
  onRemove?: () => void;
}

export function Stepper({
  accessibilityLabel: name,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  onRemove,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <View role="group" aria-label={name} className="flex-row items-center rounded-full bg-field">
        {onRemove && value <= min ? (
          <IconButton
            icon={Trash}
            color={colors.brand}
            accessibilityLabel={t('common.removeNamed', { name })}
            onPress={onRemove}
          />
        ) : (
          <IconButton
            icon={Minus}
            color={colors.brand}
            accessibilityLabel={t('common.decrease', { name })}
            disabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
        )}
        <Text variant="subheading" aria-live="polite" className="min-w-7 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          icon={Plus}
          color={colors.brand}
          accessibilityLabel={t('common.increase', { name })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
