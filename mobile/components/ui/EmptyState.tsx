import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: StatusTone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-form grow items-center justify-center gap-2 self-center p-6">
      <IconDisc icon={icon} tone={tone} size={88} />
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        textBreakStrategy="balanced"
        className="mt-3 text-center web:text-balance"
      >
        {title}
      </Text>
      {message ? (
        <Text tone="muted" textBreakStrategy="balanced" className="text-center web:text-balance">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-4 min-w-44" {...action} />}
    </View>
  );
}
