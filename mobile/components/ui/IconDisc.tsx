import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { statusColors, type StatusTone } from '@/constants/theme';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: StatusTone;
  size?: number;
}

export function IconDisc({ icon: Icon, tone = 'neutral', size = 40 }: IconDiscProps): ReactNode {
  const { foreground, background } = statusColors[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      <Icon size={Math.round(size * 0.48)} color={foreground} strokeWidth={size > 56 ? 1.6 : 2} />
    </View>
  );
}
