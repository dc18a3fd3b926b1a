import type { BusinessSort } from '@freguesia/core/api/discovery';
import type { Category } from '@freguesia/core/categories';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsWide } from '@/hooks/useIsWide';
import { useOrigin } from '@/hooks/useOrigin';
import { useUser } from '@/hooks/useUser';
import { BusinessGrid } from './BusinessGrid';
import { HomeHeader } from './HomeHeader';
import { SearchResults } from './SearchResults';
import { SortBar } from './SortBar';

function CityHome({ cityId }: { cityId: string | null }): ReactNode {
  const origin = useOrigin();
  const isWide = useIsWide();
  const [typedText, setTypedText] = useState('');
  const [category, setCategory] = useState<Category>();
  const [chosenSort, setChosenSort] = useState<BusinessSort>('distance');
  const debouncedText = useDebouncedValue(typedText.trim());
  // Clearing the field takes effect without the delay.
  const searchText = typedText === '' ? '' : debouncedText;
  const sort = origin ? chosenSort : 'rating';
  const filters = useMemo(
    () => ({ cityId, category, searchText, sort, origin }),
    [cityId, category, searchText, sort, origin],
  );

  function clearFilters(): void {
    setTypedText('');
    setCategory(undefined);
  }

  const List = searchText ? SearchResults : BusinessGrid;
  return (
    <Screen
      scroll={false}
      background={isWide ? 'white' : 'pink'}
      header={
        <HomeHeader
          searchText={typedText}
          category={category}
          onChangeSearchText={setTypedText}
          onChangeCategory={setCategory}
        />
      }
    >
      <View className="mt-2 flex-1 overflow-hidden rounded-t-sheet bg-white">
        <List
          filters={filters}
          sortBar={origin && <SortBar origin={origin} sort={sort} onChange={setChosenSort} />}
          onClearFilters={clearFilters}
        />
      </View>
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  const { cityId } = useUser();
  // The key drops the previous city's filters and results.
  return <CityHome key={cityId} cityId={cityId} />;
}
