import type { BusinessSummary } from '@freguesia/core/api/businesses';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/Choice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAddresses, useDeliveryAddress } from '@/hooks/useAddresses';
import { describeAddress } from './address-labels';
import { isOutsideDeliveryArea } from './delivery-area';

interface AddressPickerSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Marks the addresses that this business does not deliver to. */
  business?: BusinessSummary;
}

export function AddressPickerSheet({ visible, onClose, business }: AddressPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useAddresses();
  const { address: deliveryAddress, selectAddress } = useDeliveryAddress();

  function addAddress(): void {
    onClose();
    router.push({ pathname: '/addresses/new', params: business && { businessId: business.id } });
  }

  return (
    <Sheet visible={visible} title={t('addresses.pickerTitle')} onClose={onClose}>
      <QueryState query={query}>
        {(addresses) => (
          <View className="gap-3">
            {addresses.length === 0 && <Text tone="muted">{t('addresses.emptyMessage')}</Text>}
            {addresses.map((address) => (
              <View key={address.id} className="gap-1">
                <ChoiceCard
                  {...describeAddress(address)}
                  selected={address.id === deliveryAddress?.id}
                  onPress={() => {
                    selectAddress(address.id);
                    onClose();
                  }}
                />
                {business && isOutsideDeliveryArea(business, address) && (
                  <Text variant="caption" tone="warning" className="px-1">
                    {t('addresses.outsideArea', { name: business.name })}
                  </Text>
                )}
              </View>
            ))}
          </View>
        )}
      </QueryState>
      <Button variant="outline" icon={Plus} label={t('addresses.add')} onPress={addAddress} />
    </Sheet>
  );
}
