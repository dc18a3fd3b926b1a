import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { colors } from '@/constants/theme';

export interface SwitchIndicatorProps {
  value: boolean;
  /** `success` is for a status, such as open or available, where a red "on" would read as a fault. */
  tone?: 'brand' | 'success';
}

/** The platform's switch, display only: its parent has the `switch` role and handles the press. */
export function SwitchIndicator({ value, tone = 'brand' }: SwitchIndicatorProps): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none">
      <Switch
        value={value}
        thumbColor={colors.white}
        trackColor={{ true: colors[tone], false: colors.outline }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
