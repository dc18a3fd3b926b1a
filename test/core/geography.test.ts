import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CITIES, findCity, listCandidateCities, searchCities } from '@freguesia/core/cities';
import { calculateDistanceKm } from '@freguesia/core/distance';

const pointArbitrary = fc.record({
  lat: fc.integer({ min: -34_000, max: 6000 }).map((millidegrees) => millidegrees / 1000),
  lng: fc.integer({ min: -74_000, max: -32_000 }).map((millidegrees) => millidegrees / 1000),
});

test('one degree of latitude is 111.19 km', () => {
  expect(calculateDistanceKm({ lat: -25, lng: -49 }, { lat: -26, lng: -49 })).toBeCloseTo(111.195, 2);
});

test('distance is symmetric', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (a, b) => {
      expect(calculateDistanceKm(a, b)).toBeCloseTo(calculateDistanceKm(b, a), 9);
    }),
  );
});

test('distance obeys the triangle inequality', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (a, b, c) => {
      expect(calculateDistanceKm(a, c)).toBeLessThanOrEqual(
        calculateDistanceKm(a, b) + calculateDistanceKm(b, c) + 1e-6,
      );
    }),
  );
});

test('the list has 5,571 distinct cities', () => {
  expect(new Set(CITIES.map((city) => city.id)).size).toBe(5571);
});

test('each of the 27 states has a capital', () => {
  expect(new Set(CITIES.filter((city) => city.isCapital).map((city) => city.state)).size).toBe(27);
});

test.each([
  ['3550308', 'America/Sao_Paulo'],
  ['1302603', 'America/Manaus'],
  ['1304062', 'America/Eirunepe'],
  ['2605459', 'America/Noronha'],
])('city %s is in %s', (id, timeZone) => {
  expect(findCity(id)?.timeZone).toBe(timeZone);
});

test.each([
  ['SAO PAULO', '3550308'],
  ['curi', '4106902'],
  ['santa barbara d’oeste', '3545803'],
  ['Palmas - PR', '4117602'],
])('searching "%s" ranks city %s first', (query, id) => {
  expect(searchCities(query, 5)[0]?.id).toBe(id);
});

test('any city is found by its name and state', () => {
  fc.assert(
    fc.property(fc.constantFrom(...CITIES), (city) => {
      expect(searchCities(`${city.name} ${city.state}`, 3)).toContain(city);
    }),
  );
});

test('São Paulo is a candidate from Itaquera, where other centres are nearer', () => {
  expect(listCandidateCities({ lat: -23.54, lng: -46.455 }).map((city) => city.name)).toContain('São Paulo');
});
