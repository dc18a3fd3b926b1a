import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryState';
import { SearchPill } from '@/components/ui/SearchPill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCityList } from '@/hooks/useCityList';
import { useCitySearch } from '@/hooks/useCitySearch';
import { formatCity } from '@/lib/format';

interface CitySearchSheetProps {
  onSelect: (cityId: string) => void;
  onClose: () => void;
}

export function CitySearchSheet({ onSelect, onClose }: CitySearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const cityList = useCityList();
  const cities = useCitySearch(query);
  const hasQuery = query.trim() !== '';
  return (
    <Sheet
      visible
      fullHeight
      title={t('city.search')}
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <SearchPill ref={inputRef} accessibilityLabel={t('city.name')} value={query} onChangeText={setQuery} />
      {!hasQuery && (
        <Text variant="small" className="text-center">
          {t('city.searchHint')}
        </Text>
      )}
      {hasQuery && !cities && <QueryFallback query={cityList} />}
      {hasQuery && cities?.length === 0 && (
        <EmptyState icon={SearchX} title={t('city.noResults')} message={t('city.noResultsHint')} />
      )}
      <View>
        {cities?.map((city) => (
          <ListRow
            key={city.id}
            icon={city.businessCount > 0 ? Store : MapPin}
            label={formatCity(city)}
            description={
              city.businessCount > 0 ? t('city.businessCount', { count: city.businessCount }) : undefined
            }
            onPress={() => onSelect(city.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
