import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoReviews(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={Star} title={t('reviews.empty.title')} message={t('reviews.empty.message')} />;
}
