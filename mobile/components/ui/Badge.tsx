import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { statusColors, type StatusTone } from '@/constants/theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon: Icon, className = '' }: BadgeProps): ReactNode {
  const { foreground, background } = statusColors[tone];
  return (
    // The outer row keeps the pill at its own size in both rows and columns.
    <View className={`max-w-full flex-row items-center ${className}`}>
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{ backgroundColor: background }}
      >
        {Icon && <Icon size={12} strokeWidth={2.5} color={foreground} />}
        <Text variant="caption" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
