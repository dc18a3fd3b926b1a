import { formatMoney } from '@freguesia/core/money';
import { FULFILMENT_MODES } from '@freguesia/core/order-states';
import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeAddress } from '@/components/addresses/address-labels';
import { AddressPickerSheet } from '@/components/addresses/AddressPickerSheet';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatAddress } from '@/lib/address-format';
import { formatDistance } from '@/lib/business-format';
import { patchCart } from '@/lib/cart/cart-store';
import type { CartQuote } from '@/lib/cart/quote';
import { ScheduleRow } from './ScheduleRow';

const MODE_ICONS = { pickup: Store, delivery: Bike };

function DeliveryAddressRow({ quote }: { quote: CartQuote }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { address, business, distanceKm = 0 } = quote;
  if (!address) {
    return (
      <ListRow
        icon={MapPinPlus}
        label={t('cart.fulfilment.addAddress')}
        description={t('cart.fulfilment.addAddressHint')}
        onPress={() => router.push({ pathname: '/addresses/new', params: { businessId: business.id } })}
      />
    );
  }
  const rowContent = describeAddress(address);
  return (
    <>
      <ListRow
        {...rowContent}
        label={`${rowContent.label} · ${formatDistance(distanceKm)}`}
        accessibilityLabel={t('cart.fulfilment.changeAddress', { address: formatAddress(address) })}
        onPress={() => setIsPickerOpen(true)}
      />
      <AddressPickerSheet visible={isPickerOpen} business={business} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

export function FulfilmentCard({ quote }: { quote: CartQuote }): ReactNode {
  const { t } = useTranslation();
  const { business, mode, freeDeliveryShortfallCents } = quote;
  const showsFreeDeliveryHint =
    freeDeliveryShortfallCents > 0 && !quote.blockers.includes('outside_delivery_area');
  return (
    <Card padded={false} className="gap-1 px-4 pb-2 pt-4">
      <SegmentedControl
        accessibilityLabel={t('cart.fulfilment.mode')}
        options={FULFILMENT_MODES.map((value) => ({
          value,
          label: t(`common.modes.${value}`),
          icon: MODE_ICONS[value],
          disabled: !business.modes.includes(value),
        }))}
        value={mode}
        onChange={(value) => patchCart({ mode: value })}
      />
      {mode === 'delivery' ? (
        <DeliveryAddressRow quote={quote} />
      ) : (
        <ListRow
          icon={Store}
          label={t('cart.fulfilment.pickUpAt')}
          description={formatAddress(business.address)}
        />
      )}
      {showsFreeDeliveryHint && (
        <Notice
          tone="success"
          icon={Bike}
          message={t('cart.fulfilment.freeDeliveryHint', { amount: formatMoney(freeDeliveryShortfallCents) })}
          className="mb-2"
        />
      )}
      {business.acceptsScheduled && (
        <>
          <Divider />
          <ScheduleRow quote={quote} />
        </>
      )}
    </Card>
  );
}
