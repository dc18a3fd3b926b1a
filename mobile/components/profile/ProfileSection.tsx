import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function ProfileSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="small" weight="semibold" className="px-1">
        {title}
      </Text>
      <Card padded={false} className="px-4 py-1.5">
        {children}
      </Card>
    </View>
  );
}
