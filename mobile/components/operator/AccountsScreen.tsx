import type { AccountRecord } from '@freguesia/core/api/operator';
import { formatPhone } from '@freguesia/core/phone';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowContent } from '@/components/ui/ListRow';
import { formatDate } from '@/lib/format';
import { ActionButton, ButtonRow } from './ActionButton';
import { DirectoryList } from './DirectoryList';

function AccountCard({ account }: { account: AccountRecord }): ReactNode {
  const { t } = useTranslation();
  const { id, name, email, isSuspended, isOperator } = account;
  const phone = formatPhone(account.phone);
  const contact = email ?? phone;
  return (
    <Card role="group" aria-label={name} className="grow">
      <View className="flex-row items-center gap-3">
        <RowContent
          icon={UserRound}
          label={name}
          description={t('operator.accounts.since', { date: formatDate(account.createdAt) })}
        />
        {isSuspended && <Badge tone="danger" label={t('operator.suspended')} />}
        {isOperator && <Badge tone="info" label={t('operator.accounts.operator')} />}
      </View>
      <View className="grow gap-1.5">
        <DetailRow
          label={t(account.isPhoneVerified ? 'operator.accounts.phone' : 'operator.accounts.unverifiedPhone')}
          value={phone}
        />
        {email ? (
          <DetailRow
            label={t(
              account.isEmailVerified ? 'operator.accounts.email' : 'operator.accounts.unverifiedEmail',
            )}
            value={email}
          />
        ) : null}
      </View>
      <ButtonRow>
        <Button
          size="small"
          variant="outline"
          label={t('operator.accounts.orders')}
          onPress={() => router.navigate({ pathname: '/operator/orders', params: { q: contact } })}
        />
        {!isOperator && (
          <ActionButton
            variant="neutral"
            action={{
              type: isSuspended ? 'restore_account' : 'suspend_account',
              id,
              subject: `${name} · ${contact}`,
            }}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

function renderAccount(account: AccountRecord): ReactElement {
  return <AccountCard account={account} />;
}

export function AccountsScreen(): ReactNode {
  return <DirectoryList name="accounts" renderItem={renderAccount} />;
}
