import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { StatusTone } from '@/constants/theme';

interface BoardColumnProps {
  title: string;
  orderCount?: number;
  tone?: StatusTone;
  children: ReactNode;
}

export function BoardColumn({ title, orderCount = 0, tone, children }: BoardColumnProps): ReactNode {
  return (
    <View role="region" aria-label={title} className="flex-1 border-r border-divider">
      <View className="min-h-[45px] flex-row items-center gap-2 border-b border-divider px-4">
        <Text role="heading" aria-level={2} variant="label" weight="semibold" tone="ink">
          {title}
        </Text>
        {orderCount > 0 && <Badge label={String(orderCount)} tone={tone} />}
      </View>
      {children}
    </View>
  );
}
