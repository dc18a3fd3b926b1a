import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemTile } from '@/components/item/ItemTile';
import { Text } from '@/components/ui/Text';
import type { CatalogRow } from '@/lib/catalog-rows';

export function CatalogRowView({
  row,
  onOpenItem,
}: {
  row: CatalogRow;
  onOpenItem: (itemId: string) => void;
}): ReactNode {
  switch (row.type) {
    case 'heading':
      return (
        <Text role="heading" aria-level={2} variant="heading" className="px-4 py-3">
          {row.name}
        </Text>
      );
    case 'line':
      return (
        <View className="px-4 pb-2">
          <ItemTile item={row.item} layout="line" onPress={onOpenItem} />
        </View>
      );
    case 'cards':
      return (
        <View className="flex-row px-2.5 pb-3">
          {/* Keyed by column, so that a recycled row reuses its tiles. */}
          {row.items.map((item, columnIndex) => (
            <View key={columnIndex} className="px-1.5" style={{ width: `${100 / row.columnCount}%` }}>
              <ItemTile item={item} layout="card" onPress={onOpenItem} />
            </View>
          ))}
        </View>
      );
  }
}
