import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FulfilmentAddressRow } from '@/components/orders/FulfilmentAddressRow';
import { OrderLines } from '@/components/orders/OrderLines';
import { OrderTotals } from '@/components/orders/OrderTotals';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { calculateCartLineCents, listLineChoices } from '@/lib/cart/cart-lines';
import type { CartQuote } from '@/lib/cart/quote';
import { formatDateTime } from '@/lib/format';

export function CheckoutSummary({ quote }: { quote: CartQuote }): ReactNode {
  const { t } = useTranslation();
  const { business, mode, scheduledFor } = quote;
  const address = mode === 'pickup' ? business.address : quote.address;
  const lines = quote.cart.lines.map((line) => ({
    ...line,
    options: listLineChoices(line).map((choice) => choice.name),
    totalCents: calculateCartLineCents(line),
    removedQty: 0,
  }));
  return (
    <>
      <Card padded={false} className="px-4 py-2">
        {address && <FulfilmentAddressRow mode={mode} address={address} />}
        {scheduledFor ? (
          <ListRow
            icon={CalendarClock}
            label={t('orders.times.scheduled')}
            description={formatDateTime(scheduledFor, business.timeZone)}
          />
        ) : (
          <ListRow
            icon={Clock}
            label={t('cart.schedule.asap')}
            description={t('cart.schedule.estimate', { count: business.prepMinutes })}
          />
        )}
      </Card>
      <Card title={business.name}>
        <OrderLines lines={lines} />
        <Divider />
        <OrderTotals order={quote} />
      </Card>
    </>
  );
}
