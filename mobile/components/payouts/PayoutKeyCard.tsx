import { formatPixKey } from '@freguesia/core/pix-key';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { usePayoutKey } from '@/hooks/usePayouts';
import { formatDate } from '@/lib/format';
import { PayoutKeySheet } from './PayoutKeySheet';

/** The selected business's payout key. It saves by itself, apart from any surrounding form. */
export function PayoutKeyCard(): ReactNode {
  const { t } = useTranslation();
  const query = usePayoutKey();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card title={t('payouts.key.title')}>
      <QueryState query={query} skeleton={<SkeletonList rowCount={1} />}>
        {({ key }) => (
          <>
            {key ? (
              <ListRow
                icon={KeyRound}
                label={formatPixKey(key)}
                description={t('payouts.key.summary', {
                  type: t(`payouts.key.types.${key.type}`),
                  date: formatDate(key.updatedAt),
                })}
              />
            ) : (
              <Text variant="small">{t('payouts.key.missing')}</Text>
            )}
            <Button
              variant="outline"
              size="small"
              label={t(key ? 'payouts.key.change' : 'payouts.key.add')}
              onPress={() => setIsEditing(true)}
              className="wide:self-start"
            />
          </>
        )}
      </QueryState>
      {isEditing && <PayoutKeySheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
