import type { Order } from '@freguesia/core/api/orders';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBusinessOrders } from '@/hooks/useBusinessOrders';
import { insertHeadings } from '@/lib/counter/board-rows';
import { formatDay } from '@/lib/format';
import { OrderList, type BoardBusiness } from './OrderList';

const EMPTY_ICONS = { scheduled: CalendarClock, finished: CircleCheck };

export type DayListFilter = keyof typeof EMPTY_ICONS;

/** The agenda by scheduled day, or finished orders by the day they were placed. */
export function OrdersByDay({
  business,
  filter,
}: {
  business: BoardBusiness;
  filter: DayListFilter;
}): ReactNode {
  const { t } = useTranslation();
  const query = useBusinessOrders(business.id, filter);

  function getDay({ scheduledFor, createdAt }: Order): string {
    return formatDay(filter === 'scheduled' && scheduledFor ? scheduledFor : createdAt, business.timeZone);
  }

  return (
    <OrderList
      key={filter}
      business={business}
      query={query}
      rows={insertHeadings(query.items ?? [], getDay)}
      empty={
        <EmptyState
          icon={EMPTY_ICONS[filter]}
          title={t(`counter.empty.${filter}.title`)}
          message={t(`counter.empty.${filter}.message`)}
        />
      }
    />
  );
}
