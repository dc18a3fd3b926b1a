import { expect, test } from 'vitest';
import { importStreets } from '@freguesia/server/streets/import-streets';
import { startSuiteServer } from '../support/suite-server';
import { getDataPath } from './data-directory';

const server = await startSuiteServer();
const counts = await importStreets(
  server.getContext().db,
  getDataPath('streets/cnefe-2022-ce-sample.csv'),
  () => {},
);

test("imports IBGE's rows, merging the dwellings of one number", () => {
  expect(counts).toEqual({
    rowCount: 22,
    invalidCount: 0,
    unnamedCount: 1,
    cityCount: 4,
    streetCount: 10,
    numberCount: 19,
  });
});

test('finds an imported address as a person would type it', async () => {
  const query = new URLSearchParams({ q: 'R. Mons. Manuel Cândido, 47', cityId: '2311900' });
  expect((await server.api.get(`/geocode?${query}`)).items).toEqual([
    {
      street: 'Rua Monsenhor Manoel Candido',
      number: '47',
      district: 'Centro',
      postalCode: '63590000',
      cityId: '2311900',
      lat: -6.541033,
      lng: -39.9081,
    },
  ]);
});
