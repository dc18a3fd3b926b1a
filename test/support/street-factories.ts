import { saveStreetAddresses, type StreetAddress } from '@freguesia/server/streets/save-street-addresses';
import type { TestServer } from './test-server';

/** A house number is its distance in metres from the start of the street. */
const DEGREES_PER_NUMBER = 0.00001;

/** Numbers 10 to 600, running east or north from the given position. */
function buildStreet(start: Omit<StreetAddress, 'number'>, axis: 'lat' | 'lng' = 'lng'): StreetAddress[] {
  return Array.from({ length: 60 }, (_, index) => {
    const number = (index + 1) * 10;
    return { ...start, number, [axis]: start[axis] + number * DEGREES_PER_NUMBER };
  });
}

/** Saves four streets. Number 300 of Rua das Flores is at the given position. */
export function createStreets(
  server: TestServer,
  { cityId, lat, lng }: { cityId: string; lat: number; lng: number },
) {
  const corner = { cityId, district: 'Centro', lat: lat - 0.003, lng: lng - 0.003 };
  return saveStreetAddresses(server.getContext().db, [
    ...buildStreet({ ...corner, lat, street: 'Rua das Flores', postalCode: '80010000' }),
    ...buildStreet({ ...corner, lat: lat + 0.001, street: 'Rua Quinze de Novembro', postalCode: '80020310' }),
    ...buildStreet(
      { ...corner, lng: lng - 0.001, street: 'Avenida Marechal Floriano', postalCode: '80010130' },
      'lat',
    ),
    ...buildStreet(
      { ...corner, lng: lng + 0.001, street: 'Travessa Sao Joao', postalCode: '80030000' },
      'lat',
    ),
  ]);
}
