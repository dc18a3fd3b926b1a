import type { AddressInput } from '@freguesia/core/api/addresses';

export const SAMPLE_CITY = { id: '3146107', name: 'Ouro Preto (MG)', lat: -20.395, lng: -43.505 };
export const SECOND_CITY = { id: '3140001', name: 'Mariana (MG)', lat: -20.3778, lng: -43.4161 };

const METRES_PER_DEGREE = 111_195;
/** A house number is the distance in metres from the start of its street. */
export const STREET_LENGTH_METRES = 2400;

/** An invented grid: each street is straight, `offsetMetres` from the city's centre. */
export const STREETS = [
  { name: 'Rua Direita', district: 'Centro', axis: 'east', offsetMetres: 0, city: SAMPLE_CITY },
  { name: 'Rua São José', district: 'Centro', axis: 'east', offsetMetres: 130, city: SAMPLE_CITY },
  { name: 'Rua dos Inconfidentes', district: 'Barra', axis: 'east', offsetMetres: -140, city: SAMPLE_CITY },
  { name: 'Rua do Rosário', district: 'Rosário', axis: 'east', offsetMetres: 420, city: SAMPLE_CITY },
  { name: 'Avenida das Minas', district: 'Bauxita', axis: 'east', offsetMetres: -900, city: SAMPLE_CITY },
  { name: 'Rua das Flores', district: 'Centro', axis: 'north', offsetMetres: 0, city: SAMPLE_CITY },
  { name: 'Ladeira do Pilar', district: 'Pilar', axis: 'north', offsetMetres: -150, city: SAMPLE_CITY },
  { name: 'Rua do Ouvidor', district: 'Antônio Dias', axis: 'north', offsetMetres: 160, city: SAMPLE_CITY },
  { name: 'Rua da Estação', district: 'Centro', axis: 'east', offsetMetres: 0, city: SECOND_CITY },
  { name: 'Rua do Seminário', district: 'Centro', axis: 'north', offsetMetres: 0, city: SECOND_CITY },
] as const;

export function createSampleAddress(streetName: string, houseNumber: number, label = ''): AddressInput {
  const streetIndex = STREETS.findIndex(({ name }) => name === streetName);
  const street = STREETS[streetIndex];
  if (!street) throw new Error(`No sample street is named ${streetName}`);

  const alongMetres = houseNumber - STREET_LENGTH_METRES / 2;
  const [northMetres, eastMetres] =
    street.axis === 'east' ? [street.offsetMetres, alongMetres] : [alongMetres, street.offsetMetres];
  return {
    label,
    street: street.name,
    number: String(houseNumber),
    district: street.district,
    cityId: street.city.id,
    postalCode: String(35_400_000 + streetIndex * 10),
    lat: street.city.lat + northMetres / METRES_PER_DEGREE,
    lng: street.city.lng + eastMetres / METRES_PER_DEGREE,
  };
}
