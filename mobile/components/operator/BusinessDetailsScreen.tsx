import type { BusinessDetails } from '@freguesia/core/api/operator';
import { calculateNamedPayoutCents } from '@freguesia/core/api/payouts';
import type { Review } from '@freguesia/core/api/reviews';
import { formatMoney } from '@freguesia/core/money';
import { formatPixKey } from '@freguesia/core/pix-key';
import { formatTaxId } from '@freguesia/core/tax-id';
import { useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalanceFigures } from '@/components/payouts/BalanceFigures';
import { ReviewCard, ReviewReply } from '@/components/reviews/ReviewCard';
import { BackHeader } from '@/components/ui/BackHeader';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Text } from '@/components/ui/Text';
import { useBusinessDetails, useBusinessReviews } from '@/hooks/useConsole';
import { formatDateTime } from '@/lib/format';
import { ActionButton, ButtonRow } from './ActionButton';
import { ConsoleList } from './ConsoleList';
import { ListSummary } from './ListSummary';
import { AccountRow, ContactRow } from './ContactRow';

function ContactsCard({ business }: { business: BusinessDetails }): ReactNode {
  const { t } = useTranslation();
  const { id, name, isSuspended } = business;
  return (
    <Card
      title={t('operator.businesses.contacts')}
      action={isSuspended && <Badge tone="danger" label={t('operator.suspended')} />}
      className="wide:flex-1"
    >
      <View className="grow">
        <ContactRow icon={Store} name={name} phone={business.phone} />
        <AccountRow name={business.ownerName} phone={business.ownerPhone} />
      </View>
      {business.isClosed && <Text variant="small">{t('operator.businesses.closed')}</Text>}
      <ActionButton
        action={{ type: isSuspended ? 'restore_business' : 'suspend_business', id, subject: name }}
        className="self-start"
      />
    </Card>
  );
}

function PayeeCard({ business }: { business: BusinessDetails }): ReactNode {
  const { t } = useTranslation();
  const { key, taxId, balance } = business;
  const payoutCents = calculateNamedPayoutCents(balance);
  const missing = t('operator.businesses.missing');
  return (
    <Card title={t('operator.businesses.payoutDetails')} className="wide:flex-1">
      <View className="grow gap-1.5">
        <DetailRow label={t('payouts.transfers.payee')} value={business.legalName ?? missing} />
        <DetailRow label={t('payouts.transfers.taxId')} value={taxId ? formatTaxId(taxId) : missing} />
        <DetailRow label={t('operator.accounts.email')} value={business.contactEmail ?? missing} />
        <DetailRow label={t('payouts.key.value')} value={key ? formatPixKey(key) : missing} />
        {key && (
          <DetailRow label={t('operator.businesses.keyUpdatedAt')} value={formatDateTime(key.updatedAt)} />
        )}
      </View>
      {payoutCents > 0 && (
        <ButtonRow>
          <ActionButton
            label={t('operator.businesses.payAlone')}
            action={{
              type: 'create_payout_batch',
              businessId: business.id,
              subject: `${business.name} · ${formatMoney(payoutCents)}`,
            }}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

export function BusinessDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const businessQuery = useBusinessDetails(id);
  const reviewsQuery = useBusinessReviews(id);
  const title = businessQuery.data?.name ?? t('operator.businesses.title');
  const renderReview = useCallback(
    (review: Review) => (
      <ReviewCard review={review}>
        <ReviewReply reply={review.reply} />
        <ActionButton
          variant="neutral"
          action={{ type: 'hide_review', id: review.id, subject: title, quote: review.comment }}
          className="mt-auto self-start"
        />
      </ReviewCard>
    ),
    [title],
  );
  return (
    <ConsoleList
      screenHeader={<BackHeader title={title} fallbackHref="/operator/businesses" />}
      query={reviewsQuery}
      renderItem={renderReview}
      keyExtractor={(review) => review.id}
      empty={businessQuery.data && <Text variant="small">{t('operator.businesses.noReviews')}</Text>}
      header={
        <ListSummary query={businessQuery} listQuery={reviewsQuery}>
          {(business) => (
            <>
              <BalanceFigures balance={business.balance} />
              <View className="gap-3 wide:flex-row">
                <ContactsCard business={business} />
                <PayeeCard business={business} />
              </View>
              <Text role="heading" aria-level={2} variant="heading" className="mt-3">
                {t('navigation.merchant.reviews')}
              </Text>
            </>
          )}
        </ListSummary>
      }
    />
  );
}
