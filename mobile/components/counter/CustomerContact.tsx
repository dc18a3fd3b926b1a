import type { Order } from '@freguesia/core/api/orders';
import { formatPhone } from '@freguesia/core/phone';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapOpener } from '@/components/map/MapOpener';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { formatAddress, formatStreetLine } from '@/lib/address-format';
import { callPhone } from '@/lib/external-links';

interface ContactRowProps {
  icon: LucideIcon;
  text: string;
  detail?: string | null;
  actionLabel: string;
  onPress: () => unknown;
}

function ContactRow({ icon: Icon, text, detail, actionLabel, onPress }: ContactRowProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={[actionLabel, text, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 py-1"
    >
      <Icon size={18} color={colors.muted} />
      <View className="flex-1">
        <Text variant="label" tone="ink">
          {text}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </View>
      <Text variant="label" weight="semibold" tone="brand">
        {actionLabel}
      </Text>
    </Touchable>
  );
}

export function CustomerContact({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { customer, addressSnapshot: address } = order;
  if (!customer) return null;
  return (
    <View>
      {address && (
        // The list recycles cards; the key keeps one order's open map from showing another's.
        <MapOpener key={order.id} position={address} label={formatStreetLine(address)}>
          {(openMap) => (
            <ContactRow
              icon={MapPin}
              text={formatAddress(address)}
              detail={address.reference && t('counter.reference', { reference: address.reference })}
              actionLabel={t('counter.map')}
              onPress={openMap}
            />
          )}
        </MapOpener>
      )}
      <ContactRow
        icon={Phone}
        text={formatPhone(customer.phone)}
        actionLabel={t('counter.call')}
        onPress={() => callPhone(customer.phone)}
      />
    </View>
  );
}
