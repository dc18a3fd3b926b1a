import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { patchCart } from '@/lib/cart/cart-store';
import type { CartQuote } from '@/lib/cart/quote';
import { formatDateTime } from '@/lib/format';
import { SlotPicker } from './SlotPicker';

export function ScheduleRow({ quote }: { quote: CartQuote }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { business, scheduledFor } = quote;
  const time = scheduledFor ? formatDateTime(scheduledFor, business.timeZone) : t('cart.schedule.asap');

  function selectSlot(startsAt: string | null): void {
    patchCart({ scheduledFor: startsAt });
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        icon={CalendarClock}
        label={time}
        description={scheduledFor ? t('cart.schedule.scheduled') : t('cart.schedule.hint')}
        destructive={quote.blockers.includes('slot_unavailable')}
        accessibilityLabel={t('cart.schedule.change', { time })}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        visible={isPickerOpen}
        fullHeight
        title={t('cart.schedule.title')}
        onClose={() => setIsPickerOpen(false)}
      >
        <SlotPicker business={business} value={scheduledFor} onChange={selectSlot} />
      </Sheet>
    </>
  );
}
