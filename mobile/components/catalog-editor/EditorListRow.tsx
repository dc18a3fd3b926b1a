import type { Item } from '@freguesia/core/api/catalog';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { EditorRow } from '@/lib/catalog-editor/editor-rows';
import { ItemEditorCard, type ItemActions } from './ItemEditorCard';

function LowStockRow({ item, onPress }: { item: Item; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const stockLabel = item.stock
    ? t('catalogEditor.stock.units', { count: item.stock })
    : t('catalogEditor.soldOut');
  return (
    <View className="px-1.5 py-1">
      <ListRow
        label={item.name}
        description={item.code ?? undefined}
        accessibilityLabel={`${item.name}, ${stockLabel}`}
        trailing={<Badge label={stockLabel} tone={item.stock ? 'warning' : 'danger'} />}
        onPress={onPress}
        className="rounded-card border border-divider bg-white pl-4 pr-2"
      />
    </View>
  );
}

interface EditorListRowProps {
  row: EditorRow;
  columnCount: number;
  actions: ItemActions;
}

export function EditorListRow({ row, columnCount, actions }: EditorListRowProps): ReactNode {
  const { t } = useTranslation();
  if (row.type === 'stock')
    return <LowStockRow item={row.item} onPress={() => actions.editStock(row.item)} />;
  if (row.type === 'section') {
    return (
      <View className="min-h-12 flex-row items-center gap-2 pl-1.5 pt-1">
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} className="my-2 shrink">
          {row.name}
        </Text>
        <Text variant="small" className="shrink-0 grow">
          {t('catalogEditor.itemCount', { count: row.itemCount })}
        </Text>
        {actions.editItem && (
          <IconButton
            icon={Plus}
            color={colors.brand}
            accessibilityLabel={t('catalogEditor.addItemTo', { name: row.name })}
            onPress={() => router.push(`/merchant/item/new?sectionId=${row.id}`)}
          />
        )}
      </View>
    );
  }

  const showPhoto = row.items.some((item) => item.thumbnailUrl);
  return (
    <View className="flex-row">
      {row.items.map((item, columnIndex) => (
        // Keyed by column, so that a recycled row updates its cards instead of remounting them.
        <View key={columnIndex} className="p-1.5" style={{ width: `${100 / columnCount}%` }}>
          <ItemEditorCard item={item} showPhoto={showPhoto} actions={actions} />
        </View>
      ))}
    </View>
  );
}
