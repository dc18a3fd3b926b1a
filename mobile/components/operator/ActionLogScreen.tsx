import type { OperatorAction } from '@freguesia/core/api/operator';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useActionLog } from '@/hooks/useConsole';
import { ActionEntry } from './ActionEntry';
import { ConsoleList } from './ConsoleList';

function ActionCard({ action }: { action: OperatorAction }): ReactNode {
  const { t } = useTranslation();
  const orderName = action.orderCode && t('orders.orderCode', { code: action.orderCode });
  return (
    <Card role="article">
      <View className="flex-row items-center">
        <ActionEntry action={action} subject={orderName ?? action.businessName ?? action.accountName} />
        {orderName ? (
          <IconButton
            icon={ChevronRight}
            accessibilityLabel={orderName}
            onPress={() => router.navigate(`/operator/order/${action.orderId}`)}
          />
        ) : null}
      </View>
    </Card>
  );
}

function renderAction(action: OperatorAction): ReactElement {
  return <ActionCard action={action} />;
}

export function ActionLogScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useActionLog();
  return (
    <ConsoleList
      query={query}
      columnCount={1}
      renderItem={renderAction}
      keyExtractor={(action) => action.id}
      empty={
        <EmptyState icon={ScrollText} title={t('operator.log.empty')} message={t('operator.log.emptyHint')} />
      }
    />
  );
}
