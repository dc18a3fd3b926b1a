import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoSearchResults({
  searchText,
  onClear,
}: {
  searchText: string;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('home.noResults.title', { searchText })}
      message={t('home.noResults.message')}
      action={{ label: t('home.noResults.action'), variant: 'outline', onPress: onClear }}
    />
  );
}
