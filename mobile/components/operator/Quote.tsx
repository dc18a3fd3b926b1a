import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function Quote({ text }: { text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <View className="border-l-2 border-outline pl-3">
      <Text selectable variant="small" tone="ink">
        {text}
      </Text>
    </View>
  );
}
