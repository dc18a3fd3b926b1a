import { type City, findCity } from '@freguesia/core/cities';
import { createFieldError } from '../http/errors';

/** Returns the city, or throws 400 naming `fieldPath`. */
export function requireCity(cityId: string, fieldPath = 'cityId'): City {
  const city = findCity(cityId);
  if (!city) throw createFieldError(fieldPath, `No city has the IBGE code ${cityId}`);
  return city;
}
