import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { container: 'border-brand bg-brand', tone: 'white' },
  outline: { container: 'border-brand bg-white', tone: 'brand' },
  soft: { container: 'border-brand-soft bg-brand-soft', tone: 'brand' },
  neutral: { container: 'border-field bg-field', tone: 'ink' },
  text: { container: 'border-transparent', tone: 'brand' },
  danger: { container: 'border-danger bg-danger', tone: 'white' },
  success: { container: 'border-success bg-success', tone: 'white' },
} as const;

const DISABLED_VARIANTS = {
  filled: { container: 'border-divider bg-divider', tone: 'muted' },
  text: { container: 'border-transparent', tone: 'muted' },
} as const;

const SIZES = {
  large: { container: 'min-h-[52px] px-5', text: 'subheading', iconSize: 20 },
  small: { container: 'min-h-11 px-4', text: 'label', iconSize: 18 },
} as const;

/** Beyond this, a label and its detail no longer fit side by side. */
const MAX_FONT_SCALE_WITH_DETAIL = 1.5;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Shown at the far end, such as a price. */
  detail?: string;
  loading?: boolean;
  disabled?: boolean;
  /** Defaults to `label` followed by `detail`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  detail,
  loading = false,
  disabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactNode {
  const disabledVariant = DISABLED_VARIANTS[variant === 'text' ? 'text' : 'filled'];
  const { container, tone } = disabled ? disabledVariant : VARIANTS[variant];
  const metrics = SIZES[size];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? (detail ? `${label}, ${detail}` : label)}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full border py-2 ${container} ${metrics.container} ${className}`}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[tone]} />}
      {Icon && !loading && <Icon size={metrics.iconSize} color={colors[tone]} />}
      <Text
        variant={metrics.text}
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={detail ? MAX_FONT_SCALE_WITH_DETAIL : undefined}
        className={detail ? 'shrink grow' : 'shrink text-center'}
      >
        {label}
      </Text>
      {detail ? (
        <Text
          variant={metrics.text}
          weight="bold"
          tone={tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE_WITH_DETAIL}
          className="shrink-0"
        >
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}
