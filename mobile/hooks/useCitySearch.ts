import type { ServedCity } from '@freguesia/core/api/discovery';
import { useCityList } from './useCityList';
import { useServedCities } from './useServedCities';

const MAX_RESULT_COUNT = 20;

/** The matching cities, those with businesses first. Undefined until the city list has loaded. */
export function useCitySearch(searchText: string): ServedCity[] | undefined {
  const cityList = useCityList().data;
  const servedCities = useServedCities().data?.items ?? [];
  const businessCounts = new Map(servedCities.map(({ id, businessCount }) => [id, businessCount]));
  return cityList
    ?.searchCities(searchText, Infinity)
    .sort((a, b) => Number(businessCounts.has(b.id)) - Number(businessCounts.has(a.id)))
    .slice(0, MAX_RESULT_COUNT)
    .map((city) => ({ ...city, businessCount: businessCounts.get(city.id) ?? 0 }));
}
