import cityData from './cities.json' with { type: 'json' };
import { calculateDistanceKm, type Coordinates } from './distance';
import { containsAllWords, normalizeSearchText, splitSearchWords } from './search-text';

export interface City {
  /** The IBGE code. */
  id: string;
  name: string;
  state: string;
  /** Null for the few cities that GeoNames does not locate. */
  lat: number | null;
  lng: number | null;
  timeZone: string;
  isCapital: boolean;
}

type CityRow = [code: number, name: string, lat?: number, lng?: number];

const NEAREST_CITY_COUNT = 4;
const CAPITAL_RADIUS_KM = 50;

export const CITIES: readonly City[] = cityData.groups.flatMap(({ state, timeZone, rows }) =>
  (rows as CityRow[]).map(([code, name, lat = null, lng = null]) => ({
    id: String(code),
    name,
    state,
    lat,
    lng,
    timeZone,
    isCapital: cityData.capitalCodes.includes(code),
  })),
);

const citiesById = new Map(CITIES.map((city) => [city.id, city]));
let searchIndex: { city: City; name: string; nameAndState: string }[] | undefined;

export function findCity(id: string): City | undefined {
  return citiesById.get(id);
}

/** Matches by name and state. Exact names rank first, then prefixes; capitals lead each rank. */
export function searchCities(query: string, limit: number): City[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [];
  searchIndex ??= CITIES.map((city) => {
    const name = normalizeSearchText(city.name);
    return { city, name, nameAndState: `${name} ${city.state.toLowerCase()}` };
  });

  const phrase = words.join(' ');
  return searchIndex
    .filter(({ nameAndState }) => containsAllWords(nameAndState, words))
    .map(({ city, name, nameAndState }) => ({
      city,
      score: (name === phrase ? 4 : 0) + (nameAndState.startsWith(phrase) ? 2 : 0) + (city.isCapital ? 1 : 0),
    }))
    .sort((a, b) => b.score - a.score || a.city.name.length - b.city.name.length)
    .slice(0, limit)
    .map(({ city }) => city);
}

/**
 * Cities that `position` may be in, nearest first. Nearby capitals are always included,
 * because a capital's outskirts are often closer to several other centres than to its own.
 */
export function listCandidateCities(position: Coordinates): City[] {
  return CITIES.flatMap((city) => {
    const { lat, lng } = city;
    return lat === null || lng === null
      ? []
      : [{ city, distanceKm: calculateDistanceKm(position, { lat, lng }) }];
  })
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .filter(
      ({ city, distanceKm }, index) =>
        index < NEAREST_CITY_COUNT || (city.isCapital && distanceKm <= CAPITAL_RADIUS_KM),
    )
    .map(({ city }) => city);
}
