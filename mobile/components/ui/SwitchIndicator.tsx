import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { colors } from '@/constants/theme';

/** The platform's switch, display only: its parent has the `switch` role and handles the press. */
export function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none">
      <Switch
        value={value}
        thumbColor={colors.white}
        trackColor={{ true: colors.brand, false: colors.outline }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
