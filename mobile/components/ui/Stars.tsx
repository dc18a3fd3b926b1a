import { STAR_VALUES } from '@freguesia/core/reviews';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { Touchable } from './Touchable';

function StarIcon({ filled, size }: { filled: boolean; size: number }): ReactNode {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={filled ? colors.star : colors.outline}
      fill={filled ? colors.starFill : 'none'}
    />
  );
}

/** A read-only rating, rounded to whole stars. */
export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  const count = Math.round(value);
  return (
    <View accessible role="img" aria-label={t('common.stars', { count })} className="flex-row gap-0.5">
      {STAR_VALUES.map((star) => (
        <StarIcon key={star} filled={star <= count} size={size} />
      ))}
    </View>
  );
}

interface StarsInputProps {
  accessibilityLabel: string;
  value: number;
  onChange: (value: number) => unknown;
}

export function StarsInput({ accessibilityLabel, value, onChange }: StarsInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row justify-center">
      {STAR_VALUES.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          accessibilityLabel={t('common.stars', { count: star })}
          onPress={() => onChange(star)}
          className="p-2"
        >
          <StarIcon filled={star <= value} size={38} />
        </Touchable>
      ))}
    </View>
  );
}
