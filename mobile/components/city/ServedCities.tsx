import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useServedCities } from '@/hooks/useServedCities';
import { formatCity } from '@/lib/format';

const MAX_SUGGESTION_COUNT = 4;

/** Suggestions only: while they load, or if they fail, the search still works. */
export function ServedCities({ onSelect }: { onSelect: (cityId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const cities = useServedCities().data?.items.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  if (cities.length === 0) return null;
  return (
    <Card title={t('city.served')} padded={false} className="pb-2">
      {cities.map((city) => (
        <ListRow
          key={city.id}
          icon={Store}
          label={formatCity(city)}
          description={t('city.businessCount', { count: city.businessCount })}
          onPress={() => onSelect(city.id)}
          className="px-4"
        />
      ))}
    </Card>
  );
}
