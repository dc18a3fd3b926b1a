import type { Coordinates } from '@freguesia/core/distance';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/Choice';
import { QueryFallback } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { useCityList } from '@/hooks/useCityList';
import { formatCity } from '@/lib/format';

interface NearbyCitiesSheetProps {
  position: Coordinates;
  onSelect: (cityId: string) => void;
  onClose: () => void;
}

/** The nearest centre is not always the user's own city, so they confirm it. */
export function NearbyCitiesSheet({ position, onSelect, onClose }: NearbyCitiesSheetProps): ReactNode {
  const { t } = useTranslation();
  const cityList = useCityList();
  const cities = useMemo(() => cityList.data?.listCandidateCities(position), [cityList.data, position]);
  const [selectedId = cities?.[0]?.id, setSelectedId] = useState<string>();
  return (
    <Sheet
      visible
      title={t('city.confirmTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('city.confirm')}
          disabled={!selectedId}
          onPress={() => selectedId && onSelect(selectedId)}
        />
      }
    >
      {!cities && <QueryFallback query={cityList} />}
      <View role="radiogroup" aria-label={t('city.confirmTitle')}>
        {cities?.map((city) => (
          <ChoiceRow
            key={city.id}
            label={formatCity(city)}
            selected={city.id === selectedId}
            onPress={() => setSelectedId(city.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
