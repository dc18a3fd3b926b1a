import type { Business } from '@freguesia/core/api/businesses';
import { WEEKDAYS, type Weekday } from '@freguesia/core/hours';
import { formatMoney } from '@freguesia/core/money';
import { formatPhone } from '@freguesia/core/phone';
import { CPF_LENGTH, formatTaxId } from '@freguesia/core/tax-id';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { LocationMap } from '@/components/map/LocationMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatAddress, formatPostalCode } from '@/lib/address-format';
import { describeDayHours, describeModes, formatFee, listDeliveryFees } from '@/lib/business-format';
import { callPhone, openMapsApp } from '@/lib/external-links';
import { capitalizeFirstLetter, formatWeekday } from '@/lib/format';

interface AboutSheetProps {
  business: Business;
  today: Weekday;
  onClose: () => void;
}

function DetailRow({
  label,
  value,
  isHighlighted = false,
}: {
  label: string;
  value: string;
  isHighlighted?: boolean;
}): ReactNode {
  const emphasis = isHighlighted ? ({ tone: 'brand', weight: 'semibold' } as const) : {};
  return (
    <View accessible className="flex-row flex-wrap gap-x-4">
      <Text variant="small" className="max-w-full" {...emphasis}>
        {label}
      </Text>
      <Text selectable variant="label" tone="ink" className="max-w-full grow text-right" {...emphasis}>
        {value}
      </Text>
    </View>
  );
}

function FulfilmentCard({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { modes, freeDeliveryAboveCents } = business;
  const offersDelivery = modes.includes('delivery');
  return (
    <Card title={describeModes(business)}>
      {modes.includes('pickup') && <DetailRow label={t('common.modes.pickup')} value={t('business.free')} />}
      {offersDelivery &&
        listDeliveryFees(business).map(({ upToKm, feeCents }) => (
          <DetailRow key={upToKm} label={t('business.about.upTo', { upToKm })} value={formatFee(feeCents)} />
        ))}
      {offersDelivery && freeDeliveryAboveCents !== null && (
        <Text variant="label" tone="success">
          {t('business.freeDeliveryAbove', { price: formatMoney(freeDeliveryAboveCents) })}
        </Text>
      )}
      {business.acceptsScheduled && <Text variant="small">{t('business.about.scheduling')}</Text>}
    </Card>
  );
}

function SellerCard({
  business: { legalName, taxId, contactEmail, phone },
}: {
  business: Business;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('business.about.seller')}>
      {legalName && <DetailRow label={t('business.about.legalName')} value={legalName} />}
      {taxId && <DetailRow label={taxId.length === CPF_LENGTH ? 'CPF' : 'CNPJ'} value={formatTaxId(taxId)} />}
      {contactEmail && <DetailRow label={t('business.about.email')} value={contactEmail} />}
      {!legalName && !taxId && <Text variant="small">{t('business.about.noLegalDetails')}</Text>}
      <Button
        variant="soft"
        size="small"
        icon={Phone}
        label={t('business.about.call', { phone: formatPhone(phone) })}
        onPress={() => callPhone(phone)}
      />
    </Card>
  );
}

export function AboutSheet({ business, today, onClose }: AboutSheetProps): ReactNode {
  const { t } = useTranslation();
  const { address } = business;
  return (
    <Sheet visible title={t('business.about.title')} onClose={onClose}>
      {business.description ? <Text tone="body">{business.description}</Text> : null}
      <Card title={t('business.about.hours')}>
        {WEEKDAYS.map((weekday) => (
          <DetailRow
            key={weekday}
            label={capitalizeFirstLetter(formatWeekday(weekday))}
            value={describeDayHours(business.hours[weekday])}
            isHighlighted={weekday === today}
          />
        ))}
      </Card>
      <FulfilmentCard business={business} />
      <Card title={t('business.about.location')}>
        <Text
          selectable
          variant="small"
          tone="ink"
        >{`${formatAddress(address)}\nCEP ${formatPostalCode(address.postalCode)}`}</Text>
        <LocationMap pin={business} accessibilityLabel={t('business.about.map', { name: business.name })} />
        {Platform.OS !== 'web' && (
          <Button
            variant="soft"
            size="small"
            icon={Navigation}
            label={t('business.about.openMap')}
            onPress={() => openMapsApp(business, business.name)}
          />
        )}
      </Card>
      <SellerCard business={business} />
    </Sheet>
  );
}
