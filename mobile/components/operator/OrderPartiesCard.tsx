import type { Order } from '@freguesia/core/api/orders';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatAddress } from '@/lib/address-format';
import { formatDateTime } from '@/lib/format';
import { AccountRow, ContactRow } from './ContactRow';

export function OrderPartiesCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { customer, business, addressSnapshot, scheduledFor } = order;
  return (
    <Card padded={false} className="px-4 py-2">
      <AccountRow name={customer?.name ?? t('operator.order.erasedCustomer')} phone={customer?.phone ?? ''} />
      <ContactRow
        icon={Store}
        name={business.name}
        phone={business.phone}
        onPress={() => router.navigate(`/operator/business/${order.businessId}`)}
      />
      <ListRow
        icon={MapPin}
        label={t(`common.modes.${order.mode}`)}
        description={addressSnapshot ? formatAddress(addressSnapshot) : undefined}
      />
      {scheduledFor ? (
        <ListRow
          icon={CalendarClock}
          label={t('operator.order.scheduled')}
          description={formatDateTime(scheduledFor, business.timeZone)}
        />
      ) : null}
    </Card>
  );
}
