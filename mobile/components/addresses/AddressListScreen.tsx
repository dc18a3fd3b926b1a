import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAddresses, useDeliveryAddress } from '@/hooks/useAddresses';
import { AddressCard } from './AddressCard';

export function AddressListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAddresses();
  const { address: deliveryAddress, selectAddress } = useDeliveryAddress();
  return (
    <Screen
      header={<BackHeader title={t('addresses.title')} />}
      footer={<Button icon={Plus} label={t('addresses.add')} onPress={() => router.push('/addresses/new')} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(addresses) =>
          addresses.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title={t('addresses.emptyTitle')}
              message={t('addresses.emptyMessage')}
            />
          ) : (
            <View className="gap-3">
              <Text variant="small">{t('addresses.chooseHint')}</Text>
              {addresses.map((address) => (
                <AddressCard
                  key={address.id}
                  address={address}
                  selected={address.id === deliveryAddress?.id}
                  onSelect={() => selectAddress(address.id)}
                />
              ))}
            </View>
          )
        }
      </QueryState>
    </Screen>
  );
}
