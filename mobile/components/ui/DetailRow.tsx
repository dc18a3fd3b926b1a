import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label and a value that can be selected and copied, such as a key or a bank reference. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="small">{label}</Text>
      <Text selectable variant="label" className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
