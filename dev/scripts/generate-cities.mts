// Writes core/src/cities.json. Run: npx tsx dev/scripts/generate-cities.mts
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { getMunicipalities, getTimezoneByState } from '@brazilian-utils/brazilian-utils';
import { normalizeSearchText } from '@freguesia/core/search-text';

type GeoName = Record<'name' | 'lat' | 'lng' | 'country' | 'admin2', string>;

const CAPITAL_CODES = [
  1100205, 1200401, 1302603, 1400100, 1501402, 1600303, 1721000, 2111300, 2211001, 2304400, 2408102, 2507507,
  2611606, 2704302, 2800308, 2927408, 3106200, 3205309, 3304557, 3550308, 4106902, 4205407, 4314902, 5002704,
  5103403, 5208707, 5300108,
];

/** Cities whose time zone differs from their state's. */
const TIME_ZONE_EXCEPTIONS = [
  { state: 'PE', timeZone: 'America/Noronha', names: ['Fernando de Noronha'] },
  {
    state: 'AM',
    timeZone: 'America/Eirunepe',
    names: [
      'Atalaia do Norte',
      'Benjamin Constant',
      'Eirunepé',
      'Envira',
      'Guajará',
      'Ipixuna',
      'Itamarati',
      'Jutaí',
      'São Paulo de Olivença',
      'Tabatinga',
    ],
  },
];

const geoNames: GeoName[] = createRequire(import.meta.url)('cities.json');
const brazilianGeoNames = geoNames.filter(({ country }) => country === 'BR');

/** GeoNames also lists districts under a city's code, so the entry with the city's own name wins. */
function findCoordinates(code: string, name: string): number[] {
  const entries = brazilianGeoNames.filter(({ admin2 }) => admin2 === code);
  const centre =
    entries.find((entry) => normalizeSearchText(entry.name) === normalizeSearchText(name)) ?? entries[0];
  return centre ? [centre.lat, centre.lng].map((degrees) => Number(Number(degrees).toFixed(3))) : [];
}

const groups = new Map<string, { state: string; timeZone: string | null; rows: unknown[] }>();
for (const { code, name, stateCode: state } of getMunicipalities()) {
  const exception = TIME_ZONE_EXCEPTIONS.find((entry) => entry.state === state && entry.names.includes(name));
  const timeZone = exception?.timeZone ?? getTimezoneByState(state);
  const groupKey = `${state} ${timeZone}`;
  const group = groups.get(groupKey) ?? { state, timeZone, rows: [] };
  group.rows.push([Number(code), name, ...findCoordinates(code, name)]);
  groups.set(groupKey, group);
}

writeFileSync(
  new URL('../../core/src/cities.json', import.meta.url),
  JSON.stringify({
    credit:
      'Names and codes: IBGE, through Brazilian Utils (MIT). Coordinates: GeoNames (CC BY 4.0), through cities.json.',
    capitalCodes: CAPITAL_CODES,
    groups: [...groups.values()],
  }),
);
