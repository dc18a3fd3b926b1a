import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyCart({ onBrowse }: { onBrowse: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ShoppingBag}
      title={t('cart.empty.title')}
      message={t('cart.empty.message')}
      action={{ label: t('cart.empty.action'), onPress: onBrowse }}
    />
  );
}
