import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LOGO_SIZE, logoPaths } from '@/constants/logo';
import { colors } from '@/constants/theme';

export function Logo({ size, color = colors.brand }: { size: number; color?: string }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Path d={logoPaths.secondary} fill={colors.pink} />
      <Path d={logoPaths.primary} fill={color} />
    </Svg>
  );
}
