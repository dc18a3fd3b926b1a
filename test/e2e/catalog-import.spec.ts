import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import writeWorkbook from 'write-excel-file/node';
import { listCatalogItems } from '../support/catalog-files';
import { createShop } from '../support/factories';
import { expect, test } from './support/fixtures';
import { captureDialog, captureScreen } from './support/screens';

async function chooseFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'lista de preços', mimeType: 'text/plain', buffer: Buffer.from(content) });
}

function getImportButton(page: Page) {
  return page.getByRole('button', { name: 'Import', exact: true });
}

test('the merchant answers an ambiguous price and leaves out a bad row', async ({ server, openApp }) => {
  const shop = await createShop(server);
  const page = await openApp(shop.owner, '/merchant/catalog');
  await page.getByRole('button', { name: 'Import and export' }).click();
  await expect(page.getByText('Bring your list as it is')).toBeVisible();
  await captureScreen(page, 'import');

  await chooseFile(page, 'Nome;Preço\nPizza Margherita;45,00\nCesta;1.234\nSal;');
  await expect(page.getByText('2 rows have problems')).toBeVisible();
  await expect(getImportButton(page)).toBeDisabled();
  await captureScreen(page, 'import-problems');

  await page.getByRole('radio', { name: /comma for centavos/ }).click();
  await expect(page.getByText('1 row has a problem')).toBeVisible();
  await page.getByRole('switch', { name: 'Leave these rows out' }).click();
  await getImportButton(page).click();

  await expect(page.getByText('Catalog imported: 1 new, 1 changed')).toBeVisible();
  await expect(page).toHaveURL(/merchant\/catalog/);
  await expect(page.getByText('R$ 1.234,00')).toBeVisible();
});

test('the merchant picks a sheet and maps an unrecognised column', async ({ server, openApp }) => {
  const shop = await createShop(server);
  const page = await openApp(shop.owner, '/merchant/import');
  const sheets = ['Doces', 'Bebidas'].map((sheet) => ({
    sheet,
    data: [
      ['Nome', 'Custo', 'Balcão'],
      [`Item de ${sheet}`, 2, 5.5],
    ],
  }));
  await chooseFile(page, await writeWorkbook(sheets).toBuffer());

  await page.getByText('Bebidas', { exact: true }).click();
  await page.getByRole('button', { name: 'Price, Not imported' }).click();
  await captureDialog(page, 'import-mapping');
  await page.getByRole('radio', { name: /^Balcão/ }).click();
  await getImportButton(page).click();

  await expect(page.getByText('Catalog imported')).toBeVisible();
  expect((await listCatalogItems(shop)).at(-1)).toMatchObject({ name: 'Item de Bebidas', priceCents: 550 });
});

for (const buttonName of ['Export to Excel', 'Export to CSV']) {
  test(`a file from "${buttonName}" previews as unchanged`, async ({ server, openApp }) => {
    const page = await openApp((await createShop(server)).owner, '/merchant/import');
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: buttonName }).click();
    await chooseFile(page, readFileSync(await (await download).path()));
    await expect(page.getByText('Unchanged: 1')).toBeVisible();
  });
}
