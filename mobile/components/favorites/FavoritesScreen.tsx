import type { Favorite } from '@freguesia/core/api/favorites';
import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useFavorites } from '@/hooks/useFavorites';
import { useOrigin } from '@/hooks/useOrigin';
import { FavoriteCard } from './FavoriteCard';
import { FavoritesSkeleton } from './FavoritesSkeleton';

const MIN_CARD_WIDTH = 320;

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const origin = useOrigin();
  // The tab stays mounted, and the last orders change while it is hidden.
  const query = useFavorites(useIsFocused());
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const renderItem = useCallback(
    (favorite: Favorite) => <FavoriteCard favorite={favorite} origin={origin} />,
    [origin],
  );

  return (
    <Screen scroll={false} header={<GradientHeader title={t('favorites.title')} />}>
      <PagedList
        query={query}
        renderItem={renderItem}
        keyExtractor={(favorite) => favorite.id}
        columnCount={columnCount}
        skeleton={<FavoritesSkeleton columnCount={columnCount} />}
        empty={
          <EmptyState
            icon={Heart}
            title={t('favorites.empty.title')}
            message={t('favorites.empty.message')}
            action={{ label: t('favorites.empty.action'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}
