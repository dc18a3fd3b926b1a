import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { statusColors, type StatusTone } from '@/constants/theme';
import { Text } from './Text';

const ICONS: Record<StatusTone, LucideIcon> = {
  neutral: Info,
  brand: Info,
  info: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  /** Actions, shown below the message. */
  children?: ReactNode;
  className?: string;
}

/** A tinted message that stays in the page. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon: Icon = ICONS[tone],
  children,
  className = '',
}: NoticeProps): ReactNode {
  const { foreground, background } = statusColors[tone];
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-card p-3 ${className}`}
      style={{ backgroundColor: background }}
    >
      <Icon size={20} color={foreground} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" weight="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={title ? 'body' : tone}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
