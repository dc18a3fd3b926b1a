import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import type { Json } from '../../dev/server/api-client';
import { loadSavedCatalog, saveCatalog } from '../../mobile/lib/catalog-storage';

vi.mock('@react-native-async-storage/async-storage', () => {
  const valuesByKey = new Map<string, string>();
  return {
    default: {
      getItem: async (key: string) => valuesByKey.get(key) ?? null,
      setItem: async (key: string, value: string) => valuesByKey.set(key, value),
      removeItem: async (key: string) => valuesByKey.delete(key),
    },
  };
});

function buildCatalog(sectionName: string): Json {
  return { sections: [{ name: sectionName, items: [] }] };
}

test('the least recently saved catalog is evicted when the total limit is passed', async () => {
  const userId = randomUUID();
  const megabyteCatalog = buildCatalog('a'.repeat(1_000_000));

  await Promise.all(
    ['first', 'second', 'first', 'third'].map((id) => saveCatalog(userId, id, megabyteCatalog)),
  );

  const catalogs = await Promise.all(['first', 'second', 'third'].map((id) => loadSavedCatalog(userId, id)));
  expect(catalogs.map(Boolean)).toEqual([true, false, true]);
});

test("a catalog over Android's 2 MB row limit, counted in bytes, removes its older copy", async () => {
  const userId = randomUUID();
  await saveCatalog(userId, 'market', buildCatalog('Padaria'));

  await saveCatalog(userId, 'market', buildCatalog('ã'.repeat(1_000_000)));

  expect(await loadSavedCatalog(userId, 'market')).toBeNull();
});
