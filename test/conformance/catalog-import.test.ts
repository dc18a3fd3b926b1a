import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { sumCents } from '@freguesia/core/money';
import { createEmptyShop, importFile, listCatalogItems } from '../support/catalog-files';
import { startSuiteServer } from '../support/suite-server';
import { getDataPath } from './data-directory';

const server = await startSuiteServer();

test("imports a real snack bar's Windows-1252 menu", async () => {
  const shop = await createEmptyShop(server);
  const reply = await importFile(shop, readFileSync(getDataPath('catalogs/megalanches-cardapio.csv')));
  const items = await listCatalogItems(shop);

  expect(reply.body).toMatchObject({ created: 38, updated: 0 });
  expect(new Set(items.map((item) => item.sectionName))).toEqual(new Set(['lanche', 'bebida']));
  expect(sumCents(items.map((item) => item.priceCents))).toBe(125_894);
  expect(items.map((item) => item.name)).toContain('XIS CORAÇÃO');
});
