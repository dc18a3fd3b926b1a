import { PERIOD_UNITS, type PeriodUnit } from '@freguesia/core/periods';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

export interface PeriodSelection {
  unit: PeriodUnit;
  /** 0 for the current period, -1 for the one before it. */
  offset: number;
}

interface PeriodPickerProps {
  selection: PeriodSelection;
  label: string;
  onChange: (selection: PeriodSelection) => void;
}

export function PeriodPicker({ selection: { unit, offset }, label, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 wide:flex-row wide:items-center wide:gap-4">
      <View className="wide:flex-1">
        <SegmentedControl
          accessibilityLabel={t('payouts.period.title')}
          options={PERIOD_UNITS.map((value) => ({ value, label: t(`payouts.period.units.${value}`) }))}
          value={unit}
          onChange={(value) => onChange({ unit: value, offset: 0 })}
        />
      </View>
      <View className="flex-row items-center wide:flex-1">
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('payouts.period.previous')}
          onPress={() => onChange({ unit, offset: offset - 1 })}
        />
        <Text aria-live="polite" variant="subheading" className="flex-1 text-center">
          {label}
        </Text>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t('payouts.period.next')}
          disabled={offset === 0}
          onPress={() => onChange({ unit, offset: offset + 1 })}
        />
      </View>
    </View>
  );
}
