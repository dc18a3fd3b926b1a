import type { Address } from '@freguesia/core/api/addresses';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useDeleteAddress } from '@/hooks/useAddresses';
import { formatPostalCode, formatStreetLine } from '@/lib/address-format';
import { confirm } from '@/lib/confirm';
import { describeAddress } from './address-labels';

interface AddressCardProps {
  address: Address;
  selected: boolean;
  onSelect: () => void;
}

export function AddressCard({ address, selected, onSelect }: AddressCardProps): ReactNode {
  const { t } = useTranslation();
  const deleteAddress = useDeleteAddress();
  const name = formatStreetLine(address);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('addresses.deleteTitle'),
      message: t('addresses.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteAddress.mutate(address.id);
  }

  return (
    <View className={`rounded-card border-2 bg-white ${selected ? 'border-brand' : 'border-divider'}`}>
      <ChoiceRow {...describeAddress(address)} selected={selected} onPress={onSelect} className="mt-1 px-4" />
      <View className="ml-4 mt-1 flex-row items-center border-t border-divider pr-1.5">
        <Text variant="caption" numberOfLines={2} className="flex-1">
          {[formatPostalCode(address.postalCode), address.reference].filter(Boolean).join(' · ')}
        </Text>
        <IconButton
          icon={Pencil}
          color={colors.muted}
          accessibilityLabel={t('addresses.edit', { name })}
          onPress={() => router.push(`/addresses/${address.id}`)}
        />
        <IconButton
          icon={Trash}
          color={colors.muted}
          accessibilityLabel={t('addresses.delete', { name })}
          disabled={deleteAddress.isPending}
          onPress={confirmDeletion}
        />
      </View>
    </View>
  );
}
