import { expect, type Page } from '@playwright/test';
import { getButton, getField } from './locators';
import { captureScreen } from './screens';

export async function saveChanges(page: Page) {
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
}

/** Creates "Farmácia do Beco", a pickup-only pharmacy that is always open. */
export async function completeSetup(page: Page) {
  await getField(page, 'Business name').fill('Farmácia do Beco');
  await getButton(page, 'Pharmacy').click();
  await captureScreen(page, 'setup-identity');
  await getButton(page, 'Continue').click();

  await getField(page, 'Street').fill('Rua do Beco');
  await getField(page, 'Number').fill('12');
  await getField(page, 'District').fill('Centro');
  await getField(page, 'Postal code').fill('62010000');
  await page.locator('.leaflet-container').click();
  await captureScreen(page, 'setup-location');
  await getButton(page, 'Continue').click();

  await page.getByRole('button', { name: 'Monday' }).click();
  await page.getByRole('tab', { name: '24 hours' }).click();
  await getButton(page, 'Every day').click();
  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'Sunday, 24 hours')).toBeVisible();
  await captureScreen(page, 'setup-service');
  await getButton(page, 'Create business').click();
}

export async function saveItem(page: Page, name: string, price: string) {
  await getField(page, 'Item name').fill(name);
  await getField(page, 'Price').fill(price);
  await getButton(page, 'Save item').click();
  await expect(getButton(page, `Edit ${name}, R$ ${price}`)).toBeVisible();
}

export async function addFirstItem(page: Page, name: string, price: string) {
  await getButton(page, 'Add the first item').click();
  await getButton(page, 'Section: Create a section').click();
  await getField(page, 'Section name').fill('Higiene');
  await getButton(page, 'Save section').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveItem(page, name, price);
}
