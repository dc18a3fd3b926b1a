import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ROW_CLASSES, RowContent } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';

interface ReorderableRowProps {
  name: string;
  description: string;
  index: number;
  rowCount: number;
  onEdit: () => void;
  onMove: (toIndex: number) => void;
}

export function ReorderableRow({
  name,
  description,
  index,
  rowCount,
  onEdit,
  onMove,
}: ReorderableRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-card border border-divider bg-white pr-1">
      <Touchable
        accessibilityLabel={`${t('catalogEditor.editNamed', { name })}, ${description}`}
        onPress={onEdit}
        className={`${ROW_CLASSES} flex-1 pl-3 pr-1`}
      >
        <RowContent label={name} description={description} />
        <Pencil size={18} color={colors.brand} />
      </Touchable>
      {rowCount > 1 && (
        <>
          <IconButton
            icon={ArrowUp}
            accessibilityLabel={t('catalogEditor.moveUp', { name })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            accessibilityLabel={t('catalogEditor.moveDown', { name })}
            disabled={index === rowCount - 1}
            onPress={() => onMove(index + 1)}
          />
        </>
      )}
    </View>
  );
}
