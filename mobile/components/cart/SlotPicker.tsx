import type { Business } from '@freguesia/core/api/businesses';
import type { Slot } from '@freguesia/core/api/slots';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceCard } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useSlots } from '@/hooks/useSlots';
import { capitalizeFirstLetter, formatDay, formatInstant } from '@/lib/format';

interface SlotPickerProps {
  business: Business;
  /** A slot's `startsAt`, or null for as soon as possible. */
  value: string | null;
  onChange: (startsAt: string | null) => void;
}

function formatSlotDay({ startsAt, daysAhead }: Slot, timeZone: string): string {
  if (daysAhead <= 1) return formatDay(startsAt, timeZone);
  const weekday = capitalizeFirstLetter(formatInstant(startsAt, { weekday: 'short', timeZone }));
  return `${weekday} ${formatInstant(startsAt, { day: 'numeric', timeZone })}`;
}

/** Wraps in a wide window, because a mouse cannot drag a row sideways. */
function DayRow({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return isWide ? (
    <View className="flex-row flex-wrap gap-x-2">{children}</View>
  ) : (
    <ChipRow>{children}</ChipRow>
  );
}

function SlotGrid({ slots, business, value, onChange }: SlotPickerProps & { slots: Slot[] }): ReactNode {
  const { t } = useTranslation();
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? (slots.find((slot) => slot.startsAt === value) ?? slots[0])?.date;
  const firstSlotOfEachDay = slots.filter((slot, index) => slot.date !== slots[index - 1]?.date);
  if (slots.length === 0) return <Notice tone="neutral" message={t('cart.schedule.none')} />;
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={3} variant="subheading">
        {t('cart.schedule.pickTime')}
      </Text>
      <DayRow>
        {firstSlotOfEachDay.map((slot) => (
          <Chip
            key={slot.date}
            label={formatSlotDay(slot, business.timeZone)}
            selected={slot.date === date}
            onPress={() => setChosenDate(slot.date)}
          />
        ))}
      </DayRow>
      <View className="flex-row flex-wrap rounded-panel bg-field p-2">
        {slots
          .filter((slot) => slot.date === date)
          .map(({ startsAt, time }) => (
            <View key={startsAt} className="min-w-[25%] px-1">
              <Chip label={time} selected={startsAt === value} onPress={() => onChange(startsAt)} />
            </View>
          ))}
      </View>
    </View>
  );
}

export function SlotPicker(props: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const { business, value, onChange } = props;
  const query = useSlots(business.id);
  return (
    <>
      <ChoiceCard
        icon={Zap}
        label={t('cart.schedule.asap')}
        description={t('cart.schedule.estimate', { count: business.prepMinutes })}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      <QueryState query={query}>{(slots) => <SlotGrid slots={slots} {...props} />}</QueryState>
    </>
  );
}
