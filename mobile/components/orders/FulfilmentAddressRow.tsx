import type { AddressFields } from '@freguesia/core/api/addresses';
import type { FulfilmentMode } from '@freguesia/core/order-states';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { formatAddress } from '@/lib/address-format';

interface FulfilmentAddressRowProps {
  mode: FulfilmentMode;
  address: AddressFields;
  onPress?: () => unknown;
}

export function FulfilmentAddressRow({ mode, address, onPress }: FulfilmentAddressRowProps): ReactNode {
  const { t } = useTranslation();
  const isPickup = mode === 'pickup';
  return (
    <ListRow
      icon={isPickup ? Store : MapPin}
      label={t(isPickup ? 'orders.tracking.pickUpAt' : 'orders.tracking.deliverTo')}
      description={[formatAddress(address), address.reference].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
