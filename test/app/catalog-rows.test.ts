import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Json } from '../../dev/server/api-client';
import { buildCatalogRows, searchCatalog } from '../../mobile/lib/catalog-rows';

const catalog: Json = {
  sections: [
    { name: 'Pizzas', items: [{ name: 'Margherita', description: 'Com manjericão' }] },
    { name: 'Bebidas', items: [{ name: 'Suco 100% uva', description: '' }] },
  ],
};

test.each([
  ['MARGH', 'Margherita'],
  ['manjericao', 'Margherita'],
  ['pizza margherita', 'Margherita'],
  ['%', 'Suco 100% uva'],
])('searching for "%s" keeps only %s', (searchText, expectedName) => {
  expect(searchCatalog(catalog, searchText)).toMatchObject([{ items: [{ name: expectedName }] }]);
});

test('rows hold every item once and in order, for any photos and column count', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), fc.integer({ min: 1, max: 3 }), (photoFlags, columnCount) => {
      const items = photoFlags.map((hasPhoto, index) => ({
        id: String(index),
        thumbnailUrl: hasPhoto ? '/photo' : null,
      }));
      const rows: Json[] = buildCatalogRows([{ id: 'section', items }] as Json, columnCount);
      expect(rows.flatMap((row) => row.items ?? row.item ?? [])).toEqual(items);
    }),
  );
});
