import type { GeocodeResult } from '@freguesia/core/api/streets';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SearchPill } from '@/components/ui/SearchPill';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStreetSearch } from '@/hooks/useStreets';
import { formatPostalCode, formatStreetLine } from '@/lib/address-format';

const MIN_QUERY_LENGTH = 2;

interface StreetSearchProps {
  cityId: string;
  onSelect: (result: GeocodeResult) => void;
}

function StreetResults({ cityId, text, onSelect }: StreetSearchProps & { text: string }): ReactNode {
  const { t } = useTranslation();
  const { data: results, isError, isPaused } = useStreetSearch(cityId, useDebouncedValue(text));
  if (isError || isPaused) return <Notice tone="warning" message={t('addresses.search.unavailable')} />;
  if (results?.length === 0) return <Notice tone="neutral" message={t('addresses.search.noResults')} />;
  if (!results) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-16 rounded-card" />
      </SkeletonGroup>
    );
  }
  return (
    <Card padded={false} className="px-3 py-1">
      {results.map((result) => (
        <ListRow
          key={[result.street, result.district, result.postalCode].join()}
          icon={MapPin}
          label={formatStreetLine(result)}
          description={`${result.district} · ${formatPostalCode(result.postalCode)}`}
          onPress={() => onSelect(result)}
        />
      ))}
    </Card>
  );
}

export function StreetSearch({ cityId, onSelect }: StreetSearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <View className="gap-2">
      <SearchPill accessibilityLabel={t('addresses.search.label')} value={text} onChangeText={setText} />
      {text.trim().length >= MIN_QUERY_LENGTH && (
        <StreetResults
          cityId={cityId}
          text={text.trim()}
          onSelect={(result) => {
            setText('');
            onSelect(result);
          }}
        />
      )}
    </View>
  );
}
