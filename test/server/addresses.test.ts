import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { LIMITS } from '@freguesia/core/limits';
import { CNEFE_COLUMNS } from '@freguesia/server/streets/cnefe-row';
import { importStreets } from '@freguesia/server/streets/import-streets';
import type { Json } from '../../dev/server/api-client';
import { dumpTables } from '../support/database-dump';
import { buildAddress, createAddress, createShop, createUser, CURITIBA } from '../support/factories';
import { createStreets } from '../support/street-factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
await createStreets(server, CURITIBA);
const directory = await mkdtemp(path.join(tmpdir(), 'freguesia-streets-'));
afterAll(() => rm(directory, { recursive: true }));

const SAO_PAULO_ID = '3550308';

async function geocodeAddress(q: string, cityId = CURITIBA.cityId): Promise<Json[]> {
  return (await server.api.get(`/geocode?${new URLSearchParams({ q, cityId })}`)).items;
}

async function importRows(rows: string[], header = CNEFE_COLUMNS.join(';'), encoding = 'utf8') {
  const filePath = path.join(directory, 'streets.csv');
  await writeFile(filePath, [header, ...rows.map((row) => `${SAO_PAULO_ID};${row}`)].join('\r\n'), encoding);
  const messages: string[] = [];
  return {
    ...(await importStreets(server.getContext().db, filePath, (message) => messages.push(message))),
    messages,
  };
}

describe('saved addresses', () => {
  test('saves an address as it was typed', async () => {
    const customer = await createUser(server);
    const address = await createAddress(customer, { postalCode: '80.010-000', number: 's/n' });
    expect(address).toMatchObject({ postalCode: '80010000', number: 's/n', userId: customer.user.id });
    expect((await customer.api.get('/me/addresses')).items).toEqual([address]);
  });

  test('an update changes only the given fields', async () => {
    const customer = await createUser(server);
    const address = await createAddress(customer, { complement: 'ap. 1', reference: 'Portão azul' });
    const updatedAddress = await customer.api.patch(`/me/addresses/${address.id}`, {
      number: '7',
      complement: '',
    });
    expect(updatedAddress).toEqual({ ...address, number: '7', complement: null });
  });

  test('deletes an address', async () => {
    const customer = await createUser(server);
    await customer.api.delete(`/me/addresses/${(await createAddress(customer)).id}`);
    expect((await customer.api.get('/me/addresses')).items).toEqual([]);
  });

  test('holds the limit under concurrent requests', async () => {
    const customer = await createUser(server);
    await Promise.allSettled(
      Array.from({ length: LIMITS.addressesPerUser + 3 }, () => createAddress(customer)),
    );
    expect((await customer.api.get('/me/addresses')).items).toHaveLength(LIMITS.addressesPerUser);
  });
});

describe('street search', () => {
  test.each([
    ['flores', 'Rua das Flores'],
    ['R. das Flo', 'Rua das Flores'],
    ['rua das florez', 'Rua das Flores'],
    ['rua das folres', 'Rua das Flores'],
    ['av floraino', 'Avenida Marechal Floriano'],
    ['Av. Mal. Floriano', 'Avenida Marechal Floriano'],
    ['tv. SÃO JOÃO', 'Travessa Sao Joao'],
    ['rua sao joao s/n', 'Travessa Sao Joao'],
    ['XV de Novembro', 'Rua Quinze de Novembro'],
    ['rua 15 de novembro', 'Rua Quinze de Novembro'],
    ['80020-310', 'Rua Quinze de Novembro'],
    ['CEP 80.020-310', 'Rua Quinze de Novembro'],
  ])('finds "%s"', async (query, street) => {
    expect((await geocodeAddress(query))[0]).toMatchObject({ street, number: null });
  });

  test.each(['Rua das Flores, 301', 'flores 301', 'R. das Flores nº 301 - ap 12, Centro', '80010-000 301'])(
    'locates "%s" at the nearest known number',
    async (query) => {
      expect((await geocodeAddress(query))[0]).toEqual({
        street: 'Rua das Flores',
        number: '301',
        district: 'Centro',
        postalCode: '80010000',
        ...CURITIBA,
        lng: expect.closeTo(CURITIBA.lng, 6),
      });
    },
  );

  test.each(['', '%', 'zzzzzz'])('finds nothing for "%s"', async (query) => {
    expect(await geocodeAddress(query)).toEqual([]);
  });

  test('keeps to the given city', async () => {
    expect(await geocodeAddress('flores', '2304400')).toEqual([]);
  });

  test("finds a business's street", async () => {
    await createShop(server, { address: buildAddress({ street: 'Al. Ângelo Sampaio' }) });
    expect(await geocodeAddress('alameda angelo sampaio')).toMatchObject([{ street: 'Al. Ângelo Sampaio' }]);
  });

  test("never finds a customer's street", async () => {
    await createAddress(await createUser(server), { street: 'Rua Particular', postalCode: '81999000' });
    expect([await geocodeAddress('Rua Particular'), await geocodeAddress('81999000')]).toEqual([[], []]);
  });

  test('lists the streets around a position, nearest first', async () => {
    const { items } = await server.api.get(
      `/streets/nearby?lat=${CURITIBA.lat + 0.0009}&lng=${CURITIBA.lng}`,
    );
    expect(items).toHaveLength(4);
    expect(items[0].street).toBe('Rua Quinze de Novembro');
  });
});

describe('street import', () => {
  const PAULISTA_ROWS = [
    '01311000;BELA VISTA;AVENIDA;;PAULISTA;100;-23.6;-46.7;5',
    '01311000;BELA VISTA;AVENIDA;;PAULISTA;100;-23.57;-46.64;1',
    '01310200;CERQUEIRA CESAR;AVENIDA;;PAULISTA;1578;-23.56;-46.65;1',
  ];

  test('keeps the most accurate position of a repeated number', async () => {
    await importRows(PAULISTA_ROWS);
    expect((await geocodeAddress('paulista 100', SAO_PAULO_ID))[0]).toMatchObject({
      lat: -23.57,
      lng: -46.64,
    });
  });

  test('ranks first the part of a long street that has the number', async () => {
    await importRows(PAULISTA_ROWS);
    expect((await geocodeAddress('Av. Paulista, 1.500', SAO_PAULO_ID))[0]).toMatchObject({
      number: '1500',
      postalCode: '01310200',
    });
  });

  test('changes nothing when repeated', async () => {
    await importRows(PAULISTA_ROWS);
    const { streets, street_numbers } = await dumpTables(server);
    await importRows(PAULISTA_ROWS);
    expect(await dumpTables(server)).toMatchObject({ streets, street_numbers });
  });

  test('skips an invalid row and names it', async () => {
    const { invalidCount, messages } = await importRows([...PAULISTA_ROWS, '01311000;SE;RUA;;AUGUSTA;1;;;1']);
    expect(invalidCount).toBe(1);
    expect(messages).toContain('Skipped row 5: invalid LATITUDE ""');
  });

  test('keeps the accents of a UTF-8 file', async () => {
    await importRows(['01302000;CONSOLAÇÃO;RUA;;ITAMBÉ;1;-23.5;-46.6;1']);
    expect(await geocodeAddress('itambe', SAO_PAULO_ID)).toMatchObject([
      { street: 'Rua Itambé', district: 'Consolação' },
    ]);
  });

  test('refuses a whole Windows-1252 file, and names the first row with an accent', async () => {
    const rows = ['01305000;SE;RUA;;BOCAINA;1;-23.5;-46.6;1', '01305000;SÉ;RUA;;DIREITA;1;-23.5;-46.6;1'];
    await expect(importRows(rows, undefined, 'latin1')).rejects.toThrow('Row 3 is not valid UTF-8');
    expect(await geocodeAddress('bocaina', SAO_PAULO_ID)).toEqual([]);
  });

  test('names the columns that a header lacks', async () => {
    await expect(importRows([], CNEFE_COLUMNS.slice(2).join(';'))).rejects.toThrow(
      'lacks COD_MUNICIPIO, CEP.',
    );
  });

  test('names a file that cannot be read', async () => {
    const filePath = path.join(directory, 'missing.csv');
    await expect(importStreets(server.getContext().db, filePath, () => {})).rejects.toThrow(
      `Cannot read ${filePath}`,
    );
  });
});
